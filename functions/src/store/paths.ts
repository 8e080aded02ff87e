/** Every Firestore path. All data about a learner is under `users/{uid}`. */
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';

export function getUsersCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('users');
}

export function getUserRef(
  firestore: Firestore,
  uid: string,
): DocumentReference {
  return getUsersCollection(firestore).doc(uid);
}

export function getSessionsCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference {
  return getUserRef(firestore, uid).collection('sessions');
}

export function getSessionRef(
  firestore: Firestore,
  uid: string,
  sessionId: string,
): DocumentReference {
  return getSessionsCollection(firestore, uid).doc(sessionId);
}

export function getFactsCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference {
  return getUserRef(firestore, uid).collection('facts');
}

export function getFactRef(
  firestore: Firestore,
  uid: string,
  factId: string,
): DocumentReference {
  return getFactsCollection(firestore, uid).doc(factId);
}

export function getNudgesCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference {
  return getUserRef(firestore, uid).collection('nudges');
}

export function getNudgeRef(
  firestore: Firestore,
  uid: string,
  nudgeId: string,
): DocumentReference {
  return getNudgesCollection(firestore, uid).doc(nudgeId);
}

/** Shards of the project's daily usage counter. They hold no uid. */
export function getUsageShardsCollection(
  firestore: Firestore,
): CollectionReference {
  return firestore.collection('usageShards');
}
