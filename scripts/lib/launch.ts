import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { inProject } from './project';
import { type Outcome, outcomeOf } from './run';

const START_TIMEOUT_MS = 120_000;
const BUILT_COMMAND = [process.execPath, inProject('dist/cli.js')];

export type Settings = Partial<Record<`FLEET_${string}`, string>>;

export interface LaunchOptions {
  /** `['serve']` unless given. */
  args?: string[];
  /** Without `FLEET_DATA_DIR`, the server gets a folder of its own, which goes when it ends. */
  settings?: Settings;
  /** The program and first arguments that stand for `fleet-docs`. The project's build unless given. */
  command?: string[];
}

export interface RunningServer {
  /** Where it listens, with no trailing slash. */
  url: string;
  pid: number;
  /** What it has printed so far, on either stream. */
  lines: string[];
  /** What `serve` prints while it has no organisation. */
  setupLink: string | undefined;
  /** Sends SIGTERM, and gives the exit status. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL, and waits for the end. */
  kill(): Promise<number | null>;
}

/** These settings alone: a developer's own must never point a test at real data. */
function environmentWith(settings: Settings): NodeJS.ProcessEnv {
  const inherited = Object.keys(process.env).filter((name) => name.startsWith('FLEET_'));
  return { ...process.env, ...Object.fromEntries(inherited.map((name) => [name, ''])), ...settings };
}

/** Runs a command that ends by itself, such as `backup`. */
export function runCommand({
  args = [],
  settings = {},
  command = BUILT_COMMAND,
}: LaunchOptions): Promise<Outcome> {
  const [program = '', ...first] = command;
  return outcomeOf(program, [...first, ...args], { env: environmentWith(settings) });
}

/** Starts the server as a child process on a free port, and resolves once it listens. */
export async function launchServer(options: LaunchOptions = {}): Promise<RunningServer> {
  const { args = ['serve'], settings = {}, command: [program = '', ...first] = BUILT_COMMAND } = options;
  const ownFolder = settings.FLEET_DATA_DIR ? undefined : await mkdtemp(join(tmpdir(), 'fleet-docs-data-'));
  const child = spawn(program, [...first, ...args], {
    env: environmentWith({ FLEET_PORT: '0', FLEET_DATA_DIR: ownFolder, ...settings }),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killNow = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', killNow);
  const ended = once(child, 'close').then(async () => {
    process.off('exit', killNow);
    if (ownFolder) await rm(ownFolder, { recursive: true, force: true });
    return child.exitCode;
  });

  const lines: string[] = [];
  const overdue = setTimeout(killNow, START_TIMEOUT_MS);
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        const address = /^Listening on (\S+)$/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    ended.then(() => reject(new Error(`The server did not start:\n${lines.join('\n')}`)), reject);
  }).finally(() => clearTimeout(overdue));

  const endWith = (signal: NodeJS.Signals) => () => {
    child.kill(signal);
    return ended;
  };
  return {
    url,
    pid: child.pid ?? 0,
    lines,
    setupLink: /\S+\/set-up\?token=\S+/.exec(lines.join('\n'))?.[0],
    stop: endWith('SIGTERM'),
    kill: endWith('SIGKILL'),
  };
}
