import type { CalendarDate } from './calendar';
import type { Holder } from './contract/holders';
import { countByStatus, type Counts, type StatusWindow } from './status';

/** Whether a vehicle's or driver's papers are in order today. */
export type Verdict = 'archived' | 'notInOrder' | 'renewSoon' | 'inOrder' | 'noPapers';

export interface Assessment {
  verdict: Verdict;
  counts: Counts;
  /** The first expiry from today onward. */
  nextExpiry: CalendarDate | null;
  /** The day that a gap in cover ends, while it lasts. */
  startsOn: CalendarDate | null;
}

type Papers = Pick<Holder, 'archived' | 'expiries' | 'missing' | 'startsOn'>;

/** Judged from dates, not from the server's counts, so that a copy from an earlier day is still right. */
export function assessPapers(holder: Papers, window: StatusWindow): Assessment {
  const counts = countByStatus(holder.expiries, window);
  const nextExpiry = holder.expiries.find(([date]) => date >= window.today)?.[0] ?? null;
  const startsOn = holder.startsOn !== null && holder.startsOn > window.today ? holder.startsOn : null;

  const judge = (): Verdict => {
    if (holder.archived) return 'archived';
    if (counts.expired > 0 || holder.missing.length > 0 || startsOn !== null) return 'notInOrder';
    if (counts.expiringSoon > 0) return 'renewSoon';
    return counts.active > 0 ? 'inOrder' : 'noPapers';
  };
  return { verdict: judge(), counts, nextExpiry, startsOn };
}
