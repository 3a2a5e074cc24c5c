import { type RawBuilder, sql } from 'kysely';

/** Whether a column holds the text, with `%` and `_` standing for themselves. */
export const contains = (column: string, text: string): RawBuilder<boolean> =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
