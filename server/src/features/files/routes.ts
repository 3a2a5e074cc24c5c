import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const fileFeature = (_services: Services): Feature => ({ endpoints: [] });
