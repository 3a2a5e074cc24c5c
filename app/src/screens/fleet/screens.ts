import type { ScreenTable } from '../../navigation/routes';
import { CataloguePage } from '../catalogue/CataloguePage';
import { HolderForm } from './HolderForm';
import { HolderPage } from './HolderPage';

export const fleetScreens: ScreenTable = {
  HolderPage: { component: HolderPage, path: 'fleet/:kind/:id', needs: ['doc.view'] },
  HolderForm: { component: HolderForm, path: 'fleet/:kind/form/:id?', needs: ['doc.view', 'fleet.edit'] },
  Catalogue: { component: CataloguePage, path: 'admin/catalogue', needs: ['admin'] },
};
