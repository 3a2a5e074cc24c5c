import { type Kysely, sql } from 'kysely';
import { isPostgres } from '../schema';

/** Statements for both databases, then those for one alone. */
export interface Ddl {
  both: string[];
  sqlite?: string[];
  postgres?: string[];
}

// Byte order is the one order of text that both databases share.
const forPostgres = (ddl: string) =>
  ddl.replace(/\bTEXT\b/g, 'TEXT COLLATE "C"').replace(' WITHOUT ROWID', '');

// SQLite's integers are all 64-bit, and only an INTEGER key orders the rows on disk.
const forSqlite = (ddl: string) => ddl.replace(/\bBIGINT\b/g, 'INTEGER');

export async function runDdl(db: Kysely<unknown>, { both, sqlite = [], postgres = [] }: Ddl): Promise<void> {
  const statements = isPostgres(db)
    ? [...both.map(forPostgres), ...postgres]
    : [...both.map(forSqlite), ...sqlite];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
