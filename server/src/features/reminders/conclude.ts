import { sql } from 'kysely';
import type { Trx } from '../../db/schema';

const address = sql`channel || ' ' || target`;

/** Gives its final status to each of these reminders that has no message left in the queue. */
export async function concludeReminders(trx: Trx, reminderIds: string[]): Promise<void> {
  if (reminderIds.length === 0) return;
  const reached = sql`count(distinct case when status = 'sent' then ${address} end)`;
  await trx
    .updateTable('reminders')
    .set({
      status: sql`(
        select case ${reached} when 0 then 'failed' when count(distinct ${address}) then 'sent' else 'partial' end
        from deliveries where "reminderId" = reminders.id
      )`,
    })
    .where('id', 'in', [...new Set(reminderIds)])
    .where('status', '=', 'sending')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('outbox').select('outbox.id').whereRef('reminderId', '=', 'reminders.id'))),
    )
    .execute();
}
