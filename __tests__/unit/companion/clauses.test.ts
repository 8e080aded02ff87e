import fc from 'fast-check';
import { splitWords } from '../../../contract/text';
import { removeReasoning } from '../../../functions/src/ai/chatOutput';
import {
  MAX_CLAUSE_LENGTH,
  splitClauses,
} from '../../../functions/src/domain/clauses';
import { limitReply } from '../../../functions/src/domain/replyLimits';
import { collectItems } from '../../support/aiHarness';

/** Every way to cut `text` in two, and one chunk for each UTF-16 code unit. */
function listChunkings(text: string) {
  const codeUnits = text.split('');
  return [
    codeUnits,
    ...codeUnits.map((_, index) => [text.slice(0, index), text.slice(index)]),
  ];
}

describe('splitClauses', () => {
  test.each([
    ['So Mr. Han ran 3.5 km?', ['So Mr. Han ran 3.5 km?']],
    [
      'You left at 9 p.m. yesterday. Why?',
      ['You left at 9 p.m. yesterday.', 'Why?'],
    ],
    ['The U.S. Open is fun!', ['The U.S. Open is fun!']],
    [
      'So do I. It is in Seoul. Come!',
      ['So do I.', 'It is in Seoul.', 'Come!'],
    ],
    [
      'So the new bag cost you 30,000 won!',
      ['So the new bag cost you 30,000 won!'],
    ],
    ['Say "How are you?" to him.', ['Say "How are you?" to him.']],
    [
      'Say “I worked late.” Was it hard?',
      ['Say “I worked late.”', 'Was it hard?'],
    ],
    ['Oh, you **went** hiking? 😊', ['Oh, you went hiking?']],
    [
      '*laughs* Nice 👍🏽👨‍👩‍👧🇰🇷! **Really nice.** Bye.',
      ['Nice!', 'Really nice.', 'Bye.'],
    ],
    ['Doran: Try these\n1. Tea\n- Coffee', ['Try these', 'Tea', 'Coffee']],
    ['See [this map](https://example.com/A) first.', ['See this map first.']],
    ['*smiles warmly* A team dinner (회식)!', ['A team dinner!']],
    ['좋아요! That sounds good.', ['That sounds good.']],
    [
      'That sounds like a long day, my friend. I hope that you can rest now, really.',
      [
        'That sounds like a long day,',
        'my friend.',
        'I hope that you can rest now, really.',
      ],
    ],
  ])('%j gives the same clauses wherever it is cut', async (text, expected) => {
    for (const chunks of listChunkings(text)) {
      expect(await collectItems(splitClauses(chunks))).toEqual(expected);
    }
  });

  test('punctuation that follows a finished clause is not a clause', async () => {
    expect(
      await collectItems(splitClauses(['Really?', '! Oh no.', '.. Why?'])),
    ).toEqual(['Really?', 'Oh no.', 'Why?']);
  });

  test('a long run without punctuation is cut between words', async () => {
    const text = 'and then we walked '.repeat(30).trim();
    const clauses = await collectItems(splitClauses([text]));

    expect(clauses).toHaveLength(3);
    expect(clauses.join(' ')).toBe(text);
  });

  test('arbitrary chunks give only bounded clauses without markup', async () => {
    const chunk = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 400, size: 'max' }),
      fc.constantFrom('.', '"', '*', '\n', '\uD83D', '😊', ' Mr'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(chunk), async chunks => {
        for await (const clause of splitClauses(chunks)) {
          expect(clause.length).toBeLessThanOrEqual(MAX_CLAUSE_LENGTH);
          expect(clause).toMatch(/[a-z\d]/i);
          expect(clause).not.toMatch(/[*`\n]|😊/);
        }
      }),
      { seed: 1 },
    );
  });
});

test('removeReasoning never retracts text when more output arrives', () => {
  const text = fc
    .array(fc.constantFrom('<think>', '</think>', '<', '<th', '>', 'Hi', '\n'))
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(text, fc.nat(40), (output, length) => {
      const partialText = removeReasoning(output.slice(0, length));
      expect(removeReasoning(output).slice(0, partialText.length)).toBe(
        partialText,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('limitReply', () => {
  test.each([
    [['Nice!', 'Who came?', 'Was it fun?'], 2],
    [['So, did you like it?', 'Why?'], 1],
    [['Oh, you went hiking?', 'Where?', 'When?'], 2],
    [['Oh!', 'You went hiking?', 'Where did you go?'], 3],
    [['What did you eat?', 'Noodles sound good.'], 2],
    [['Oh no!', 'That sounds hard.', 'You need rest.', 'Are you home?'], 4],
    [['Here is one.', 'Here is two.', 'Here is three.', 'Here is four.'], 3],
  ])('%j keeps %d clauses', async (clauses, clauseCount) => {
    expect(await collectItems(limitReply(clauses, 'advanced'))).toEqual(
      clauses.slice(0, clauseCount),
    );
  });

  test.each([
    ['beginner', 40],
    ['advanced', 60],
  ] as const)('a %s reply stops at %d words', async (level, wordCount) => {
    const clauses = await collectItems(
      limitReply(Array(100).fill('Oh no!'), level),
    );

    expect(clauses.flatMap(splitWords)).toHaveLength(wordCount);
  });
});
