import { settableClock, systemClock } from './clock';
import type { Config } from './config';
import { migrate } from './db/migrate';
import { openSqlite } from './db/sqlite';
import { openGateways } from './drivers/gateways/open-gateways';
import { createRecorder } from './drivers/gateways/recorder';
import { openMemoryStore } from './drivers/store/memory-store';
import { createScheduler } from './jobs/scheduler';
import { openLog } from './log';
import type { Services } from './services';
import { openStorage } from './storage';

/** The real drivers that the settings ask for. */
export async function composeServices(config: Config, open = openStorage): Promise<Services> {
  const log = openLog(config.logLevel);
  return {
    config,
    log,
    clock: systemClock,
    gateways: openGateways(config),
    ...(await open(config, log)),
    scheduler: createScheduler(log),
  };
}

/** The same server with nothing kept and nothing sent. */
export async function composeStandIn(config: Config, db = openSqlite(':memory:')): Promise<Services> {
  const log = openLog(config.logLevel);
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
