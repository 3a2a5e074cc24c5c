import type { Services } from '../services';
import type { Job } from './scheduler';

/** Anything later is seen again by the scheduler's own minute. */
const HORIZON_MS = 90_000;
const MIN_WAIT_MS = 20;
const AFTER_FAULT_MS = 5000;

/** The job, woken at the very moment when its next work falls due and not only at the next minute. */
export function punctual(
  { clock, scheduler }: Services,
  { name, run }: Job,
  nextDue: () => Promise<string | undefined>,
): Job {
  let alarm: NodeJS.Timeout | undefined;
  return {
    name,
    async run(stopping) {
      clearTimeout(alarm);
      let waitMs = AFTER_FAULT_MS;
      try {
        await run(stopping);
        const next = await nextDue();
        waitMs = next ? Date.parse(next) - clock.now().getTime() : Infinity;
      } finally {
        if (waitMs < HORIZON_MS) {
          alarm = setTimeout(() => scheduler.wake(name), Math.max(waitMs, MIN_WAIT_MS)).unref();
        }
      }
    },
  };
}
