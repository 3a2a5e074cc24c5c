import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setPriority } from 'node:os';
import pLimit from 'p-limit';

export interface PoolOptions {
  entry: URL;
  size: number;
  deadlineMs: number;
  idleMs: number;
  maxBytes: number;
  /** As for `nice`: 0 is normal, 19 the lowest. */
  niceness: number;
}

export type Outcome<Value> = { done: true; value: Value } | { done: false; reason: string };

/** What a child answers. A spent child is ended: its libraries may be broken, and never give memory back. */
export interface Answer<Value> {
  outcome: Outcome<Value>;
  spent: boolean;
}

export interface Pool {
  /** Rejects only if the pool closes or no process starts. */
  run<Value>(task: object): Promise<Outcome<Value>>;
  /** Sends a task whose answer nobody needs to the child that will take the next one. */
  prime(task: object): void;
  close(): Promise<void>;
}

interface Child {
  process: ChildProcess;
  started: Promise<void>;
  ended: Promise<unknown>;
  idleTimer?: NodeJS.Timeout;
}

/** Called at once: on Linux each thread has its own priority, and inherits it when it starts. */
function lowerPriority({ pid }: ChildProcess, niceness: number): void {
  try {
    if (pid) setPriority(pid, niceness);
  } catch {
    // The server itself runs at a lower priority still.
  }
}

/** Child processes that each take one task at a time. They start on demand and end when idle. */
export function openPool({ entry, size, deadlineMs, idleMs, maxBytes, niceness }: PoolOptions): Pool {
  const limit = pLimit(size);
  const living = new Set<Child>();
  // The last one used is the first taken: it is the warmest, and the others get to end.
  const idle = new Set<Child>();
  let closed = false;

  function start(): Child {
    const process = fork(entry, [String(maxBytes)], {
      execArgv: entry.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [],
      // A reader parses what strangers wrote, so it is told none of the server's secrets.
      env: { TZ: 'UTC', MALLOC_ARENA_MAX: '2' },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    lowerPriority(process, niceness);
    const ended = new Promise((resolve) => process.on('exit', resolve).on('error', resolve));
    const started = new Promise<void>((resolve, reject) => {
      process.once('message', () => resolve());
      void ended.then((cause) => reject(new Error('A file reader did not start', { cause })));
    });
    started.catch(() => undefined);
    const child = { process, started, ended };
    living.add(child);
    void ended.then(() => forget(child));
    return child;
  }

  function forget(child: Child): void {
    clearTimeout(child.idleTimer);
    idle.delete(child);
    living.delete(child);
  }

  function end(child: Child): Promise<unknown> {
    forget(child);
    child.process.kill('SIGKILL');
    return child.ended;
  }

  function take(): Child {
    const child = [...idle].at(-1) ?? start();
    idle.delete(child);
    clearTimeout(child.idleTimer);
    return child;
  }

  function rest(child: Child): void {
    idle.add(child);
    child.idleTimer = setTimeout(() => void end(child), idleMs).unref();
  }

  async function ask<Value>(child: Child, task: object): Promise<Answer<Value>> {
    const failed = (reason: string): Answer<Value> => ({ outcome: { done: false, reason }, spent: true });
    let timer: NodeJS.Timeout | undefined;
    child.process.send(task);
    return Promise.race([
      once(child.process, 'message').then(
        ([answer]) => answer as Answer<Value>,
        () => failed('Its reader stopped'),
      ),
      child.ended.then(() => failed('Its reader ran out of memory or crashed')),
      new Promise<Answer<Value>>((resolve) => {
        timer = setTimeout(() => resolve(failed('Reading it took too long')), deadlineMs);
      }),
    ]).finally(() => clearTimeout(timer));
  }

  function refuseIfClosed(): void {
    if (closed) throw new Error('The file readers are closed');
  }

  return {
    run: <Value>(task: object) =>
      limit(async () => {
        refuseIfClosed();
        const child = take();
        await child.started;
        const { outcome, spent } = await ask<Value>(child, task);
        // A task that shutdown cut off says nothing about its file.
        refuseIfClosed();
        if (spent) void end(child);
        else rest(child);
        return outcome;
      }),
    prime(task) {
      if (closed || limit.activeCount + limit.pendingCount >= size) return;
      const child = take();
      rest(child);
      child.started.then(() => child.process.send(task)).catch(() => undefined);
    },
    async close() {
      closed = true;
      await Promise.all([...living].map(end));
    },
  };
}
