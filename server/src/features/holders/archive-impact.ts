import type { ArchiveImpact } from '@fleet/core/contract/holders';
import type { Actor } from '../../actor';
import { inBatches } from '../../db/columns';
import type { Db } from '../../db/schema';
import type { HolderRow } from '../../db/tables/fleet';
import { keptColumns } from '../documents/bookkeeping';
import { linkedDocumentIds, linksByDocument } from '../documents/links';
import { findHolder, type HolderRef } from './queries';

const pendingReminders = (db: Db, orgId: string) =>
  db
    .selectFrom('reminders')
    .where('reminders.orgId', '=', orgId)
    .where('status', 'in', ['scheduled', 'sending']);

async function remindersAddressedTo(db: Db, { orgId, email, phone }: HolderRow) {
  if (!email && !phone) return [];
  return pendingReminders(db, orgId)
    .innerJoin('recipients', 'recipients.reminderId', 'reminders.id')
    .innerJoin('documents', (join) =>
      join
        .onRef('documents.orgId', '=', 'reminders.orgId')
        .onRef('documents.id', '=', 'reminders.documentId'),
    )
    .select(['reminders.id', 'documents.id as documentId', 'documents.title as documentTitle', 'sendAt'])
    .distinct()
    .where((eb) =>
      eb.or([
        eb('email', '=', email).and('viaEmail', '=', 1),
        eb('phone', '=', phone).and('viaChat', '=', 1),
      ]),
    )
    .orderBy('sendAt')
    .execute();
}

export async function archiveImpact(db: Db, { orgId }: Actor, ref: HolderRef): Promise<ArchiveImpact> {
  const holder = await findHolder(db, orgId, ref);
  const leaving = new Set<string>();
  let [sharedDocuments, reminders] = [0, 0];

  for (const batch of inBatches(await linkedDocumentIds(db, holder.id))) {
    const links = await linksByDocument(db, batch);
    const current = await db
      .selectFrom('documents')
      .select(['id', 'title', 'number', 'replacedById'])
      .where('orgId', '=', orgId)
      .where('id', 'in', batch)
      .where('isCurrent', '=', 1)
      .execute();
    for (const document of current) {
      const onceArchived = (links.get(document.id) ?? []).map((link) =>
        link.id === holder.id ? { ...link, archived: 1 as const } : link,
      );
      if (keptColumns(document, onceArchived).isCurrent) sharedDocuments++;
      else leaving.add(document.id);
    }
    const pending = await pendingReminders(db, orgId)
      .select('documentId')
      .where('documentId', 'in', batch)
      .execute();
    reminders += pending.filter(({ documentId }) => documentId && leaving.has(documentId)).length;
  }

  const addressed = await remindersAddressedTo(db, holder);
  return {
    documents: leaving.size,
    sharedDocuments,
    reminders,
    addressedReminders: addressed.filter(({ documentId }) => !leaving.has(documentId)),
  };
}
