import type { Purpose } from '@fleet/core/contract/deliveries';
import type { Destination } from '@fleet/core/recipients';
import type { ReminderStatus } from '@fleet/core/reminders';
import type { Generated, Selectable } from 'kysely';
import type { Flag, Json } from '../columns';

interface Envelope extends Destination {
  id: string;
  orgId: string;
  purpose: Purpose;
  reminderId: string | null;
  shareId: string | null;
  subject: string;
}

export interface MessagingTables {
  reminders: {
    id: string;
    orgId: string;
    /** `null` once the document is deleted. */
    documentId: string | null;
    /** The title that a deleted document had. */
    deletedTitle: string | null;
    sendAt: string;
    status: ReminderStatus;
    cancelledBy: 'user' | 'history' | 'deletion' | null;
    createdBy: string;
  };
  recipients: {
    id: string;
    reminderId: string;
    email: string | null;
    phone: string | null;
    viaEmail: Flag;
    viaChat: Flag;
  };
  shares: {
    id: string;
    orgId: string;
    documentId: string;
    driverId: string;
    message: string;
    /** The files that the document had when it was shared. */
    fileIds: Json<string[]>;
    tokenHash: string;
    createdAt: string;
    linkExpiresAt: string;
    /** Set when the document is deleted, or the driver is archived or deleted. */
    ended: Generated<Flag>;
  };
  /** Messages that are not yet settled. A reminder's are empty here, and are worded at each attempt. */
  outbox: Envelope & {
    text: string;
    html: string | null;
    lane: string;
    /** How many have failed so far. */
    attempts: Generated<number>;
    /** Set while a process is sending it. `dueAt` is then the end of that process's lease. */
    leased: Generated<Flag>;
    dueAt: string;
  };
  /** A row for each finished attempt. It holds no text, since a message may hold a secret link. */
  deliveries: Envelope & { status: 'sent' | 'failed'; error: string | null; attempts: number; at: string };
}

export type QueuedMessage = Selectable<MessagingTables['outbox']>;
