import { Page } from '../../components/Page';

export const DocumentList = () => <Page title="DocumentList" />;
