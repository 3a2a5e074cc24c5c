import { plusMinutes } from '@fleet/core/calendar';
import { documentRoutes } from '@fleet/core/contract/documents';
import { fileRoutes } from '@fleet/core/contract/files';
import { reminderRoutes } from '@fleet/core/contract/reminders';
import { settableClock } from '../../server/src/clock';
import { composeServices } from '../../server/src/compose';
import { readConfig } from '../../server/src/config';
import { createServer } from '../../server/src/server';
import type { ApiClient } from '../lib/api-client';
import { runCommand, type Settings } from '../lib/launch';
import type { MailServer } from './peers';
import { checksumOf, type Ledger } from './workload';

/** Sending is retried over 21 minutes. A server with a faster clock gets through them at once. */
export async function skipThroughRetries(settings: Settings): Promise<void> {
  const clock = settableClock();
  const services = { ...(await composeServices(readConfig(settings))), clock };
  const server = await createServer(services);
  for (const minutes of [1, 2, 6, 16]) {
    clock.set(plusMinutes(clock.now(), minutes));
    // One job queues what is due, and others send it.
    await services.scheduler.settle();
    await services.scheduler.settle();
  }
  await server.close();
}

export async function* lostWrites(api: ApiClient, ledger: Ledger, settings: Settings): AsyncIterable<string> {
  for (const [id, titles] of ledger.titles) {
    const title = await api
      .call(documentRoutes.read, { params: { id } })
      .then((found) => found.title, String);
    if (!titles.includes(title)) yield `Document ${id} should be titled ${titles.join(' or ')}: ${title}`;
  }
  const contentOf = async (id: string) => {
    const reply = await api.send(fileRoutes.content, { params: { id } });
    return { status: reply.status, checksum: checksumOf(new Uint8Array(await reply.arrayBuffer())) };
  };
  for (const [id, checksum] of ledger.files) {
    if ((await contentOf(id)).checksum !== checksum) yield `File ${id} is not what was uploaded`;
  }
  for (const id of ledger.deletedFiles) {
    if ((await contentOf(id)).status !== 404) yield `File ${id} was deleted, and is back`;
  }
  // This also covers rows whose upload was never acknowledged.
  const { status, output } = await runCommand({ args: ['verify'], settings });
  if (status !== 0) yield output;
}

export async function* lostReminders(
  api: ApiClient,
  ledger: Ledger,
  { received }: MailServer,
): AsyncIterable<string> {
  for (const [id, email] of ledger.reminders) {
    const status = await api
      .call(reminderRoutes.read, { params: { id } })
      .then((found) => found.status, String);
    if (status !== 'sent' && status !== 'failed')
      yield `Reminder ${id} was neither sent nor failed: ${status}`;
    if (status === 'sent' && !received.has(email)) yield `Reminder ${id} shows as sent, and no mail arrived`;
  }
  for (const [email, ids] of received) {
    if (new Set(ids).size > 1) yield `${email} got its reminder under several message ids`;
  }
}
