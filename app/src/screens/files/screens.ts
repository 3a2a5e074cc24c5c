import type { ScreenTable } from '../../navigation/routes';

export const fileScreens: ScreenTable = {};
