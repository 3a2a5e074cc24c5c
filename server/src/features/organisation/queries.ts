import { dateAt } from '@fleet/core/calendar';
import type { Organisation } from '@fleet/core/contract/organisation';
import type { Db } from '../../db/schema';

export async function readOrganisation(db: Db, orgId: string, now: Date): Promise<Organisation> {
  const row = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { ...row, today: dateAt(now, row.timeZone), now: now.toISOString() };
}
