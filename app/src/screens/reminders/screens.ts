import type { ScreenTable } from '../../navigation/routes';
import { EmailLogPage } from '../admin/EmailLogPage';
import { ShareForm } from '../sharing/ShareForm';
import { ReminderForm } from './ReminderForm';

export const messagingScreens: ScreenTable = {
  ReminderForm: { component: ReminderForm, path: 'reminders/edit', needs: ['reminder.edit', 'doc.view'] },
  ShareForm: { component: ShareForm, path: 'documents/:documentId/share', needs: ['share', 'doc.view'] },
  EmailLog: { component: EmailLogPage, path: 'admin/email-log', needs: ['admin'] },
};
