import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildUserDocument } from '../../../functions/src/store/userStore';
import {
  adminFirestore,
  createClient,
  seedLearner,
} from '../../support/rulesHarness';

const DOCUMENTS = [
  {
    path: 'users/{uid}',
    update: { glossEnabled: false },
    ownerOperations: ['get', 'update'],
  },
  {
    path: 'users/{uid}/facts/stored',
    update: { text: 'Likes jazz.', updatedAt: serverTimestamp() },
    ownerOperations: ['get', 'list', 'update'],
  },
  {
    path: 'users/{uid}/sessions/stored',
    update: { durationSec: 3000 },
    ownerOperations: ['get', 'list'],
  },
  {
    path: 'users/{uid}/nudges/stored',
    update: { status: 'opened' },
    ownerOperations: ['get', 'list'],
  },
  {
    path: 'users/{uid}/unknown/stored',
    update: { value: 2 },
    ownerOperations: [],
  },
  { path: 'usageShards/stored', update: { callCount: 0 }, ownerOperations: [] },
];

async function listAllowedOperations(callerUid, ownerUid, { path, update }) {
  const client = createClient(callerUid);
  const documentRef = doc(client, path.replace('{uid}', ownerUid));
  const collectionRef = collection(client, documentRef.parent.path);
  const operations = {
    get: () => getDoc(documentRef),
    list: () => getDocs(collectionRef),
    create: () => setDoc(doc(collectionRef), update),
    update: () => updateDoc(documentRef, update),
    delete: () => deleteDoc(documentRef),
  };
  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    try {
      await runOperation();
      allowedOperations.push(name);
    } catch (error) {
      expect(error.code).toBe('permission-denied');
    }
  }
  return allowedOperations;
}

describe.each(DOCUMENTS)('$path', target => {
  test(`allows the owner [${target.ownerOperations}] only`, async () => {
    const uid = await seedLearner();
    expect(await listAllowedOperations(uid, uid, target)).toEqual(
      target.ownerOperations,
    );
  });

  test('allows another learner nothing', async () => {
    const [uid, strangerUid] = [await seedLearner(), await seedLearner()];
    expect(await listAllowedOperations(strangerUid, uid, target)).toEqual([]);
  });

  test('allows a signed-out caller nothing', async () => {
    const uid = await seedLearner();
    expect(await listAllowedOperations(null, uid, target)).toEqual([]);
  });

  test('allows an owner who is marked for deletion nothing', async () => {
    const uid = await seedLearner({ deletionRequestedAt: new Date(0) });
    expect(await listAllowedOperations(uid, uid, target)).toEqual([]);
  });

  test('allows a deleted owner nothing', async () => {
    const uid = await seedLearner();
    await adminFirestore.doc(`users/${uid}`).delete();
    expect(await listAllowedOperations(uid, uid, target)).toEqual([]);
  });
});

test('denies a caller the creation of their own user document', async () => {
  const user = {
    ...buildUserDocument('new', 'Asia/Seoul', 0),
    createdAt: serverTimestamp(),
  };
  await assertFails(setDoc(doc(createClient('new'), 'users/new'), user));
});

test.each(['facts', 'sessions', 'nudges'])(
  'denies a query of %s across learners',
  async name => {
    const client = createClient(await seedLearner());
    await assertFails(getDocs(collectionGroup(client, name)));
  },
);
