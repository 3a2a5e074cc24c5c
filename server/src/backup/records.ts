import { type Kysely, sql } from 'kysely';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { tableNames } from '../db/migrate';
import { type Db, isPostgres } from '../db/schema';
import { privateFolder, sync } from '../drivers/store/disk-store';
import { OperatorError } from '../refusal';
import { type Original, sha256Of } from './originals';
import type { TableEntry } from './manifest';
import type { Progress } from './progress';

// Both databases hold only text and integers, so a row as JSON means the same to either.
type Row = Record<string, string | number | null>;
type AnyDb = Kysely<Record<string, Row>>;
const untyped = (db: Db) => db as unknown as AnyDb;

const BATCH_ROWS = 500;
const NOT_RECORDS = /^(kysely_|backup_holds$)/;

const recordTables = async (db: Db) => (await tableNames(db)).filter((name) => !NOT_RECORDS.test(name));
const pathOf = (folder: string, table: string) => join(folder, 'records', `${table}.jsonl`);

// JSON leaves these two raw, and newer versions of Node end a line at them.
const toLine = (row: Row) =>
  `${JSON.stringify(row).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

/** Reads the database as it was at one instant, and holds up no writer. */
function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql
      .raw(isPostgres(db) ? 'begin isolation level repeatable read read only' : 'begin')
      .execute(connection);
    return read(connection).finally(() => sql`rollback`.execute(connection));
  });
}

async function* rowsOf(snapshot: Db, table: string): AsyncIterable<Row> {
  const everything = untyped(snapshot).selectFrom(table).selectAll();
  if (!isPostgres(snapshot)) {
    yield* everything.stream();
    return;
  }
  await sql`declare copying no scroll cursor for ${everything}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(snapshot);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close copying`.execute(snapshot);
}

async function* batchesOf<Item>(items: AsyncIterable<Item>): AsyncIterable<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    if (batch.push(item) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function saveTable(
  snapshot: Db,
  name: string,
  folder: string,
  progress: Progress,
): Promise<TableEntry> {
  const hash = createHash('sha256');
  let rows = 0;
  async function* lines() {
    for await (const batch of batchesOf(rowsOf(snapshot, name))) {
      const text = batch.map(toLine).join('');
      hash.update(text);
      rows += batch.length;
      progress(`Copying ${name}`, rows);
      yield text;
    }
  }
  await writeFile(pathOf(folder, name), lines(), { flush: true });
  return { name, rows, sha256: hash.digest('hex') };
}

/** Writes every table to a file of JSON lines. */
export async function saveRecords(db: Db, folder: string, progress: Progress): Promise<TableEntry[]> {
  const recordsFolder = await privateFolder(join(folder, 'records'));
  const tables: TableEntry[] = [];
  await inSnapshot(db, async (snapshot) => {
    for (const name of await recordTables(snapshot))
      tables.push(await saveTable(snapshot, name, folder, progress));
  });
  await sync(recordsFolder);
  return tables;
}

async function* savedRows<Saved = Row>(folder: string, table: string): AsyncIterable<Saved> {
  const input = createReadStream(pathOf(folder, table));
  for await (const line of createInterface({ input })) yield JSON.parse(line) as Saved;
}

export async function checkRecords(folder: string, tables: TableEntry[]): Promise<void> {
  for (const { name, sha256 } of tables) {
    const found = await sha256Of(createReadStream(pathOf(folder, name))).catch(() => null);
    if (found !== sha256)
      throw new OperatorError(`${pathOf(folder, name)} is missing or altered. Nothing was restored`);
  }
}

/** Replaces what a first start leaves in an unused database, such as a set-up link, with the saved rows. */
export async function loadRecords(
  trx: Db,
  folder: string,
  tables: TableEntry[],
  progress: Progress,
): Promise<void> {
  for (const { name } of tables.toReversed()) await untyped(trx).deleteFrom(name).execute();
  for (const { name, rows } of tables) {
    let loaded = 0;
    for await (const batch of batchesOf(savedRows(folder, name))) {
      await untyped(trx).insertInto(name).values(batch).execute();
      progress(`Restoring ${name}`, (loaded += batch.length), rows);
    }
  }
}

export async function savedOriginals(folder: string): Promise<Original[]> {
  const originals: Original[] = [];
  for await (const { id, documentId, storageKey, fileName, sha256 } of savedRows<Original>(folder, 'files')) {
    originals.push({ id, documentId, storageKey, fileName, sha256 });
  }
  return originals;
}
