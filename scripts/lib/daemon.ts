import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { until } from './until';

/** Starts a server program, waits until `answers`, and gives a function that ends it with `stopSignal`. */
export async function startDaemon(
  [program = '', ...args]: string[],
  { stopSignal, ...options }: SpawnOptions & { stopSignal: NodeJS.Signals },
  answers: () => Promise<unknown>,
): Promise<() => Promise<void>> {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  await once(child, 'spawn').catch(() =>
    Promise.reject(new Error(`${program} is not installed, or not on the PATH`)),
  );
  let lastWords = '';
  child.stderr.on('data', (chunk: Buffer) => (lastWords = (lastWords + chunk.toString()).slice(-2000)));
  const signal = () => child.kill(stopSignal);
  process.prependOnceListener('exit', signal);
  const ended = once(child, 'exit').then(() => void process.off('exit', signal));

  await until(`${program} to answer`, async () => child.exitCode !== null || (await answers()), 120_000);
  if (child.exitCode !== null) throw new Error(`${program} ended at once:\n${lastWords}`);
  return () => (signal(), ended);
}
