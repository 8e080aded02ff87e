import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  signInAnonymously,
  signOut,
  type Auth,
} from 'firebase/auth';
import { ApiError } from '../../contract/errors';
import type { Identity } from '../types/services';

function throwAsApiError(error: unknown): never {
  const code = error instanceof FirebaseError ? error.code : 'unknown';
  const isNetworkError = code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  throw new ApiError(
    isNetworkError ? 'network' : 'unauthenticated',
    `Firebase Auth failed with code ${code}`,
  );
}

/** `auth.currentUser` is null until the persisted state has been read. */
export async function restoreUid(auth: Auth): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export async function getIdToken(auth: Auth): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new ApiError('unauthenticated', 'auth.currentUser is null');
  }
  return auth.currentUser.getIdToken().catch(throwAsApiError);
}

export function createIdentity(auth: Auth): Identity {
  let pendingSignIn: Promise<string> | null = null;

  async function restoreOrCreateUid(): Promise<string> {
    const restoredUid = await restoreUid(auth);
    if (restoredUid) {
      return restoredUid;
    }
    const credential = await signInAnonymously(auth).catch(throwAsApiError);
    return credential.user.uid;
  }

  return {
    restoreUid: () => restoreUid(auth),
    signIn: () => {
      pendingSignIn ??= restoreOrCreateUid().finally(() => {
        pendingSignIn = null;
      });
      return pendingSignIn;
    },
    signOut: () => signOut(auth),
  };
}
