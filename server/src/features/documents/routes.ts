import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const documentFeature = (_services: Services): Feature => ({ endpoints: [] });
