import { plusMinutes } from '@fleet/core/calendar';
import type { Identity, Session } from '@fleet/core/contract/sessions';
import { fromJson, newId } from '../../db/columns';
import type { Db, Trx } from '../../db/schema';
import { notSignedIn } from '../../refusal';
import { hashSecret, newSecret } from '../../secrets';
import type { Services } from '../../services';
import { readOrganisation } from '../organisation/queries';

const TOKEN_MINUTES = 60;
const REFRESH_MINUTES = 30 * 24 * 60;

export async function identityOn(db: Db, deviceId: string, now: Date): Promise<Identity> {
  const user = await db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'users.orgId', 'email', 'users.name', 'biometricEnabled', 'permissions'])
    .select('roles.id as roleId')
    .where('devices.id', '=', deviceId)
    .where('devices.status', '=', 'approved')
    .where('users.active', '=', 1)
    .executeTakeFirstOrThrow(() => notSignedIn());
  return {
    deviceId,
    organisation: await readOrganisation(db, user.orgId, now),
    user: {
      ...user,
      authId: user.id,
      active: true,
      biometricEnabled: user.biometricEnabled === 1,
      permissions: [...fromJson(user.permissions)],
    },
  };
}

async function issueToken(trx: Trx, sessionId: string, now: Date): Promise<string> {
  const token = newSecret();
  const expiresAt = plusMinutes(now, TOKEN_MINUTES).toISOString();
  await trx
    .insertInto('access_tokens')
    .values({ tokenHash: hashSecret(token), sessionId, expiresAt })
    .execute();
  return token;
}

export async function openSession(trx: Trx, deviceId: string, now: Date): Promise<Session> {
  const [id, refreshToken] = [newId(), newSecret()];
  const expiresAt = plusMinutes(now, REFRESH_MINUTES).toISOString();
  await trx
    .insertInto('sessions')
    .values({ id, deviceId, refreshHash: hashSecret(refreshToken), expiresAt })
    .execute();
  return { ...(await identityOn(trx, deviceId, now)), refreshToken, token: await issueToken(trx, id, now) };
}

/** The refresh token stays the same, so a refresh whose reply was lost can be repeated. */
export function refreshSession({ db, clock }: Services, refreshToken: string): Promise<Session> {
  const now = clock.now();
  return db.transaction().execute(async (trx) => {
    const { id, deviceId } = await trx
      .updateTable('sessions')
      .set({ expiresAt: plusMinutes(now, REFRESH_MINUTES).toISOString() })
      .where('refreshHash', '=', hashSecret(refreshToken))
      .where('expiresAt', '>', now.toISOString())
      .returning(['id', 'deviceId'])
      .executeTakeFirstOrThrow(() => notSignedIn());
    return { ...(await identityOn(trx, deviceId, now)), refreshToken, token: await issueToken(trx, id, now) };
  });
}

export async function closeSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Ends a user's links, their open requests for approval, and their sessions but the one that is named. */
export async function revokeAccess(trx: Trx, userId: string, keptSessionId = ''): Promise<void> {
  const devices = trx.selectFrom('devices').select('id').where('userId', '=', userId);
  await trx
    .deleteFrom('sessions')
    .where('deviceId', 'in', devices)
    .where('id', '!=', keptSessionId)
    .execute();
  await trx.deleteFrom('one_time_links').where('userId', '=', userId).execute();
  await trx.deleteFrom('devices').where('userId', '=', userId).where('status', '=', 'pending').execute();
}

/** For a restored database, whose sessions and links may have been ended since the backup. */
export async function signOutEveryone(db: Db): Promise<void> {
  for (const table of ['sessions', 'one_time_links', 'notifications'] as const) {
    await db.deleteFrom(table).execute();
  }
}
