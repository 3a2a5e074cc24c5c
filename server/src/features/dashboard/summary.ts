import { plusDays } from '@fleet/core/calendar';
import { type DashboardSummary, SOONEST_COUNT } from '@fleet/core/contract/dashboard';
import type { HolderKind } from '@fleet/core/contract/holders';
import { countByMonth, outlookSpan } from '@fleet/core/outlook';
import { countByStatus, type ExpiryTally } from '@fleet/core/status';
import { sql } from 'kysely';
import type { Actor } from '../../actor';
import type { Db } from '../../db/schema';
import { listDocuments } from '../documents/list';
import { ALL_CATEGORIES } from '../documents/tallies';
import { lacksSomething } from '../holders/standing';

async function hasRecords(db: Db, orgId: string): Promise<boolean> {
  const anyIn = (table: 'holders' | 'documents') =>
    db.selectFrom(table).select('id').where('orgId', '=', orgId).limit(1).executeTakeFirst();
  return Boolean((await anyIn('holders')) ?? (await anyIn('documents')));
}

export async function summariseDocuments(db: Db, actor: Actor): Promise<DashboardSummary> {
  const { orgId, window } = actor;
  const { today } = window;
  const { from, to } = outlookSpan(today);

  const tallies = db
    .selectFrom('expiry_tallies')
    .where('orgId', '=', orgId)
    .where('isCurrent', '=', 1)
    .where('bucket', '=', ALL_CATEGORIES);
  const tallied = tallies.select(sql<number>`sum(count)`.as('total'));
  const lacking = (kind: HolderKind) =>
    db
      .selectFrom('holders')
      .select((eb) => eb.fn.countAll<number>().as('total'))
      .where('orgId', '=', orgId)
      .where('kind', '=', kind)
      .where('archived', '=', 0)
      .where(lacksSomething);

  const near = await tallies
    .select(['expiryDate', 'count'])
    .where((eb) => eb.between('expiryDate', from, to))
    .orderBy('expiryDate')
    .execute();
  const { earlier, later, vehicles, drivers } = await db
    .selectNoFrom([
      tallied.where('expiryDate', '<', from).as('earlier'),
      tallied.where('expiryDate', '>', to).as('later'),
      lacking('vehicle').as('vehicles'),
      lacking('driver').as('drivers'),
    ])
    .executeTakeFirstOrThrow();
  const soonest = await listDocuments(db, actor, {
    scope: 'current',
    expiresFrom: today,
    limit: SOONEST_COUNT,
  });

  const everyDay: ExpiryTally[] = [
    [plusDays(from, -1), earlier ?? 0],
    ...near.map(({ expiryDate, count }): ExpiryTally => [expiryDate, count]),
    [plusDays(to, 1), later ?? 0],
  ];
  const expiries = everyDay.filter(([, count]) => count > 0);
  return {
    today,
    counts: countByStatus(expiries, window),
    months: countByMonth(expiries, today),
    soonest: soonest.items,
    expiries,
    missing: { vehicles: vehicles ?? 0, drivers: drivers ?? 0 },
    empty: expiries.length === 0 && !(await hasRecords(db, orgId)),
  };
}
