import type { Trx } from '../../db/schema';
import { organisationsWithDueReminders, queueDueReminders } from '../reminders/due';
import { wordReminders } from '../reminders/wording';
import { recordAttempts } from './attempts';

const REASON = 'Held back after a restore from a backup, since it may have been sent already';

/**
 * The server that was backed up may have sent what was queued, and what has fallen due since.
 * All of that fails with a reason, so that a person decides whether to retry.
 */
export async function holdBackAfterRestore(trx: Trx, now: Date): Promise<void> {
  for (const orgId of await organisationsWithDueReminders(trx, now)) {
    while (await queueDueReminders(trx, orgId, now));
  }
  for (let after = ''; ;) {
    const queued = await trx
      .selectFrom('outbox')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(500)
      .execute();
    const last = queued.at(-1);
    if (!last) return;
    const worded = await wordReminders(trx, queued, now);
    await recordAttempts(
      trx,
      worded.map((message) => ({ message, at: now, error: REASON })),
    );
    after = last.id;
  }
}
