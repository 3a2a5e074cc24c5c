import { QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from '../store/session';
import { CallFailure } from '../utils/failure';

const isWorthRetrying = (error: unknown) =>
  error instanceof CallFailure && (error.details.code === 'unreachable' || error.status >= 500);

export const queryCache = new QueryClient({
  defaultOptions: {
    // Offline, a call must fail and say so. It is never left waiting for a network.
    queries: {
      staleTime: 60_000,
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Counts, roll-ups and reminders all follow from one another, so any write makes everything stale. */
export const refreshAfterWrite = (): void => void queryCache.invalidateQueries();

onSessionEnd(() => queryCache.clear());
