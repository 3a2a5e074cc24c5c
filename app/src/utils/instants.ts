import { spellDate, wallTimeAt } from '@fleet/core/calendar';

/** "1 Mar 2027, 09:00", on the organisation's clock. */
export function spellInstant(instant: string, timeZone: string): string {
  const { date, time } = wallTimeAt(new Date(instant), timeZone);
  return `${spellDate(date)}, ${time}`;
}
