import { FIRST_DATE, LAST_DATE } from '@fleet/core/calendar';
import type { DocumentFilters } from '@fleet/core/contract/documents';
import { searchWords } from '@fleet/core/search';
import { type DateSpan, statusSpan, type StatusWindow } from '@fleet/core/status';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Flag } from '../../db/columns';
import { contains } from '../../db/like';
import { type Db, isPostgres, type Tables } from '../../db/schema';
import type { KeyRange } from './sort-key';

export type DocumentQuery = SelectQueryBuilder<Tables, 'documents', object>;

/** The values of `isCurrent` in each scope. */
export const SHELVES: Record<DocumentFilters['scope'], Flag[]> = { current: [1], history: [0], all: [1, 0] };

/** The expiry dates that the status and range filters leave. */
export function expirySpanOf(
  { status, expiresFrom, expiresTo }: DocumentFilters,
  window: StatusWindow,
): DateSpan {
  const { from, to } = status ? statusSpan(status, window) : { from: FIRST_DATE, to: LAST_DATE };
  return {
    from: expiresFrom && expiresFrom > from ? expiresFrom : from,
    to: expiresTo && expiresTo < to ? expiresTo : to,
  };
}

const isIndexable = (word: string) => [...word].length >= 3;

/** Where a query starts, and the column whose order it then has for free. */
interface Source {
  query: DocumentQuery;
  orderColumn: string;
}

const byKeys = (query: DocumentQuery, { min, max }: KeyRange): Source => ({
  query: query.where('documents.sortKey', '>=', min).where('documents.sortKey', '<=', max),
  orderColumn: 'documents.sortKey',
});

// SQLite takes a cross join's tables in the order written: the few links or matches, then their documents.

function fromLinks(db: Db, holderId: string, keys: KeyRange): Source {
  const query = db
    .selectFrom('links')
    .crossJoin('documents')
    .where('links.holderId', '=', holderId)
    .whereRef('documents.id', '=', 'links.documentId');
  return byKeys(query as unknown as DocumentQuery, keys);
}

function fromSearchIndex(db: Db, words: string[], isCurrent: Flag, { min, max }: KeyRange): Source {
  const shelfStart = BigInt(1 - isCurrent) << 53n;
  const query = db
    .withTables<{ document_search: { rowid: bigint } }>()
    .selectFrom('document_search')
    .crossJoin('documents')
    .where(sql<boolean>`document_search match ${words.map((word) => `"${word}"`).join(' ')}`)
    .where('document_search.rowid', '>=', shelfStart + BigInt(min))
    .where('document_search.rowid', '<=', shelfStart + BigInt(max))
    .where('documents.sortKey', '=', sql<number>`document_search.rowid - ${shelfStart}`);
  return { query: query as unknown as DocumentQuery, orderColumn: 'document_search.rowid' };
}

/** The documents of one shelf and key range that match a search, a category, a type and holders. */
export function matchingDocuments(
  db: Db,
  orgId: string,
  filters: DocumentFilters,
  isCurrent: Flag,
  keys: KeyRange,
): Source {
  const words = searchWords(filters.q ?? '');
  const [holderId, otherHolderId] = [filters.driverId, filters.vehicleId].filter(Boolean);
  const indexed = holderId || isPostgres(db) ? [] : words.filter(isIndexable);

  let source = byKeys(db.selectFrom('documents'), keys);
  if (holderId) source = fromLinks(db, holderId, keys);
  if (indexed.length > 0) source = fromSearchIndex(db, indexed, isCurrent, keys);

  let query = source.query.where('documents.orgId', '=', orgId).where('documents.isCurrent', '=', isCurrent);
  if (filters.categoryId) query = query.where('documents.categoryId', '=', filters.categoryId);
  if (filters.typeId) query = query.where('documents.typeId', '=', filters.typeId);
  if (otherHolderId) {
    const linked = db.selectFrom('links').select('documentId').where('holderId', '=', otherHolderId);
    query = query.where('documents.id', 'in', linked);
  }

  // One or two Latin letters are inside nearly every file, so alone they search the fields only.
  const insideFiles = words.some((word) => isIndexable(word) || /\P{ASCII}/u.test(word));
  const columns = insideFiles ? ['documents.searchText', 'documents.fileWords'] : ['documents.searchText'];
  for (const word of words.filter((each) => !indexed.includes(each))) {
    query = query.where((eb) => eb.or(columns.map((column) => contains(db, column, word))));
  }
  return { query, orderColumn: source.orderColumn };
}
