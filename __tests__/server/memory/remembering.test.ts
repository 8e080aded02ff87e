import { createProposal, PROPOSALS } from '../../support/factFixtures';
import { respondWithJson } from '../../support/scriptedAiServer';
import { createTestLearner } from '../../support/sessionHarness';
import { handleSaveSummary } from '../../../functions/src/handlers/saveSummary';

test('a like said on two days and saved twice is one fact, new only on the first day', async () => {
  const learner = await createTestLearner(
    {},
    { now: '2027-03-08T08:00:00+09:00' },
  );
  await learner.runSession(PROPOSALS.hiking);
  learner.clock.setTime('2027-03-10T08:00:00+09:00');
  const request = await learner.runUnsavedSession([PROPOSALS.hiking.quote]);
  const output = { facts: [{ ...PROPOSALS.hiking, text: 'Enjoys hiking' }] };
  expect((await learner.saveSession(request, output)).newFacts).toEqual([]);
  expect((await learner.saveSession(request, output)).newFacts).toEqual([]);
  expect(await learner.listFactTexts()).toEqual(['Likes hiking']);
});

test('a new job replaces the old one, even if the model does not say so', async () => {
  const learner = await createTestLearner();
  await learner.runSession(PROPOSALS.bankJob);
  await learner.runSession(
    createProposal('I quit the bank.', 'work', 'Quit the bank'),
    PROPOSALS.gameJob,
  );
  expect(await learner.listFactTexts()).toEqual(['Works at a game company']);
});

test('"tomorrow" counts from the local date of the session, not of the save', async () => {
  const learner = await createTestLearner(
    {},
    { now: '2027-03-09T08:00:00+09:00' },
  );
  const request = await learner.runUnsavedSession([
    PROPOSALS.presentationTomorrow.quote,
  ]);
  learner.clock.setTime('2027-03-11T20:00:00+09:00');
  const { newFacts } = await learner.saveSession(request, {
    facts: [PROPOSALS.presentationTomorrow],
  });
  expect(newFacts).toMatchObject([
    { eventDate: '2027-03-10', text: 'Has a presentation on 10 March' },
  ]);
});

test("the companion's taste and a sister's hobby are not the learner's", async () => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession([
    'Doran: I love jazz. You could try yoga.',
    'My sister does yoga.',
  ]);
  await learner.saveSession(request, {
    facts: [
      createProposal('I love jazz.', 'likes', 'Likes jazz'),
      createProposal('does yoga', 'likes', 'Does yoga'),
      createProposal('My sister does yoga.', 'other', 'Sister does yoga'),
    ],
  });
  expect(await learner.listFactTexts()).toEqual(['Sister does yoga']);
});

test('a malformed proposal does not discard the others', async () => {
  const learner = await createTestLearner();
  await learner.runSession(
    { ...PROPOSALS.bankJob, text: 'bank '.repeat(50) },
    PROPOSALS.hiking,
  );
  expect(await learner.listFactTexts()).toEqual(['Likes hiking']);
});

test.each([
  ['tiger99', ['My password is tiger99.']],
  ['900101', ['It is 900101-1234567.']],
  ['divorce', ['I want divorce.', 'Doran: A divorce?', 'Forget that.']],
])('"%s" reaches neither the model nor a document', async (secret, texts) => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession(
    [...texts, PROPOSALS.hiking.quote],
    {
      corrections: [
        {
          original: texts[0],
          suggestion: `It was ${secret}.`,
          note: 'Past tense.',
        },
      ],
    },
  );
  const { session } = await learner.saveSession(request, {
    summary: `You like hiking. You mentioned ${secret}.`,
    topic: secret,
    facts: [createProposal(texts[0], 'other', texts[0])],
  });
  expect(session.summary).toBe('You like hiking.');
  expect(JSON.stringify(learner.aiServer.getRequests('summary'))).not.toContain(
    secret,
  );
  expect(await learner.serializeDocuments()).not.toContain(secret);
});

describe("an owner's edit", () => {
  test.each([
    ['Has a presentation on 15 March', '2027-03-15'],
    ['Has a big presentation on 10 March', '2027-03-10'],
    ['금요일에 발표 🎤', '2027-03-12'],
    ['Wants a cat', null],
  ])('of a plan to "%s" gives the date %s', async (text, eventDate) => {
    const learner = await createTestLearner();
    const { newFacts } = await learner.runSession(
      PROPOSALS.presentationTomorrow,
    );
    await learner.editFact(newFacts[0].id, text);
    const { openerInput } = await learner.startSession();
    expect(openerInput.followUp.fact).toMatchObject({ text, eventDate });
    expect(await learner.listDocuments('facts')).toMatchObject([
      { text, eventDate },
    ]);
  });

  test('is not replaced by a fact on the subject of its old text', async () => {
    const learner = await createTestLearner();
    const { newFacts } = await learner.runSession(PROPOSALS.bankJob);
    await learner.editFact(newFacts[0].id, 'Commutes by subway');
    await learner.runSession(PROPOSALS.gameJob);
    expect(await learner.listFactTexts()).toEqual([
      'Commutes by subway',
      'Works at a game company',
    ]);
  });

  test('survives a save whose AI call was running at the time', async () => {
    const learner = await createTestLearner();
    const { newFacts } = await learner.runSession(PROPOSALS.bankJob);
    const saveRequest = await learner.runUnsavedSession([
      PROPOSALS.gameJob.quote,
    ]);
    learner.aiServer.setResponders({
      async summary(response, request) {
        await learner.editFact(newFacts[0].id, 'Works at Hanbit Bank');
        respondWithJson({
          summary: 'A new job.',
          facts: [{ ...PROPOSALS.gameJob, replaces: [0] }],
        })(response, request);
      },
    });
    await handleSaveSummary(learner.dependencies, learner.uid, saveRequest);
    expect(await learner.listFactTexts()).toEqual(['Works at Hanbit Bank']);
  });
});
