import {
  GrpcStatus,
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { RequestOf } from '../../../contract/callables';
import type { Nudge } from '../../../contract/nudge';
import { getLocalDate } from '../domain/localDate';
import { incrementUnopenedCount } from '../domain/nudgeSchedule';
import { getErrorCode } from '../errorFields';
import { getNudgeRef, getUserRef, getUsersCollection } from './paths';
import { loadUser, type StoredUser } from './userStore';

const DUE_PAGE_SIZE = 100;

/** Yields the user documents whose `nudgeCheckAt` has passed, a page at a time. */
export async function* listDueUsers(
  firestore: Firestore,
  nowMs: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const query = getUsersCollection(firestore)
    .where('nudgeCheckAt', '<=', Timestamp.fromMillis(nowMs))
    .orderBy('nudgeCheckAt')
    .limit(DUE_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/**
 * Schedules the next check, and stores `nudge` as the one that Home shows. Writes nothing and
 * resolves with false if another run, a session or a deletion has changed the user since the snapshot.
 */
export async function commitNudgeCheck(
  userSnapshot: QueryDocumentSnapshot,
  nextCheckAtMs: number | null,
  nudge: Nudge | null,
): Promise<boolean> {
  const { ref, updateTime } = userSnapshot;
  const nudgeCheckAt =
    nextCheckAtMs === null ? null : Timestamp.fromMillis(nextCheckAtMs);
  const batch = ref.firestore
    .batch()
    .update(ref, { nudgeCheckAt }, { lastUpdateTime: updateTime });
  if (nudge) {
    const { id, topic } = nudge;
    const scheduledFor = Timestamp.fromMillis(nudge.scheduledFor);
    const localDate = getLocalDate(
      nudge.scheduledFor,
      userSnapshot.get('timezone'),
    );
    batch
      .create(getNudgeRef(ref.firestore, ref.id, id), {
        ...nudge,
        scheduledFor,
      })
      .update(ref, {
        lastNudgeAt: scheduledFor,
        pendingNudge: { id, topic, localDate },
      });
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (getErrorCode(error) === GrpcStatus.FAILED_PRECONDITION) {
      return false;
    }
    throw error;
  }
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
  { nudgeTopic }: Pick<RequestOf<'startSession'>, 'nudgeTopic'>,
  nowMs: number,
): void {
  const isNudgeOpened = nudgeTopic !== null;
  transaction.update(getUserRef(firestore, user.id), {
    lastSessionStartedAt: Timestamp.fromMillis(nowMs),
    // A session start can change the time zone.
    nudgeCheckAt: user.notifyEnabled ? Timestamp.fromMillis(nowMs) : null,
    pendingNudge: null,
    unopenedNudgeCount: isNudgeOpened ? 0 : user.unopenedNudgeCount,
  });
  if (isNudgeOpened && user.pendingNudge) {
    transaction.update(getNudgeRef(firestore, user.id, user.pendingNudge.id), {
      status: 'opened',
    });
  }
}
