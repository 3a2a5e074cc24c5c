import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openSqlite } from './sqlite';

test('an error is not hidden when SQLite has ended the transaction by itself', async () => {
  const db = openSqlite(':memory:');
  const failing = db.transaction().execute(async (trx) => {
    await sql`rollback`.execute(trx);
    throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow('Disk full');
  await db.destroy();
});
