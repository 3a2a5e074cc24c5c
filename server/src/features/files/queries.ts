import type { DocumentFile, PreviewState } from '@fleet/core/contract/files';
import { FILE_KINDS } from '@fleet/core/uploads';
import { fromJson } from '../../db/columns';
import type { Db, Tables, Trx } from '../../db/schema';
import type { PreviewLayout } from '../../db/tables/files';
import { notFound } from '../../refusal';
import { setFileWords } from '../documents/file-words';

export type FileRow = Tables['files'];

export interface PreviewedFile extends FileRow {
  state: PreviewState;
  layout: PreviewLayout | null;
}

export function toDocumentFile(row: FileRow): DocumentFile {
  const { id, documentId, storageKey, fileName, kind, sizeBytes, sha256 } = row;
  const { mimeType } = FILE_KINDS[kind];
  return { id, documentId, storageKey, fileName, mimeType, kind, sizeBytes, sha256 };
}

/** In the order of their upload. */
export async function filesOf(db: Db, orgId: string, documentId: string): Promise<DocumentFile[]> {
  const rows = await db
    .selectFrom('files')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId)
    .orderBy('id')
    .execute();
  return rows.map(toDocumentFile);
}

export async function findFile(db: Db, orgId: string, id: string): Promise<PreviewedFile> {
  const row = await db
    .selectFrom('files')
    .leftJoin('file_previews', 'fileId', 'id')
    .selectAll('files')
    .select(['state', 'layout'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('file'));
  return { ...row, state: row.state ?? 'pending', layout: row.layout && fromJson(row.layout) };
}

export const pageCountOf = ({ layout }: PreviewedFile): number | null =>
  layout?.form === 'pages' ? layout.parts.length : null;

export async function textOf(db: Db, fileId: string): Promise<string> {
  const row = await db
    .selectFrom('file_previews')
    .select('text')
    .where('fileId', '=', fileId)
    .executeTakeFirst();
  return row?.text ?? '';
}

export async function requireDocument(db: Db, orgId: string, id: string): Promise<void> {
  await db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('document'));
}

export async function renameFile(db: Db, orgId: string, id: string, fileName: string): Promise<DocumentFile> {
  const row = await db
    .updateTable('files')
    .set({ fileName })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('file'));
  return toDocumentFile(row);
}

/** Brings search up to date with the words in all the files of this one's document. */
export async function reindexDocumentOf(trx: Trx, { orgId, documentId }: FileRow): Promise<void> {
  const rows = await trx
    .selectFrom('files')
    .innerJoin('file_previews', 'fileId', 'id')
    .select('words')
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId)
    // Shortest first, so that one huge workbook cannot crowd a certificate out of the index.
    .orderBy(({ fn }) => fn('length', ['words']))
    .execute();
  const texts = rows.map(({ words }) => words);
  await setFileWords(trx, orgId, documentId, texts);
}
