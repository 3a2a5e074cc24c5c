import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const paperworkFeature = (_services: Services): Feature => ({ endpoints: [] });
