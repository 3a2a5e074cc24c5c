import { type Db, isPostgres } from '../../db/schema';
import type { QueuedMessage } from '../../db/tables/messaging';
import type { Lane } from './lanes';

/** Short, so that the messages of a process that was killed are soon taken up again. */
export const LEASE_MS = 30_000;

const unlockedIds = (db: Db) =>
  db
    .selectFrom('outbox')
    .select('id')
    .$if(isPostgres(db), (query) => query.forUpdate().skipLocked());

// A lease makes a message due again later, which is all that a crash needs.
const lease = (db: Db, chosen: ReturnType<typeof unlockedIds>, now: Date) =>
  db
    .with('chosen', () => chosen)
    .updateTable('outbox')
    .set({ leased: 1, dueAt: new Date(now.getTime() + LEASE_MS).toISOString() })
    .where('id', 'in', (query) => query.selectFrom('chosen').select('id'));

/** Takes up to `limit` due messages, longest waiting first. No other process gets the same ones. */
export function claimDue(
  db: Db,
  { lane, limit, except }: { lane: Lane; limit: number; except: string[] },
  now: Date,
): Promise<QueuedMessage[]> {
  const due = unlockedIds(db)
    .where('lane', '=', lane)
    .where('dueAt', '<=', now.toISOString())
    .$if(except.length > 0, (query) => query.where('id', 'not in', except))
    .orderBy('dueAt')
    .limit(limit);
  return lease(db, due, now).returningAll().execute();
}

export async function renewLeases(db: Db, ids: string[], now: Date): Promise<void> {
  if (ids.length > 0) await lease(db, unlockedIds(db).where('id', 'in', ids), now).execute();
}

/** When the next message of a lane is due. */
export async function nextDueIn(db: Db, lane: Lane): Promise<string | undefined> {
  const next = await db
    .selectFrom('outbox')
    .select('dueAt')
    .where('lane', '=', lane)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  return next?.dueAt;
}
