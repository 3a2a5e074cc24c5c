import type { Actor } from '../../actor';
import type { Trx } from '../../db/schema';

/** Ends for good the links to a deleted document, or those of a driver who is archived or deleted. */
export async function endShares(
  trx: Trx,
  { orgId }: Actor,
  of: { documentId: string } | { driverId: string },
): Promise<void> {
  const shares = trx
    .selectFrom('shares')
    .select('id')
    .where((where) => where.and({ orgId, ...of }));
  await trx.deleteFrom('outbox').where('shareId', 'in', shares).execute();
  await trx.updateTable('shares').set({ ended: 1 }).where('id', 'in', shares).execute();
}
