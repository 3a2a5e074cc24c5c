import { afterEach, beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { messagesTo, rejecting, remindingIn } from '../../../test/reminding';

const server = serverForFile();
beforeEach(() => server.clock.set(new Date('2030-01-10T12:00:00Z')));
afterEach(() => rejecting(server));

async function truckWithPermit() {
  const scene = await remindingIn(server, { expiryDate: '2030-02-01' });
  const { org, document } = scene;
  const truck = await org.create('/vehicles', { plate: 'AB12 CDE' });
  await org.patch(`/documents/${document.id}`, { vehicleId: truck.id });
  const archive = (archived) => org.patch(`/vehicles/${truck.id}`, { archived });
  const remindersOf = async ({ id }) => (await org.get(`/reminders?documentId=${id}`)).body.items;
  return { ...scene, truck, archive, remindersOf };
}

test('archiving a truck stops its reminders, and those of a shared policy go on', async () => {
  const { org, truck, archive, remind, draft, read, jumpTo } = await truckWithPermit();
  const other = await org.create('/vehicles', { plate: 'XY70 ZZZ' });
  const policy = await org.addDocument({ vehicleId: truck.id, extraVehicleIds: [other.id] });
  const [own, shared] = [await remind(), await remind({ documentId: policy.id })];
  await archive(true);
  expect((await org.post('/reminders', draft())).body.error.message).toMatch(/in history/);
  await jumpTo(shared.sendAt);
  expect(await read(own)).toMatchObject({ status: 'cancelled', cancelledBy: 'history', deliveries: [] });
  expect((await read(shared)).status).toBe('sent');
});

test('bringing the truck back schedules again only what is still ahead and that nobody cancelled', async () => {
  const { org, document, archive, remind, remindersOf, inMinutes, jumpTo } = await truckWithPermit();
  const missed = await remind();
  await remind({ sendAt: inMinutes(30) });
  const unwanted = await remind({ sendAt: inMinutes(40) });
  await org.delete(`/reminders/${unwanted.id}`);
  await archive(true);
  await jumpTo(missed.sendAt, 1);
  await archive(false);
  await jumpTo(missed.sendAt, 50);
  expect((await remindersOf(document)).map(({ status }) => status)).toEqual([
    'cancelled',
    'sent',
    'cancelled',
  ]);
});

test.each([
  ['deleting the document', ({ org, document }) => org.delete(`/documents/${document.id}`)],
  ['archiving its truck', ({ archive }) => archive(true)],
  [
    'renewing it',
    ({ org, document }) => org.create(`/documents/${document.id}/renew`, { expiryDate: '2031-02-01' }),
  ],
])('%s cancels scheduled reminders and waiting retries, and keeps the log', async (_, act) => {
  const scene = await truckWithPermit();
  const { org, remind, read, inMinutes, jumpTo } = scene;
  const [waiting, scheduled] = [await remind(), await remind({ sendAt: inMinutes(20) })];
  await rejecting(server, { rejectEmail: true });
  await jumpTo(waiting.sendAt);
  await act(scene);
  await rejecting(server);
  await jumpTo(waiting.sendAt, 50);

  const cancelled = { status: 'cancelled', documentTitle: 'Permit', canRetry: false };
  expect(await read(waiting)).toMatchObject({
    ...cancelled,
    results: [{ status: 'failed', nextAttemptAt: null }],
  });
  expect(await read(scheduled)).toMatchObject({ ...cancelled, deliveries: [] });
  expect(messagesTo(server, waiting.recipients[0].email)).toEqual([]);
  expect((await org.get('/logs/emails')).body.items).toMatchObject([{ reminderId: waiting.id }]);
});

test('a failed reminder of a deleted document cannot be retried', async () => {
  const { org, document, remind, read, jumpTo } = await truckWithPermit();
  const reminder = await remind();
  await rejecting(server, { rejectEmail: true });
  await jumpTo(reminder.sendAt, 30);
  await org.delete(`/documents/${document.id}`);
  expect(await read(reminder)).toMatchObject({ status: 'failed', documentId: null, canRetry: false });
  expect((await org.post(`/reminders/${reminder.id}/retry`)).status).toBe(409);
});

test('a renewal gets the reminders as long before its own expiry, and deleting it brings the old ones back', async () => {
  const { org, document, remind, remindersOf, jumpTo } = await truckWithPermit();
  const recipients = [{ email: 'ann@example.com', phone: '+447700900123', viaEmail: false, viaChat: true }];
  await jumpTo((await remind({ sendAt: '2030-01-11T09:00:00Z' })).sendAt);
  await remind({ sendAt: '2030-01-25T09:00:00Z', recipients });
  await org.delete(`/reminders/${(await remind({ sendAt: '2030-01-30T09:00:00Z' })).id}`);

  const renewal = await org.create(`/documents/${document.id}/renew`, { expiryDate: '2030-08-01' });
  expect(await remindersOf(renewal)).toMatchObject([
    { status: 'scheduled', sendAt: '2030-07-11T08:00:00.000Z', deliveries: [] },
    { status: 'scheduled', sendAt: '2030-07-25T08:00:00.000Z', recipients },
  ]);
  await org.delete(`/documents/${renewal.id}`);
  expect((await remindersOf(document)).map(({ status }) => status)).toEqual([
    'sent',
    'scheduled',
    'cancelled',
  ]);
});

test('reminders follow a moved expiry date when asked to, but never into the past', async () => {
  const { org, document, remind, remindersOf } = await truckWithPermit();
  for (const sendAt of ['2030-01-12T09:00:00Z', '2030-01-25T09:00:00Z']) await remind({ sendAt });
  async function daysAfter(change) {
    expect((await org.patch(`/documents/${document.id}`, change)).status).toBe(200);
    return (await remindersOf(document)).map(({ sendAt }) => sendAt.slice(0, 10));
  }
  expect(await daysAfter({ expiryDate: '2030-02-06' })).toEqual(['2030-01-12', '2030-01-25']);
  expect(await daysAfter({ expiryDate: '2030-02-01', moveReminders: true })).toEqual([
    '2030-01-12',
    '2030-01-20',
  ]);
});
