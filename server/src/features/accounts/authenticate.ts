import { dateAt } from '@fleet/core/calendar';
import { statusWindow } from '@fleet/core/status';
import type { Actor } from '../../actor';
import { fromJson } from '../../db/columns';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';

export async function authenticate({ db, clock }: Services, token: string): Promise<Actor | undefined> {
  const now = clock.now();
  const row = await db
    .selectFrom('access_tokens')
    .innerJoin('sessions', 'sessions.id', 'access_tokens.sessionId')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select([
      'sessionId',
      'deviceId',
      'devices.userId',
      'users.orgId',
      'permissions',
      'timeZone',
      'expiringSoonDays',
    ])
    .where('tokenHash', '=', hashSecret(token))
    .where('access_tokens.expiresAt', '>', now.toISOString())
    .where('devices.status', '=', 'approved')
    .where('users.active', '=', 1)
    .executeTakeFirst();
  if (!row) return undefined;
  const { permissions, expiringSoonDays, ...who } = row;
  const window = statusWindow(dateAt(now, row.timeZone), expiringSoonDays);
  return { ...who, permissions: fromJson(permissions), now, window };
}
