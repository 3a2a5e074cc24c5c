import type { Actor } from '../../actor';
import type { Db } from '../../db/schema';
import { writeIn } from '../../db/transactions';
import { invalid } from '../../refusal';
import { changeDocuments } from '../documents/bookkeeping';
import { resolveClassification } from '../documents/checks';
import { refuseIfLinked } from '../documents/in-use';
import { recountMissing } from '../holders/standing';
import { findCategory, findType } from './entries';

const LEVELS = {
  category: { table: 'categories', column: 'categoryId', find: findCategory },
  type: { table: 'types', column: 'typeId', find: findType },
} as const;
export type Level = keyof typeof LEVELS;

async function documentIdsIn(db: Db, orgId: string, level: Level, id: string): Promise<string[]> {
  const { find, column } = LEVELS[level];
  await find(db, orgId, id);
  const rows = await db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', orgId)
    .where(column, '=', id)
    .execute();
  return rows.map((row) => row.id);
}

/** A category takes its types with it. A document of one of those types is in the category too. */
export function deleteEntry(db: Db, orgId: string, level: Level, id: string): Promise<void> {
  return writeIn(db, orgId, async (trx) => {
    refuseIfLinked(level, (await documentIdsIn(trx, orgId, level, id)).length);
    await trx.deleteFrom(LEVELS[level].table).where('id', '=', id).execute();
    await recountMissing(trx, orgId);
  });
}

/** Documents that change category keep their types: the types in use move with them. */
export function moveDocuments(
  db: Db,
  actor: Actor,
  level: Level,
  id: string,
  toId: string,
): Promise<{ count: number }> {
  const { orgId } = actor;
  const { column } = LEVELS[level];
  return writeIn(db, orgId, async (trx) => {
    const documentIds = await documentIdsIn(trx, orgId, level, id);
    if (toId === id) throw invalid('toId', `Choose another ${level}`);
    const { categoryId, typeId } = await resolveClassification(trx, orgId, { [column]: toId });
    const documents = trx.updateTable('documents').where('orgId', '=', orgId).where(column, '=', id);

    async function apply() {
      if (level === 'type') return documents.set({ categoryId, typeId }).execute();
      const used = trx
        .selectFrom('documents')
        .select('typeId')
        .where('orgId', '=', orgId)
        .where('categoryId', '=', id);
      await trx.updateTable('types').set({ categoryId: toId }).where('id', 'in', used).execute();
      return documents.set({ categoryId }).execute();
    }
    await changeDocuments(trx, actor, { documentIds, isEdit: true, apply });
    return { count: documentIds.length };
  });
}
