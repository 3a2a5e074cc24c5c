import type { Permission } from '@fleet/core/permissions';
import type { Generated } from 'kysely';
import type { Flag, Json } from '../columns';

export interface AccountTables {
  organisations: {
    id: string;
    name: string;
    primaryColor: string;
    accentColor: string;
    expiringSoonDays: number;
    timeZone: string;
    createdAt: string;
  };
  roles: { id: string; orgId: string; name: string; permissions: Json<readonly Permission[]> };
  users: {
    id: string;
    orgId: string;
    roleId: string;
    email: string;
    name: string;
    /** `null` until an invitation is accepted. */
    passwordHash: string | null;
    active: Generated<Flag>;
    biometricEnabled: Generated<Flag>;
    /** Set only on the stand-in's sample accounts. */
    skipsApproval: Generated<Flag>;
  };
  devices: {
    id: string;
    orgId: string;
    userId: string;
    fingerprintHash: string;
    label: string;
    status: 'pending' | 'approved' | 'rejected';
    createdAt: string;
  };
  sessions: { id: string; deviceId: string; refreshHash: string; expiresAt: string };
  access_tokens: { tokenHash: string; sessionId: string; expiresAt: string };
  one_time_links: { tokenHash: string; purpose: 'set-up'; expiresAt: string };
}
