import type { ScreenTable } from '../../navigation/routes';
import { OrganisationForm } from './OrganisationForm';

export const dashboardScreens: ScreenTable = {
  OrganisationSettings: { component: OrganisationForm, path: 'admin/organisation', needs: ['admin'] },
};
