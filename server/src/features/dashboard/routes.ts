import { dashboardRoutes } from '@fleet/core/contract/dashboard';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { summariseDocuments } from './summary';

export const dashboardFeature = ({ db }: Services): Feature => ({
  endpoints: [endpoint(dashboardRoutes.read, ({ actor }) => summariseDocuments(db, actor))],
});
