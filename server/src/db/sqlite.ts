import Database from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Tables } from './schema';

class WriteLockingDriver extends SqliteDriver {
  // A plain BEGIN fails midway when another process, such as a command, has written since its first read.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(path: string): Db {
  const file = new Database(path, { timeout: 30_000 });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  // Kysely prepares on every call, which costs more than most of our queries do.
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (text) => file.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => void file.close() };

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WriteLockingDriver({ database });
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return new Kysely<Tables>({ dialect });
}
