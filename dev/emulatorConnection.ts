import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { FirebaseConnection } from '../app/services/firebaseService';
import {
  getFunctionsUrl,
  getServiceUrl,
  PROJECT_ID,
  type StackAddress,
} from './stackAddress';

/** Creates the default Firebase app, connected to the emulators. Runs on Hermes, Node and the web. */
export function connectToEmulators(
  address: StackAddress,
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getServiceUrl(address, 'auth'), {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, address.host, address.ports.firestore);
  return { auth, firestore, functionsUrl: getFunctionsUrl(address) };
}
