import { FACT_CATEGORIES } from '../../../contract/fact';
import { MAX_PROMPT_FACT_COUNT } from '../../../contract/limits';
import { countReads } from '../../../dev/bench/scale/readCounter';
import { buildFactDocument } from '../../../functions/src/store/factStore';
import { getFactRef } from '../../../functions/src/store/paths';
import { callFunction, createValidRequests } from '../../support/callFunction';
import {
  createFact,
  createProposal,
  PROPOSALS,
} from '../../support/factFixtures';
import { createTestLearner } from '../../support/sessionHarness';

const FIRST_DAY_PROPOSALS = [
  PROPOSALS.name,
  PROPOSALS.bankJob,
  PROPOSALS.hiking,
  createProposal('I run marathon on June 20.', 'plans', 'Runs a marathon'),
];

/** Every fact after the first day's is newer than those. */
async function createLearnerWithFacts(factCount: number) {
  const learner = await createTestLearner();
  const { uid, clock, dependencies } = learner;
  await learner.runSession(...FIRST_DAY_PROPOSALS);
  const batch = dependencies.firestore.batch();
  for (let index = FIRST_DAY_PROPOSALS.length; index < factCount; index++) {
    clock.advanceTime(60 * 60 * 1000);
    const category = FACT_CATEGORIES[index % FACT_CATEGORIES.length];
    const fact = createFact(category, `Mentioned subject ${index}`, {
      userId: uid,
      updatedAt: clock.getEpochMs(),
    });
    batch.set(
      getFactRef(dependencies.firestore, uid, fact.id),
      buildFactDocument(fact),
    );
  }
  await batch.commit();
  return learner;
}

let largeLearner: Awaited<ReturnType<typeof createLearnerWithFacts>>;
beforeAll(async () => {
  largeLearner = await createLearnerWithFacts(2000);
});

async function runTurn({
  dependencies,
  uid,
  aiServer,
  startSession,
}: typeof largeLearner) {
  const { sessionId, facts } = await startSession();
  const { voiceTurn } = createValidRequests();
  const request = {
    ...voiceTurn,
    context: { ...voiceTurn.context, sessionId, facts },
  };
  const readCount = await countReads(() =>
    callFunction(dependencies, uid, 'voiceTurn', request),
  );
  return {
    readCount,
    prompt: JSON.stringify(aiServer.getRequests('reply').at(-1)?.data),
  };
}

test("the first day's name and job reach the prompt of a turn", async () => {
  const { prompt } = await runTurn(largeLearner);
  expect(prompt).toContain('Name is Minsu');
  expect(prompt).toContain('Works at a bank');
});

test('a turn reads as many documents as with 20 facts', async () => {
  const { readCount } = await runTurn(await createLearnerWithFacts(20));
  expect(readCount).toBeGreaterThan(0);
  expect(await runTurn(largeLearner)).toMatchObject({ readCount });
});

test('the opener gets the 20 newest facts, and the session 150', async () => {
  const { openerInput, facts } = await largeLearner.startSession();
  const expectedFacts = Array.from({ length: 20 }, (_, index) => ({
    text: `Mentioned subject ${1999 - index}`,
  }));
  expect(openerInput.facts).toMatchObject(expectedFacts);
  expect(facts).toHaveLength(MAX_PROMPT_FACT_COUNT);
});

test("the first day's plan is asked about when its date has passed", async () => {
  largeLearner.clock.setTime('2027-06-21T08:00:00+09:00');
  const { openerInput } = await largeLearner.startSession();
  expect(openerInput.followUp.fact.text).toBe('Runs a marathon on 20 June');
});

test('a whole session reads a bounded number of documents', async () => {
  const readCount = await countReads(async () =>
    largeLearner.saveSession(await largeLearner.runUnsavedSession(['Hello.'])),
  );
  expect(readCount).toBeLessThan(400);
});

test('a fact too old for the prompt is still not stored twice', async () => {
  const learner = await createLearnerWithFacts(400);
  const { newFacts } = await learner.runSession(PROPOSALS.hiking);
  expect(
    JSON.stringify(
      learner.aiServer.getRequests('summary').at(-1)?.data.knownFacts,
    ),
  ).not.toContain('hiking');
  expect(newFacts).toEqual([]);
});
