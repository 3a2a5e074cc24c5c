import type { Logger } from 'pino';
import type { Clock, SettableClock } from './clock';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { Gateways } from './drivers/gateways/gateway';
import type { Recorder } from './drivers/gateways/recorder';
import type { FileStore } from './drivers/store/file-store';
import type { Scheduler } from './jobs/scheduler';

/** What use cases and jobs work with. `compose.ts` picks each one. */
export interface Services {
  config: Config;
  db: Db;
  clock: Clock;
  log: Logger;
  store: FileStore;
  gateways: Gateways;
  scheduler: Scheduler;
  /** Only the stand-in has these controls. */
  standIn?: { clock: SettableClock; recorder: Recorder };
}
