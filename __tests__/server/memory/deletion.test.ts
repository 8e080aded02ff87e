import { handleDeleteAllFacts } from '../../../functions/src/handlers/deleteAllFacts';
import { handleDeleteFact } from '../../../functions/src/handlers/deleteFact';
import { handleDeleteSession } from '../../../functions/src/handlers/deleteSession';
import { handleSaveSummary } from '../../../functions/src/handlers/saveSummary';
import { PROPOSALS } from '../../support/factFixtures';
import { respondWithJson } from '../../support/scriptedAiServer';
import {
  createTestLearner,
  SESSION_DURATION_SEC,
} from '../../support/sessionHarness';

const RENT = /\brent\b/;
const RENT_OUTPUT = {
  summary: 'You worry about rent.',
  topic: 'rent',
  facts: [PROPOSALS.rentConcern],
};

async function createLearnerWithConcern() {
  const learner = await createTestLearner();
  const { session, newFacts } = await learner.runSession(
    PROPOSALS.rentConcern,
    PROPOSALS.hiking,
  );
  const factId = newFacts[0].id;
  return {
    ...learner,
    factId,
    sessionId: session.id,
    deleteConcern: () =>
      handleDeleteFact(learner.dependencies, learner.uid, { factId }),
  };
}

describe('a deleted concern', () => {
  test('does not come back through a nudge or an unsent transcript', async () => {
    const learner = await createLearnerWithConcern();
    const unsentRequest = await learner.runUnsavedSession(
      [PROPOSALS.rentConcern.quote],
      { openerHeard: false },
    );
    await learner.deleteConcern();
    await learner.saveSession(unsentRequest, RENT_OUTPUT);
    const { openerInput, facts } = await learner.startSession({
      nudgeTopic: learner.factId,
    });
    expect(JSON.stringify([openerInput, facts])).not.toMatch(RENT);
    expect(await learner.serializeDocuments()).not.toMatch(RENT);
  });

  test('does not come back through a save that is running', async () => {
    const learner = await createLearnerWithConcern();
    const saveRequest = await learner.runUnsavedSession([
      PROPOSALS.rentConcern.quote,
    ]);
    learner.aiServer.setResponders({
      async summary(response, request) {
        await learner.deleteConcern();
        respondWithJson(RENT_OUTPUT)(response, request);
      },
    });
    await handleSaveSummary(learner.dependencies, learner.uid, saveRequest);
    expect(await learner.serializeDocuments()).not.toMatch(RENT);
  });

  test('comes back when the learner says it again', async () => {
    const learner = await createLearnerWithConcern();
    await learner.deleteConcern();
    const { newFacts } = await learner.runSession(PROPOSALS.rentConcern);
    expect(newFacts).toMatchObject([{ text: 'Is worried about rent' }]);
  });

  test.each([
    ['clears the last topic of its source session', 0, false],
    ['clears the last topic of the session that asked about it', 1, false],
    ['keeps the last topic of an unrelated session', 2, true],
  ])('%s', async (_, laterSessionCount, isTopicKept) => {
    const learner = await createLearnerWithConcern();
    for (let index = 0; index < laterSessionCount; index++) {
      await learner.runSession(PROPOSALS.hiking);
    }
    await learner.deleteConcern();
    expect((await learner.loadUser()).lastTopic !== null).toBe(isTopicKept);
  });
});

test('deleting all facts also blocks those of an unsent transcript', async () => {
  const learner = await createLearnerWithConcern();
  const unsentRequest = await learner.runUnsavedSession([
    PROPOSALS.bankJob.quote,
  ]);
  await handleDeleteAllFacts(learner.dependencies, learner.uid);
  const { user } = await learner.saveSession(unsentRequest, {
    facts: [PROPOSALS.bankJob],
  });
  expect(await learner.listFactTexts()).toEqual([]);
  expect(user.lastTopic).toBeNull();
});

describe('a deleted session', () => {
  test('leaves its facts and its time, and no last topic', async () => {
    const learner = await createLearnerWithConcern();
    await handleDeleteSession(learner.dependencies, learner.uid, {
      sessionId: learner.sessionId,
    });
    expect(await learner.listDocuments('sessions')).toEqual([]);
    expect(await learner.listFactTexts()).toHaveLength(2);
    expect(await learner.loadUser()).toMatchObject({
      lastTopic: null,
      secondsByDate: { '2027-03-09': SESSION_DURATION_SEC },
    });
  });

  test('is not recreated by a late save', async () => {
    const learner = await createTestLearner();
    const request = await learner.runUnsavedSession(['Hello.']);
    await handleDeleteSession(learner.dependencies, learner.uid, {
      sessionId: request.sessionId,
    });
    await expect(learner.saveSession(request)).rejects.toMatchObject({
      reason: 'notFound',
    });
    expect(await learner.listDocuments('sessions')).toEqual([]);
  });
});
