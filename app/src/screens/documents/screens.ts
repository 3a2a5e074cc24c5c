import type { ScreenTable } from '../../navigation/routes';

export const documentScreens: ScreenTable = {};
