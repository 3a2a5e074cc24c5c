import type { Purpose } from '@fleet/core/contract/deliveries';
import type { Channel } from '@fleet/core/recipients';

/**
 * How many messages each lane sends at once. Lanes share nothing, so a flood of reminders or a gateway
 * that hangs holds up only its own lane.
 */
export const LANE_WIDTHS = {
  'reminder-email': 12,
  'reminder-chat': 12,
  'approval-email': 3,
  'other-email': 3,
  'other-chat': 3,
} as const;
export type Lane = keyof typeof LANE_WIDTHS;

/** Each is also the name of the job that empties it. */
export const LANES = Object.keys(LANE_WIDTHS) as Lane[];

export function laneOf({ purpose, channel }: { purpose: Purpose; channel: Channel }): Lane {
  if (purpose === 'approval') return 'approval-email';
  return purpose === 'reminder' ? `reminder-${channel}` : `other-${channel}`;
}
