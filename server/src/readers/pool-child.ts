import { Worker } from 'node:worker_threads';
import type { Answer, Outcome } from './pool';

// On a thread of its own, since the main one may be stuck inside a decoder. Resident size counts native
// and WebAssembly memory, which V8's heap limit does not.
const WATCHDOG = `
  const { parent, maxBytes } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.ppid !== parent || process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
  }, 50);
`;

/** The child's half of a pool. `work` returns nothing for a task that was sent by `prime`. */
export function serveTasks<Task>(work: (task: Task) => Promise<unknown> | undefined): void {
  const maxBytes = Number(process.argv[2]);
  const workerData = { parent: process.ppid, maxBytes };
  new Worker(WATCHDOG, { eval: true, execArgv: [], workerData });

  function answer(outcome: Outcome<unknown>): void {
    const spent = !outcome.done || process.memoryUsage.rss() > maxBytes / 3;
    process.send?.({ outcome, spent } satisfies Answer<unknown>);
  }

  process.on('message', (task: Task) => {
    work(task)?.then(
      (value) => answer({ done: true, value }),
      (error: unknown) =>
        answer({ done: false, reason: error instanceof Error ? error.message : String(error) }),
    );
  });
  // Ctrl-C and service managers signal the whole group. Dying first would blame the file in hand.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.send?.('started');
}
