import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { projectRoot } from './project';

export interface RunOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: NodeJS.ProcessEnv;
}

export interface Outcome {
  status: number | null;
  /** Both streams, as they were printed. */
  output: string;
}

export async function outcomeOf(
  program: string,
  args: string[],
  { cwd = projectRoot, env }: RunOptions = {},
): Promise<Outcome> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [status] = (await once(child, 'close')) as [number | null];
  return { status, output };
}

/** Runs a program that must succeed, and gives what it printed. */
export async function run(program: string, args: string[], options?: RunOptions): Promise<string> {
  const { status, output } = await outcomeOf(program, args, options);
  if (status !== 0) throw new Error(`${[program, ...args].join(' ')} failed:\n${output}`);
  return output;
}

export const secondsSince = (start: number): string => `${((performance.now() - start) / 1000).toFixed(1)} s`;
