import { type CalendarDate, plusDays } from './calendar';
import type { DateSpan } from './status';

/** When a version of a document is valid. With no issue date, it is valid until it expires. */
export interface Period {
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate;
}

export const DATE_ORDER_MESSAGE = 'The expiry date cannot be earlier than the issue date';

export const endsBeforeItStarts = ({ issueDate, expiryDate }: Period): boolean =>
  issueDate !== null && expiryDate < issueDate;

export const hasStarted = ({ issueDate }: Period, today: CalendarDate): boolean =>
  issueDate === null || issueDate <= today;

/** Whether a document has not started, and none of its earlier versions covers today. */
export function isAwaitingStart(document: Period, earlier: readonly Period[], today: CalendarDate): boolean {
  const coversToday = (period: Period) => hasStarted(period, today) && period.expiryDate >= today;
  return !hasStarted(document, today) && !earlier.some(coversToday);
}

/** The uncovered days between a version and its successor, if there are any. */
export function gapBetween(previous: Period, next: Pick<Period, 'issueDate'>): DateSpan | null {
  if (next.issueDate === null || next.issueDate <= previous.expiryDate) return null;
  const gap = { from: plusDays(previous.expiryDate, 1), to: plusDays(next.issueDate, -1) };
  return gap.from <= gap.to ? gap : null;
}
