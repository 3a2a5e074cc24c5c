import { Page } from '../../components/Page';

export const AdminMenu = () => <Page title="AdminMenu" />;
