import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const operationsFeature = (_services: Services): Feature => ({ endpoints: [] });
