import type { FleetDriver, FleetVehicle } from '@fleet/core/contract/holders';
import { isAwaitingStart } from '@fleet/core/cover';
import { countByStatus, type ExpiryTally, type StatusWindow } from '@fleet/core/status';
import type { Db } from '../../db/schema';
import type { HolderRow } from '../../db/tables/fleet';
import { groupBy } from '../../group-by';
import { earlierPeriodsFor } from '../documents/versions';
import { isMissingType } from './standing';

/** Has the fields of both kinds. Each route's reply schema keeps its own. */
export type HolderRecord = FleetVehicle & FleetDriver;

const byHolder = <Row extends { holderId: string }>(rows: Row[]) => groupBy(rows, (row) => row.holderId);

const currentDocumentsOf = (db: Db, holderIds: string[]) =>
  db
    .selectFrom('links')
    .crossJoin('documents')
    .select(['holderId', 'expiryDate', 'issueDate', 'chainId', 'replacesId'])
    .where('holderId', 'in', holderIds)
    .whereRef('documents.orgId', '=', 'links.orgId')
    .whereRef('documents.id', '=', 'links.documentId')
    .where('isCurrent', '=', 1)
    .orderBy('expiryDate')
    .execute();

async function missingTypesOf(db: Db, holders: HolderRow[]) {
  const lacking = holders.filter((holder) => holder.missingCount > 0).map((holder) => holder.id);
  if (lacking.length === 0) return [];
  return db
    .selectFrom('holders')
    .crossJoin('types')
    .select(['holders.id as holderId', 'types.id', 'types.name'])
    .where('holders.id', 'in', lacking)
    .where(isMissingType)
    .orderBy('nameKey')
    .execute();
}

/** Adds counts, missing types and exemptions to holders, in the same few queries however many they are. */
export async function withRollUps(
  db: Db,
  holders: HolderRow[],
  window: StatusWindow,
): Promise<HolderRecord[]> {
  if (holders.length === 0) return [];
  const ids = holders.map((holder) => holder.id);
  const current = await currentDocumentsOf(db, ids);
  const earlierPeriodsOf = await earlierPeriodsFor(db, current, window.today);
  const documents = byHolder(current);
  const missing = byHolder(await missingTypesOf(db, holders));
  const exemptions = byHolder(
    await db.selectFrom('exemptions').select(['holderId', 'typeId']).where('holderId', 'in', ids).execute(),
  );

  return holders.map((holder) => {
    const own = documents.get(holder.id) ?? [];
    const byDate = groupBy(own, (document) => document.expiryDate);
    const expiries = Array.from(byDate, ([date, { length }]): ExpiryTally => [date, length]);
    const awaited = own.filter((document) =>
      isAwaitingStart(document, earlierPeriodsOf(document) ?? [], window.today),
    );
    return {
      ...holder,
      plate: holder.name,
      archived: holder.archived === 1,
      counts: countByStatus(expiries, window),
      expiries,
      missing: missing.get(holder.id) ?? [],
      exemptTypeIds: (exemptions.get(holder.id) ?? []).map(({ typeId }) => typeId),
      startsOn: awaited.map(({ issueDate }) => issueDate).sort()[0] ?? null,
    };
  });
}
