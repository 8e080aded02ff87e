import {
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { RequestOf } from '../../../contract/callables';
import { ApiError } from '../../../contract/errors';
import { DAILY_GOAL_SEC } from '../../../contract/limits';
import {
  dateTimeSchema,
  interfaceLanguageSchema,
} from '../../../contract/primitives';
import { userSchema } from '../../../contract/user';
import type { ServerDependencies } from '../dependencies';
import { usageSchema } from '../domain/usage';
import { getUserRef } from './paths';

/** `users/{uid}` with the server's bookkeeping. A field is absent until it is first written. */
export const storedUserSchema = userSchema.extend({
  /** Keyed by UTC date. */
  usageByDate: z.record(z.iso.date(), usageSchema).default({}),
  lastSessionStartedAt: dateTimeSchema.nullable().default(null),
  lastNudgeAt: dateTimeSchema.nullable().default(null),
  /** When the nudge job next reads this document. Null while notifications are off. */
  nudgeCheckAt: dateTimeSchema.nullable().default(null),
  /** Consecutive nudges that were sent and not opened. */
  unopenedNudgeCount: z.int().default(0),
  /** The interface language that the app last reported. */
  nudgeLanguage: interfaceLanguageSchema.default('ko'),
});
export type StoredUser = z.infer<typeof storedUserSchema>;

export function buildUserDocument(
  uid: string,
  timezone: string,
  nowMs: number,
): DocumentData {
  return {
    id: uid,
    createdAt: Timestamp.fromMillis(nowMs),
    level: 'beginner',
    autoLevel: 'beginner',
    levelMode: 'auto',
    timezone,
    notifyEnabled: false,
    notifyWindowStart: '19:00',
    notifyWindowEnd: '21:00',
    subtitlesDefault: true,
    glossEnabled: true,
    pushToken: null,
    dailyGoalSec: DAILY_GOAL_SEC,
    streakDays: 0,
    lastStreakDate: null,
    lastSessionDate: null,
    secondsByDate: {},
    lastTopic: null,
    pendingNudge: null,
  } satisfies z.input<typeof storedUserSchema>;
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(
    'accountDeleted',
    'The user document is missing or marked for deletion.',
  );
}

function checkUserIsActive(snapshot: DocumentSnapshot): void {
  if (!snapshot.exists || snapshot.get('deletionRequestedAt')) {
    throw createAccountDeletedError();
  }
}

export function parseActiveUser(snapshot: DocumentSnapshot): StoredUser {
  checkUserIsActive(snapshot);
  return storedUserSchema.parse(snapshot.data());
}

/**
 * Throws `accountDeleted` unless the user is active. A deleted account's ID token stays valid for
 * up to an hour, so every transaction that writes under `users/{uid}` must read the user first.
 */
export async function loadUserSnapshot(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<DocumentSnapshot> {
  const userRef = getUserRef(firestore, uid);
  const snapshot = await (transaction
    ? transaction.get(userRef)
    : userRef.get());
  checkUserIsActive(snapshot);
  return snapshot;
}

/** `loadUserSnapshot`, parsed with `storedUserSchema`. */
export async function loadUser(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<StoredUser> {
  const snapshot = await loadUserSnapshot(firestore, uid, transaction);
  return storedUserSchema.parse(snapshot.data());
}

/** Creates the user document if it is missing, and updates its time zone and language. */
export function upsertUser(
  { firestore, auth, clock }: ServerDependencies,
  uid: string,
  { timezone, language }: RequestOf<'ensureUser'>,
): Promise<StoredUser> {
  const userRef = getUserRef(firestore, uid);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(userRef);
    if (!snapshot.exists) {
      // A deletion removes the auth record before the user document, so check in the reverse order.
      const { notFound } = await auth.getUsers([{ uid }]);
      if (notFound.length > 0) {
        throw createAccountDeletedError();
      }
      const document = {
        ...buildUserDocument(uid, timezone, clock.getEpochMs()),
        nudgeLanguage: language,
      };
      transaction.create(userRef, document);
      return storedUserSchema.parse(document);
    }

    checkUserIsActive(snapshot);
    if (snapshot.get('timezone') !== timezone) {
      const nudgeCheckAt = Timestamp.fromMillis(clock.getEpochMs());
      transaction.update(userRef, { timezone, nudgeCheckAt });
    }
    if (snapshot.get('nudgeLanguage') !== language) {
      transaction.update(userRef, { nudgeLanguage: language });
    }
    return storedUserSchema.parse({
      ...snapshot.data(),
      timezone,
      nudgeLanguage: language,
    });
  });
}
