import { randomUUID } from 'node:crypto';
import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { RequestOf } from '../../../contract/callables';
import type { Nudge, Topic } from '../../../contract/nudge';
import { getLocalDate } from '../domain/localDate';
import { incrementUnopenedCount } from '../domain/nudgeSchedule';
import { getNudgeRef, getUserRef, getUsersCollection } from './paths';
import { loadUser, type StoredUser } from './userStore';

const DUE_PAGE_SIZE = 200;

/** Yields the uids whose `nudgeCheckAt` has passed, a page at a time. */
export async function* listDueUids(
  firestore: Firestore,
  nowMs: number,
): AsyncGenerator<string[]> {
  const query = getUsersCollection(firestore)
    .where('nudgeCheckAt', '<=', Timestamp.fromMillis(nowMs))
    .orderBy('nudgeCheckAt')
    .select('nudgeCheckAt')
    .limit(DUE_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs.map(snapshot => snapshot.id);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

export function setNudgeCheckTime(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  checkAtMs: number | null,
): void {
  transaction.update(getUserRef(firestore, uid), {
    nudgeCheckAt: checkAtMs === null ? null : Timestamp.fromMillis(checkAtMs),
  });
}

/** Creates a nudge and makes it the one that Home shows. */
export function createNudge(
  firestore: Firestore,
  transaction: Transaction,
  user: StoredUser,
  topic: Topic,
  nowMs: number,
): Nudge {
  const nudge: Nudge = {
    id: randomUUID(),
    userId: user.id,
    scheduledFor: nowMs,
    topic,
    status: 'scheduled',
  };
  const scheduledFor = Timestamp.fromMillis(nowMs);
  transaction.create(getNudgeRef(firestore, user.id, nudge.id), {
    ...nudge,
    scheduledFor,
  });
  transaction.update(getUserRef(firestore, user.id), {
    lastNudgeAt: scheduledFor,
    pendingNudge: {
      id: nudge.id,
      topic,
      localDate: getLocalDate(nowMs, user.timezone),
    },
  });
  return nudge;
}

/** Only a nudge that was sent counts as unopened. */
export async function recordDelivery(
  firestore: Firestore,
  { id, userId }: Nudge,
  status: 'sent' | 'skipped',
): Promise<void> {
  const nudgeRef = getNudgeRef(firestore, userId, id);
  await firestore.runTransaction(async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    // A session that started during the delivery has already answered the nudge.
    if (user.pendingNudge?.id !== id) {
      return;
    }
    transaction.update(nudgeRef, { status });
    if (status === 'sent') {
      transaction.update(getUserRef(firestore, userId), {
        unopenedNudgeCount: incrementUnopenedCount(user.unopenedNudgeCount),
      });
    }
  });
}

/** Prevents the day's nudge, and marks the pending one as opened if the session came from it. */
export function recordSessionStart(
  firestore: Firestore,
  transaction: Transaction,
  user: StoredUser,
  {
    nudgeTopic,
    language,
  }: Pick<RequestOf<'startSession'>, 'nudgeTopic' | 'language'>,
  nowMs: number,
): void {
  const isNudgeOpened = nudgeTopic !== null;
  transaction.update(getUserRef(firestore, user.id), {
    lastSessionStartedAt: Timestamp.fromMillis(nowMs),
    // A session start can change the time zone.
    nudgeCheckAt: user.notifyEnabled ? Timestamp.fromMillis(nowMs) : null,
    nudgeLanguage: language,
    pendingNudge: null,
    unopenedNudgeCount: isNudgeOpened ? 0 : user.unopenedNudgeCount,
  });
  if (isNudgeOpened && user.pendingNudge) {
    transaction.update(getNudgeRef(firestore, user.id, user.pendingNudge.id), {
      status: 'opened',
    });
  }
}
