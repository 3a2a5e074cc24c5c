import mapValues from 'lodash/mapValues';
import type { ScreenTable } from '../navigation/routes';
import { BrandColours } from './admin/BrandColours';
import { DeviceList } from './admin/DeviceList';
import { InvitationForm } from './admin/InvitationForm';
import { LoginLogPage } from './admin/LoginLogPage';
import { RoleMatrix } from './admin/RoleMatrix';
import { UserList } from './admin/UserList';
import { PasswordChange } from './settings/PasswordChange';
import { SettingsPage } from './settings/SettingsPage';
import { ForgottenPassword } from './sign-in/ForgottenPassword';
import { PasswordByLink } from './sign-in/PasswordByLink';
import { SetUpPage } from './sign-in/SetUpPage';
import { SignInPage } from './sign-in/SignInPage';
import { SignOutFirst } from './sign-in/SignOutFirst';

export { UnlockPage as Unlock } from './sign-in/UnlockPage';
export { ApprovalAlerts as SignedInWatchers } from './admin/ApprovalAlerts';

type LinkParams = { token?: string } | undefined;

declare module '../navigation/routes' {
  interface StackScreens {
    SetUp: LinkParams;
    Invitation: LinkParams;
    PasswordReset: LinkParams;
    Recovery: LinkParams;
    ForgottenPassword: undefined;
    PasswordChange: undefined;
    Users: undefined;
    InvitationForm: undefined;
    Roles: undefined;
    BrandColours: undefined;
    LoginLog: undefined;
  }
}

const linkScreens = {
  SetUp: { component: SetUpPage, path: 'set-up' },
  Invitation: { component: PasswordByLink, path: 'invitation' },
  PasswordReset: { component: PasswordByLink, path: 'reset-password' },
  Recovery: { component: PasswordByLink, path: 'recover' },
};

export const signedOutScreens: ScreenTable = {
  SignIn: { component: SignInPage, path: 'sign-in' },
  ForgottenPassword: { component: ForgottenPassword, path: 'forgot-password' },
  ...linkScreens,
};

export const accountScreens: ScreenTable = {
  Settings: { component: SettingsPage, path: 'settings' },
  PasswordChange: { component: PasswordChange, path: 'settings/password' },
  Users: { component: UserList, path: 'admin/users', needs: ['admin'] },
  InvitationForm: { component: InvitationForm, path: 'admin/users/invite', needs: ['admin'] },
  Roles: { component: RoleMatrix, path: 'admin/roles', needs: ['admin'] },
  Devices: { component: DeviceList, path: 'admin/devices', needs: ['admin'] },
  BrandColours: { component: BrandColours, path: 'admin/theme', needs: ['admin'] },
  LoginLog: { component: LoginLogPage, path: 'admin/logins', needs: ['admin'] },
  ...mapValues(linkScreens, ({ path }) => ({ component: SignOutFirst, path })),
};
