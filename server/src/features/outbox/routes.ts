import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const outboxFeature = (_services: Services): Feature => ({ endpoints: [] });
