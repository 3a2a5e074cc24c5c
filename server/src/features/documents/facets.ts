import type { DocumentFacets, DocumentFilters } from '@fleet/core/contract/documents';
import {
  type Counts,
  noCounts,
  type Status,
  STATUSES,
  statusSpan,
  type StatusWindow,
} from '@fleet/core/status';
import { sql } from 'kysely';
import type { Actor } from '../../actor';
import type { Flag } from '../../db/columns';
import type { Db } from '../../db/schema';
import { expirySpanOf, matchingDocuments, SHELVES } from './filter';
import { keyRangeOf } from './sort-key';
import { ALL_CATEGORIES, NO_CATEGORY } from './tallies';

type CategoryCounts = Counts & { categoryId: string | null };

const sumsByStatus = (weight: 'count' | '1', window: StatusWindow) =>
  STATUSES.map((status) => {
    const { from, to } = statusSpan(status, window);
    return sql<number>`sum(case when "expiryDate" between ${from} and ${to} then ${sql.raw(weight)} else 0 end)`.as(
      status,
    );
  });

function countShelf(
  db: Db,
  { orgId, window }: Actor,
  filters: DocumentFilters,
  isCurrent: Flag,
): Promise<CategoryCounts[]> {
  const span = expirySpanOf(filters, window);
  if (filters.q || filters.typeId || filters.vehicleId || filters.driverId) {
    const { query } = matchingDocuments(db, orgId, filters, isCurrent, keyRangeOf(span));
    return query
      .select('documents.categoryId')
      .select(sumsByStatus('1', window))
      .groupBy('documents.categoryId')
      .execute();
  }
  return db
    .selectFrom('expiry_tallies')
    .select(sql<string | null>`nullif(bucket, ${sql.lit(NO_CATEGORY)})`.as('categoryId'))
    .select(sumsByStatus('count', window))
    .where('orgId', '=', orgId)
    .where('isCurrent', '=', isCurrent)
    .where('bucket', '<>', ALL_CATEGORIES)
    .where((eb) => eb.between('expiryDate', span.from, span.to))
    .groupBy('bucket')
    .execute();
}

/** Each chip's count leaves its own filter out, so it says what a tap on that chip would list. */
export async function countFacets(
  db: Db,
  actor: Actor,
  { status, categoryId, ...others }: DocumentFilters,
): Promise<DocumentFacets> {
  const shown: readonly Status[] = status ? [status] : STATUSES;
  const sumShown = (counts: Counts) => shown.reduce((sum, each) => sum + counts[each], 0);

  const statuses = noCounts();
  const categories = new Map<string | null, number>();
  for (const isCurrent of SHELVES[others.scope]) {
    for (const row of await countShelf(db, actor, others, isCurrent)) {
      categories.set(row.categoryId, (categories.get(row.categoryId) ?? 0) + sumShown(row));
      if (!categoryId || row.categoryId === categoryId)
        for (const each of STATUSES) statuses[each] += row[each];
    }
  }
  return {
    total: sumShown(statuses),
    statuses,
    categories: Array.from(categories, ([id, count]) => ({ id, count })).filter(({ count }) => count > 0),
  };
}
