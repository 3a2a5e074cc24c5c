import { dateAt } from '@fleet/core/calendar';
import { statusWindow } from '@fleet/core/status';
import { sql } from 'kysely';
import type { Actor } from '../../actor';
import { fromJson } from '../../db/columns';
import type { Db } from '../../db/schema';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';

/** Its two parameters are the token's hash and the time. */
const compileLookUp = (db: Db) =>
  db
    .selectFrom('access_tokens')
    .innerJoin('sessions', 'sessions.id', 'access_tokens.sessionId')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['sessionId', 'deviceId', 'devices.userId', 'users.orgId'])
    .select(['permissions', 'timeZone', 'expiringSoonDays'])
    .where('tokenHash', '=', '')
    .where('access_tokens.expiresAt', '>', '')
    .where('devices.status', '=', sql.lit('approved'))
    .where('users.active', '=', sql.lit(1))
    .compile();

// Every request runs this query, and building it costs more than running it.
const lookUps = new WeakMap<Db, ReturnType<typeof compileLookUp>>();

export async function authenticate({ db, clock }: Services, token: string): Promise<Actor | undefined> {
  const now = clock.now();
  let lookUp = lookUps.get(db);
  if (!lookUp) lookUps.set(db, (lookUp = compileLookUp(db)));
  const query: typeof lookUp = { ...lookUp, parameters: [hashSecret(token), now.toISOString()] };
  const [row] = (await db.executeQuery(query)).rows;
  if (!row) return undefined;
  const { permissions, expiringSoonDays, ...who } = row;
  const window = statusWindow(dateAt(now, row.timeZone), expiringSoonDays);
  return { ...who, permissions: fromJson(permissions), now, window };
}
