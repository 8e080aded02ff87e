import { randomUUID } from 'node:crypto';
import { PROPOSALS } from '../../support/factFixtures';
import {
  DEFAULT_RESPONDERS,
  respondWithError,
} from '../../support/scriptedAiServer';
import { createTestLearner } from '../../support/sessionHarness';

const UNHEARD = { durationSec: 0, openerHeard: false };
const PRESENTATION_FOLLOW_UP = {
  timing: 'past',
  fact: { text: 'Is preparing a presentation' },
};

async function createLearnerWithPlan() {
  const learner = await createTestLearner();
  await learner.runSession(PROPOSALS.undatedPresentation);
  return learner;
}

test('the introduction is repeated until the learner has heard it', async () => {
  const learner = await createTestLearner();
  await learner.saveSession(await learner.runUnsavedSession([], UNHEARD));
  await learner.runSession();
  await learner.startSession();
  expect(
    learner.aiServer
      .getRequests('opener')
      .map(({ data }) => data.isFirstSession),
  ).toEqual([true, true, false]);
});

test("the time zone and the session's date follow the phone", async () => {
  const learner = await createTestLearner();
  const { localDate } = await learner.startSession({
    timezone: 'America/Los_Angeles',
  });
  expect(localDate).toBe('2027-03-08');
  expect((await learner.loadUser()).timezone).toBe('America/Los_Angeles');
});

test('an unknown time zone is refused before any write or AI call', async () => {
  const learner = await createTestLearner();
  const documents = await learner.serializeDocuments();
  await expect(
    learner.startSession({ timezone: 'Mars/Olympus' }),
  ).rejects.toMatchObject({ reason: 'invalidRequest' });
  expect(await learner.serializeDocuments()).toBe(documents);
  expect(learner.aiServer.getRequests()).toEqual([]);
});

test('an undated plan is asked about once', async () => {
  const learner = await createLearnerWithPlan();
  expect((await learner.startSession()).openerInput.followUp).toMatchObject(
    PRESENTATION_FOLLOW_UP,
  );
  expect((await learner.startSession()).openerInput.followUp).toBeNull();
});

test('looking ahead to a plan keeps its follow-up for afterwards', async () => {
  const learner = await createTestLearner();
  await learner.runSession(PROPOSALS.presentationTomorrow);
  expect((await learner.startSession()).openerInput.followUp.timing).toBe(
    'upcoming',
  );
  learner.clock.setTime('2027-03-11T00:00:00+09:00');
  expect((await learner.startSession()).openerInput.followUp.timing).toBe(
    'past',
  );
});

test('a retried call has the same session and the same follow-up', async () => {
  const learner = await createLearnerWithPlan();
  const { sessionId } = await learner.startSession();
  const { openerInput } = await learner.startSession({ sessionId });
  expect(openerInput.followUp).toMatchObject(PRESENTATION_FOLLOW_UP);
  expect(await learner.listDocuments('sessions')).toHaveLength(2);
});

test('a saved session cannot be started again', async () => {
  const learner = await createTestLearner();
  const { session } = await learner.runSession();
  await expect(
    learner.startSession({ sessionId: session.id }),
  ).rejects.toMatchObject({ reason: 'invalidRequest' });
});

describe('the follow-up is not lost', () => {
  test('when the opener was never heard', async () => {
    const learner = await createLearnerWithPlan();
    await learner.saveSession(await learner.runUnsavedSession([], UNHEARD));
    expect((await learner.startSession()).openerInput.followUp).toMatchObject(
      PRESENTATION_FOLLOW_UP,
    );
  });

  test('when the AI service fails', async () => {
    const learner = await createLearnerWithPlan();
    learner.aiServer.setResponders({ speech: respondWithError(500) });
    await expect(learner.startSession()).rejects.toMatchObject({
      reason: 'aiUnavailable',
    });
    expect(await learner.listDocuments('facts')).toMatchObject([
      { followUpAsked: false },
    ]);
  });

  test('when the session is saved while its opener is being generated', async () => {
    const learner = await createLearnerWithPlan();
    const sessionId = randomUUID();
    learner.aiServer.setResponders({
      async opener(response, request) {
        await learner.saveSession(learner.endSession(sessionId, [], UNHEARD));
        DEFAULT_RESPONDERS.opener(response, request);
      },
    });
    await learner.startSession({ sessionId });
    expect(await learner.listDocuments('facts')).toMatchObject([
      { followUpAsked: false },
    ]);
  });
});

test("the opener raises a nudge's topic", async () => {
  const learner = await createTestLearner();
  const { newFacts } = await learner.runSession(
    PROPOSALS.undatedPresentation,
    PROPOSALS.rentConcern,
  );
  const { openerInput } = await learner.startSession({
    nudgeTopic: newFacts[0].id,
  });
  expect(openerInput.followUp).toMatchObject(PRESENTATION_FOLLOW_UP);
});
