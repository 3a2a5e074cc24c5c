import type { DocumentFile } from '@fleet/core/contract/files';
import { FILE_KINDS } from '@fleet/core/uploads';
import type { Db } from '../../db/schema';

/** In the order of their upload. */
export async function filesOf(db: Db, orgId: string, documentId: string): Promise<DocumentFile[]> {
  const rows = await db
    .selectFrom('files')
    .select(['id', 'documentId', 'storageKey', 'fileName', 'kind', 'sizeBytes', 'sha256'])
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, mimeType: FILE_KINDS[row.kind].mimeType }));
}
