import type { ScreenTable } from '../../navigation/routes';

export const messagingScreens: ScreenTable = {};
