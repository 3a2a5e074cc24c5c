import { Page } from '../../components/Page';

export const ReminderList = () => <Page title="ReminderList" />;
