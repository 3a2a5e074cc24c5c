import { type Kysely, PostgresAdapter, type Transaction } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { FileTables } from './tables/files';
import type { FleetTables } from './tables/fleet';
import type { MessagingTables } from './tables/messaging';
import type { OperationTables } from './tables/operations';

export type Tables = AccountTables & FleetTables & FileTables & MessagingTables & OperationTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export const isPostgres = <Schema>(db: Kysely<Schema>): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;
