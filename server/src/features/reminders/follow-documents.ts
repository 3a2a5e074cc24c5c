import { shiftByDays } from '@fleet/core/calendar';
import type { Actor } from '../../actor';
import { newId } from '../../db/columns';
import type { Trx } from '../../db/schema';

const updateFor = (trx: Trx, orgId: string, documentIds: string[]) =>
  trx.updateTable('reminders').where('orgId', '=', orgId).where('documentId', 'in', documentIds);

const remindersOf = (trx: Trx, orgId: string, documentId: string) =>
  trx
    .selectFrom('reminders')
    .select(['id', 'sendAt'])
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId);

/** These documents moved to history. */
export async function suspendReminders(trx: Trx, { orgId }: Actor, documentIds: string[]): Promise<void> {
  await updateFor(trx, orgId, documentIds)
    .set({ status: 'cancelled', cancelledBy: 'history' })
    .where('status', 'in', ['scheduled', 'sending'])
    .execute();
}

/** These documents are current again. */
export async function resumeReminders(trx: Trx, { orgId, now }: Actor, documentIds: string[]): Promise<void> {
  await updateFor(trx, orgId, documentIds)
    .set({ status: 'scheduled', cancelledBy: null })
    .where('cancelledBy', '=', 'history')
    .where('sendAt', '>', now.toISOString())
    .execute();
}

/** This document is about to be deleted. Its reminders stay, as a record. */
export async function releaseReminders(trx: Trx, { orgId }: Actor, documentId: string): Promise<void> {
  await updateFor(trx, orgId, [documentId])
    .set({ status: 'cancelled', cancelledBy: 'deletion' })
    .where('status', 'in', ['scheduled', 'sending'])
    .execute();
  await updateFor(trx, orgId, [documentId]).set({ documentId: null }).execute();
}

/** The expiry date moved by `days`. A reminder that would land in the past keeps its time. */
export async function shiftReminders(
  trx: Trx,
  actor: Actor,
  documentId: string,
  days: number,
): Promise<void> {
  const scheduled = await remindersOf(trx, actor.orgId, documentId)
    .where('status', '=', 'scheduled')
    .execute();
  for (const { id, sendAt } of scheduled) {
    const moved = shiftByDays(new Date(sendAt), days, actor.timeZone);
    if (moved <= actor.now) continue;
    await trx.updateTable('reminders').set({ sendAt: moved.toISOString() }).where('id', '=', id).execute();
  }
}

/** A renewal expires `days` later. It gets each reminder that is not cancelled, unless that would be past. */
export async function copyReminders(
  trx: Trx,
  { orgId, userId, now, timeZone }: Actor,
  { fromId, toId, days }: { fromId: string; toId: string; days: number },
): Promise<void> {
  const originals = await remindersOf(trx, orgId, fromId).where('status', '<>', 'cancelled').execute();
  for (const original of originals) {
    const sendAt = shiftByDays(new Date(original.sendAt), days, timeZone);
    if (sendAt <= now) continue;
    const id = newId();
    await trx
      .insertInto('reminders')
      .values({
        id,
        orgId,
        documentId: toId,
        sendAt: sendAt.toISOString(),
        status: 'scheduled',
        createdBy: userId,
      })
      .execute();
    const recipients = await trx
      .selectFrom('recipients')
      .selectAll()
      .where('reminderId', '=', original.id)
      .execute();
    await trx
      .insertInto('recipients')
      .values(recipients.map((recipient) => ({ ...recipient, id: newId(), reminderId: id })))
      .execute();
  }
}
