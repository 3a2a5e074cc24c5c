import { Page } from '../../components/Page';

export const FleetList = () => <Page title="FleetList" />;
