import { useQuery } from '@tanstack/react-query';
import { readDashboard } from '../api/dashboard';
import { useCan } from './session';

/** The reply's own counts hold for its day only. Screens recount from its `expiries`. */
export const useDashboardSummary = () =>
  useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => readDashboard(signal),
    enabled: useCan('doc.view'),
  });
