import type { Flag } from '../columns';

export interface MessagingTables {
  reminders: {
    id: string;
    orgId: string;
    /** `null` once the document is deleted. */
    documentId: string | null;
    sendAt: string;
    status: 'scheduled' | 'sending' | 'sent' | 'partial' | 'failed' | 'cancelled';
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
  /** Messages that are not yet settled. */
  outbox: {
    id: string;
    orgId: string;
    purpose: 'reminder' | 'share' | 'invitation' | 'reset' | 'approval';
    channel: 'email' | 'chat';
    target: string;
    subject: string;
    text: string;
    html: string | null;
    dueAt: string;
  };
}
