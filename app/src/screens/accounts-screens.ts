import type { ScreenTable } from '../navigation/routes';
import { AdminMenu } from './admin/AdminMenu';

export const signedOutScreens: ScreenTable = { SignIn: { component: AdminMenu, path: 'sign-in' } };
export const accountScreens: ScreenTable = {};
export const Unlock = AdminMenu;
export const SignedInWatchers = () => null;
