import { instantOf } from '@fleet/core/calendar';
import { afterEach, expect, test } from 'vitest';
import { newEmail, serverForFile } from '../../../test/harness';
import { messagesTo, newPhone, rejecting, remindingIn } from '../../../test/reminding';
import { settleOutbox } from '../outbox/enqueue';

const server = serverForFile();
afterEach(() => rejecting(server));

const setClock = (now) => server.anonymous.put('/stand-in/clock', { now });
const minutesAfter =
  (start) =>
  ({ at }) =>
    (Date.parse(at) - Date.parse(start)) / 60_000;

test('an email and a phone recipient get a message each, and an address listed twice gets one', async () => {
  const { remind, read, jumpTo } = await remindingIn(server);
  const [email, phone] = [newEmail(), newPhone()];
  const reminder = await remind({
    recipients: [{ email }, { phone }, { email: email.toUpperCase(), phone }],
  });
  await jumpTo(reminder.sendAt, 30);
  const { status, deliveries, results, canRetry } = await read(reminder);
  expect({ status, canRetry, rows: deliveries.length }).toEqual({ status: 'sent', canRetry: false, rows: 2 });
  expect(results).toMatchObject([
    { channel: 'chat', target: phone, status: 'sent' },
    { channel: 'email', target: email, status: 'sent' },
  ]);
  expect([...messagesTo(server, email), ...messagesTo(server, phone)]).toHaveLength(2);
});

test("a message describes the document as it is when sent, on the organisation's day", async () => {
  await setClock('2030-02-18T12:00:00Z');
  const { org, document, remind, jumpTo } = await remindingIn(server, { timeZone: 'Pacific/Auckland' });
  const phone = newPhone();
  await remind({ sendAt: '2030-02-19T12:00:00Z', recipients: [{ phone }] });
  await org.patch(`/documents/${document.id}`, {
    title: 'Fleet insurance',
    expiryDate: '2030-03-01',
    vehicleId: (await org.create('/vehicles', { plate: 'AB12 CDE' })).id,
    extraVehicleIds: [(await org.create('/vehicles', { plate: 'XY70 ZZZ' })).id],
    driverId: (await org.create('/drivers', { name: 'Dana Driver' })).id,
  });
  await jumpTo('2030-02-19T12:00:00Z');
  expect(messagesTo(server, phone)[0].text).toBe(
    [
      'Fleet insurance for AB12 CDE and 1 more expires in 9 days\n',
      'Document: Fleet insurance',
      'Vehicle: AB12 CDE and 1 more',
      'Driver: Dana Driver',
      'Expiry date: 1 Mar 2030\n',
      'Northway Haulage',
    ].join('\n'),
  );
});

test.each([
  ['2030-06-11', 'Permit expires in 1 day'],
  ['2030-06-10', 'Permit expires today'],
  ['2030-06-07', 'Permit expired 3 days ago'],
])('on 10 June, a document that expires on %s is announced as "%s"', async (expiryDate, subject) => {
  await setClock('2030-06-10T12:00:00Z');
  const { remind, read, jumpTo } = await remindingIn(server, { expiryDate });
  const reminder = await remind();
  await jumpTo(reminder.sendAt);
  expect((await read(reminder)).deliveries).toMatchObject([{ subject }]);
});

test('a rejected email is tried at minutes 0, 1, 6 and 21, and then has failed', async () => {
  const { org, remind, read, jumpTo } = await remindingIn(server);
  const reminder = await remind();
  await rejecting(server, { rejectEmail: true });
  await jumpTo(reminder.sendAt, 20);
  const waiting = await read(reminder);
  expect(waiting).toMatchObject({ status: 'sending', results: [{ status: 'failed' }] });
  expect(minutesAfter(reminder.sendAt)({ at: waiting.results[0].nextAttemptAt })).toBe(21);

  await jumpTo(reminder.sendAt, 21);
  expect((await read(reminder)).status).toBe('failed');
  await jumpTo(reminder.sendAt, 300);
  const { deliveries } = await read(reminder);
  expect(deliveries.map(minutesAfter(reminder.sendAt))).toEqual([0, 1, 6, 21]);
  const error = 'The stand-in email gateway rejected the message';
  expect(deliveries).toMatchObject([1, 2, 3, 4].map((attempts) => ({ attempts, status: 'failed', error })));
  expect((await org.get('/logs/emails')).body.items).toEqual(deliveries.toReversed());
});

