import { type Kysely, type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../refusal';
import { firstRelease } from './migrations/first-release';
import { type Db, isPostgres } from './schema';

const MIGRATIONS: Record<string, Migration> = { '001-first-release': firstRelease };
const KNOWN = Object.keys(MIGRATIONS);

/** Names the shape of this version's tables. */
export const SCHEMA_VERSION = KNOWN.at(-1) ?? '';

/** Every ordinary table, in the order of creation, so that each follows those it references. */
export async function tableNames<Schema>(db: Kysely<Schema>): Promise<string[]> {
  // SQLite's search index is a virtual table with shadow tables, all of which triggers keep.
  const query = isPostgres(db)
    ? sql<{ name: string }>`select relname as name from pg_class
        where relkind = 'r' and relnamespace = to_regnamespace(quote_ident(current_schema())) order by oid`
    : sql<{ name: string }>`select name from sqlite_schema join pragma_table_list as kinds using (name)
        where kinds.type = 'table' and name not like 'sqlite%' order by sqlite_schema.rowid`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** How the database stands to this version. One that a newer version has changed is refused. */
export async function schemaState(db: Db): Promise<'empty' | 'older' | 'current'> {
  if (!(await tableNames(db)).includes('kysely_migration')) return 'empty';
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  if (rows.some(({ name }) => !KNOWN.includes(name))) {
    throw new OperatorError(
      'This database belongs to a newer version of fleet-docs. Install that version, or restore a backup made by this one',
    );
  }
  if (rows.length === 0) return 'empty';
  return rows.length < KNOWN.length ? 'older' : 'current';
}

/** Safe when several processes start together: one migrates under a lock, and the rest find it done. */
export async function migrate(db: Db): Promise<void> {
  if ((await schemaState(db)) === 'current') return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
