import type { Json } from '../columns';

export interface OperationTables {
  idempotent_replies: { userId: string; requestKey: string; reply: Json<unknown>; createdAt: string };
  /** While a row here is unexpired, a backup is copying, and no original may leave the store. */
  backup_holds: { id: string; expiresAt: string };
}
