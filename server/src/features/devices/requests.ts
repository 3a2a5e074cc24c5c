import { plusMinutes } from '@fleet/core/calendar';
import { APPROVAL_MINUTES } from '@fleet/core/contract/devices';
import type { DeviceState } from '@fleet/core/contract/sessions';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';

/** A device's status as it is shown. An unanswered request expires by the clock alone. */
export function statusAt(now: Date) {
  const cutOff = plusMinutes(now, -APPROVAL_MINUTES).toISOString();
  return sql<
    DeviceState['status']
  >`case when devices.status = 'pending' and devices."requestedAt" <= ${cutOff}
    then 'expired' else devices.status end`;
}

/** Ends the links and notifications of a device's request for approval. */
export async function closeRequest(trx: Trx, deviceId: string): Promise<void> {
  await trx.deleteFrom('one_time_links').where('deviceId', '=', deviceId).execute();
  await trx.deleteFrom('notifications').where('deviceId', '=', deviceId).execute();
}
