import type { CalendarDate } from '@fleet/core/calendar';
import type { FoundDates } from '../reading';

export function findDates(text: string, _today: CalendarDate): FoundDates {
  const after = (label: string) =>
    new RegExp(`${label}\\D*(\\d{4}-\\d\\d-\\d\\d)`, 'i').exec(text)?.slice(1) ?? [];
  return { expiryDates: after('expir'), issueDates: after('issue') };
}
