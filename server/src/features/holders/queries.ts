import type { PageQuery } from '@fleet/core/contract/fields';
import { type HolderFilters, type HolderKind, MAX_EXTRA_HOLDERS } from '@fleet/core/contract/holders';
import type { Named, Paged } from '@fleet/core/contract/replies';
import { searchWords } from '@fleet/core/search';
import type { Actor } from '../../actor';
import { toFlag } from '../../db/columns';
import { contains } from '../../db/like';
import { fetchPage } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { HolderRow } from '../../db/tables/fleet';
import { notFound, type Refusal } from '../../refusal';
import { type HolderRecord, withRollUps } from './roll-up';
import { lacksSomething, needsAttention } from './standing';

export interface HolderRef {
  kind: HolderKind;
  id: string;
}

export const findHolder = (
  db: Db,
  orgId: string,
  { kind, id }: HolderRef,
  whenAbsent = (): Refusal => notFound(kind),
): Promise<HolderRow> =>
  db
    .selectFrom('holders')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow(whenAbsent);

export async function readHolder(db: Db, { orgId, window }: Actor, ref: HolderRef): Promise<HolderRecord> {
  const [record] = await withRollUps(db, [await findHolder(db, orgId, ref)], window);
  return record as HolderRecord;
}

function matchingHolders(db: Db, { orgId, window }: Actor, kind: HolderKind, filters: HolderFilters) {
  let query = db
    .selectFrom('holders')
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .where('archived', '=', toFlag(filters.archived ?? false));
  for (const word of searchWords(filters.q ?? '')) query = query.where(contains(db, 'searchText', word));
  if (filters.missing) query = query.where(lacksSomething);
  return filters.attention ? query.where(needsAttention(window)) : query;
}

export async function listHolders(
  db: Db,
  actor: Actor,
  kind: HolderKind,
  query: HolderFilters & PageQuery,
): Promise<Paged<HolderRecord>> {
  const matching = matchingHolders(db, actor, kind, query).selectAll();
  const { items, nextCursor } = await fetchPage(matching, { table: 'holders', by: 'searchText' }, query);
  return { items: await withRollUps(db, items, actor.window), nextCursor };
}

export async function nameMatchingHolders(
  db: Db,
  actor: Actor,
  kind: HolderKind,
  search: HolderFilters,
): Promise<{ items: Named[]; total: number }> {
  const matching = matchingHolders(db, actor, kind, search);
  const items = await matching
    .select(['id', 'name'])
    .orderBy('searchText')
    .limit(MAX_EXTRA_HOLDERS + 1)
    .execute();
  const { total } = await matching
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { items, total };
}
