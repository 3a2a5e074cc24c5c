import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { openPostgres } from '../src/db/postgres';
import { openSqlite } from '../src/db/sqlite';

/** A PostgreSQL server on which tests may create databases. Without one, they run on SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(postgresUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

export async function openTestDatabase() {
  if (!postgresUrl) return { db: openSqlite(':memory:'), drop: async () => undefined };
  const { url, drop } = await createPostgresDatabase();
  return { db: openPostgres(url, pino({ level: 'silent' })), drop };
}
