import { dateAt, daysFromTo } from '@fleet/core/calendar';
import type { Db } from '../../db/schema';
import type { QueuedMessage } from '../../db/tables/messaging';
import { type DescribedDocument, documentFacts, holdersNamed } from '../../messages/document-facts';
import { composeFor, type Wording } from '../../messages/layout';

function whenItExpires(daysLeft: number): string {
  if (daysLeft === 0) return 'expires today';
  const days = `${Math.abs(daysLeft).toLocaleString('en')} ${Math.abs(daysLeft) === 1 ? 'day' : 'days'}`;
  return daysLeft > 0 ? `expires in ${days}` : `expired ${days} ago`;
}

function reminderWording(document: DescribedDocument, today: string): Wording {
  const { vehicles, drivers } = holdersNamed(document);
  const holder = vehicles ?? drivers;
  const what = holder ? `${document.title} for ${holder}` : document.title;
  return {
    subject: `${what} ${whenItExpires(daysFromTo(today, document.expiryDate))}`,
    facts: documentFacts(document),
  };
}

/**
 * Fills in the reminders among these messages from their documents as they are now.
 * One that was cancelled a moment ago is left out.
 */
export async function wordReminders(db: Db, messages: QueuedMessage[], now: Date): Promise<QueuedMessage[]> {
  const ids = [...new Set(messages.flatMap(({ reminderId }) => reminderId ?? []))];
  if (ids.length === 0) return messages;
  const rows = await db
    .selectFrom('reminders')
    .innerJoin('organisations', 'organisations.id', 'reminders.orgId')
    .innerJoin('documents', (join) =>
      join.onRef('documents.orgId', '=', 'reminders.orgId').onRef('documents.id', '=', 'documentId'),
    )
    .select(['reminders.id', 'title', 'number', 'expiryDate', 'linkSummary'])
    .select(['name', 'primaryColor', 'timeZone'])
    .where('reminders.id', 'in', ids)
    .where('status', '=', 'sending')
    .execute();
  const byId = new Map(
    rows.map((row) => [row.id, { brand: row, wording: reminderWording(row, dateAt(now, row.timeZone)) }]),
  );
  return messages.flatMap((message) => {
    if (!message.reminderId) return message;
    const found = byId.get(message.reminderId);
    return found ? { ...message, ...composeFor[message.channel](found.brand, found.wording) } : [];
  });
}
