import type { Trx } from '../../db/schema';

/** Removes the bytes of discarded files. Wake it after the commit that discarded them. */
export const DISCARD_JOB = 'discarded-files';

export async function discardFilesOf(trx: Trx, orgId: string, documentId: string): Promise<void> {
  await trx.deleteFrom('files').where('orgId', '=', orgId).where('documentId', '=', documentId).execute();
}
