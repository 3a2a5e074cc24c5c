import { plusMinutes } from '@fleet/core/calendar';
import type { Job } from '../../jobs/scheduler';
import type { Services } from '../../services';

const EXPIRING = ['access_tokens', 'sessions', 'one_time_links', 'notifications', 'throttles'] as const;
const UNANSWERED_KEPT_MINUTES = 7 * 24 * 60;

/** Only tidies up: every reader checks expiry for itself. */
export const pruneJob = ({ db, clock }: Services): Job => ({
  name: 'expired-access',
  async run() {
    const now = clock.now();
    for (const table of EXPIRING) {
      await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
    }
    await db
      .deleteFrom('devices')
      .where('status', '=', 'pending')
      .where('requestedAt', '<', plusMinutes(now, -UNANSWERED_KEPT_MINUTES).toISOString())
      .execute();
  },
});
