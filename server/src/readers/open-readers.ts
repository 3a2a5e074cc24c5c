import { MAX_READER_BYTES, OCR_DEADLINE_MS, READ_DEADLINE_MS } from './limits';
import { openPool, type Pool } from './pool';
import type { Readers } from './reading';
import type { Results, Task } from './tasks';

// The build puts the child's bundle beside this module's own.
const entry = new URL(import.meta.url.endsWith('.ts') ? 'reader.ts' : 'reader.js', import.meta.url);

const run = <Job extends keyof Results>(lane: Pool, task: Task & { job: Job }) => lane.run<Results[Job]>(task);

/** Starts no process until a file needs one. */
export function openReaders({ deadlineMs = READ_DEADLINE_MS } = {}): Readers {
  const shared = { entry, maxBytes: MAX_READER_BYTES };
  const ocr = { ...shared, size: 1, deadlineMs: OCR_DEADLINE_MS, idleMs: 30_000 };
  const previews = openPool({ ...shared, size: 3, deadlineMs, idleMs: 300_000, niceness: 5 });
  const awaitedOcr = openPool({ ...ocr, size: 2, niceness: 10 });
  const backgroundOcr = openPool({ ...ocr, niceness: 19 });

  return {
    warm: (kind) => previews.prime({ job: 'warm', kind } satisfies Task),

    async read(source) {
      const outcome = await run(previews, { job: 'read', source });
      if (!outcome.done) return { state: 'unavailable', reason: outcome.reason };
      return outcome.value === 'locked' ? { state: 'locked' } : { state: 'ready', ...outcome.value };
    },

    async drawPage(source, page) {
      const outcome = await run(previews, { job: 'drawPage', source, page });
      return outcome.done ? outcome.value : null;
    },

    async recognise(source) {
      const outcome = await run(backgroundOcr, { job: 'recognise', source });
      return outcome.done ? outcome.value : '';
    },

    async readDates(source, today) {
      const typed = await run(previews, { job: 'datesInText', source, today });
      if (!typed.done) return { state: 'unavailable', reason: typed.reason };
      if (typed.value === 'locked') return { state: 'locked' };
      const { dates, wantsOcr } = typed.value;
      if (!wantsOcr || dates.expiryDates.length > 0) return { state: 'ready', ...dates };
      const scanned = await run(awaitedOcr, { job: 'datesInScans', source, today });
      return scanned.done ? { state: 'ready', ...scanned.value } : { state: 'unavailable', reason: scanned.reason };
    },

    async close() {
      await Promise.all([previews, awaitedOcr, backgroundOcr].map((lane) => lane.close()));
    },
  };
}
