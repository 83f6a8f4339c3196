import {
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type AuthError,
} from 'firebase/auth';

import { SignInRefused, TokenLost } from '../Server';
import { bounded, BRIEF_MS } from './bounded';

const REFUSALS: Record<string, SignInRefused['reason']> = {
  'auth/user-not-found': 'noAccount',
  'auth/invalid-email': 'noAccount',
  'auth/wrong-password': 'wrongPassword',
  'auth/missing-password': 'wrongPassword',
  'auth/invalid-credential': 'unclear',
  'auth/user-disabled': 'deactivated',
  'auth/too-many-requests': 'tooManyTries',
};

const SESSION_ENDINGS = [
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
];

export async function signIn(auth: Auth, email: string, password: string): Promise<string> {
  const { user } = await bounded(BRIEF_MS, () =>
    signInWithEmailAndPassword(auth, email, password).catch((error: AuthError) => {
      const reason = REFUSALS[error.code];
      throw reason ? new SignInRefused(reason) : error;
    }),
  );
  return user.uid;
}

export async function setPassword({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser) throw new TokenLost();
  await bounded(BRIEF_MS, () => updatePassword(currentUser, password));
}

/** Left to itself, the SDK answers a failed refresh by sending the request with no token. */
export function ensureToken(auth: Auth): Promise<void> {
  return bounded(BRIEF_MS, async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new TokenLost();
    await auth.currentUser.getIdToken().catch((error: AuthError) => {
      throw SESSION_ENDINGS.includes(error.code) ? new TokenLost() : error;
    });
  });
}
