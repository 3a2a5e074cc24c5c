import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from './config';
import { migrate, schemaState } from './db/migrate';
import type { Db } from './db/schema';
import { openSqlite } from './db/sqlite';
import { openDiskStore, privateFolder } from './drivers/store/disk-store';
import type { FileStore } from './drivers/store/file-store';
import { OperatorError } from './refusal';

/** Everything that the product keeps. */
export interface Storage {
  db: Db;
  store: FileStore;
}

const sqlitePath = ({ dataDir }: Config) => join(dataDir, 'fleet.sqlite');

/** Names a place without its password. */
function describe(url: string): string {
  const { host, pathname } = new URL(url);
  return host + pathname;
}

const databasePlace = (config: Config) =>
  config.databaseUrl
    ? `the database at ${describe(config.databaseUrl)} (FLEET_DATABASE_URL)`
    : `the database at ${sqlitePath(config)} (FLEET_DATA_DIR)`;

async function using<Result>(place: string, open: () => Promise<Result>): Promise<Result> {
  try {
    return await open();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use ${place}: ${message || code}`);
  }
}

async function openDatabase(config: Config, log: Logger): Promise<Db> {
  if (!config.databaseUrl) return openSqlite(sqlitePath(config));
  const { openPostgres } = await import('./db/postgres');
  return openPostgres(config.databaseUrl, log);
}

async function openStore({ s3, dataDir }: Config): Promise<FileStore> {
  const dataFolder = `the folder ${dataDir} (FLEET_DATA_DIR)`;
  await using(dataFolder, () => privateFolder(dataDir));
  // A full disk is no reason not to start: reading still works.
  if (!s3) return using(dataFolder, () => openDiskStore(dataDir));
  return using(`the store at ${describe(s3.url)} (FLEET_S3_URL)`, async () => {
    const { openS3Store } = await import('./drivers/store/s3-store');
    const store = await openS3Store(s3, dataDir);
    await store.check();
    return store;
  });
}

async function open(config: Config, log: Logger, prepare: (db: Db) => Promise<void>): Promise<Storage> {
  const store = await openStore(config);
  return using(databasePlace(config), async () => {
    const db = await openDatabase(config, log);
    try {
      await prepare(db);
    } catch (error) {
      await db.destroy();
      throw error;
    }
    return { db, store };
  });
}

/** The database and store that the settings ask for, made if they are new and migrated if they are old. */
export const openStorage = (config: Config, log: Logger): Promise<Storage> => open(config, log, migrate);

/** For commands that only make sense on existing data. A wrong setting must not pass for an empty fleet. */
export async function openExistingStorage(config: Config, log: Logger): Promise<Storage> {
  const absent = new OperatorError(`There is nothing in ${databasePlace(config)}. Use the server's settings`);
  if (!config.databaseUrl && !existsSync(sqlitePath(config))) throw absent;
  return open(config, log, async (db) => {
    const state = await schemaState(db);
    if (state === 'empty') throw absent;
    if (state === 'older') {
      throw new OperatorError(
        'This database belongs to an older version of fleet-docs. Use that version here',
      );
    }
  });
}
