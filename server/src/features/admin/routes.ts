import { loginLogRoute } from '@fleet/core/contract/logins';
import { roleRoutes } from '@fleet/core/contract/roles';
import { userRoutes } from '@fleet/core/contract/users';
import { withinDays } from '../../db/log-days';
import { fetchPage } from '../../db/paging';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { createRole, deleteRole, listRoles, readRole, updateRole } from './roles';
import { inviteUser, listUsers, updateUser } from './users';

export function adminFeature(services: Services): Feature {
  const { db } = services;
  return {
    endpoints: [
      endpoint(userRoutes.list, ({ actor, query }) => listUsers(db, actor.orgId, query)),
      endpoint(userRoutes.invite, ({ actor, body }) => inviteUser(services, actor, body)),
      endpoint(userRoutes.update, ({ actor, params, body }) => updateUser(db, actor.orgId, params.id, body)),

      endpoint(roleRoutes.list, ({ actor, query }) => listRoles(db, actor.orgId, query)),
      endpoint(roleRoutes.create, ({ actor, body }) => createRole(db, actor.orgId, body)),
      endpoint(roleRoutes.read, ({ actor, params }) => readRole(db, actor.orgId, params.id)),
      endpoint(roleRoutes.update, ({ actor, params, body }) => updateRole(db, actor.orgId, params.id, body)),
      endpoint(roleRoutes.remove, ({ actor, params }) => deleteRole(db, actor.orgId, params.id)),

      endpoint(loginLogRoute, ({ actor, query }) => {
        const entries = db
          .selectFrom('login_logs')
          .innerJoin('users', 'users.id', 'login_logs.userId')
          .select(['login_logs.id', 'userId', 'users.name as userName', 'deviceId', 'deviceLabel'])
          .select(['result', 'at', 'location'])
          .where('login_logs.orgId', '=', actor.orgId)
          .where(withinDays('login_logs.at', query, actor.timeZone));
        return fetchPage(entries, { table: 'login_logs', by: 'at', direction: 'desc' }, query);
      }),
    ],
  };
}
