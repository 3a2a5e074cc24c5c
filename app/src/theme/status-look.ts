import type { Status } from '@fleet/core/status';
import type { Tone } from './palette';

/** Brand colours never change these. */
export const STATUS_LOOK = {
  active: { tone: 'success', icon: 'check-circle' },
  expiringSoon: { tone: 'warning', icon: 'clock' },
  expired: { tone: 'danger', icon: 'exclamation-circle' },
} as const satisfies Record<Status, { tone: Tone; icon: string }>;
