import type { Ddl } from '../ddl';

export const accountsDdl: Ddl = {
  both: [
    `CREATE TABLE organisations (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      "primaryColor" TEXT NOT NULL,
      "accentColor" TEXT NOT NULL,
      "expiringSoonDays" INTEGER NOT NULL,
      "timeZone" TEXT NOT NULL,
      "createdAt" TEXT NOT NULL
    )`,
    `CREATE TABLE roles (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL REFERENCES organisations (id),
      name TEXT NOT NULL,
      permissions TEXT NOT NULL,
      UNIQUE ("orgId", id)
    )`,
    `CREATE TABLE users (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL REFERENCES organisations (id),
      "roleId" TEXT,
      email TEXT NOT NULL,
      name TEXT NOT NULL,
      "passwordHash" TEXT,
      active INTEGER NOT NULL DEFAULT 1,
      "biometricEnabled" INTEGER NOT NULL DEFAULT 0,
      "skipsApproval" INTEGER NOT NULL DEFAULT 0,
      UNIQUE ("orgId", id),
      FOREIGN KEY ("orgId", "roleId") REFERENCES roles ("orgId", id)
    )`,
    `CREATE INDEX users_by_email ON users (email)`,
    `CREATE UNIQUE INDEX users_one_per_email ON users (email) WHERE active = 1 AND "passwordHash" IS NOT NULL`,
    `CREATE TABLE devices (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL,
      "userId" TEXT NOT NULL,
      "fingerprintHash" TEXT NOT NULL,
      label TEXT NOT NULL,
      status TEXT NOT NULL,
      "createdAt" TEXT NOT NULL,
      "requestedAt" TEXT NOT NULL,
      UNIQUE ("userId", "fingerprintHash"),
      FOREIGN KEY ("orgId", "userId") REFERENCES users ("orgId", id)
    )`,
    `CREATE INDEX devices_in_order ON devices ("orgId", "requestedAt", id)`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      "deviceId" TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
      "refreshHash" TEXT NOT NULL UNIQUE,
      "expiresAt" TEXT NOT NULL
    )`,
    `CREATE INDEX sessions_by_device ON sessions ("deviceId")`,
    `CREATE TABLE access_tokens (
      "tokenHash" TEXT PRIMARY KEY,
      "sessionId" TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
      "expiresAt" TEXT NOT NULL
    )`,
    `CREATE INDEX access_tokens_by_session ON access_tokens ("sessionId")`,
    `CREATE TABLE one_time_links (
      "tokenHash" TEXT PRIMARY KEY,
      purpose TEXT NOT NULL,
      "userId" TEXT REFERENCES users (id),
      "deviceId" TEXT REFERENCES devices (id) ON DELETE CASCADE,
      "expiresAt" TEXT NOT NULL
    )`,
    `CREATE TABLE notifications (
      id TEXT PRIMARY KEY,
      "userId" TEXT NOT NULL REFERENCES users (id),
      "deviceId" TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
      title TEXT NOT NULL,
      body TEXT NOT NULL,
      "expiresAt" TEXT NOT NULL
    )`,
    `CREATE INDEX notifications_by_user ON notifications ("userId", id)`,
    `CREATE TABLE login_logs (
      id TEXT PRIMARY KEY,
      "orgId" TEXT NOT NULL,
      "userId" TEXT NOT NULL,
      "deviceId" TEXT REFERENCES devices (id) ON DELETE SET NULL,
      "deviceLabel" TEXT,
      result TEXT NOT NULL,
      at TEXT NOT NULL,
      location TEXT,
      FOREIGN KEY ("orgId", "userId") REFERENCES users ("orgId", id)
    )`,
    `CREATE INDEX login_logs_in_order ON login_logs ("orgId", at, id)`,
    `CREATE INDEX login_logs_by_device ON login_logs ("deviceId")`,
    `CREATE TABLE throttles (
      "keyHash" TEXT PRIMARY KEY,
      tries INTEGER NOT NULL,
      "expiresAt" TEXT NOT NULL
    )`,
  ],
};
