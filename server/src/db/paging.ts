import type { PageQuery } from '@fleet/core/contract/fields';
import type { Paged } from '@fleet/core/contract/replies';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalid } from '../refusal';

export const badCursor = () => invalid('cursor', 'Use a cursor from an earlier page of this list');

/** As a literal: SQLite plans a statement afresh each time that its limit is bound. */
export const oneMoreThan = (limit: number) => sql.lit(limit + 1);

/** A page from rows that were fetched with a limit of one more than is shown. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Paged<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

export const mapPage = <Row, Item>(page: Paged<Row>, toItem: (row: Row) => Item): Paged<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});

type TextField<Row> = { [Field in keyof Row & string]: Row[Field] extends string ? Field : never }[keyof Row &
  string];

interface Order<Row> {
  table: string;
  /** A selected text column of that table. Its `id` breaks ties. */
  by: TextField<Row>;
  direction?: 'asc' | 'desc';
}

/** Keyset paging: a page costs the same at any depth, and rows added meanwhile shift nothing. */
export async function fetchPage<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { table, by, direction = 'asc' }: Order<Row>,
  { cursor, limit }: PageQuery,
): Promise<Paged<Row>> {
  const [column, id] = [sql.ref(`${table}.${by}`), sql.ref(`${table}.id`)];
  let page = query.orderBy(column, direction).orderBy(id, direction).limit(oneMoreThan(limit));
  if (cursor) {
    const position = /^([\da-f-]{36})([^\0]*)$/.exec(Buffer.from(cursor, 'base64url').toString());
    if (!position) throw badCursor();
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<boolean>`(${column}, ${id}) ${beyond} (${position[2]}, ${position[1]})`);
  }
  const rows = (await page.execute()) as Row[];
  return toPage(rows, limit, (row) => Buffer.from(row.id + String(row[by])).toString('base64url'));
}
