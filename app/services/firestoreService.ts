/** The reads and writes that `firestore.rules` lets a learner make on their own documents. */
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import { ApiError, type ErrorReason } from '../../contract/errors';
import { memoryFactSchema } from '../../contract/fact';
import { sessionSchema } from '../../contract/session';
import { userSchema, type UserSettings } from '../../contract/user';
import type { LearnerApi } from '../types/services';

export type FirestoreApi = Pick<
  LearnerApi,
  | 'fetchUser'
  | 'updateSettings'
  | 'fetchFacts'
  | 'updateFactText'
  | 'fetchSessions'
  | 'fetchSession'
>;

const REASON_BY_CODE: Record<string, ErrorReason> = {
  unavailable: 'network',
  'deadline-exceeded': 'network',
  // Firestore rethrows this when it cannot refresh an expired ID token.
  'auth/network-request-failed': 'network',
  unauthenticated: 'unauthenticated',
  'not-found': 'notFound',
};

/** A change to one of these moves the learner's next nudge. */
const NUDGE_SETTINGS: (keyof UserSettings)[] = [
  'notifyEnabled',
  'notifyWindowStart',
  'notifyWindowEnd',
  'timezone',
];

function throwAsApiError(error: unknown, deniedReason: ErrorReason): never {
  const code = error instanceof FirebaseError ? error.code : 'unknown';
  const reason =
    code === 'permission-denied' ? deniedReason : REASON_BY_CODE[code];
  throw new ApiError(
    reason ?? 'internal',
    `Firestore failed with code ${code}`,
  );
}

/** The rules deny an owner's read only when the user document is missing or marked. */
function throwReadError(error: unknown): never {
  throwAsApiError(error, 'accountDeleted');
}

function throwWriteError(error: unknown): never {
  throwAsApiError(error, 'invalidRequest');
}

/** Sorts by `field` descending, with the document id as the tie-breaker. */
function buildPageConstraints(
  field: string,
  pageSize: number,
  cursor?: { id: string; epochMs: number },
): QueryConstraint[] {
  const constraints: QueryConstraint[] = [
    orderBy(field, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(pageSize),
  ];
  if (cursor) {
    constraints.push(
      startAfter(Timestamp.fromMillis(cursor.epochMs), cursor.id),
    );
  }
  return constraints;
}

/** Reads skip the SDK's memory cache, which answers "no documents" when offline. */
export function createFirestoreApi(
  firestore: Firestore,
  getUid: () => Promise<string | null>,
): FirestoreApi {
  async function getOwnRef(...path: string[]): Promise<DocumentReference> {
    const uid = await getUid();
    if (!uid) {
      throw new ApiError('unauthenticated', 'uid is null');
    }
    return doc(firestore, 'users', uid, ...path);
  }

  async function fetchDocument<Value>(
    path: string[],
    schema: ZodType<Value>,
  ): Promise<Value> {
    const ref = await getOwnRef(...path);
    const snapshot = await getDocFromServer(ref).catch(throwReadError);
    if (!snapshot.exists()) {
      throw new ApiError('notFound', `${ref.path} does not exist`);
    }
    return schema.parse(snapshot.data());
  }

  async function fetchPage<Value>(
    collectionName: string,
    schema: ZodType<Value>,
    constraints: QueryConstraint[],
  ): Promise<Value[]> {
    const source = collection(await getOwnRef(), collectionName);
    const page = await getDocsFromServer(query(source, ...constraints)).catch(
      throwReadError,
    );
    return page.docs.map(snapshot => schema.parse(snapshot.data()));
  }

  /** Offline, `updateDoc` stays pending in memory and is lost on exit. A transaction rejects. */
  async function updateDocument(
    path: string[],
    fields: DocumentData,
  ): Promise<void> {
    const ref = await getOwnRef(...path);
    await runTransaction(
      firestore,
      async transaction => {
        transaction.update(ref, fields);
      },
      { maxAttempts: 1 },
    ).catch(throwWriteError);
  }

  return {
    fetchUser: () => fetchDocument([], userSchema),
    updateSettings: settings =>
      updateDocument(
        [],
        NUDGE_SETTINGS.some(key => key in settings)
          ? { ...settings, nudgeCheckAt: serverTimestamp() }
          : settings,
      ),
    fetchFacts: (pageSize, after) => {
      const cursor = after && { id: after.id, epochMs: after.updatedAt };
      const constraints = buildPageConstraints('updatedAt', pageSize, cursor);
      return fetchPage('facts', memoryFactSchema, constraints);
    },
    updateFactText: (factId, text) =>
      updateDocument(['facts', factId], { text, updatedAt: serverTimestamp() }),
    fetchSessions: (pageSize, after) => {
      const cursor = after && { id: after.id, epochMs: after.startedAt };
      return fetchPage('sessions', sessionSchema, [
        where('listedInHistory', '==', true),
        ...buildPageConstraints('startedAt', pageSize, cursor),
      ]);
    },
    fetchSession: sessionId =>
      fetchDocument(['sessions', sessionId], sessionSchema),
  };
}
