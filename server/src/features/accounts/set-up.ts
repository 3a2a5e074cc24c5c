import { plusMinutes } from '@fleet/core/calendar';
import type { BodyOf } from '@fleet/core/contract/route';
import type { Session, sessionRoutes } from '@fleet/core/contract/sessions';
import { DEFAULT_BRAND } from '@fleet/core/contrast';
import { DEFAULT_ROLES } from '@fleet/core/permissions';
import { DEFAULT_EXPIRING_SOON_DAYS } from '@fleet/core/status';
import { hash } from '@node-rs/argon2';
import { newId, toJson } from '../../db/columns';
import type { Db } from '../../db/schema';
import { forbidden, gone } from '../../refusal';
import { hashSecret, newSecret } from '../../secrets';
import type { Services } from '../../services';
import { addStarterCatalogue } from '../catalogue/starter';
import { openSession } from './sessions';

export async function hasOrganisations(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

export async function createSetupLink({ db, clock, config }: Services): Promise<string> {
  const token = newSecret();
  const expiresAt = plusMinutes(clock.now(), 60).toISOString();
  await db
    .insertInto('one_time_links')
    .values({ tokenHash: hashSecret(token), purpose: 'set-up', expiresAt })
    .execute();
  return `${config.publicUrl}/set-up?token=${token}`;
}

export async function createOrganisation(
  { db, clock, config }: Services,
  { name, timeZone, admin, device, setupToken }: BodyOf<typeof sessionRoutes.createOrganisation>,
): Promise<Session> {
  const now = clock.now();
  const createdAt = now.toISOString();
  if (config.signUp === 'link' && !setupToken)
    throw forbidden('Ask whoever runs this server for a set-up link');
  const passwordHash = await hash(admin.password);
  return db.transaction().execute(async (trx) => {
    if (config.signUp === 'link') {
      await trx
        .deleteFrom('one_time_links')
        .where('tokenHash', '=', hashSecret(setupToken ?? ''))
        .where('expiresAt', '>', createdAt)
        .returning('purpose')
        .executeTakeFirstOrThrow(() => gone('This link has expired or was already used'));
    }
    const [orgId, userId, deviceId, adminRoleId] = [newId(), newId(), newId(), newId()];
    await trx
      .insertInto('organisations')
      .values({
        id: orgId,
        name,
        timeZone,
        ...DEFAULT_BRAND,
        expiringSoonDays: DEFAULT_EXPIRING_SOON_DAYS,
        createdAt,
      })
      .execute();
    const roles = Object.entries(DEFAULT_ROLES).map(([role, permissions]) => ({
      id: role === 'Admin' ? adminRoleId : newId(),
      orgId,
      name: role,
      permissions: toJson(permissions),
    }));
    await trx.insertInto('roles').values(roles).execute();
    await trx
      .insertInto('users')
      .values({ id: userId, orgId, roleId: adminRoleId, email: admin.email, name: admin.name, passwordHash })
      .execute();
    await trx
      .insertInto('devices')
      .values({
        id: deviceId,
        orgId,
        userId,
        fingerprintHash: hashSecret(device.fingerprint),
        label: device.label,
        status: 'approved',
        createdAt,
      })
      .execute();
    await addStarterCatalogue(trx, orgId);
    return openSession(trx, deviceId, now);
  });
}
