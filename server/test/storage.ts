import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createBucket } from '../../scripts/lib/seaweed';
import { composeServices } from '../src/compose';
import { readConfig } from '../src/config';
import { createServer } from '../src/server';
import { createPostgresDatabase, postgresUrl } from './database';

/** `http://key:secret@host:port` of an S3 server on which tests may create buckets. */
export const s3Url = process.env.TEST_S3_URL;

export async function folderForTest() {
  const folder = await mkdtemp(join(tmpdir(), 'fleet-docs-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export const embeddedSettings = async () => ({
  FLEET_DATA_DIR: await folderForTest(),
  FLEET_LOG_LEVEL: 'error',
});

/** Settings for empty storage: PostgreSQL and S3 where the run has them, or else SQLite and the disk. */
export async function storageSettings() {
  const database = postgresUrl ? await createPostgresDatabase() : undefined;
  if (database) onTestFinished(database.drop);
  return {
    ...(await embeddedSettings()),
    ...(database && { FLEET_DATABASE_URL: database.url }),
    ...(s3Url && (await createBucket(s3Url))),
  };
}

/** The real server on these settings, for one test. It does not listen, so its jobs run only when woken. */
export async function serverOn(settings, changes = {}) {
  const services = { ...(await composeServices(readConfig(settings))), ...changes };
  const app = await createServer(services);
  onTestFinished(() => app.close());
  return { app, services };
}