test('a retry that gets through ends in sent', async () => {
  const { remind, read, jumpTo } = await remindingIn(server);
  const reminder = await remind();
  await rejecting(server, { rejectEmail: true });
  await jumpTo(reminder.sendAt, 2);
  await rejecting(server);
  await jumpTo(reminder.sendAt, 30);
  expect(await read(reminder)).toMatchObject({
    status: 'sent',
    deliveries: [{ status: 'failed' }, { status: 'failed' }, { status: 'sent', attempts: 3 }],
  });
});

test.each([
  ['has run out', 30, 'partial'],
  ['is waiting for its next try', 2, 'sending'],
])('Retry, even pressed twice, sends only the message that failed and %s', async (_, minutes, status) => {
  const { org, remind, read, jumpTo } = await remindingIn(server);
  const [email, phone] = [newEmail(), newPhone()];
  const reminder = await remind({ recipients: [{ email, phone }] });
  const retry = () => org.post(`/reminders/${reminder.id}/retry`);
  expect((await retry()).status).toBe(409);
  await rejecting(server, { rejectChat: true });
  await jumpTo(reminder.sendAt, minutes);
  expect(await read(reminder)).toMatchObject({ status, canRetry: true });

  await rejecting(server);
  const replies = await Promise.all([retry(), retry()]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  await settleOutbox(server.services.scheduler);
  expect((await read(reminder)).status).toBe('sent');
  await jumpTo(reminder.sendAt, 120);
  expect([messagesTo(server, email).length, messagesTo(server, phone).length]).toEqual([1, 1]);
  expect((await org.get('/logs/emails')).body.items).toHaveLength(1);
});

test('cancelling a reminder stops its waiting retries', async () => {
  const { org, remind, read, jumpTo } = await remindingIn(server);
  const reminder = await remind();
  await rejecting(server, { rejectEmail: true });
  await jumpTo(reminder.sendAt);
  await org.delete(`/reminders/${reminder.id}`);
  await jumpTo(reminder.sendAt, 30);
  expect(await read(reminder)).toMatchObject({ status: 'cancelled', deliveries: [{ attempts: 1 }] });
  expect((await org.post(`/reminders/${reminder.id}/retry`)).status).toBe(409);
});

test.each([
  ['skips', '2031-03-30'],
  ['repeats', '2031-10-26'],
])('a time that a clock change %s is sent once', async (_, date) => {
  await setClock(`${date}T00:00:00Z`);
  const { remind, jumpTo } = await remindingIn(server);
  const email = newEmail();
  await remind({ sendAt: instantOf({ date, time: '01:30' }, 'Europe/London'), recipients: [{ email }] });
  for (const minutes of [45, 105, 165]) await jumpTo(`${date}T00:00:00Z`, minutes);
  expect(messagesTo(server, email)).toHaveLength(1);
});

test('a reminder and its retry go out when due, without waiting for the next minute', async () => {
  const { remind, read, inMinutes } = await remindingIn(server);
  await rejecting(server, { rejectEmail: true });
  const reminder = await remind();
  const attempts = async () => (await read(reminder)).deliveries.length;
  for (const [attempt, due] of [
    [1, () => reminder.sendAt],
    [2, () => inMinutes(1)],
  ]) {
    server.clock.set(new Date(Date.parse(due()) - 400));
    await server.services.scheduler.settle();
    await expect.poll(attempts, { timeout: 20_000 }).toBe(attempt);
  }
});

test("the stand-in's page shows recorded messages as text", async () => {
  const { remind, jumpTo } = await remindingIn(server, { title: '<b>Bold</b> permit' });
  const reminder = await remind();
  await jumpTo(reminder.sendAt);
  const { body } = await server.app.inject('/stand-in');
  expect(body).toContain(`email to ${reminder.recipients[0].email}`);
  expect(body).toContain('&#60;b&#62;Bold');
  expect(body).not.toContain('<b>');
  expect((await server.anonymous.get('/stand-in/messages')).body.items).toEqual(server.recorder.messages);
});
