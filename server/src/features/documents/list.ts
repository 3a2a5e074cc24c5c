import type { DocumentFilters, DocumentSummary } from '@fleet/core/contract/documents';
import type { PageQuery } from '@fleet/core/contract/fields';
import type { Paged } from '@fleet/core/contract/replies';
import { containsWords, searchWords } from '@fleet/core/search';
import { sql } from 'kysely';
import type { Actor } from '../../actor';
import { badCursor, mapPage, oneMoreThan, toPage } from '../../db/paging';
import type { Db } from '../../db/schema';
import { expirySpanOf, matchingDocuments, SHELVES } from './filter';
import { keyRangeOf } from './sort-key';
import { selectSummaries, toSummary } from './summaries';
import { earlierPeriodsFor } from './versions';

function keyAfter(cursor: string): number {
  if (!/^\d{1,16}$/.test(cursor)) throw badCursor();
  return Number(cursor) + 1;
}

export async function listDocuments(
  db: Db,
  { orgId, window }: Actor,
  { cursor, limit, ...filters }: DocumentFilters & PageQuery,
): Promise<Paged<DocumentSummary>> {
  const keys = keyRangeOf(expirySpanOf(filters, window));
  if (cursor) keys.min = Math.max(keys.min, keyAfter(cursor));
  const words = searchWords(filters.q ?? '');

  const rows = [];
  for (const isCurrent of SHELVES[filters.scope]) {
    const { query, orderColumn } = matchingDocuments(db, orgId, filters, isCurrent, keys);
    const shelf = selectSummaries(query)
      .$if(words.length > 0, (search) => search.select('documents.searchText'))
      .orderBy(sql.ref(orderColumn))
      .limit(oneMoreThan(limit));
    rows.push(...(await shelf.execute()));
  }
  rows.sort((first, second) => first.sortKey - second.sortKey);

  const page = toPage(rows, limit, (row) => String(row.sortKey));
  const earlierPeriodsOf = await earlierPeriodsFor(db, page.items, window.today);
  return mapPage(page, (row) => {
    const summary = toSummary(row, window, earlierPeriodsOf(row));
    if (row.searchText !== undefined) summary.matchedInFile = !containsWords(row.searchText, words);
    return summary;
  });
}
