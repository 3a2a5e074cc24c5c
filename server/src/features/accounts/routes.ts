import { sessionRoutes } from '@fleet/core/contract/sessions';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { closeSession, identityOn, refreshSession } from './sessions';
import { createOrganisation } from './set-up';
import { signIn } from './sign-in';

export const accountFeature = (services: Services): Feature => ({
  endpoints: [
    endpoint(sessionRoutes.createOrganisation, ({ body }) => createOrganisation(services, body)),
    endpoint(sessionRoutes.signIn, async ({ body, reply }) => {
      const outcome = await signIn(services, body);
      if ('device' in outcome) void reply.code(202);
      return outcome;
    }),
    endpoint(sessionRoutes.refresh, ({ body }) => refreshSession(services, body.refreshToken)),
    endpoint(sessionRoutes.signOut, ({ actor }) => closeSession(services.db, actor.sessionId)),
    endpoint(sessionRoutes.identity, ({ actor }) => identityOn(services.db, actor.deviceId, actor.now)),
  ],
});
