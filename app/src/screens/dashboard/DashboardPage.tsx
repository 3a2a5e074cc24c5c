import { Page } from '../../components/Page';

export const DashboardPage = () => <Page title="DashboardPage" />;
