import type { Storage } from '../storage';
import { type DamagedOriginal, findDamaged, sha256Of } from './originals';
import type { Progress } from './progress';

/** Checks each original against the checksum taken at its upload. Safe while the server runs. */
export async function verify(
  { db, store }: Storage,
  progress: Progress,
): Promise<{ files: number; damaged: DamagedOriginal[] }> {
  const files = db.selectFrom('files').select(['id', 'documentId', 'storageKey', 'fileName', 'sha256']);
  const originals = await files.orderBy('id').execute();
  const damaged = await findDamaged(originals, ['Checking files', progress], async (file) => {
    const bytes = await store.read(file.storageKey);
    if (bytes) return (await sha256Of(bytes)) === file.sha256 ? null : 'altered';
    // A user may have deleted it since the list was read.
    return (await files.where('id', '=', file.id).executeTakeFirst()) ? 'missing' : null;
  });
  return { files: originals.length, damaged };
}
