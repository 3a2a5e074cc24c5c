import type { LogQuery } from '@fleet/core/contract/deliveries';
import type { DocumentShare } from '@fleet/core/contract/shares';
import { useQuery } from '@tanstack/react-query';
import { deliveryCalls, shareCalls } from '../api/messaging';
import { usePagedQuery, useWrite } from './requests';

export type LogDays = Pick<LogQuery, 'from' | 'to'>;

/** Which ways of sending this server has. */
export const useChannels = () => useQuery({ queryKey: ['channels'], queryFn: deliveryCalls.channels });

export const useEmailLog = (days: LogDays) =>
  usePagedQuery(
    ['email-log', days],
    (cursor, signal) => deliveryCalls.emailLog({ ...days, cursor }, signal),
    {
      refetchInterval: 15_000,
    },
  );

export const useSendShare = () => useWrite(shareCalls.send);

function nextLookAt(share: DocumentShare | undefined): number | false {
  const results = share?.results ?? [];
  if (results.some(({ status }) => status === 'queued')) return 700;
  return results.some(({ nextAttemptAt }) => nextAttemptAt) && 10_000;
}

/** Follows a share that was just made, until each of its messages is settled. */
export const useShareProgress = ({ id, results }: DocumentShare) =>
  useQuery({
    queryKey: ['share', id],
    queryFn: () => shareCalls.read(id),
    refetchInterval: ({ state }) => (state.data ? nextLookAt(state.data) : 2000),
  }).data?.results ?? results;
