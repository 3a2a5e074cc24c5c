import type { Permission } from '@fleet/core/permissions';
import type { StatusWindow } from '@fleet/core/status';

/** Who makes a request, and when. It is read afresh each time, so a changed role applies at once. */
export interface Actor {
  userId: string;
  orgId: string;
  deviceId: string;
  sessionId: string;
  permissions: readonly Permission[];
  now: Date;
  timeZone: string;
  window: StatusWindow;
  /** The request's `Idempotency-Key`, scoped to its path. */
  requestKey?: string;
}
