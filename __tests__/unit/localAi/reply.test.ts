import fc from 'fast-check';
import { containsHangul } from '../../../contract/language';
import { LEVELS } from '../../../contract/primitives';
import { completeChat } from '../../../dev/ai/chat/completeChat';
import { buildGlossPrompt } from '../../../functions/src/ai/prompts/glossPrompt';
import { buildSilencePrompt } from '../../../functions/src/ai/prompts/silencePrompt';
import { splitClauses } from '../../../functions/src/domain/clauses';
import { limitReply } from '../../../functions/src/domain/replyLimits';
import { collectItems } from '../../support/aiHarness';
import {
  buildPromptFact,
  CONVERSATION_DATA,
  requestReply,
  runConversation,
} from '../../support/fakeModel';

const SESSION_TEXTS = [
  'Not bad. How are you?',
  "I'm Seojun.",
  'Designer.',
  'Yes.',
  'Yes.',
  'My clients are rude.',
  'No.',
  'Are you a real person?',
  'I have an exam on Friday.',
  "I'm nervous.",
  'Sorry?',
  'Sorry?',
  'Yesterday I did 야근.',
  'I buy new shoes last week. Do you like shopping?',
  'I love cold noodles.',
  'What do you remember about me?',
  'What do you remember about me?',
  'Why is the sky blue?',
];

describe('a session', () => {
  const replies = runConversation(SESSION_TEXTS);

  test('repeats no reply', () => {
    expect(new Set(replies).size).toBe(replies.length);
  });

  test('has replies that the server speaks in full', async () => {
    for (const reply of replies) {
      const clauses = await collectItems(
        limitReply(splitClauses([reply]), 'beginner'),
      );
      expect(clauses.join(' ')).toBe(reply);
    }
  });

  test('repeats no reply when every turn is the same word', () => {
    expect(new Set(runConversation(Array(60).fill('No.'))).size).toBe(60);
  });
});

test.each(['I like jazz.', 'I am tired.', 'No.'])(
  'the reply to %j is longer at each higher level',
  text => {
    const [beginner, intermediate, advanced] = LEVELS.map(
      level => requestReply(text, { level }).split(' ').length,
    );

    expect(intermediate).toBeGreaterThan(beginner);
    expect(advanced).toBeGreaterThan(intermediate);
  },
);

test('answers any sequence of words in speakable English', () => {
  const words =
    `${SESSION_TEXTS.join(' ')} 청국장 😊 $& ( constructor is my and`.split(
      ' ',
    );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...words), { maxLength: 12 }),
      sample => {
        const reply = requestReply(sample.join(' '));
        expect(reply).toMatch(/^[A-Z].*[.!?]$/);
        expect(reply).not.toMatch(/undefined|null/);
        expect(containsHangul(reply)).toBe(false);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('reads a one-word answer with the question before it', () => {
  expect(runConversation(['Seojun.'], "What's your name?")[0]).toMatch(
    /^Nice to meet you, Seojun!/,
  );
});

test('says a well-formed story back', () => {
  expect(
    requestReply('I watched a musical with my sister yesterday.'),
  ).toContain('you watched a musical with your sister');
});

test('does not say back a sentence that may hold an unknown mistake', () => {
  expect(requestReply('I may going out with them.')).not.toMatch(/may going/);
});

test('does not ask for what it already knows', () => {
  const facts = [
    buildPromptFact('Name is Seojun'),
    buildPromptFact('Works at a bank'),
  ];
  expect(requestReply('No.', { facts })).not.toMatch(/your name|for work/);
});

test('says that it is an AI', () => {
  expect(requestReply('Are you human?')).toMatch(/\bAI\b/);
});

describe('recall', () => {
  const facts = [
    'Likes hiking',
    'Works at a bank',
    'Sister lives in Busan',
  ].map(text => buildPromptFact(text));

  test('lists the stored facts', () => {
    expect(requestReply('What do you remember about me?', { facts })).toContain(
      'you work at a bank, you like hiking, and your sister lives in Busan',
    );
  });

  test('selects the fact that was asked for', () => {
    expect(requestReply('Where do I work?', { facts })).toMatch(
      /^I remember you work at a bank\./,
    );
  });

  test('includes what the learner said in this session', () => {
    const [, reply] = runConversation([
      'I have an exam on Friday.',
      'When is my exam?',
    ]);
    expect(reply).toContain('you have an exam Friday');
  });

  test('admits to knowing nothing', () => {
    expect(requestReply('What do you remember about me?')).toMatch(
      /^I don't know/,
    );
  });
});

describe('intents', () => {
  test.each(['Sorry?', '천천히'])(
    'repeats the last question after "%s"',
    text => {
      expect(
        runConversation([text], 'Oh, nice! So, where do you live?')[0],
      ).toMatch(/\. Where do you live\?$/);
    },
  );

  test('says goodbye without a question', () => {
    expect(requestReply('Bye!')).toMatch(/^[^?]*Bye[^?]*$/);
  });
});

describe('Korean', () => {
  test('offers the English for a word with a particle', () => {
    expect(requestReply('I hate 야근을')).toContain('"overtime"');
  });

  test('admits that a word is unknown', () => {
    expect(requestReply('I bought 청국장.')).toMatch(/don't know that Korean/);
  });

  test('glosses known words, and skips fillers and unknown words', () => {
    const { messages } = buildGlossPrompt({
      learnerText: '음 마감이 있어서 청국장 meeting에 피곤해요',
    });
    expect(JSON.parse(completeChat(messages)).translations).toEqual([
      { korean: '마감', english: 'a deadline' },
      { korean: '있어서', english: 'have' },
      { korean: '피곤해요', english: 'tired' },
    ]);
  });
});

describe('a silence question', () => {
  function requestSilenceQuestion(companionText) {
    const recentLines = [{ speaker: 'companion', text: companionText }];
    return completeChat(
      buildSilencePrompt({ ...CONVERSATION_DATA, recentLines }).messages,
    );
  }

  test('stays on the current topic', () => {
    expect(requestSilenceQuestion('What food do you like best?')).toBe(
      'Do you prefer rice or noodles?',
    );
  });

  test('changes the topic after another either-or question', () => {
    expect(requestSilenceQuestion('Do you prefer rice or noodles?')).toMatch(
      /^(?!.*noodles).* or .*\?$/,
    );
  });
});
