import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { ServerDependencies } from '../dependencies';
import { getErrorCode } from '../errorFields';
import { deleteCollection } from './deleteCollection';
import { getUserRef, getUsersCollection } from './paths';

/**
 * Idempotent. It first replaces the user document with a marker, which makes every other read and
 * write fail. It deletes the marker last, so an interrupted deletion can be found and run again.
 */
export async function deleteAccount(
  { firestore, auth, clock }: ServerDependencies,
  uid: string,
): Promise<void> {
  const userRef = getUserRef(firestore, uid);
  await userRef.set({
    deletionRequestedAt: Timestamp.fromMillis(clock.getEpochMs()),
  });
  const collections = await userRef.listCollections();
  await Promise.all(collections.map(deleteCollection));
  await deleteAuthRecord(auth, uid);
  await userRef.delete();
}

export async function listMarkedUids(
  firestore: Firestore,
  markedBeforeMs: number,
): Promise<string[]> {
  const { docs } = await getUsersCollection(firestore)
    .where('deletionRequestedAt', '<', Timestamp.fromMillis(markedBeforeMs))
    .get();
  return docs.map(snapshot => snapshot.id);
}

async function deleteAuthRecord(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
}
