import type { DeviceClaim, Session } from '@fleet/core/contract/sessions';
import { newId } from '../../db/columns';
import type { Tables, Trx } from '../../db/schema';
import { hashSecret } from '../../secrets';
import { closeRequest } from '../devices/requests';
import { openSession } from './sessions';

/** A known user's try at signing in. */
export interface Attempt {
  orgId: string;
  userId: string;
  device: DeviceClaim;
  location?: string | null;
  now: Date;
}

export async function logAttempt(
  trx: Trx,
  { orgId, userId, device, location, now }: Attempt,
  result: Tables['login_logs']['result'],
  deviceId?: string | null,
): Promise<void> {
  const at = now.toISOString();
  await trx
    .insertInto('login_logs')
    .values({ id: newId(), orgId, userId, deviceId, deviceLabel: device.label, result, at, location })
    .execute();
}

/** Records the device with this status, as a request made now. Gives its id. */
export async function saveDevice(
  trx: Trx,
  { orgId, userId, device, now }: Attempt,
  status: 'pending' | 'approved',
): Promise<string> {
  const request = { label: device.label, status, requestedAt: now.toISOString() };
  const fingerprintHash = hashSecret(device.fingerprint);
  const { id } = await trx
    .insertInto('devices')
    .values({ id: newId(), orgId, userId, fingerprintHash, createdAt: request.requestedAt, ...request })
    .onConflict((clash) => clash.columns(['userId', 'fingerprintHash']).doUpdateSet(request))
    .returning('id')
    .executeTakeFirstOrThrow();
  await closeRequest(trx, id);
  return id;
}

export async function admitDevice(trx: Trx, attempt: Attempt, deviceId: string): Promise<Session> {
  await logAttempt(trx, attempt, 'success', deviceId);
  return openSession(trx, deviceId, attempt.now);
}

/** For the few acts that approve a device by themselves: set-up, accepting an invitation and recovery. */
export const approveAndAdmit = async (trx: Trx, attempt: Attempt): Promise<Session> =>
  admitDevice(trx, attempt, await saveDevice(trx, attempt, 'approved'));
