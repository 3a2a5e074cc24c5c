import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { inBatches } from '../../db/columns';
import type { Job } from '../../jobs/scheduler';
import type { Services } from '../../services';
import { backupIsCopying } from './discard';
import { fileIdIn, originalsFolder, previewsFolder } from './keys';

// Ages are in real time, like the stamps on files. Nothing that is still being worked on is this old.
const GRACE_MS = 60 * 60_000;
const BETWEEN_SWEEPS_MS = 6 * 60 * 60_000;

async function sweepStaging(folder: string, olderThan: Date): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats?.isFile() && stats.mtime < olderThan) await rm(path, { force: true });
  }
}

async function sweepFolder({ db, store }: Services, folder: string, olderThan: Date, stopping?: AbortSignal) {
  const candidates: { key: string; id: string }[] = [];
  for await (const { key, storedAt } of store.list(folder)) {
    if (stopping?.aborted) return;
    const id = fileIdIn(key);
    if (id && storedAt < olderThan) candidates.push({ key, id });
  }
  for (const batch of inBatches(candidates)) {
    const ids = batch.map(({ id }) => id);
    const rows = await db.selectFrom('files').select('id').where('id', 'in', ids).execute();
    if (stopping?.aborted || (await backupIsCopying(db))) return;
    const live = new Set(rows.map(({ id }) => id));
    for (const { key, id } of batch) if (!live.has(id)) await store.remove(key);
  }
}

/**
 * Removes what a crash left behind. It looks only in the folders of this database's organisations,
 * so a server that is started on the wrong database deletes nobody's files.
 */
export async function sweep(services: Services, olderThan: Date, stopping?: AbortSignal): Promise<void> {
  await sweepStaging(services.store.stagingDir, olderThan);
  for (const { id } of await services.db.selectFrom('organisations').select('id').execute()) {
    for (const folder of [originalsFolder(id), previewsFolder(id)]) {
      await sweepFolder(services, folder, olderThan, stopping);
    }
  }
}

export function sweepJob(services: Services): Job {
  let dueAt = 0;
  return {
    name: 'orphaned-files',
    async run(stopping) {
      if (Date.now() < dueAt) return;
      await sweep(services, new Date(Date.now() - GRACE_MS), stopping);
      dueAt = Date.now() + BETWEEN_SWEEPS_MS;
    },
  };
}
