import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const holderFeature = (_services: Services): Feature => ({ endpoints: [] });
