import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { turnEventSchema } from '../../contract/turn';
import type { Services } from '../types/services';
import { installAuthOutageGuard } from './authGuardService';
import { createCallableClient } from './callableService';
import { createFirestoreApi } from './firestoreService';
import { createIdentity, getIdToken, restoreUid } from './identityService';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  /** The URL to which `/${functionName}` is appended. */
  functionsUrl: string;
}

/** Must run in the same tick as `initializeAuth`, whose first request needs the outage guard. */
export function createFirebaseServices({
  auth,
  firestore,
  functionsUrl,
}: FirebaseConnection): Pick<Services, 'api' | 'identity'> {
  installAuthOutageGuard();
  const callFunction = createCallableClient(functionsUrl, () =>
    getIdToken(auth),
  );

  return {
    identity: createIdentity(auth),
    api: {
      ...createFirestoreApi(firestore, () => restoreUid(auth)),
      ensureUser: request => callFunction('ensureUser', request),
      startSession: request => callFunction('startSession', request),
      streamVoiceTurn: (request, onEvent, signal) =>
        callFunction('voiceTurn', request, {
          signal,
          onMessage: message => onEvent(turnEventSchema.parse(message)),
        }),
      saveSummary: request => callFunction('saveSummary', request),
      deleteFact: async factId => {
        await callFunction('deleteFact', { factId });
      },
      deleteAllFacts: async () => {
        await callFunction('deleteAllFacts', {});
      },
      deleteSession: async sessionId => {
        await callFunction('deleteSession', { sessionId });
      },
      deleteAccount: async () => {
        await callFunction('deleteAccount', {});
      },
    },
  };
}
