import type { Logger } from 'pino';
import type { Clock, SettableClock } from './clock';
import type { Config } from './config';
import type { Gateways } from './drivers/gateways/gateway';
import type { Recorder } from './drivers/gateways/recorder';
import type { Scheduler } from './jobs/scheduler';
import type { Storage } from './storage';

/** What use cases and jobs work with. `compose.ts` picks each one. */
export interface Services extends Storage {
  config: Config;
  clock: Clock;
  log: Logger;
  gateways: Gateways;
  scheduler: Scheduler;
  /** Only the stand-in has these controls. */
  standIn?: { clock: SettableClock; recorder: Recorder };
}
