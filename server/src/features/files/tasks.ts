import type { Db, Tables } from '../../db/schema';
import type { Job, Scheduler } from '../../jobs/scheduler';
import type { Services } from '../../services';
import type { FileRow } from './queries';

type Task = Tables['file_tasks']['task'];

// A lease is short, and renewed while the work lasts, so that a killed process holds a file up only briefly.
// Leases run on real time. One that lapses by mistake only repeats work, whose second result is dropped.
const LEASE_MS = 6000;

/** Each worker is a job of its own, so a slow file holds up only one of them. */
export const WORKERS: Record<Task, string[]> = {
  preview: ['previews-1', 'previews-2', 'previews-3'],
  ocr: ['ocr'],
};

export function wakeWorkers(scheduler: Scheduler, task: Task): void {
  for (const name of WORKERS[task]) scheduler.wake(name);
}

const extendLease = (db: Db, fileId: string, task: Task) =>
  db
    .updateTable('file_tasks')
    .set({ leasedUntil: Date.now() + LEASE_MS })
    .where('fileId', '=', fileId)
    .where('task', '=', task);

const nextInTurn = (db: Db, task: Task) =>
  db
    .selectFrom('file_tasks')
    .innerJoin('files', 'id', 'fileId')
    .selectAll('files')
    .select('leasedUntil')
    .where('task', '=', task)
    .orderBy('leasedUntil')
    .orderBy('fileId')
    .limit(1)
    .executeTakeFirst();

/** Jobs that hand each file with this task to `work`, which deletes the task when it commits its result. */
export function workersFor(
  { db, log, scheduler }: Services,
  task: Task,
  work: (file: FileRow) => Promise<void>,
): Job[] {
  async function holdingLease(file: FileRow): Promise<void> {
    const renew = () =>
      extendLease(db, file.id, task)
        .execute()
        .catch((error: unknown) => log.warn({ err: error }, 'could not renew a lease'));
    const renewals = setInterval(renew, LEASE_MS / 3);
    await work(file).finally(() => clearInterval(renewals));
  }

  return WORKERS[task].map((name) => {
    let afterLease: NodeJS.Timeout | undefined;
    return {
      name,
      async run(stopping) {
        clearTimeout(afterLease);
        while (!stopping.aborted) {
          const next = await nextInTurn(db, task);
          if (!next) return;
          const { leasedUntil, ...file } = next;
          if (leasedUntil > Date.now()) {
            const wait = Math.min(leasedUntil - Date.now(), LEASE_MS);
            afterLease = setTimeout(() => scheduler.wake(name), wait).unref();
            return;
          }
          const claim = await extendLease(db, file.id, task)
            .where('leasedUntil', '=', leasedUntil)
            .executeTakeFirst();
          if (claim.numUpdatedRows === 0n) continue;
          // Stopping closes the readers under this work. The task stays for the next start.
          await holdingLease(file).catch((error: unknown) => {
            if (!stopping.aborted) throw error;
          });
        }
      },
    };
  });
}
