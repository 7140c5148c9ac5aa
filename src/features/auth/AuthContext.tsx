import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Profile } from '@/api/types';
import type { Credentials } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

type SignOutReason = 'requested' | 'tokenRejected' | 'accountDeleted';

interface AuthState {
  credentials: Credentials | null;
  /** The profile that the sign-in call returned. A restored sign-in has none. */
  initialProfile?: Profile;
  signOutReason?: SignOutReason;
}

interface Auth extends AuthState {
  completeSignIn: (token: string, profile: Profile) => Promise<void>;
  completeSignOut: (reason: SignOutReason) => Promise<void>;
}

const AuthContext = createContext<Auth | null>(null);

/** Holds who is signed in. It renders `children` once the stored token is read. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const { reminders, tokenStorage } = useServices();
  const [state, setState] = useState<AuthState | null>(null);

  useEffect(() => {
    tokenStorage.load().then(
      (credentials) => setState({ credentials }),
      // A token that the keystore cannot decrypt is replaced by signing in again.
      () => setState({ credentials: null }),
    );
  }, [tokenStorage]);

  async function completeSignIn(token: string, profile: Profile): Promise<void> {
    const credentials = { userId: profile.id, token };
    await tokenStorage.save(credentials);
    setState({ credentials, initialProfile: profile });
  }

  async function completeSignOut(signOutReason: SignOutReason): Promise<void> {
    setState({ credentials: null, signOutReason });
    await Promise.all([tokenStorage.clear(), reminders.cancel()]);
  }

  if (state === null) return null;
  return (
    <AuthContext value={{ ...state, completeSignIn, completeSignOut }}>{children}</AuthContext>
  );
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (auth === null) throw new Error('useAuth requires an enclosing AuthProvider.');
  return auth;
}
