import { documentRoutes } from '@fleet/core/contract/documents';
import { fileRoutes } from '@fleet/core/contract/files';
import { reminderRoutes } from '@fleet/core/contract/reminders';
import { PAST_TIME_MESSAGE } from '@fleet/core/reminders';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../bench/random';
import { certificateFile } from '../../server/src/sample/files';
import { type ApiClient, ApiError } from '../lib/api-client';

/** What the servers acknowledged, and so must still hold. */
export interface Ledger {
  /** By document: the last acknowledged title, then any that were sent later with no answer. */
  titles: Map<string, string[]>;
  /** By file: its checksum. */
  files: Map<string, string>;
  deletedFiles: Set<string>;
  /** By reminder: its one recipient. */
  reminders: Map<string, string>;
  /** How many writes ended in each way: `acknowledged`, `no reply` or a status. */
  outcomes: Record<string, number>;
  /** Replies that blamed the user for the server's trouble. */
  wrongRefusals: Set<string>;
}

export const newLedger = (): Ledger => ({
  titles: new Map(),
  files: new Map(),
  deletedFiles: new Set(),
  reminders: new Map(),
  outcomes: {},
  wrongRefusals: new Set(),
});

export const checksumOf = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

const padding = randomBytes(1_000_000);
const pdf = await certificateFile('pdf', { title: 'Permit', fields: { 'Expiry date': '2040-01-01' } });

/** One user's work on one new document. It stops at the first write that is not acknowledged. */
export async function workOnDocument(api: () => ApiClient, ledger: Ledger, random: Random): Promise<void> {
  const { titles, files, deletedFiles, reminders, outcomes } = ledger;
  const count = (outcome: string) => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
  async function counted<Reply>(write: Promise<Reply>): Promise<Reply> {
    const reply = await write.catch((error: unknown) => {
      count(error instanceof ApiError ? String(error.status) : 'no reply');
      // A stalled request may find its reminder's time already past. Nothing else here is the user's mistake.
      if (error instanceof ApiError && error.status < 500 && !error.message.includes(PAST_TIME_MESSAGE)) {
        ledger.wrongRefusals.add(error.message);
      }
      throw error;
    });
    count('acknowledged');
    await sleep(random.below(60));
    return reply;
  }

  const [first, edited] = [randomUUID(), randomUUID()];
  const { id } = await counted(
    api().call(documentRoutes.create, { body: { title: first, expiryDate: '2040-01-01' } }),
  );
  titles.set(id, [first]);

  const bytes = Buffer.concat([pdf, Buffer.from(id), padding.subarray(0, random.below(padding.length))]);
  const file = await counted(
    api().call(fileRoutes.upload, { params: { id }, file: { name: 'permit.pdf', bytes } }),
  );
  files.set(file.id, checksumOf(bytes));

  titles.set(id, [first, edited]);
  await counted(api().call(documentRoutes.update, { params: { id }, body: { title: edited } }));
  titles.set(id, [edited]);

  const email = `${id}@example.com`;
  const sendAt = new Date(Date.now() + 3_000 + random.below(3_000)).toISOString();
  const reminder = await counted(
    api().call(reminderRoutes.create, { body: { documentId: id, sendAt, recipients: [{ email }] } }),
  );
  reminders.set(reminder.id, email);

  if (random.below(3) > 0) return;
  files.delete(file.id);
  await counted(api().call(fileRoutes.remove, { params: { id: file.id } }));
  deletedFiles.add(file.id);
}
