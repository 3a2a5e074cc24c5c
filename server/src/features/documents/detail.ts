import type { DocumentDetail } from '@fleet/core/contract/documents';
import type { HolderKind } from '@fleet/core/contract/holders';
import type { Actor } from '../../actor';
import type { Db } from '../../db/schema';
import { notFound } from '../../refusal';
import { filesOf } from '../files/queries';
import { linksOf, linksOfKind } from './links';
import { selectSummaries, toSummary } from './summaries';
import { earlierPeriodsFor, versionsOf } from './versions';

export const findDocument = (db: Db, orgId: string, id: string) =>
  selectSummaries(db.selectFrom('documents'))
    .leftJoin('categories', 'categories.id', 'documents.categoryId')
    .select('categories.name as categoryName')
    .where('documents.orgId', '=', orgId)
    .where('documents.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('document'));

export async function readDocument(db: Db, { orgId, window }: Actor, id: string): Promise<DocumentDetail> {
  const row = await findDocument(db, orgId, id);
  const links = await linksOf(db, id);
  const holders = (kind: HolderKind) =>
    linksOfKind(links, kind).map((link) => ({ id: link.id, name: link.name, archived: link.archived === 1 }));
  const earlierPeriodsOf = await earlierPeriodsFor(db, [row], window.today);
  return {
    ...toSummary(row, window, earlierPeriodsOf(row)),
    categoryName: row.categoryName,
    files: await filesOf(db, orgId, id),
    vehicles: holders('vehicle'),
    drivers: holders('driver'),
    versions: await versionsOf(db, row),
  };
}
