import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { dateTimeSchema, levelSchema } from '../../../contract/primitives';
import { streakSchema } from '../domain/streak';
import { loadUserSnapshot, storedUserSchema } from './userStore';

/** `users/{uid}` with the bookkeeping of sessions and memory. */
const userWithProgressSchema = storedUserSchema.extend({
  heardOpenerCount: z.int().default(0),
  earlierStreaks: z.array(streakSchema).default([]),
  lastSessionLevel: levelSchema.nullable().default(null),
  /** The start of the newest summarized session. An older one changes neither level nor `lastTopic`. */
  newestSummaryStartedAt: dateTimeSchema.default(0),
  /** A session that started earlier adds no facts. */
  lastFactDeletedAt: dateTimeSchema.default(0),
});
export type UserWithProgress = z.infer<typeof userWithProgressSchema>;

/** Throws `accountDeleted` unless the user is active. */
export async function loadUserWithProgress(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<UserWithProgress> {
  const snapshot = await loadUserSnapshot(firestore, uid, transaction);
  return userWithProgressSchema.parse(snapshot.data());
}
