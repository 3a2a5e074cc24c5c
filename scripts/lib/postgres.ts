import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { startDaemon } from './daemon';
import { freePort } from './free-port';
import { scratchFolder } from './scratch';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programPath(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).find(existsSync) ?? name;
}

// PostgreSQL refuses to run as root.
function ordinaryUser(): { uid: number; gid: number } | undefined {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

export interface PostgresServer {
  url: string;
  /** Ends it with no clean shutdown, as a crash does. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

/** A new PostgreSQL cluster on loopback, which goes when this process ends. */
export async function startPostgres(settings: string[] = []): Promise<PostgresServer> {
  const cwd = scratchFolder('postgres');
  const user = ordinaryUser();
  if (user) chownSync(cwd, user.uid, user.gid);
  const cluster = [
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ];
  execFileSync(programPath('initdb'), cluster, { cwd, ...user });

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...settings];
  const command = [programPath('postgres'), '-D', 'data', ...options.flatMap((option) => ['-c', option])];
  async function answers() {
    const client = new pg.Client(url);
    await client.connect();
    return client.end().then(() => true);
  }
  const launch = () => startDaemon(command, { cwd, ...user, stopSignal: 'SIGQUIT' }, answers);

  let stop = await launch();
  return { url, stop: () => stop(), start: async () => void (stop = await launch()) };
}
