import { completeChat } from '../../../dev/ai/chat/completeChat';
import { buildOpenerPrompt } from '../../../functions/src/ai/prompts/openerPrompt';
import {
  buildSummaryPrompt,
  summaryOutputSchema,
} from '../../../functions/src/ai/prompts/summary';
import { verifyProposals } from '../../../functions/src/domain/factVerification';
import { buildPromptFact, LOCAL_DATE } from '../../support/fakeModel';

function requestSummary(learnerText, { question = 'Hi!', ...overrides } = {}) {
  const lines = [
    { speaker: 'companion', text: question },
    { speaker: 'learner', text: learnerText },
  ];
  const { messages } = buildSummaryPrompt({
    language: 'en',
    knownFacts: [],
    lines,
    ...overrides,
  });
  return summaryOutputSchema.parse(JSON.parse(completeChat(messages)));
}

/** Returns the proposed facts that pass the server's verification, as `category: text`. */
function extractFacts(learnerText, question = 'Hi!') {
  const lines = [
    { speaker: 'companion', text: question },
    { speaker: 'user', text: learnerText },
  ];
  const { facts } = requestSummary(learnerText, { question });
  return verifyProposals(facts, lines, [], LOCAL_DATE).map(
    ({ category, text }) => `${category}: ${text}`,
  );
}

function requestOpener(overrides) {
  const { messages } = buildOpenerPrompt({
    level: 'beginner',
    localDate: LOCAL_DATE,
    localTime: '19:30',
    isFirstSession: false,
    sessionCount: 3,
    facts: [],
    followUp: null,
    theme: 'food',
    ...overrides,
  });
  return completeChat(messages);
}

describe('facts', () => {
  test.each([
    ["Hi, I'm Seojun.", 'other: Name is Seojun'],
    ["I'm a nurse.", 'work: Works as a nurse'],
    ['Now I work at trading company.', 'work: Works at a trading company'],
    ['We moved to Suwon last month.', 'other: Lives in Suwon'],
    ['My brother plays the drums.', 'other: Brother plays the drums'],
    ['I have two cat.', 'other: Has two cats'],
    ['I really love spicy food.', 'likes: Likes spicy food'],
    ["I don't like crowds.", 'likes: Does not like crowds'],
    ["I'm so worried about my rent.", 'concerns: Is worried about their rent'],
    ['I have presentation tomorrow.', 'plans: Has a presentation on 10 March'],
    ["I'm preparing a presentation.", 'plans: Is preparing for a presentation'],
    [
      "I'm preparing a speech. It's on Friday.",
      'plans: Is preparing for a speech on 12 March',
    ],
    [
      "On Saturday I'm gonna visit Jeju.",
      'plans: Is going to visit Jeju on 13 March',
    ],
    ['My interview moved to Thursday.', 'plans: Has an interview on 11 March'],
    ['내일 발표가 있어요', 'plans: Has a presentation on 10 March'],
  ])('extracts a fact from "%s"', (learnerText, expectedFact) => {
    expect(extractFacts(learnerText)).toEqual([expectedFact]);
  });

  test.each([
    ['What kind of music do you like?', 'Jazz.', 'likes: Likes jazz'],
    ['How did the exam go?', 'It went well.', 'other: The exam went well'],
  ])('reads the answer to "%s"', (question, answer, expectedFact) => {
    expect(extractFacts(answer, question)).toEqual([expectedFact]);
  });

  test.each([
    'Do you like jazz?',
    'I like it.',
    "I'm Korean.",
    "I'm tired.",
    'If I have time, I will visit Jeju.',
    'I had a meeting yesterday.',
    'I will go home.',
  ])('proposes no fact for "%s"', learnerText => {
    expect(requestSummary(learnerText).facts).toEqual([]);
  });

  test('separates the home from the household', () => {
    expect(extractFacts('I live in Seoul with my wife.')).toEqual([
      'other: Lives in Seoul',
      'other: Lives with their wife',
    ]);
  });

  test('proposes no like for an answer that is a frequency', () => {
    expect(
      extractFacts('Three times a week.', 'What sport do you like best?'),
    ).toEqual([]);
  });

  test.each([
    ['I quit the bank.', 0],
    ['The trip was canceled.', 1],
    ["I'm not worried about rent anymore.", 2],
  ])('replaces the fact that "%s" ends', (learnerText, expectedIndex) => {
    const knownFacts = [
      { index: 0, category: 'work', text: 'Works at a bank' },
      { index: 1, category: 'plans', text: 'Has a trip on 12 March' },
      { index: 2, category: 'concerns', text: 'Is worried about rent' },
    ];
    expect(
      requestSummary(learnerText, { knownFacts }).facts[0].replaces,
    ).toEqual([expectedIndex]);
  });
});

describe('a summary', () => {
  test.each([
    ['en', 'your exam', 'You talked about your exam and food.'],
    ['ko', '시험', '시험, 음식 이야기를 나눴어요.'],
  ])('is written in %s', (language, topic, summary) => {
    expect(
      requestSummary('I have an exam tomorrow. Lunch was good.', { language }),
    ).toMatchObject({ topic, summary });
  });

  test('has no topic when nothing was discussed', () => {
    expect(requestSummary('Yes.').topic).toBe('');
  });
});

describe('an opener', () => {
  test('is only a question in the first session', () => {
    expect(requestOpener({ isFirstSession: true })).toMatch(/^[^.!]+\?$/);
  });

  test('greets the learner by name and time of day', () => {
    expect(
      requestOpener({ facts: [buildPromptFact('Name is Seojun')] }),
    ).toMatch(/^Good evening, Seojun!/);
  });

  test('ties the theme to a fact', () => {
    expect(
      requestOpener({ facts: [buildPromptFact('Likes spicy food')] }),
    ).toContain('you like spicy food');
  });

  test.each([
    [
      'plans',
      'Has a job interview on 10 March',
      'past',
      'How did the job interview go?',
    ],
    [
      'plans',
      'Has a job interview on 10 March',
      'upcoming',
      "Ready for tomorrow's job interview?",
    ],
    [
      'plans',
      'Is going to visit Jeju on 10 March',
      'past',
      'you were going to visit Jeju. How did it go?',
    ],
    [
      'concerns',
      'Is worried about their rent',
      'past',
      'you were worried about your rent. How is that now?',
    ],
    ['plans', '김장하기', 'past', 'what was on your mind. How did it go?'],
  ])(
    'follows up on %s "%s" when %s',
    (category, text, timing, expectedText) => {
      const fact = buildPromptFact(text, { category, eventDate: '2027-03-10' });
      expect(requestOpener({ followUp: { fact, timing } })).toContain(
        expectedText,
      );
    },
  );
});
