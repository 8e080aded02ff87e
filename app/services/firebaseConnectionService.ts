import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../contract/callables';
import type { FirebaseConnection } from './firebaseService';

const settingsSchema = z.object({
  apiKey: z.string().trim().min(1),
  projectId: z.string().trim().min(1),
});

/** `settings` is the content of `firebase.app.json`. */
export function connectToFirebase(
  settings: unknown,
  persistence: Persistence,
): FirebaseConnection {
  const { data: options, error } = settingsSchema.safeParse(settings);
  if (error) {
    const missingKeys = error.issues.map(issue => issue.path.join('.'));
    throw new Error(
      `firebase.app.json has no value for ${missingKeys.join(' and ')}. See docs/phone.md.`,
    );
  }

  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  };
}
