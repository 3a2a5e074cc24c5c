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
    /** `null` once the user has deleted their data. */
    roleId: string | null;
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
    /** When it last asked for approval. */
    requestedAt: string;
  };
  sessions: { id: string; deviceId: string; refreshHash: string; expiresAt: string };
  access_tokens: { tokenHash: string; sessionId: string; expiresAt: string };
  one_time_links: {
    tokenHash: string;
    purpose: 'set-up' | 'invitation' | 'reset' | 'recovery' | 'approval';
    /** Whom the link was made for. */
    userId: string | null;
    /** The device that an approval link answers. */
    deviceId: string | null;
    expiresAt: string;
  };
  /** Tells the admin `userId` that `deviceId` awaits approval. */
  notifications: {
    id: string;
    userId: string;
    deviceId: string;
    title: string;
    body: string;
    expiresAt: string;
  };
  login_logs: {
    id: string;
    orgId: string;
    userId: string;
    deviceId: string | null;
    deviceLabel: string | null;
    result: 'success' | 'denied' | 'pending';
    at: string;
    location: string | null;
  };
  throttles: { keyHash: string; tries: number; expiresAt: string };
}
