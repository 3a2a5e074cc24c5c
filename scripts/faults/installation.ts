import { setTimeout as sleep } from 'node:timers/promises';
import { launchServer, type RunningServer, type Settings } from '../lib/launch';
import { startPostgres } from '../lib/postgres';
import { run } from '../lib/run';
import { scratchFolder } from '../lib/scratch';
import { createBucket, startSeaweed } from '../lib/seaweed';
import { linkToStore, type MailServer, startMailServer } from './peers';

const OUTAGE_MS = 2_000;

/** Servers, what they depend on, and the ways in which those can fail. */
export interface Installation {
  name: string;
  settings: Settings;
  servers: RunningServer[];
  mail: MailServer;
  /** Each ends by putting right what it broke. */
  outages: Record<string, () => Promise<void>>;
}

async function outage(begin: () => unknown, end: () => unknown): Promise<void> {
  await begin();
  await sleep(OUTAGE_MS);
  await end();
}

async function install(name: string, processes: number, storage: Settings): Promise<Installation> {
  const mail = await startMailServer();
  const settings = {
    FLEET_DATA_DIR: scratchFolder('faults'),
    FLEET_PUBLIC_URL: 'https://fleet.example.com',
    FLEET_SMTP_URL: mail.url,
    FLEET_MAIL_FROM: 'fleet@example.com',
    FLEET_SIGNUP: 'open',
    FLEET_LOG_LEVEL: 'error',
    ...storage,
  };
  const servers = await Promise.all(Array.from({ length: processes }, () => launchServer({ settings })));
  const mailOutage = () =>
    outage(
      () => (mail.isUp = false),
      () => (mail.isUp = true),
    );
  return { name, settings, servers, mail, outages: { 'mail server down': mailOutage } };
}

export async function embeddedInstallation(): Promise<Installation> {
  const installation = await install('one process on SQLite and the disk', 1, {});
  // Under this limit the kernel refuses the process's writes to files, and it needs no privilege to set.
  const limitFiles = (bytes: string) => () =>
    run('prlimit', [`--pid=${installation.servers[0]?.pid}`, `--fsize=${bytes}:`]);
  installation.outages['disk full'] = () => outage(limitFiles('4096'), limitFiles('unlimited'));
  return installation;
}

export async function sharedInstallation(): Promise<Installation> {
  const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
  const bucket = await createBucket(seaweed.url);
  const link = await linkToStore(bucket.FLEET_S3_URL);
  const storage = { ...bucket, FLEET_S3_URL: link.url, FLEET_DATABASE_URL: postgres.url };
  const installation = await install('three processes on PostgreSQL and S3', 3, storage);
  const storeOutage = (state: typeof link.state) => () =>
    outage(
      () => (link.state = state),
      () => (link.state = 'open'),
    );
  Object.assign(installation.outages, {
    'PostgreSQL crashed': () => outage(postgres.stop, postgres.start),
    'store cut off': storeOutage('cut'),
    'store full': storeOutage('full'),
  });
  return installation;
}
