import { type CalendarDate, monthSpan, plusDays, plusMonths } from './calendar';
import { type DateSpan, type ExpiryTally, MAX_EXPIRING_SOON_DAYS } from './status';

/** How long after it was fetched a dashboard still recounts exactly. */
export const OUTLOOK_GOOD_FOR_DAYS = 90;

/** The day falls back by up to two when an organisation moves from the earliest zone to the latest. */
const DAYS_BACK = 2;

/** The dates that a dashboard tallies one by one. Earlier and later ones are summed on the day outside. */
export const outlookSpan = (today: CalendarDate): DateSpan => ({
  from: plusDays(today, -DAYS_BACK),
  to: plusDays(today, OUTLOOK_GOOD_FOR_DAYS + MAX_EXPIRING_SOON_DAYS),
});

export interface MonthCount {
  month: string;
  count: number;
}

/** Twelve months of coming expiries, the first counted from today. */
export function countByMonth(tallies: readonly ExpiryTally[], today: CalendarDate): MonthCount[] {
  const counts = new Map(Array.from({ length: 12 }, (_, ahead) => [plusMonths(today, ahead).slice(0, 7), 0]));
  for (const [date, count] of tallies) {
    const month = date.slice(0, 7);
    const soFar = counts.get(month);
    if (soFar !== undefined && date >= today) counts.set(month, soFar + count);
  }
  return Array.from(counts, ([month, count]) => ({ month, count }));
}

/** The expiry dates behind a month's count. */
export function comingSpanOf(month: string, today: CalendarDate): DateSpan {
  const { from, to } = monthSpan(month);
  return { from: from < today ? today : from, to };
}
