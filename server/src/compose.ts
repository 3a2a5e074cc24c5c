import { join } from 'node:path';
import { pino } from 'pino';
import { settableClock, systemClock } from './clock';
import type { Config } from './config';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import { openGateways } from './drivers/gateways/open-gateways';
import { createRecorder } from './drivers/gateways/recorder';
import { openDiskStore } from './drivers/store/disk-store';
import { openMemoryStore } from './drivers/store/memory-store';
import { createScheduler } from './jobs/scheduler';
import type { Services } from './services';

/** The real drivers that the settings ask for, with the database migrated. */
export async function composeServices(config: Config): Promise<Services> {
  const log = pino({ level: config.logLevel });
  const gateways = openGateways(config);
  const store = await openDiskStore(config.dataDir);
  const db = config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : openSqlite(join(config.dataDir, 'fleet.sqlite'));
  await migrate(db);
  return { config, db, clock: systemClock, log, store, gateways, scheduler: createScheduler(log) };
}

/** The same server with nothing kept and nothing sent. */
export async function composeStandIn(config: Config, db = openSqlite(':memory:')): Promise<Services> {
  const log = pino({ level: config.logLevel });
  const clock = settableClock();
  const recorder = createRecorder();
  await migrate(db);
  return {
    config: { ...config, signUp: 'open' },
    db,
    clock,
    log,
    store: await openMemoryStore(),
    gateways: recorder.gateways,
    scheduler: createScheduler(log),
    standIn: { clock, recorder },
  };
}

export async function closeServices({ db, gateways, store }: Services): Promise<void> {
  gateways.email?.close?.();
  await store.close?.();
  await db.destroy();
}
