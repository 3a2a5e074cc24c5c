import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const adminFeature = (_services: Services): Feature => ({ endpoints: [] });
