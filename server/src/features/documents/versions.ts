import type { CalendarDate } from '@fleet/core/calendar';
import type { DocumentDetail } from '@fleet/core/contract/documents';
import { hasStarted, type Period } from '@fleet/core/cover';
import type { Db } from '../../db/schema';
import type { DocumentRow } from '../../db/tables/fleet';
import { groupBy } from '../../group-by';

type Version = DocumentDetail['versions'][number];
type Chained = Pick<DocumentRow, 'chainId' | 'replacesId' | 'issueDate' | 'expiryDate'>;

const selectVersions = (db: Db) =>
  db.selectFrom('documents').select(['id', 'number', 'issueDate', 'expiryDate', 'chainId', 'replacedById']);

const replacedVersions = (db: Db, chainIds: string[]) =>
  selectVersions(db)
    .where('chainId', 'in', chainIds)
    .where('replacedById', 'is not', null)
    .orderBy('expiryDate')
    .execute();

/** The document's whole chain, oldest first. */
export async function versionsOf(
  db: Db,
  document: Version & Chained & Pick<DocumentRow, 'orgId' | 'replacedById'>,
): Promise<Version[]> {
  if (!document.replacesId && !document.replacedById) return [document];
  const replaced = await replacedVersions(db, [document.chainId]);
  const newestId = replaced.at(-1)?.replacedById ?? document.id;
  const newest = await selectVersions(db)
    .where('orgId', '=', document.orgId)
    .where('id', '=', newestId)
    .execute();
  return [...replaced, ...newest];
}

/** Looks up, in one query, the earlier versions' periods of each document that has not started. */
export async function earlierPeriodsFor(
  db: Db,
  documents: Chained[],
  today: CalendarDate,
): Promise<(document: Chained) => Period[] | undefined> {
  const waiting = documents.filter((document) => document.replacesId && !hasStarted(document, today));
  const chainIds = [...new Set(waiting.map((document) => document.chainId))];
  const chains = groupBy(
    chainIds.length > 0 ? await replacedVersions(db, chainIds) : [],
    (row) => row.chainId,
  );
  return (document) =>
    hasStarted(document, today)
      ? undefined
      : (chains.get(document.chainId) ?? []).filter(({ expiryDate }) => expiryDate < document.expiryDate);
}
