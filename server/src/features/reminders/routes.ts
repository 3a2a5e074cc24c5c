import type { Feature } from '../../http/endpoint';
import type { Services } from '../../services';

export const reminderFeature = (_services: Services): Feature => ({ endpoints: [] });
