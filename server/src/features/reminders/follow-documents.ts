import { remindersForNewExpiry, remindersForRenewal } from '@fleet/core/reminders';
import type { Actor } from '../../actor';
import { newId } from '../../db/columns';
import type { Trx } from '../../db/schema';
import { addRecipients, recipientsOf } from './recipients';

const updateFor = (trx: Trx, orgId: string, documentIds: string[]) =>
  trx.updateTable('reminders').where('orgId', '=', orgId).where('documentId', 'in', documentIds);

const remindersOf = (trx: Trx, orgId: string, documentIds: string[]) =>
  trx.selectFrom('reminders').where('orgId', '=', orgId).where('documentId', 'in', documentIds);

const timesOf = (trx: Trx, orgId: string, documentId: string) =>
  remindersOf(trx, orgId, [documentId]).select(['id', 'sendAt', 'status']).execute();

async function cancelFor(trx: Trx, orgId: string, documentIds: string[], cause: 'history' | 'deletion') {
  await trx
    .deleteFrom('outbox')
    .where('reminderId', 'in', remindersOf(trx, orgId, documentIds).select('id'))
    .execute();
  await updateFor(trx, orgId, documentIds)
    .set({ status: 'cancelled', cancelledBy: cause })
    .where('status', 'in', ['scheduled', 'sending'])
    .execute();
}

/** These documents moved to history. */
export const suspendReminders = (trx: Trx, { orgId }: Actor, documentIds: string[]): Promise<void> =>
  cancelFor(trx, orgId, documentIds, 'history');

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
  await cancelFor(trx, orgId, [documentId], 'deletion');
  const title = trx
    .selectFrom('documents')
    .select('title')
    .where('orgId', '=', orgId)
    .where('id', '=', documentId);
  await updateFor(trx, orgId, [documentId]).set({ documentId: null, deletedTitle: title }).execute();
}

/** The expiry date moved by `days`. A reminder that would land in the past keeps its time. */
export async function shiftReminders(
  trx: Trx,
  actor: Actor,
  documentId: string,
  days: number,
): Promise<void> {
  const { moved } = remindersForNewExpiry(await timesOf(trx, actor.orgId, documentId), days, actor);
  for (const { reminder, sendAt } of moved) {
    await trx.updateTable('reminders').set({ sendAt }).where('id', '=', reminder.id).execute();
  }
}

/** A renewal expires `days` later. It gets each reminder that is not cancelled, unless that would be past. */
export async function copyReminders(
  trx: Trx,
  actor: Actor,
  { fromId, toId, days }: { fromId: string; toId: string; days: number },
): Promise<void> {
  const { orgId, userId } = actor;
  const { moved } = remindersForRenewal(await timesOf(trx, orgId, fromId), days, actor);
  if (moved.length === 0) return;
  const recipients = await recipientsOf(
    trx,
    moved.map(({ reminder }) => reminder.id),
  );
  for (const { reminder, sendAt } of moved) {
    const id = newId();
    await trx
      .insertInto('reminders')
      .values({ id, orgId, documentId: toId, sendAt, status: 'scheduled', createdBy: userId })
      .execute();
    await addRecipients(trx, id, recipients(reminder.id));
  }
}
