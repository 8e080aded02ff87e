import { DEFAULT_USAGE_LIMITS } from '../../../functions/src/domain/usage';
import { handleDeleteAllFacts } from '../../../functions/src/handlers/deleteAllFacts';
import { handleDeleteFact } from '../../../functions/src/handlers/deleteFact';
import { handleDeleteSession } from '../../../functions/src/handlers/deleteSession';
import { handleSaveSummary } from '../../../functions/src/handlers/saveSummary';
import { PROPOSALS } from '../../support/factFixtures';
import { runWithOutage } from '../../support/firestoreOutage';
import {
  respondWithError,
  respondWithText,
  type Responder,
} from '../../support/scriptedAiServer';
import {
  createTestLearner,
  MODEL_SUMMARY,
  SESSION_DURATION_SEC,
} from '../../support/sessionHarness';

const OUTPUT = { facts: [PROPOSALS.hiking] };
const TIME_COUNTED_ONCE = {
  secondsByDate: { '2027-03-09': SESSION_DURATION_SEC },
  streakDays: 1,
};
const COMPLETE_SAVE = {
  user: TIME_COUNTED_ONCE,
  session: { state: 'summarized', summary: MODEL_SUMMARY },
  newFacts: [{ text: 'Likes hiking' }],
};

async function createUnsavedSession() {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession([PROPOSALS.hiking.quote]);
  const saveWithResponder = (summary: Responder) => {
    learner.aiServer.setResponders({ summary });
    return handleSaveSummary(learner.dependencies, learner.uid, request);
  };
  return { learner, request, saveWithResponder };
}

/** Calls `runScenario` with each step index, until the outage no longer interrupts it. */
async function runForEachStep(
  runScenario: (stepIndex: number) => Promise<boolean>,
) {
  let stepIndex = 0;
  while (await runScenario(stepIndex)) {
    stepIndex++;
  }
  expect(stepIndex).toBeGreaterThan(3);
}

test.each<[string, string, Responder]>([
  ['a refusal', 'aiRefused', respondWithError(400)],
  ['a rate limit', 'aiRateLimited', respondWithError(429)],
  ['malformed output', 'aiUnavailable', respondWithText('{"summary": ')],
  ['a dropped connection', 'aiUnavailable', response => response.destroy()],
])(
  '%s keeps the time, and the retry completes the save',
  async (_, reason, responder) => {
    const { learner, request, saveWithResponder } =
      await createUnsavedSession();
    await expect(saveWithResponder(responder)).rejects.toMatchObject({
      reason,
    });
    expect(await learner.loadUser()).toMatchObject(TIME_COUNTED_ONCE);
    expect(await learner.listDocuments('sessions')).toMatchObject([
      { state: 'failed', listedInHistory: true },
    ]);
    expect(await learner.saveSession(request, OUTPUT)).toMatchObject(
      COMPLETE_SAVE,
    );
  },
);

test('the third AI failure saves a plain summary', async () => {
  const { saveWithResponder } = await createUnsavedSession();
  const refusal = respondWithError(400);
  await expect(saveWithResponder(refusal)).rejects.toThrow();
  await expect(saveWithResponder(refusal)).rejects.toThrow();
  expect(await saveWithResponder(refusal)).toMatchObject({
    user: TIME_COUNTED_ONCE,
    session: { state: 'summarized', summary: 'You had a chat with Doran.' },
  });
});

test('an exhausted quota keeps the time and never gives up the summary', async () => {
  const { learner, request } = await createUnsavedSession();
  learner.dependencies.limits = {
    ...DEFAULT_USAGE_LIMITS,
    learnerDailyMinutes: 0,
  };
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(learner.saveSession(request)).rejects.toMatchObject({
      reason: 'quotaExceeded',
    });
  }
  expect(await learner.loadUser()).toMatchObject(TIME_COUNTED_ONCE);
  learner.dependencies.limits = DEFAULT_USAGE_LIMITS;
  expect(await learner.saveSession(request, OUTPUT)).toMatchObject(
    COMPLETE_SAVE,
  );
});

describe('after a Firestore outage at any step, a retry completes', () => {
  test('saveSummary', () =>
    runForEachStep(async stepIndex => {
      const { learner, request } = await createUnsavedSession();
      const wasInterrupted = await runWithOutage(stepIndex, () =>
        learner.saveSession(request, OUTPUT),
      );
      expect(await learner.saveSession(request, OUTPUT)).toMatchObject(
        COMPLETE_SAVE,
      );
      expect(await learner.listFactTexts()).toHaveLength(1);
      return wasInterrupted;
    }));

  test.each([
    ['deleteFact', handleDeleteFact, 'facts'],
    ['deleteAllFacts', handleDeleteAllFacts, 'facts'],
    ['deleteSession', handleDeleteSession, 'sessions'],
  ])('%s', (_, handler, collection) =>
    runForEachStep(async stepIndex => {
      const learner = await createTestLearner();
      const { session, newFacts } = await learner.runSession(PROPOSALS.hiking);
      const runDeletion = () =>
        handler(learner.dependencies, learner.uid, {
          sessionId: session.id,
          factId: newFacts[0].id,
        });
      const wasInterrupted = await runWithOutage(stepIndex, runDeletion);
      await runDeletion().catch(error => expect(error.reason).toBe('notFound'));
      expect(await learner.listDocuments(collection)).toEqual([]);
      expect((await learner.loadUser()).lastTopic).toBeNull();
      return wasInterrupted;
    }),
  );
});
