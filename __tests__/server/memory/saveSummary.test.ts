import { PROPOSALS } from '../../support/factFixtures';
import {
  createTestLearner,
  MODEL_SUMMARY,
  SESSION_DURATION_SEC,
} from '../../support/sessionHarness';

const CORRECTION = {
  original: 'I go to office yesterday',
  suggestion: 'I went to the office yesterday',
  note: 'Past tense.',
};
const ADVANCED_TEXTS = [
  'I would have finished the report sooner if the client had not changed the requirements twice.',
  'In the end it turned out better than I expected, so I cannot really complain about it.',
];

test('a save returns the summary, corrections, facts, time and streak', async () => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession(
    [CORRECTION.original, PROPOSALS.hiking.quote],
    { corrections: [CORRECTION] },
  );
  const response = await learner.saveSession(request, {
    facts: [PROPOSALS.hiking],
    topic: 'hiking',
  });
  expect(response).toMatchObject({
    session: {
      state: 'summarized',
      summary: MODEL_SUMMARY,
      listedInHistory: true,
      corrections: [CORRECTION],
    },
    user: {
      secondsByDate: { '2027-03-09': SESSION_DURATION_SEC },
      streakDays: 1,
      lastTopic: { text: 'hiking' },
    },
    newFacts: [{ text: 'Likes hiking', sourceSessionId: request.sessionId }],
  });
  expect(response.user).toMatchObject(await learner.loadUser());
});

test('the transcript is neither stored nor logged', async () => {
  const learner = await createTestLearner();
  await learner.runSession({
    ...PROPOSALS.hiking,
    quote: 'I like hiking with a purple umbrella.',
  });
  expect(await learner.serializeDocuments()).not.toContain('umbrella');
  expect(JSON.stringify(learner.dependencies.logger.entries)).not.toContain(
    'umbrella',
  );
});

test('a second save gives the same response and changes nothing', async () => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession([PROPOSALS.hiking.quote]);
  const { session, newFacts } = await learner.saveSession(request, {
    facts: [PROPOSALS.hiking],
  });
  const documents = await learner.serializeDocuments();
  expect(
    await learner.saveSession(request, { summary: 'Another summary.' }),
  ).toMatchObject({ session, newFacts });
  expect(await learner.serializeDocuments()).toBe(documents);
});

test('two saves at once count the time, the fact and the level result once', async () => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession([
    PROPOSALS.hiking.quote,
    ...ADVANCED_TEXTS,
  ]);
  const output = { facts: [PROPOSALS.hiking] };
  await Promise.all([
    learner.saveSession(request, output),
    learner.saveSession(request, output),
  ]);
  expect(await learner.loadUser()).toMatchObject({
    secondsByDate: { '2027-03-09': SESSION_DURATION_SEC },
    level: 'beginner',
  });
  expect(await learner.listFactTexts()).toEqual(['Likes hiking']);
});

test('the duration is capped at the time that has passed', async () => {
  const learner = await createTestLearner();
  const request = await learner.runUnsavedSession([]);
  const { session } = await learner.saveSession({
    ...request,
    durationSec: 3600,
  });
  expect(session.durationSec).toBe(SESSION_DURATION_SEC);
});

test('a session that crosses midnight belongs to the date of its start', async () => {
  const learner = await createTestLearner();
  learner.clock.setTime('2027-03-09T23:59:30+09:00');
  const { user } = await learner.runSession();
  expect(user.secondsByDate).toEqual({ '2027-03-09': SESSION_DURATION_SEC });
});

test.each([
  [19, { summary: null, listedInHistory: false }],
  [20, { summary: MODEL_SUMMARY, listedInHistory: true }],
])(
  'a session of %d s adds its seconds and has %j',
  async (durationSec, session) => {
    const learner = await createTestLearner();
    const response = await learner.saveSession(
      await learner.runUnsavedSession(['Hello.'], { durationSec }),
    );
    expect(response).toMatchObject({
      session,
      user: { secondsByDate: { '2027-03-09': durationSec } },
    });
  },
);

test('a silent session gets a plain summary in the interface language', async () => {
  const learner = await createTestLearner();
  const { session } = await learner.saveSession(
    await learner.runUnsavedSession(['Doran: Hello!'], { language: 'ko' }),
  );
  expect(session.summary).toBe('도란과 이야기를 나눴어요.');
});

test("a late save keeps the newer session's topic and job", async () => {
  const learner = await createTestLearner();
  const lateRequest = await learner.runUnsavedSession([
    PROPOSALS.bankJob.quote,
  ]);
  const { session } = await learner.runSession(PROPOSALS.gameJob);
  const { user } = await learner.saveSession(lateRequest, {
    facts: [PROPOSALS.bankJob],
  });
  expect(user.lastTopic?.sessionId).toBe(session.id);
  expect(await learner.listFactTexts()).toEqual(['Works at a game company']);
});

describe('two advanced sessions in a row', () => {
  async function runAdvancedSessions(levelMode: string) {
    const learner = await createTestLearner({ levelMode });
    const runSession = async () =>
      learner.saveSession(await learner.runUnsavedSession(ADVANCED_TEXTS));
    return [await runSession(), await runSession()];
  }

  test('change the level after the second summary in Auto mode', async () => {
    expect(await runAdvancedSessions('auto')).toMatchObject([
      { levelChange: null, user: { level: 'beginner' } },
      {
        levelChange: { from: 'beginner', to: 'advanced' },
        user: { level: 'advanced', autoLevel: 'advanced' },
      },
    ]);
  });

  test('change nothing in Manual mode', async () => {
    const [, response] = await runAdvancedSessions('manual');
    expect(response).toMatchObject({
      levelChange: null,
      user: { level: 'beginner', autoLevel: 'beginner' },
    });
  });
});
