import type { ApprovalNotice, deviceRoutes } from '@fleet/core/contract/devices';
import type { QueryOf } from '@fleet/core/contract/route';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Actor } from '../../actor';
import type { Services } from '../../services';
import { adminsOf } from '../accounts/members';

// Asking the database, and not this process's memory, also finds what another process wrote.
const LOOK_EVERY_MS = 1000;

/** Access is checked again at each look, since it may end during the wait. */
const openNotices = ({ db, clock }: Services, { orgId, userId, sessionId }: Actor, after = '') =>
  db
    .selectFrom('notifications')
    .select(['id', 'deviceId', 'title', 'body'])
    .where('userId', '=', userId)
    .where('id', '>', after)
    .where('expiresAt', '>', clock.now().toISOString())
    .where('userId', 'in', adminsOf(db, orgId).clearSelect().select('users.id').$castTo<{ id: string }>())
    .where(({ exists }) =>
      exists(db.selectFrom('sessions').select('id').where('sessions.id', '=', sessionId)),
    )
    .orderBy('id')
    .execute();

export async function awaitNotices(
  services: Services,
  actor: Actor,
  { after, wait }: QueryOf<typeof deviceRoutes.notices>,
  giveUp: AbortSignal,
): Promise<ApprovalNotice[]> {
  const deadline = performance.now() + wait * 1000;
  while (!giveUp.aborted) {
    const notices = await openNotices(services, actor, after);
    const left = deadline - performance.now();
    if (notices.length > 0 || left <= 0) return notices;
    await sleep(Math.min(left, LOOK_EVERY_MS), undefined, { signal: giveUp }).catch(() => undefined);
  }
  return [];
}
