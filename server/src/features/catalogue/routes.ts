import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const catalogueFeature = (_services: Services): Feature => ({ endpoints: [] });
