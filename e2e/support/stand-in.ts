import { plusDays, plusMinutes } from '@fleet/core/calendar';
import { documentRoutes } from '@fleet/core/contract/documents';
import { fileRoutes } from '@fleet/core/contract/files';
import { roleRoutes } from '@fleet/core/contract/roles';
import { linkRoutes, sessionRoutes } from '@fleet/core/contract/sessions';
import { standInRoutes } from '@fleet/core/contract/stand-in';
import { userRoutes } from '@fleet/core/contract/users';
import { randomUUID } from 'node:crypto';
import { apiClient, signUp } from '../../scripts/lib/api-client';

/** The controls of a running stand-in. */
export function controlsOf({ url }) {
  const anonymous = apiClient(url);
  return {
    url,
    anonymous,
    messages: async () => (await anonymous.call(standInRoutes.messages)).items,
    reject: (body) => anonymous.call(standInRoutes.gateways, { body }),
    setClock: (now) => anonymous.call(standInRoutes.clock, { body: { now: new Date(now).toISOString() } }),
  };
}

/** A new organisation in London, with the API as its admin. */
export async function newOrganisation(server, details?) {
  const { api, session, credentials } = await signUp(server, details);
  const inDays = (days) => plusDays(org.session.organisation.today, days);

  const org = {
    api,
    session,
    credentials,
    inDays,

    addDocument: (fields = {}) =>
      org.api.call(documentRoutes.create, { body: { title: 'Permit', expiryDate: inDays(90), ...fields } }),

    attach: ({ id }, name, bytes) =>
      org.api.call(fileRoutes.upload, { params: { id }, file: { name, bytes } }),

    /** A user who was invited to one of the organisation's roles, and has accepted. */
    async join(roleName, name = 'Ivy Invitee') {
      const roleId = (await org.api.call(roleRoutes.list)).items.find((role) => role.name === roleName).id;
      const email = `${randomUUID()}@example.com`;
      const { inviteToken } = await org.api.call(userRoutes.invite, { body: { email, name, roleId } });
      const own = {
        email,
        password: credentials.password,
        device: { fingerprint: randomUUID(), label: 'Phone' },
      };
      const joined = await server.anonymous.call(linkRoutes.acceptInvitation, {
        body: { token: inviteToken, password: own.password, device: own.device },
      });
      return { api: apiClient(server.url, joined.token), session: joined, credentials: own };
    },

    /** Moves the server's clock, and renews the admin's token and day. */
    async jumpTo(instant, minutesLater = 0) {
      await server.setClock(plusMinutes(new Date(instant), minutesLater));
      const { refreshToken } = org.session;
      org.session = await server.anonymous.call(sessionRoutes.refresh, { body: { refreshToken } });
      org.api = apiClient(server.url, org.session.token);
    },
  };
  return org;
}
