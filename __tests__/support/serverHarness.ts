/** Builds `ServerDependencies` on the Auth and Firestore emulators. */
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { AiClient } from '../../functions/src/ai/aiClient';
import type {
  LogFields,
  ServerDependencies,
} from '../../functions/src/dependencies';
import { DEFAULT_USAGE_LIMITS } from '../../functions/src/domain/usage';
import { getUserRef } from '../../functions/src/store/paths';
import { buildUserDocument } from '../../functions/src/store/userStore';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** For a test that queries across learners or counts project usage. */
export function createProjectId() {
  return `demo-${randomUUID().slice(0, 18)}`;
}

function createSettableClock(isoTime: string) {
  let epochMs = Date.parse(isoTime);
  return {
    getEpochMs: () => epochMs,
    setTime(nextIsoTime: string) {
      epochMs = Date.parse(nextIsoTime);
    },
    advanceTime(durationMs: number) {
      epochMs += durationMs;
    },
  };
}

function createRecordingLogger() {
  const entries: { severity: string; event: string; fields: LogFields }[] = [];
  const createWriter =
    (severity: string) => (event: string, fields: LogFields) => {
      entries.push({ severity, event, fields });
    };
  return {
    entries,
    info: createWriter('info'),
    warn: createWriter('warn'),
    error: createWriter('error'),
  };
}

type Overrides = Partial<
  Pick<ServerDependencies, 'ai' | 'limits' | 'nudgeDelivery'>
> & {
  projectId?: string;
  now?: string;
};

/** The clock stands still at `now` until a test moves it. Without `ai`, any AI call throws. */
export function createTestDependencies({
  projectId = 'demo-doran',
  now = '2027-03-09T08:00:00+09:00',
  ...overrides
}: Overrides = {}) {
  const app =
    getApps().find(({ name }) => name === projectId) ??
    initializeApp({ projectId }, projectId);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    ai: {} as AiClient,
    clock: createSettableClock(now),
    logger: createRecordingLogger(),
    limits: DEFAULT_USAGE_LIMITS,
    ...overrides,
  };
}
export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** Creates an auth record and a user document in Seoul with `fields` merged in. Returns the uid. */
export async function createLearner(
  { auth, firestore, clock }: ServerDependencies,
  fields: Record<string, unknown> = {},
) {
  const { uid } = await auth.createUser({});
  await getUserRef(firestore, uid).create({
    ...buildUserDocument(uid, 'Asia/Seoul', clock.getEpochMs()),
    ...fields,
  });
  return uid;
}

/** Returns the user document and every document under it, keyed by path. */
export async function readLearnerDocuments(
  { firestore }: ServerDependencies,
  uid: string,
) {
  const userRef = getUserRef(firestore, uid);
  const collections = await userRef.listCollections();
  const results = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const snapshots = [
    await userRef.get(),
    ...results.flatMap(result => result.docs),
  ];
  return Object.fromEntries(
    snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => [snapshot.ref.path, snapshot.data()]),
  );
}
