import type { ScreenTable } from '../../navigation/routes';
import { DocumentForm } from './DocumentForm';
import { DocumentPage } from './DocumentPage';
import { RenewalForm } from './RenewalForm';

export const documentScreens: ScreenTable = {
  DocumentPage: { component: DocumentPage, path: 'documents/:id', needs: ['doc.view'] },
  DocumentForm: { component: DocumentForm, path: 'documents/edit/:id?', needs: ['doc.view', 'doc.edit'] },
  RenewalForm: { component: RenewalForm, path: 'documents/renew/:id', needs: ['doc.view', 'doc.edit'] },
};
