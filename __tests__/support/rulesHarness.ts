/** Loads firestore.rules into a project of the test file's own. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { buildUserDocument } from '../../functions/src/store/userStore';
import { createProjectId, createTestDependencies } from './serverHarness';

const projectId = createProjectId();
export const { firestore: adminFirestore } = createTestDependencies({
  projectId,
});

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The client SDK logs each denied write.
  setLogLevel('silent');
  const rules = readFileSync(
    path.join(__dirname, '../../firestore.rules'),
    'utf8',
  );
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client that is signed in as `uid`, or signed out for null. */
export function createClient(uid: string | null) {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** Stores a user, and one document with the id `stored` in every other collection. */
export async function seedLearner(userFields = {}) {
  const uid = randomUUID();
  const userRef = adminFirestore.doc(`users/${uid}`);
  await adminFirestore
    .batch()
    .set(userRef, { ...buildUserDocument(uid, 'Asia/Seoul', 0), ...userFields })
    .set(userRef.collection('facts').doc('stored'), {
      userId: uid,
      category: 'likes',
      text: 'Likes hiking.',
      updatedAt: new Date(0),
      followUpAsked: false,
    })
    .set(userRef.collection('sessions').doc('stored'), { durationSec: 60 })
    .set(userRef.collection('nudges').doc('stored'), { status: 'sent' })
    .set(userRef.collection('unknown').doc('stored'), { value: 1 })
    .set(adminFirestore.doc('usageShards/stored'), { callCount: 1 })
    .commit();
  return uid;
}
