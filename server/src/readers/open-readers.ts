import { MAX_READER_BYTES, OCR_DEADLINE_MS, READ_DEADLINE_MS } from './limits';
import { openPool, type Pool } from './pool';
import type { Readers } from './reading';
import type { Reply, Results, Task } from './tasks';

// The build puts the child's bundle beside this module's own.
const entry = new URL(import.meta.url.endsWith('.ts') ? 'reader.ts' : 'reader.js', import.meta.url);

async function run<Job extends keyof Results>(lane: Pool, task: Task & { job: Job }) {
  const outcome = await lane.run<Reply<Results[Job]>>(task);
  return outcome.done ? outcome.value : ({ state: 'unavailable', reason: outcome.reason } as const);
}

/** Starts no process until a file needs one. */
export function openReaders(): Readers {
  const shared = { entry, maxBytes: MAX_READER_BYTES };
  const ocr = { ...shared, size: 1, deadlineMs: OCR_DEADLINE_MS, idleMs: 30_000 };
  const previews = openPool({
    ...shared,
    size: 3,
    deadlineMs: READ_DEADLINE_MS,
    idleMs: 300_000,
    niceness: 5,
  });
  const awaitedOcr = openPool({ ...ocr, size: 2, niceness: 8 });
  const backgroundOcr = openPool({ ...ocr, niceness: 12 });

  return {
    warm: (kind) => previews.prime({ job: 'warm', kind } satisfies Task),

    read: (source) => run(previews, { job: 'read', source }),

    async drawPage(source, page) {
      const drawn = await run(previews, { job: 'drawPage', source, page });
      return drawn.state === 'ready' ? drawn.image : null;
    },

    async recognise(source) {
      const seen = await run(backgroundOcr, { job: 'recognise', source });
      return seen.state === 'ready' ? seen.text : '';
    },

    async readDates(source, today) {
      const typed = await run(previews, { job: 'datesInText', source, today });
      if (typed.state !== 'ready') return typed;
      const { wantsOcr, ...found } = typed;
      if (!wantsOcr || found.expiryDates.length > 0) return found;
      return run(awaitedOcr, { job: 'datesInScans', source, today });
    },

    async close() {
      await Promise.all([previews, awaitedOcr, backgroundOcr].map((lane) => lane.close()));
    },
  };
}
