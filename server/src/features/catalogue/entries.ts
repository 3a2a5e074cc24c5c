import type { Category, DocType, typeFields } from '@fleet/core/contract/catalogue';
import type { PageQuery } from '@fleet/core/contract/fields';
import type { Paged } from '@fleet/core/contract/replies';
import { searchableText } from '@fleet/core/search';
import type { z } from 'zod';
import { newId } from '../../db/columns';
import { fetchPage } from '../../db/paging';
import type { Db } from '../../db/schema';
import { writeIn } from '../../db/transactions';
import { notFound } from '../../refusal';
import { resolveClassification } from '../documents/checks';
import { recountMissing } from '../holders/standing';

type TypeFields = z.output<typeof typeFields>;

export const named = (name: string) => ({ name, nameKey: searchableText(name) });

const categoriesOf = (db: Db, orgId: string) =>
  db.selectFrom('categories').selectAll().where('orgId', '=', orgId);
const typesOf = (db: Db, orgId: string) => db.selectFrom('types').selectAll().where('orgId', '=', orgId);

export const listCategories = (db: Db, orgId: string, page: PageQuery): Promise<Paged<Category>> =>
  fetchPage(categoriesOf(db, orgId), { table: 'categories', by: 'nameKey' }, page);

export function listTypes(
  db: Db,
  orgId: string,
  { categoryId, ...page }: PageQuery & { categoryId?: string },
): Promise<Paged<DocType>> {
  const types = typesOf(db, orgId);
  return fetchPage(
    categoryId ? types.where('categoryId', '=', categoryId) : types,
    { table: 'types', by: 'nameKey' },
    page,
  );
}

export const findCategory = (db: Db, orgId: string, id: string): Promise<Category> =>
  categoriesOf(db, orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('category'));

export const findType = (db: Db, orgId: string, id: string): Promise<DocType> =>
  typesOf(db, orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('type'));

export const createCategory = (db: Db, orgId: string, name: string): Promise<Category> =>
  db
    .insertInto('categories')
    .values({ id: newId(), orgId, ...named(name) })
    .returningAll()
    .executeTakeFirstOrThrow();

export async function renameCategory(db: Db, orgId: string, id: string, name?: string): Promise<Category> {
  if (name)
    await db
      .updateTable('categories')
      .set(named(name))
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
  return findCategory(db, orgId, id);
}

export function createType(
  db: Db,
  orgId: string,
  { categoryId, name, requiredFor = null }: TypeFields,
): Promise<DocType> {
  return writeIn(db, orgId, async (trx) => {
    await resolveClassification(trx, orgId, { categoryId });
    const type = { id: newId(), orgId, categoryId, requiredFor, ...named(name) };
    await trx.insertInto('types').values(type).execute();
    if (requiredFor) await recountMissing(trx, orgId);
    return type;
  });
}

export function updateType(db: Db, orgId: string, id: string, fields: Partial<TypeFields>): Promise<DocType> {
  return writeIn(db, orgId, async (trx) => {
    const old = await findType(trx, orgId, id);
    const { name, requiredFor } = { ...old, ...fields };
    await trx
      .updateTable('types')
      .set({ requiredFor, ...named(name) })
      .where('id', '=', id)
      .execute();
    if (requiredFor !== old.requiredFor) await recountMissing(trx, orgId);
    return { ...old, name, requiredFor };
  });
}
