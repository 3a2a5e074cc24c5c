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
    `CREATE TABLE file_previews (
      "fileId" TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
      state TEXT NOT NULL,
      layout TEXT,
      words TEXT NOT NULL,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE file_tasks (
      "fileId" TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
      task TEXT NOT NULL,
      "leasedUntil" BIGINT NOT NULL
    )`,
    `CREATE INDEX file_tasks_in_turn ON file_tasks (task, "leasedUntil", "fileId")`,
    `CREATE TABLE discarded_files (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL,
      "storageKey" TEXT NOT NULL,
      "partCount" INTEGER NOT NULL
    )`,
    `CREATE TABLE link_keys (id INTEGER PRIMARY KEY, secret TEXT NOT NULL)`,
  ],
};
