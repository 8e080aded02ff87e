import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { FUNCTIONS_REGION } from '../../contract/callables';
import type { FirebaseConnection } from './firebaseService';

/** `settings` is the content of `firebase.app.json`, which `metro.release.config.js` validates. */
export function connectToFirebase(
  settings: { apiKey: string; projectId: string },
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  };
}
