import { type CalendarDate, daysFromTo, FIRST_DATE, LAST_DATE, plusDays } from './calendar';

/** Worst first, the order in which screens group them. */
export const STATUSES = ['expired', 'expiringSoon', 'active'] as const;
export type Status = (typeof STATUSES)[number];
export type Counts = Record<Status, number>;

export const DEFAULT_EXPIRING_SOON_DAYS = 30;
export const MAX_EXPIRING_SOON_DAYS = 365;

/** The organisation's day, and the last expiry date that counts as soon on it. */
export interface StatusWindow {
  today: CalendarDate;
  soonUntil: CalendarDate;
}

/** Both ends are included. */
export interface DateSpan {
  from: CalendarDate;
  to: CalendarDate;
}

export const statusWindow = (today: CalendarDate, expiringSoonDays: number): StatusWindow => ({
  today,
  soonUntil: plusDays(today, expiringSoonDays),
});

export function statusOf(expiryDate: CalendarDate, { today, soonUntil }: StatusWindow): Status {
  if (expiryDate < today) return 'expired';
  return expiryDate <= soonUntil ? 'expiringSoon' : 'active';
}

/** The expiry dates that have a status: what a query compares against. */
export function statusSpan(status: Status, { today, soonUntil }: StatusWindow): DateSpan {
  if (status === 'expired') return { from: FIRST_DATE, to: plusDays(today, -1) };
  if (status === 'expiringSoon') return { from: today, to: soonUntil };
  return { from: plusDays(soonUntil, 1), to: LAST_DATE };
}

/** 0 on the day of expiry, negative after it. */
export const daysLeftUntil = (expiryDate: CalendarDate, { today }: StatusWindow): number =>
  daysFromTo(today, expiryDate);

export const noCounts = (): Counts => ({ active: 0, expiringSoon: 0, expired: 0 });

/** How many documents expire on a date. */
export type ExpiryTally = [date: CalendarDate, count: number];

export function countByStatus(tallies: readonly ExpiryTally[], window: StatusWindow): Counts {
  const counts = noCounts();
  for (const [date, count] of tallies) counts[statusOf(date, window)] += count;
  return counts;
}
