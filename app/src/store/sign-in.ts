import { create } from 'zustand';

interface SignInState {
  /** Whom Sign-in expects. */
  email: string;
  /** Why the user is back at Sign-in. */
  notice: { tone: 'success' | 'warning'; message: string } | null;
  /** The link that has just signed someone in. Its address is still the app's for a moment. */
  spentToken: string | null;
}

export const useSignInState = create<SignInState>(() => ({ email: '', notice: null, spentToken: null }));
