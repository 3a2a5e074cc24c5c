import { plusMinutes } from '@fleet/core/calendar';
import { afterEach, expect, test } from 'vitest';
import { newEmail, serverForFile } from '../../../test/harness';
import { reasonFor } from './attempts';
import { enqueueMessages, settleOutbox } from './enqueue';

const server = serverForFile();
afterEach(() => server.anonymous.put('/stand-in/gateways', { rejectEmail: false }));

const SECRET = 'Zm9yLXRoZS1yZWNpcGllbnQtYWxvbmUtMDEyMzQ1Njc';
const jumpTo = (now) => server.anonymous.put('/stand-in/clock', { now: new Date(now).toISOString() });

async function invite(org, target = newEmail()) {
  const message = { subject: 'Join us', text: `Open ${SECRET}`, html: `<p>${SECRET}</p>` };
  await server.db
    .transaction()
    .execute((trx) =>
      enqueueMessages(
        trx,
        [{ orgId: org.id, purpose: 'invitation', channel: 'email', target, ...message }],
        server.clock.now(),
      ),
    );
  await settleOutbox(server.services.scheduler);
  return target;
}

const storedText = async () =>
  JSON.stringify([
    await server.db.selectFrom('outbox').selectAll().execute(),
    await server.db.selectFrom('deliveries').selectAll().execute(),
  ]);

test("a message's text is erased once it is sent, and never reaches the email log", async () => {
  const org = await server.newOrganisation();
  const target = await invite(org);
  expect(server.recorder.messages.at(-1)).toMatchObject({ target, text: `Open ${SECRET}` });
  expect((await org.get('/logs/emails')).body.items).toMatchObject([
    { target, purpose: 'invitation', subject: 'Join us', status: 'sent', attempts: 1, error: null },
  ]);
  expect(await storedText()).not.toContain(SECRET);
});

test("a message's text is kept for its retries, and erased when they run out", async () => {
  const org = await server.newOrganisation();
  await server.anonymous.put('/stand-in/gateways', { rejectEmail: true });
  await invite(org);
  expect(await storedText()).toContain(SECRET);
  await jumpTo(plusMinutes(server.clock.now(), 30));
  expect(await storedText()).not.toContain(SECRET);
  expect((await org.get('/logs/emails')).body.items.map((row) => row.attempts)).toEqual([4, 3, 2, 1]);
});

test('a refusal that quotes the message loses the secret and keeps the rest', () => {
  const refusal = new Error(
    `554 Listed URL https://fleet.example/shared/${SECRET}\r\n\0queue id 4Xk9Lq2mZt7Rb3Wn8Yc5Vd`,
  );
  expect(reasonFor(refusal, `Open https://fleet.example/shared/${SECRET}`)).toBe(
    '554 Listed URL https://fleet.example/shared/… queue id 4Xk9Lq2mZt7Rb3Wn8Yc5Vd',
  );
});

test('a reason includes its causes', () => {
  const cause = new AggregateError([new Error('connect ECONNREFUSED ::1:25')]);
  expect(reasonFor(new Error('fetch failed', { cause }), '')).toBe(
    'fetch failed: connect ECONNREFUSED ::1:25',
  );
});

test("the email log is filtered by the organisation's days, newest first, and is its own", async () => {
  await jumpTo('2031-03-01T10:59:00Z');
  const org = await server.newOrganisation({ timeZone: 'Pacific/Auckland' });
  const lateOnFirst = await invite(org);
  await jumpTo('2031-03-01T11:00:00Z');
  const earlyOnSecond = await invite(org);
  await invite(await server.newOrganisation());

  const logged = async (query) =>
    (await org.get(`/logs/emails?${query}`)).body.items.map((row) => row.target);
  expect(await logged('to=9999-12-31')).toEqual([earlyOnSecond, lateOnFirst]);
  expect(await logged('from=2031-03-01&to=2031-03-01')).toEqual([lateOnFirst]);
  expect(await logged('from=2031-03-02')).toEqual([earlyOnSecond]);
  const { nextCursor } = (await org.get('/logs/emails?limit=1')).body;
  expect(await logged(`limit=1&cursor=${nextCursor}`)).toEqual([lateOnFirst]);
  expect((await org.get('/logs/emails?from=1.3.2031')).status).toBe(400);
});
