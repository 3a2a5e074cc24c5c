import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const shareFeature = (_services: Services): Feature => ({ endpoints: [] });
