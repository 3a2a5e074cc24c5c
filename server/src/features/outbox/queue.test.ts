import { plusMinutes } from '@fleet/core/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { newDevice, newEmail, PASSWORD, serverForFile } from '../../../test/harness';
import { messagesTo, newPhone, rejecting, remindingIn } from '../../../test/reminding';
import { settableClock } from '../../clock';
import { createScheduler } from '../../jobs/scheduler';
import { REMINDER_JOB } from '../reminders/due';
import { reminderFeature } from '../reminders/routes';
import { holdBackAfterRestore } from './after-restore';
import { settleOutbox } from './enqueue';
import { LEASE_MS } from './leases';
import { outboxFeature } from './routes';

const server = serverForFile();
const PATIENCE = { timeout: 30_000 };

/** The jobs of another server on the same database, whose clock stands at `now`. */
function otherServer(now, changes = {}) {
  const [clock, scheduler] = [settableClock(), createScheduler({ error: () => undefined })];
  clock.hold(new Date(now));
  const services = { ...server.services, clock, scheduler, ...changes };
  scheduler.add([reminderFeature, outboxFeature].flatMap((feature) => feature(services).jobs));
  onTestFinished(() => scheduler.stop());
  async function work() {
    await scheduler.settle(REMINDER_JOB);
    await settleOutbox(scheduler);
  }
  return { clock, scheduler, work };
}

/** A gateway that takes each message, and does not answer for those that `hangsOn` picks until released. */
function slowGateway(hangsOn = (_message) => true) {
  const taken = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  async function send(message) {
    taken.push(message);
    if (hangsOn(message)) await released;
  }
  return { taken, release, send };
}

const both = (count) => Array.from({ length: count }, () => ({ email: newEmail(), phone: newPhone() }));

test('three servers that start together send each overdue message once, and so do their restarts', async () => {
  const { org, remind, inMinutes } = await remindingIn(server);
  for (let count = 0; count < 30; count++) await remind({ sendAt: inMinutes(500), recipients: both(4) });
  const gateway = slowGateway(() => false);
  const start = () => otherServer(inMinutes(900), { gateways: { email: gateway, chat: gateway } }).work();
  await Promise.all([start(), start(), start()]);
  await start();

  expect(gateway.taken).toHaveLength(240);
  expect(new Set(gateway.taken.map(({ target }) => target)).size).toBe(240);
  const { items } = (await org.get('/reminders')).body;
  expect(items.map(({ status, deliveries }) => [status, deliveries.length])).toEqual(
    Array(30).fill(['sent', 8]),
  );
});

test("a dead server's message is taken up when its lease ends, under the same id", async () => {
  const { remind, read } = await remindingIn(server);
  const reminder = await remind();
  const [dying, living] = [slowGateway(), slowGateway(() => false)];
  // Its clock stands still, so it never renews the lease.
  void otherServer(reminder.sendAt, { gateways: { email: dying } }).work();
  onTestFinished(dying.release);
  await expect.poll(() => dying.taken.length, PATIENCE).toBe(1);

  const after = (ms) => otherServer(Date.parse(reminder.sendAt) + ms, { gateways: { email: living } }).work();
  await after(LEASE_MS - 1000);
  expect(living.taken).toEqual([]);
  await after(LEASE_MS);
  expect(living.taken.map(({ id }) => id)).toEqual([dying.taken[0].id]);
  expect((await read(reminder)).status).toBe('sent');
});

test('a slow send keeps its lease, and a server that is stopping finishes it', async () => {
  const { remind, read } = await remindingIn(server);
  const reminder = await remind();
  const gateway = slowGateway();
  const sender = otherServer(reminder.sendAt, { gateways: { email: gateway } });
  void sender.work();
  await expect.poll(() => gateway.taken.length, PATIENCE).toBe(1);
  const stopped = sender.scheduler.stop();

  const later = plusMinutes(new Date(reminder.sendAt), 5);
  sender.clock.hold(later);
  const lease = server.db.selectFrom('outbox').select('dueAt').where('reminderId', '=', reminder.id);
  await expect
    .poll(async () => Date.parse((await lease.executeTakeFirst()).dueAt), PATIENCE)
    .toBe(+later + LEASE_MS);
  await otherServer(later, { gateways: { email: gateway } }).work();
  gateway.release();
  await stopped;
  expect(gateway.taken).toHaveLength(1);
  expect((await read(reminder)).status).toBe('sent');
});

