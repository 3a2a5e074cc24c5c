import type { BodyOf } from '@fleet/core/contract/route';
import type { Session, sessionRoutes } from '@fleet/core/contract/sessions';
import { DEFAULT_BRAND } from '@fleet/core/contrast';
import { DEFAULT_ROLES } from '@fleet/core/permissions';
import { DEFAULT_EXPIRING_SOON_DAYS } from '@fleet/core/status';
import { newId, toJson } from '../../db/columns';
import type { Db } from '../../db/schema';
import { forbidden } from '../../refusal';
import type { Services } from '../../services';
import { addStarterCatalogue } from '../catalogue/starter';
import { approveAndAdmit } from './admission';
import { issueLink, type LinkIssuer, spendLink } from './links';
import { claimingEmail } from './members';
import { hashPassword } from './passwords';

export async function hasOrganisations(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

export const createSetupLink = async (services: LinkIssuer): Promise<string> =>
  (await issueLink(services, 'set-up')).url;

export async function createOrganisation(
  { db, clock, config }: Services,
  { name, timeZone, admin, device, setupToken }: BodyOf<typeof sessionRoutes.createOrganisation>,
): Promise<Session> {
  const now = clock.now();
  const needsLink = config.signUp === 'link';
  if (needsLink && !setupToken) throw forbidden('Ask whoever runs this server for a set-up link');
  const passwordHash = await hashPassword(admin.password);
  return db.transaction().execute(async (trx) => {
    if (needsLink) await spendLink(trx, setupToken ?? '', 'set-up', now);
    const [orgId, userId, roleId] = [newId(), newId(), newId()];
    const settings = { ...DEFAULT_BRAND, expiringSoonDays: DEFAULT_EXPIRING_SOON_DAYS };
    await trx
      .insertInto('organisations')
      .values({ id: orgId, name, timeZone, ...settings, createdAt: now.toISOString() })
      .execute();
    const roles = Object.entries(DEFAULT_ROLES).map(([role, permissions]) => ({
      id: role === 'Admin' ? roleId : newId(),
      orgId,
      name: role,
      permissions: toJson(permissions),
    }));
    await trx.insertInto('roles').values(roles).execute();
    const founder = { id: userId, orgId, roleId, email: admin.email, name: admin.name, passwordHash };
    await claimingEmail(trx.insertInto('users').values(founder).execute(), 'admin.email');
    await addStarterCatalogue(trx, orgId);
    return approveAndAdmit(trx, { orgId, userId, device, now });
  });
}
