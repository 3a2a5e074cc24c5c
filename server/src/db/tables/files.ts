import type { PreviewState } from '@fleet/core/contract/files';
import type { FileKind } from '@fleet/core/uploads';
import type { Json } from '../columns';

/** What a ready preview consists of. Its images and HTML are cached in the store. */
export type PreviewLayout =
  | { form: 'pages'; parts: { width: number; height: number }[] }
  | { form: 'article' | 'sheets'; parts: { name: string | null; cutShort: boolean }[] };

export interface FileTables {
  files: {
    id: string;
    orgId: string;
    documentId: string;
    storageKey: string;
    fileName: string;
    kind: FileKind;
    sizeBytes: number;
    sha256: string;
  };
  /** A file with no row here is still pending. */
  file_previews: {
    fileId: string;
    state: Exclude<PreviewState, 'pending'>;
    layout: Json<PreviewLayout> | null;
    /** The distinct words of `text`, as search compares them. */
    words: string;
    text: string;
  };
  /** Work still to do on a file. `leasedUntil` is real time, in milliseconds. */
  file_tasks: { fileId: string; task: 'preview' | 'ocr'; leasedUntil: number };
  /** Deleted files whose bytes are still in the store. */
  discarded_files: { id: string; orgId: string; storageKey: string; partCount: number };
  /** One row: the key that signs preview links, which every process must share. */
  link_keys: { id: 1; secret: string };
}
