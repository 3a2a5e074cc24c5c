import { type RawBuilder, sql } from 'kysely';
import { type Db, isPostgres } from './schema';

/** Whether a column holds the text. Only LIKE can use PostgreSQL's index, and `instr` is quicker on SQLite. */
export const contains = (db: Db, column: string, text: string): RawBuilder<boolean> =>
  isPostgres(db)
    ? sql`${sql.ref(column)} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`
    : sql`instr(${sql.ref(column)}, ${text}) > 0`;
