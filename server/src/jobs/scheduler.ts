import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

const EVERY_MINUTE_MS = 60_000;
const AFTER_FAILURE_MS = 5_000;

/** Background work. Its state lives in the database, so any process may run it, at any time. */
export interface Job {
  name: string;
  /** Does all that is due. It should return soon after `stopping` aborts. */
  run(stopping: AbortSignal): Promise<void>;
}

export interface Scheduler {
  add(jobs: readonly Job[]): void;
  /** Runs every job now, and then each minute. */
  start(): void;
  /** Runs a job now, without waiting for it. Call it after the commit that gave the job work. */
  wake(name: string): void;
  /** Runs the named jobs, or all, and waits until they and the work that was under way in them are done. */
  settle(...names: string[]): Promise<void>;
  /** The jobs whose latest run threw, and that have not got going again. */
  failing(): string[];
  /** Aborts when the server begins to shut down. A request that is only waiting should then answer. */
  stopping: AbortSignal;
  stop(): Promise<void>;
}

interface Slot {
  job: Job;
  running?: Promise<void>;
  wanted: boolean;
  failed: boolean;
  retry?: NodeJS.Timeout;
}

/** Jobs run beside each other, and a job never beside itself: a wake during a run earns one more run. */
export function createScheduler(log: Logger): Scheduler {
  const slots = new Map<string, Slot>();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let timer: NodeJS.Timeout | undefined;

  async function drain(slot: Slot): Promise<void> {
    // Yielding first lets the request that woke the job send its reply.
    await new Promise(setImmediate);
    while (slot.wanted && !stopping.signal.aborted) {
      slot.wanted = false;
      // A run that works through a backlog may last for hours, so it need not end to count as recovered.
      const recovered = setTimeout(() => (slot.failed = false), AFTER_FAILURE_MS).unref();
      try {
        await slot.job.run(stopping.signal);
        slot.failed = false;
      } catch (error) {
        slot.failed = true;
        log.error({ err: error, job: slot.job.name }, 'job failed');
        // An outage of a few seconds should not hold reminders, or the health check, for a whole minute.
        clearTimeout(slot.retry);
        if (timer) slot.retry = setTimeout(() => void run(slot.job.name), AFTER_FAILURE_MS).unref();
      }
      clearTimeout(recovered);
    }
    slot.running = undefined;
  }

  function run(name: string): Promise<void> | undefined {
    const slot = slots.get(name);
    if (!slot) return undefined;
    slot.wanted = true;
    return (slot.running ??= drain(slot));
  }

  async function settle(...names: string[]): Promise<void> {
    await Promise.all((names.length > 0 ? names : [...slots.keys()]).map(async (name) => run(name)));
  }

  return {
    add(jobs) {
      for (const job of jobs) slots.set(job.name, { job, wanted: false, failed: false });
    },
    start() {
      void settle();
      timer ??= setInterval(() => void settle(), EVERY_MINUTE_MS);
    },
    wake: (name) => void run(name),
    settle,
    failing: () => [...slots.values()].filter((slot) => slot.failed).map((slot) => slot.job.name),
    stopping: stopping.signal,
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await Promise.all([...slots.values()].map(async (slot) => slot.running));
    },
  };
}
