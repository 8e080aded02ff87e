import { randomUUID } from 'node:crypto';
import type {
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { GENERAL_TOPIC, type Nudge, type Topic } from '../../../contract/nudge';
import type { ServerDependencies } from '../dependencies';
import { selectFollowUp } from '../domain/followUp';
import { getLocalDate } from '../domain/localDate';
import { decideNudge } from '../domain/nudgeSchedule';
import { NUDGE_TEXT } from '../domain/nudgeText';
import { getErrorFields } from '../errorFields';
import { loadFollowUpCandidates } from '../store/factStore';
import {
  commitNudgeCheck,
  listDueUsers,
  recordDelivery,
} from '../store/nudgeStore';
import { storedUserSchema, type StoredUser } from '../store/userStore';

/** Keeps a nudge under 10 reads. The opener checks the topic again, against more facts. */
const CANDIDATES_PER_QUERY = 2;

/** A learner whose check fails stays due, so the next run retries them. */
export async function sendNudges(
  dependencies: ServerDependencies,
): Promise<{ learnerCount: number }> {
  const { firestore, clock, logger } = dependencies;
  let learnerCount = 0;
  for await (const snapshots of listDueUsers(firestore, clock.getEpochMs())) {
    await Promise.all(
      snapshots.map(snapshot =>
        nudgeLearner(dependencies, snapshot).catch(error =>
          logger.warn('nudgeFailed', getErrorFields(error)),
        ),
      ),
    );
    learnerCount += snapshots.length;
  }
  return { learnerCount };
}

/** The nudge is committed before it is sent, so a crash can lose a notification but not repeat it. */
async function nudgeLearner(
  dependencies: ServerDependencies,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { firestore, nudgeDelivery } = dependencies;
  const user = storedUserSchema.parse(snapshot.data());
  const nudge = await createNudgeIfDue(dependencies, snapshot, user);
  if (!nudge || !nudgeDelivery || !user.pushToken) {
    return;
  }
  try {
    await nudgeDelivery.sendNudge({
      pushToken: user.pushToken,
      topic: nudge.topic,
      ...NUDGE_TEXT[user.nudgeLanguage],
    });
  } catch (error) {
    await recordDelivery(firestore, nudge, 'skipped');
    throw error;
  }
  await recordDelivery(firestore, nudge, 'sent');
}

async function createNudgeIfDue(
  { firestore, clock }: ServerDependencies,
  snapshot: QueryDocumentSnapshot,
  user: StoredUser,
): Promise<Nudge | null> {
  const nowMs = clock.getEpochMs();
  const { isDue, nextCheckAtMs } = decideNudge(user, nowMs);
  const nudge: Nudge | null = isDue
    ? {
        id: randomUUID(),
        userId: user.id,
        scheduledFor: nowMs,
        topic: await selectTopic(firestore, user, nowMs),
        status: 'scheduled',
      }
    : null;
  const isCommitted = await commitNudgeCheck(snapshot, nextCheckAtMs, nudge);
  return isCommitted ? nudge : null;
}

async function selectTopic(
  firestore: Firestore,
  user: StoredUser,
  nowMs: number,
): Promise<Topic> {
  const localDate = getLocalDate(nowMs, user.timezone);
  const facts = await loadFollowUpCandidates(
    firestore,
    user,
    localDate,
    CANDIDATES_PER_QUERY,
  );
  return selectFollowUp(facts, localDate)?.fact.id ?? GENERAL_TOPIC;
}
