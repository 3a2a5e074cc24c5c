import { plusMinutes } from '@fleet/core/calendar';
import type { Job } from '../../jobs/scheduler';
import type { Services } from '../../services';

const KEPT_MINUTES = 7 * 24 * 60;

/** Forgets an `Idempotency-Key` after a week, long past any retry. */
export const pruneReplies = ({ db, clock }: Services): Job => ({
  name: 'prune-replies',
  async run() {
    const oldest = plusMinutes(clock.now(), -KEPT_MINUTES).toISOString();
    await db.deleteFrom('idempotent_replies').where('createdAt', '<', oldest).execute();
  },
});
