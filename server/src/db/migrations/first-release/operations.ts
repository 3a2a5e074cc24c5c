import type { Ddl } from '../ddl';

export const operationsDdl: Ddl = {
  both: [
    `CREATE TABLE idempotent_replies (
      "userId" TEXT NOT NULL REFERENCES users (id),
      "requestKey" TEXT NOT NULL,
      reply TEXT NOT NULL,
      "createdAt" TEXT NOT NULL,
      PRIMARY KEY ("userId", "requestKey")
    )`,
    `CREATE INDEX idempotent_replies_by_age ON idempotent_replies ("createdAt")`,
    `CREATE TABLE backup_holds (id TEXT PRIMARY KEY, "expiresAt" TEXT NOT NULL)`,
  ],
};
