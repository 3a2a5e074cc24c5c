import { dayStart, LAST_DATE, plusDays } from '@fleet/core/calendar';
import type { LogQuery } from '@fleet/core/contract/deliveries';
import { type RawBuilder, sql } from 'kysely';

/** The condition that an instant's column lies within a log's days, as the organisation counts them. */
export function withinDays(column: string, { from, to }: LogQuery, timeZone: string): RawBuilder<boolean> {
  const startOf = (date: string) => dayStart(date, timeZone).toISOString();
  const bounds = [sql`1 = 1`];
  if (from) bounds.push(sql`${sql.ref(column)} >= ${startOf(from)}`);
  if (to && to < LAST_DATE) bounds.push(sql`${sql.ref(column)} < ${startOf(plusDays(to, 1))}`);
  return sql<boolean>`(${sql.join(bounds, sql` and `)})`;
}
