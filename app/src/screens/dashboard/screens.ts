import type { ScreenTable } from '../../navigation/routes';

export const dashboardScreens: ScreenTable = {};
