import { newId } from '../../db/columns';
import type { Tables, Trx } from '../../db/schema';
import type { Scheduler } from '../../jobs/scheduler';

export type NewMessage = Pick<
  Tables['outbox'],
  'orgId' | 'purpose' | 'channel' | 'target' | 'subject' | 'text' | 'html'
>;

/** Queues messages in the transaction that calls for them. Call `wakeOutbox` after it commits. */
export async function enqueueMessages(trx: Trx, messages: NewMessage[], now: Date): Promise<void> {
  if (messages.length === 0) return;
  const rows = messages.map((message) => ({ ...message, id: newId(), dueAt: now.toISOString() }));
  await trx.insertInto('outbox').values(rows).execute();
}

export const wakeOutbox = (scheduler: Scheduler): void => scheduler.wake('outbox');
