import * as argon2 from '@node-rs/argon2';
import { describe, expect, test, vi } from 'vitest';
import { accountSteps } from '../../../test/accounts';
import { newDevice, newEmail, PASSWORD, serverForFile } from '../../../test/harness';
import { signOutEveryone } from './sessions';
import { countTry, throttleOn, TRY_LIMITS } from './throttles';

vi.mock('@node-rs/argon2', { spy: true });

const server = serverForFile();
const { askFrom, invite, lastLinkTo, secondDevice, signIn, wait } = accountSteps(server);
const WRONG = { password: 'not the password' };
const DAY = 24 * 60;

const failAll = (tries, user, device) =>
  Promise.all(Array.from({ length: tries }, () => signIn(user, device, WRONG)));

test('an email address ignores case and stray spaces', async () => {
  const org = await server.newOrganisation();
  const reply = await signIn({ email: ` ${org.user.email.toUpperCase()} ` }, org.device);
  expect(reply).toMatchObject({ status: 200, body: { user: { id: org.user.id } } });
});

test('a password matches however the keyboard encodes its accents', async () => {
  const org = await server.newOrganisation();
  await org.create('/me/password', { password: PASSWORD, newPassword: 'Anhänger Köln'.normalize('NFD') });
  expect((await signIn(org.user, org.device, { password: 'Anhänger Köln'.normalize('NFC') })).status).toBe(
    200,
  );
});

test('an unknown email and a wrong password get the same reply after one hash each', async () => {
  const org = await server.newOrganisation();
  const outcomes = [];
  for (const user of [org.user, { email: newEmail() }, await invite(org)]) {
    vi.clearAllMocks();
    const { status, body } = await signIn(user, newDevice(), WRONG);
    const hashes = vi.mocked(argon2.hash).mock.calls.length + vi.mocked(argon2.verify).mock.calls.length;
    outcomes.push({ status, body, hashes });
  }
  expect(outcomes[0]).toMatchObject({ status: 401, hashes: 1 });
  expect(outcomes).toEqual([outcomes[0], outcomes[0], outcomes[0]]);
});

describe('throttling', () => {
  test.each(['known', 'unknown'])(
    'parallel guesses at a %s email get ten answers and no more',
    async (kind) => {
      const user = kind === 'known' ? (await server.newOrganisation()).user : { email: newEmail() };
      const statuses = (await failAll(14, user, newDevice())).map(({ status }) => status);
      expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    },
  );

  test("a stranger's failures stop new devices for 15 minutes, and never an approved one", async () => {
    const org = await server.newOrganisation();
    await failAll(TRY_LIMITS.account, org.user, newDevice());
    expect((await signIn(org.user, newDevice())).status).toBe(429);
    expect((await signIn(org.user, org.device)).status).toBe(200);
    wait(16);
    expect((await signIn(org.user, newDevice())).status).toBe(202);
  });

  test('guesses on an approved device are throttled too, until the password is reset', async () => {
    const org = await server.newOrganisation();
    await failAll(TRY_LIMITS.device, org.user, org.device);
    expect((await signIn(org.user, org.device)).status).toBe(429);
    await server.anonymous.create('/auth/forgot-password', { email: org.user.email });
    const { token } = await lastLinkTo(org.user.email);
    await server.anonymous.create('/auth/reset-password', { token, password: PASSWORD });
    expect((await signIn(org.user, org.device)).status).toBe(200);
  });

  test('an address that fails on many accounts is stopped, but for its approved devices', async () => {
    const org = await server.newOrganisation();
    const from = async (remoteAddress, email, device) => {
      const payload = { email, password: PASSWORD, device };
      return (await server.app.inject({ method: 'POST', url: '/api/auth/login', remoteAddress, payload }))
        .statusCode;
    };
    for (let tries = 1; tries < TRY_LIMITS.address; tries++) {
      await countTry(server.db, [throttleOn('address', '192.0.2.1')], server.clock.now());
    }
    expect(await from('192.0.2.1', newEmail(), newDevice())).toBe(401);
    expect(await from('192.0.2.1', newEmail(), newDevice())).toBe(429);
    expect(await from('192.0.2.2', newEmail(), newDevice())).toBe(401);
    expect(await from('192.0.2.1', org.user.email, org.device)).toBe(200);
  });
});

