import mapValues from 'lodash/mapValues';
import type { ScreenTable } from '../navigation/routes';
import { ForgottenPassword } from './sign-in/ForgottenPassword';
import { PasswordByLink } from './sign-in/PasswordByLink';
import { SetUpPage } from './sign-in/SetUpPage';
import { SignInPage } from './sign-in/SignInPage';
import { SignOutFirst } from './sign-in/SignOutFirst';

export { UnlockPage as Unlock } from './sign-in/UnlockPage';
export const SignedInWatchers = () => null;

type LinkParams = { token?: string } | undefined;

declare module '../navigation/routes' {
  interface StackScreens {
    SetUp: LinkParams;
    Invitation: LinkParams;
    PasswordReset: LinkParams;
    Recovery: LinkParams;
    ForgottenPassword: undefined;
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
  ...mapValues(linkScreens, ({ path }) => ({ component: SignOutFirst, path })),
};
