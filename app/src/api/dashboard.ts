import { dashboardRoutes } from '@fleet/core/contract/dashboard';
import { callApi } from './client';

export const readDashboard = (signal: AbortSignal) => callApi(dashboardRoutes.read, { signal });
