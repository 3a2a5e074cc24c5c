import type { FileKind } from '@fleet/core/uploads';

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
}
