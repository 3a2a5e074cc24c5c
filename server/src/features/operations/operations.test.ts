import { plusMinutes } from '@fleet/core/calendar';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { clientOf, serverForFile } from '../../../test/harness';
import { embeddedSettings, serverOn } from '../../../test/storage';
import { MAX_BODY_BYTES } from '../../http/app';

const server = serverForFile();
const quietServer = async (changes = {}) =>
  serverOn({ ...(await embeddedSettings()), FLEET_LOG_LEVEL: 'silent', ...changes });

const breakages = {
  database: ({ db }) => db.destroy(),
  store: ({ config }) => rm(join(config.dataDir, 'files'), { recursive: true }),
  scheduler({ scheduler }) {
    scheduler.add([{ name: 'broken', run: () => Promise.reject(new Error('Broken')) }]);
    return scheduler.settle('broken');
  },
};

test.each(Object.entries(breakages))('the health route fails when the %s does', async (part, inflict) => {
  const { app, services } = await quietServer();
  const healthy = { status: 'ok', database: 'ok', store: 'ok', scheduler: 'ok' };
  expect(await clientOf(app).get('/health')).toMatchObject({ status: 200, body: healthy });
  await inflict(services);
  const body = { ...healthy, status: 'failing', [part]: 'failing' };
  expect(await clientOf(app).get('/health')).toMatchObject({ status: 503, body });
});

test('forwarding headers are believed only from a proxy that the settings name', async () => {
  for (const [proxies, expected] of [
    ['', '127.0.0.1'],
    ['10.0.0.0/8', '127.0.0.1'],
    ['10.0.0.1, 127.0.0.1', '203.0.113.9'],
  ]) {
    const { app } = await quietServer({ FLEET_TRUST_PROXY: proxies });
    app.get('/caller', (request) => request.ip);
    expect((await app.inject({ url: '/caller', headers: { 'x-forwarded-for': '203.0.113.9' } })).body).toBe(
      expected,
    );
  }
});

test('a body past the limit is refused, and refusals too carry the security headers', async () => {
  const { status, body, headers } = await server.anonymous.post('/auth/login', {
    email: 'x'.repeat(MAX_BODY_BYTES),
  });
  expect([status, body.error.code]).toEqual([413, 'too_large']);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('an idempotency key is remembered for a week, and then forgotten', async () => {
  const org = await server.newOrganisation();
  async function createAfter(days) {
    server.clock.set(plusMinutes(server.clock.now(), days * 24 * 60));
    await server.services.scheduler.settle('prune-replies');
    await org.renew();
    return (
      await org.post('/documents', { title: 'A', expiryDate: '2040-01-01' }, { 'idempotency-key': 'k' })
    ).body.id;
  }
  const first = await createAfter(0);
  expect(await createAfter(6)).toBe(first);
  expect(await createAfter(2)).not.toBe(first);
});
