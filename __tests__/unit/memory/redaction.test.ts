import {
  redactCorrections,
  redactTranscript,
} from '../../../functions/src/domain/redaction';
import { createLines } from '../../support/factFixtures';

function redactTexts(texts: string[]) {
  return redactTranscript(createLines(texts)).lines.map(({ text }) => text);
}

test.each([
  [['My password is tiger99.']],
  [['I changed my PASSWORD. It is blue tiger.']],
  [['My password is', 'blue tiger']],
  [['I got a new password.', 'Doran: Keep it safe!', 'It is tiger99.']],
  [["Blue tiger. That's my password."]],
  [['My card is 4111 1111 1111 1111.', 'Doran: Please keep that private.']],
  [['It is 4111. 1111. 1111. 1111.']],
  [['Send it to 110-123-456789.']],
  [['900101-1234567']],
  [['It is nine zero zero one zero one, one two three.']],
  [['My card number is', 'one two three four', 'five six seven eight']],
  [['It is forty-one eleven, twenty-two thirty-three, forty-four ninety.']],
  [['My secret number is four eight two one']],
  [['I changed my password.', 'Doran: Good!', "It's blue tiger."]],
  [['현관 번호는 4821이에요']],
  [['비밀번호는 호랑이예요']],
  [['제 계좌 번호는 일이삼사예요']],
  [['I got a warning at work. Forget that.']],
  [['I got a warning at work, but forget about it']],
  [
    [
      'I got a warning at work.',
      'Doran: Oh no!',
      'Um, please forget that.',
      'Doran: Sure.',
    ],
  ],
  [['I got a warning at work.', 'Can you forget what I said?']],
  [['I got a warning at work.', 'I want you to forget that.']],
  [['I got a warning at work.', "Don't remember that."]],
  [['I got a warning at work. Please forget.']],
  [['I got a warning at work.', 'Please delete that.']],
  [['I got a warning at work.', "It's a secret, forget that."]],
  [['I got a warning at work.', '방금 건 지워 줘']],
  [['I got a warning at work.', '방금 말한 건 잊어 주세요']],
])('removes %j and keeps the lines around it', texts => {
  expect(redactTexts(['I like hiking.', ...texts, 'I have a cat.'])).toEqual([
    'I like hiking.',
    'I have a cat.',
  ]);
});

test.each([
  'I always forget that word.',
  "Don't forget that I have a trip.",
  "I'll never forget it.",
  'On a mountain we can forget everything.',
  "I don't remember that.",
  'The apartment costs 1,200,000,000 won.',
  'My exam is on 2027-03-10.',
  'I opened a bank account.',
  '자꾸 단어를 잊어버려요',
  '우산을 잊어버렸어요',
])('keeps "%s"', text => {
  expect(redactTexts(['I like hiking.', text])).toEqual([
    'I like hiking.',
    text,
  ]);
});

test('keeps the sentences before a secret and after a retraction', () => {
  expect(
    redactTexts([
      'I work at a bank. My PIN is 4821.',
      'I was fired. Forget that. I like jazz.',
    ]),
  ).toEqual(['I work at a bank.', 'I like jazz.']);
});

test('removes a later companion line that repeats removed text', () => {
  expect(
    redactTexts([
      'I got a warning. Forget that.',
      'I feel tired.',
      'Doran: Because of the warning?',
    ]),
  ).toEqual(['I feel tired.']);
});

test('removes the gloss of a shortened line', () => {
  const [line] = createLines(['I like jazz. 비밀번호는 호랑이']);
  const { lines } = redactTranscript([
    { ...line, gloss: '비밀번호는 호랑이 · the password is tiger' },
  ]);
  expect(lines).toMatchObject([{ text: 'I like jazz.', gloss: undefined }]);
});

test('removes the corrections of removed text', () => {
  const transcript = redactTranscript(
    createLines([
      'I, I go to, um, office yesterday.',
      'I get warning. Forget that.',
    ]),
  );
  const corrections = [
    {
      original: 'I go to office',
      suggestion: 'I went to the office',
      note: 'Past tense.',
    },
    {
      original: 'I get warning',
      suggestion: 'I got a warning',
      note: 'Past tense.',
    },
  ];
  expect(redactCorrections(corrections, transcript)).toEqual([corrections[0]]);
});
