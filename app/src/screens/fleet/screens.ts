import type { ScreenTable } from '../../navigation/routes';

export const fleetScreens: ScreenTable = {};