describe('sessions', () => {
  const refresh = ({ session }) =>
    server.anonymous.post('/auth/refresh', { refreshToken: session.refreshToken });

  test('a token lasts an hour, and a refresh whose reply was lost can be repeated', async () => {
    const org = await server.newOrganisation();
    wait(59);
    expect((await org.get('/me')).status).toBe(200);
    wait(2);
    expect((await org.get('/me')).status).toBe(401);
    await refresh(org);
    await org.renew();
    expect((await org.get('/me')).status).toBe(200);
  });

  test('a refresh token lasts 30 days from its last use', async () => {
    const org = await server.newOrganisation();
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      wait(days * DAY);
      expect((await refresh(org)).status).toBe(status);
    }
  });

  test('signing out ends both tokens on that device alone', async () => {
    const org = await server.newOrganisation();
    const laptop = await secondDevice(org);
    expect((await laptop.post('/auth/logout')).status).toBe(204);
    expect([(await laptop.get('/me')).status, (await refresh(laptop)).status]).toEqual([401, 401]);
    expect((await org.get('/me')).status).toBe(200);
  });

  test('everyone can be signed out at once, and their devices stay approved', async () => {
    const org = await server.newOrganisation();
    await signOutEveryone(server.db);
    expect([(await org.get('/me')).status, (await refresh(org)).status]).toEqual([401, 401]);
    expect((await signIn(org.user, org.device)).status).toBe(200);
  });

  test('what has expired is pruned, and what is live is kept', async () => {
    const stale = await server.newOrganisation();
    await invite(stale);
    await askFrom(stale.user);
    wait(31 * DAY);
    const live = await server.newOrganisation();
    await server.services.scheduler.settle('expired-access');
    const left = {};
    for (const table of ['sessions', 'access_tokens', 'one_time_links', 'notifications', 'throttles']) {
      left[table] = (await server.db.selectFrom(table).selectAll().execute()).length;
    }
    expect(left).toEqual({
      sessions: 1,
      access_tokens: 1,
      one_time_links: 0,
      notifications: 0,
      throttles: 0,
    });
    expect((await live.get('/me')).status).toBe(200);
  });
});

describe('the login log', () => {
  test('each sign-in is listed, newest first, with a location only if one was given', async () => {
    const org = await server.newOrganisation();
    await signIn(org.user, newDevice('Unknown phone'), WRONG);
    await signIn(org.user, newDevice('Tablet'), { location: '53.48, -2.24' });
    await signIn(org.user, org.device, { location: ' ' });
    const { deviceId } = org.session;
    expect((await org.get('/logs/logins')).body.items).toMatchObject([
      { result: 'success', deviceId, location: null, userId: org.user.id, userName: 'Ada Admin' },
      { result: 'pending', deviceLabel: 'Tablet', location: '53.48, -2.24' },
      { result: 'denied', deviceLabel: 'Unknown phone', deviceId: null },
      { result: 'success', deviceId },
    ]);
  });

  test("its dates are the organisation's days, and it is paged", async () => {
    server.clock.set(new Date('2031-03-01T10:30:00Z'));
    const org = await server.newOrganisation({ timeZone: 'Pacific/Auckland' });
    wait(45);
    await signIn(org.user, org.device);
    const times = async (query) =>
      (await org.get(`/logs/logins?${query}`)).body.items.map(({ at }) => at.slice(11, 16));
    expect(await times('from=2031-03-01&to=2031-03-01')).toEqual(['10:30']);
    expect(await times('from=2031-03-02')).toEqual(['11:15']);
    const { nextCursor } = (await org.get('/logs/logins?limit=1')).body;
    expect(await times(`cursor=${nextCursor}`)).toEqual(['10:30']);
  });
});
