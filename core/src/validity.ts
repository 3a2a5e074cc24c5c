import { toDayNumber } from './calendar';
import type { Period } from './cover';
import type { StatusWindow } from './status';

/** Places along a bar, from 0 at its left end to 1 at its right. */
export interface ValidityMarks {
  start: number;
  /** From here to `end`, the document is Expiring Soon. */
  soon: number;
  end: number;
  today: number;
}

const UNDATED_DAYS = 365;

/**
 * Lays a period and today on one bar, which reaches far enough to hold both.
 * With no issue date the period is drawn from a year before its expiry, or from today if that is earlier.
 */
export function validityMarks({ issueDate, expiryDate }: Period, window: StatusWindow): ValidityMarks {
  const today = toDayNumber(window.today);
  const lastDay = toDayNumber(expiryDate);
  const firstDay = issueDate === null ? Math.min(lastDay - UNDATED_DAYS, today) : toDayNumber(issueDate);
  const firstSoonDay = Math.max(firstDay, lastDay - (toDayNumber(window.soonUntil) - today));
  const left = Math.min(firstDay, today);
  const width = Math.max(lastDay, today) + 1 - left;
  const place = (day: number) => (day - left) / width;
  // Each day has a width and today is marked at its middle, so the last day is still inside the period.
  return {
    start: place(firstDay),
    soon: place(firstSoonDay),
    end: place(lastDay + 1),
    today: place(today + 0.5),
  };
}
