import type { Ddl } from '../ddl';

export const filesDdl: Ddl = {
  both: [
    `CREATE TABLE files (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL,
      "documentId" TEXT NOT NULL,
      "storageKey" TEXT NOT NULL UNIQUE,
      "fileName" TEXT NOT NULL,
      kind TEXT NOT NULL,
      "sizeBytes" INTEGER NOT NULL,
      sha256 TEXT NOT NULL,
      UNIQUE ("orgId", id),
      FOREIGN KEY ("orgId", "documentId") REFERENCES documents ("orgId", id)
    )`,
    `CREATE INDEX files_by_document ON files ("orgId", "documentId", id)`,
  ],
};
