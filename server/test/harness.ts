import { plusDays } from '@fleet/core/calendar';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { composeStandIn } from '../src/compose';
import { readConfig } from '../src/config';
import { newId, toJson } from '../src/db/columns';
import { createServer } from '../src/server';
import { openTestDatabase } from './database';

export const PASSWORD = 'correct horse battery';
export const newDevice = (label = 'Test phone') => ({ fingerprint: randomUUID(), label });
export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls the API as the holder of a token. Each verb gives `{ status, body, headers, raw }`. */
export function clientOf(app, token?) {
  const verb =
    (method) =>
    async (path, payload?, headers = {}) => {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { ...authorization, ...headers },
      });
      const isJson = reply.headers['content-type']?.startsWith('application/json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : reply.body,
        headers: reply.headers,
        raw: reply.rawPayload,
      };
    };
  const client = {
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
  /** A POST that must succeed, for arranging a test. Gives the record. */
  const create = async (path, payload?) => {
    const { status, body } = await client.post(path, payload);
    if (status >= 300) throw new Error(`POST ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  return { ...client, create };
}

/** The stand-in on a database of its own. `adjust` may swap any of its services before it is built. */
export async function startServer(adjust = (services) => services) {
  const { db, drop } = await openTestDatabase();
  const services = await adjust(await composeStandIn(readConfig({ FLEET_LOG_LEVEL: 'error' }), db));
  const app = await createServer(services);
  const anonymous = clientOf(app);

  /** A client with its session. `renew` gets it a new token, as after a jump of the clock. */
  function signedIn(session, device) {
    const member = { ...clientOf(app, session.token), session, device, user: session.user };
    const renew = async () => {
      const fresh = await anonymous.create('/auth/refresh', { refreshToken: session.refreshToken });
      Object.assign(member, clientOf(app, fresh.token), { session: fresh });
    };
    return Object.assign(member, { renew });
  }

  /** A new organisation, as a client signed in as its admin. */
  async function newOrganisation({ timeZone = 'Europe/London', name = 'Northway Haulage' } = {}) {
    const device = newDevice();
    const admin = { name: 'Ada Admin', email: newEmail(), password: PASSWORD };
    const session = await anonymous.create('/organisations', { name, timeZone, admin, device });
    const org = signedIn(session, device);
    const orgId = session.organisation.id;
    const inDays = (days) => plusDays(org.session.organisation.today, days);

    /** Another signed-in user, in a role that has just these permissions. */
    async function memberWith(permissions) {
      const [roleId, email, phone] = [newId(), newEmail(), newDevice()];
      await db
        .insertInto('roles')
        .values({ id: roleId, orgId, name: roleId, permissions: toJson(permissions) })
        .execute();
      const passwordHash = db.selectFrom('users').select('passwordHash').where('id', '=', session.user.id);
      await db
        .insertInto('users')
        .values({ id: newId(), orgId, roleId, email, name: 'Max Member', passwordHash, skipsApproval: 1 })
        .execute();
      const member = signedIn(
        await anonymous.create('/auth/login', { email, password: PASSWORD, device: phone }),
        phone,
      );
      await db.updateTable('users').set({ skipsApproval: 0 }).where('email', '=', email).execute();
      return member;
    }

    const addDocument = (fields = {}) =>
      org.create('/documents', { title: 'Permit', expiryDate: inDays(90), ...fields });
    return Object.assign(org, { id: orgId, inDays, memberWith, addDocument });
  }

  const close = async () => {
    await app.close();
    await drop();
  };
  return { app, services, db, anonymous, signedIn, newOrganisation, close, ...services.standIn };
}

/** One server for a test file. Tests keep apart by making an organisation each. */
export function serverForFile(adjust?) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(adjust)));
  afterAll(() => server.close());
  return server;
}
