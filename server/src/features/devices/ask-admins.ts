import { plusMinutes } from '@fleet/core/calendar';
import { APPROVAL_MINUTES } from '@fleet/core/contract/devices';
import { newId } from '../../db/columns';
import type { Trx } from '../../db/schema';
import type { OutgoingMessage } from '../../drivers/gateways/gateway';
import type { Services } from '../../services';
import type { Attempt } from '../accounts/admission';
import { approvalWording, queueEmail } from '../accounts/emails';
import { issueLink } from '../accounts/links';
import { adminsOf } from '../accounts/members';
import { wakeOutbox } from '../outbox/enqueue';

/** Queues a notification and an email for every admin. Pass the result to `alertAdmins` after the commit. */
export async function askAdmins(
  services: Services,
  trx: Trx,
  { orgId, device, location, now }: Attempt,
  request: { deviceId: string; name: string; email: string },
): Promise<OutgoingMessage[]> {
  const { deviceId, name } = request;
  const [title, body] = ['A new device needs approval', `${name} wants to sign in on ${device.label}`];
  const expiresAt = plusMinutes(now, APPROVAL_MINUTES).toISOString();
  const pushes = [];
  for (const { id: userId, email } of await adminsOf(trx, orgId).execute()) {
    const id = newId();
    await trx.insertInto('notifications').values({ id, userId, deviceId, title, body, expiresAt }).execute();
    const { url } = await issueLink({ ...services, db: trx }, 'approval', { userId, deviceId });
    await queueEmail(trx, { orgId, email, purpose: 'approval', now }, () =>
      approvalWording({ ...request, label: device.label, location }, url),
    );
    pushes.push({ id, target: email, subject: title, text: body });
  }
  return pushes;
}

export function alertAdmins({ scheduler, gateways, log }: Services, pushes: OutgoingMessage[]): void {
  if (pushes.length > 0) wakeOutbox(scheduler);
  for (const push of pushes) {
    gateways.push?.send(push).catch((error: unknown) => log.warn({ err: error }, 'push failed'));
  }
}
