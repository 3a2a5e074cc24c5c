import type { Ddl } from '../ddl';

export const messagingDdl: Ddl = {
  both: [
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL,
      "documentId" TEXT,
      "sendAt" TEXT NOT NULL,
      status TEXT NOT NULL,
      "cancelledBy" TEXT,
      "createdBy" TEXT NOT NULL,
      UNIQUE ("orgId", id),
      FOREIGN KEY ("orgId", "documentId") REFERENCES documents ("orgId", id),
      FOREIGN KEY ("orgId", "createdBy") REFERENCES users ("orgId", id)
    )`,
    `CREATE INDEX reminders_by_document ON reminders ("orgId", "documentId")`,
    `CREATE TABLE recipients (
      id TEXT PRIMARY KEY,
      "reminderId" TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
      email TEXT,
      phone TEXT,
      "viaEmail" INTEGER NOT NULL,
      "viaChat" INTEGER NOT NULL
    )`,
    `CREATE INDEX recipients_by_reminder ON recipients ("reminderId")`,
    `CREATE TABLE outbox (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL REFERENCES organisations (id),
      purpose TEXT NOT NULL,
      channel TEXT NOT NULL,
      target TEXT NOT NULL,
      subject TEXT NOT NULL,
      text TEXT NOT NULL,
      html TEXT,
      "dueAt" TEXT NOT NULL
    )`,
  ],
};
