import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { RequestOf } from '../../../contract/callables';
import { getNudgeRef, getUserRef } from './paths';
import type { StoredUser } from './userStore';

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