test('a message that was accepted while the database was away is recorded later, not sent again', async () => {
  const { remind, read } = await remindingIn(server);
  const reminder = await remind();
  let away = false;
  const db = server.db.withPlugin({
    transformQuery({ node }) {
      if (away) throw new Error('The database is away');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const gateway = slowGateway(() => !(away = true));
  const sender = otherServer(reminder.sendAt, { db, gateways: { email: gateway } });
  await sender.work();
  expect(sender.scheduler.failing()).toContain('reminder-email');

  away = false;
  sender.clock.hold(plusMinutes(new Date(reminder.sendAt), 10));
  await sender.work();
  expect(gateway.taken).toHaveLength(1);
  expect((await read(reminder)).status).toBe('sent');
});

test('reminder emails that hang delay neither chat nor an approval email', async () => {
  const { org, remind } = await remindingIn(server);
  const [email, chat] = [slowGateway(({ target }) => target !== org.user.email), slowGateway(() => false)];
  const recording = { ...server.services.gateways };
  Object.assign(server.services.gateways, { email, chat });
  onTestFinished(async () => {
    email.release();
    await settleOutbox(server.services.scheduler);
    Object.assign(server.services.gateways, recording);
  });
  await remind({ recipients: both(20) });
  server.clock.set(new Date((await remind({ recipients: both(20) })).sendAt));
  server.services.scheduler.wake(REMINDER_JOB);
  await expect.poll(() => chat.taken.length, PATIENCE).toBe(40);

  await server.anonymous.post('/auth/login', {
    email: org.user.email,
    password: PASSWORD,
    device: newDevice(),
  });
  const logged = async () => (await org.get('/logs/emails')).body.items;
  await expect.poll(logged, PATIENCE).toMatchObject([{ purpose: 'approval', status: 'sent' }]);
});

test('one address that hangs does not hold up a later message in its lane', async () => {
  const { remind, read, inMinutes } = await remindingIn(server);
  const [stuck, later] = [await remind(), await remind({ sendAt: inMinutes(3) })];
  const gateway = slowGateway(({ target }) => target === stuck.recipients[0].email);
  const sender = otherServer(stuck.sendAt, { gateways: { email: gateway } });
  onTestFinished(gateway.release);
  void sender.work();
  await expect.poll(() => gateway.taken.length, PATIENCE).toBe(1);
  sender.clock.hold(new Date(later.sendAt));
  void sender.work();
  await expect.poll(async () => (await read(later)).status, PATIENCE).toBe('sent');
  expect(await read(stuck)).toMatchObject({ status: 'sending', results: [{ status: 'queued' }] });
  expect(gateway.taken).toHaveLength(2);
});

test('after a restore, what was queued or fell due has failed and waits for Retry', async () => {
  const { org, remind, read, inMinutes, jumpTo } = await remindingIn(server);
  const [waiting, fellDue] = [await remind(), await remind({ sendAt: inMinutes(10) })];
  const ahead = await remind({ sendAt: inMinutes(40) });
  await rejecting(server, { rejectEmail: true });
  await jumpTo(waiting.sendAt);
  await rejecting(server);

  const restoredAt = plusMinutes(new Date(fellDue.sendAt), 5);
  await server.db.transaction().execute((trx) => holdBackAfterRestore(trx, restoredAt));
  await jumpTo(ahead.sendAt);
  for (const reminder of [waiting, fellDue]) {
    const results = [{ status: 'failed', error: expect.stringMatching(/restore/) }];
    expect(await read(reminder)).toMatchObject({ status: 'failed', canRetry: true, results });
    expect(messagesTo(server, reminder.recipients[0].email)).toEqual([]);
  }
  expect((await read(ahead)).status).toBe('sent');

  await org.create(`/reminders/${fellDue.id}/retry`);
  await settleOutbox(server.services.scheduler);
  expect((await read(fellDue)).status).toBe('sent');
});
