import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const dashboardFeature = (_services: Services): Feature => ({ endpoints: [] });
