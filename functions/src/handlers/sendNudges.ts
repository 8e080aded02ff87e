import type { Firestore } from 'firebase-admin/firestore';
import { GENERAL_TOPIC, type Nudge, type Topic } from '../../../contract/nudge';
import type { ServerDependencies } from '../dependencies';
import { selectFollowUp } from '../domain/followUp';
import { getLocalDate } from '../domain/localDate';
import { decideNudge } from '../domain/nudgeSchedule';
import { NUDGE_TEXT } from '../domain/nudgeText';
import { getErrorFields } from '../errorFields';
import { loadFollowUpCandidates } from '../store/factStore';
import {
  createNudge,
  listDueUids,
  recordDelivery,
  setNudgeCheckTime,
} from '../store/nudgeStore';
import { loadUser, type StoredUser } from '../store/userStore';

/** Keeps a nudge under 10 reads. The opener checks the topic again, against more facts. */
const CANDIDATES_PER_QUERY = 2;

/** A learner whose check fails stays due, so the next run retries them. */
export async function sendNudges(
  dependencies: ServerDependencies,
): Promise<{ learnerCount: number }> {
  const { firestore, clock, logger } = dependencies;
  let learnerCount = 0;
  for await (const uids of listDueUids(firestore, clock.getEpochMs())) {
    await Promise.all(
      uids.map(uid =>
        nudgeLearner(dependencies, uid).catch(error =>
          logger.warn('nudgeFailed', getErrorFields(error)),
        ),
      ),
    );
    learnerCount += uids.length;
  }
  return { learnerCount };
}

/** The nudge is committed before it is sent, so a crash can lose a notification but not repeat it. */
async function nudgeLearner(
  dependencies: ServerDependencies,
  uid: string,
): Promise<void> {
  const { firestore, nudgeDelivery } = dependencies;
  const { user, nudge } = await createNudgeIfDue(dependencies, uid);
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

function createNudgeIfDue(
  { firestore, clock }: ServerDependencies,
  uid: string,
): Promise<{ user: StoredUser; nudge: Nudge | null }> {
  return firestore.runTransaction(async transaction => {
    const user = await loadUser(firestore, uid, transaction);
    const nowMs = clock.getEpochMs();
    const { isDue, nextCheckAtMs } = decideNudge(user, nowMs);
    setNudgeCheckTime(firestore, transaction, uid, nextCheckAtMs);
    if (!isDue) {
      return { user, nudge: null };
    }
    const topic = await selectTopic(firestore, user, nowMs);
    return {
      user,
      nudge: createNudge(firestore, transaction, user, topic, nowMs),
    };
  });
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
