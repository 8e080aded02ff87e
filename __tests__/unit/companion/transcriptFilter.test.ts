import fc from 'fast-check';
import { MAX_LINE_LENGTH } from '../../../contract/limits';
import { normalizeText } from '../../../contract/text';
import { TRANSCRIPTION_HINT } from '../../../functions/src/ai/prompts/transcriptionHint';
import { filterTranscript } from '../../../functions/src/domain/transcriptFilter';

function applyFilter(rawText: string) {
  return filterTranscript(rawText, TRANSCRIPTION_HINT);
}

test.each([
  '',
  ' ... ',
  '[BLANK_AUDIO]',
  '(coughs)',
  '♪♪',
  'THANKS FOR WATCHING',
  'Thank you for watching. Please subscribe to my channel!',
  'Thank you for watching '.repeat(5),
  'Subtitles by the Amara.org community',
  '오늘도 시청해 주셔서 감사합니다.',
  '시청해주셔서 감사합니다!'.normalize('NFD'),
  '구독과 좋아요 부탁드립니다.',
  'MBC 뉴스 홍길동입니다.',
  TRANSCRIPTION_HINT,
  'that parrot eat two 곶감',
  "That parrot eat two 곶감 and it don't share.",
])('%j is noise', rawText => {
  expect(applyFilter(rawText)).toEqual({ text: '', isUnintelligible: false });
});

test.each([
  'Thank you.',
  '감사합니다',
  'I thanked him for watching my dog.',
  'Thanks for watching my dog.',
  'I subscribe to two newspapers.',
  "I, I, I think it's very very good",
  'No, no, no, no, no.',
  'I went, I went, I went to Busan.',
  'It costs 10000000000000 won.',
  'Parrot.',
  "and, uh, it don't",
  'It was a f*** hard and s*** day',
  'I like 곶감.',
  'I make grammar mistakes.',
  'We ate 寿司 at a café.',
])('%j is kept as spoken', text => {
  expect(applyFilter(text).text).toBe(text);
});

test.each([
  ['I was tired. '.repeat(25), 'I was tired.'],
  [`${'I was tired, '.repeat(25)}I was`, 'I was tired,'],
  [`Well, ${'so '.repeat(40)}I left.`, 'Well, so I left.'],
  ['너무 피곤해요 '.repeat(12), '너무 피곤해요'],
  ['아'.repeat(80), '아'],
  ['I cooked. [Music] Thanks for watching!', 'I cooked.'],
])('case %# keeps the speech and drops the artifact', (rawText, expected) => {
  expect(applyFilter(rawText).text).toBe(expected);
});

test.each(['アイハドアミーティング', '我有一个会议', 'Ай хэд э митинг'])(
  '%j is unintelligible',
  rawText => {
    expect(applyFilter(rawText)).toEqual({ text: '', isUnintelligible: true });
  },
);

test('the Japanese stock caption is noise and prompts no request to repeat', () => {
  expect(applyFilter('ご視聴ありがとうございました').isUnintelligible).toBe(
    false,
  );
});

test('arbitrary text gives a normalized line within the length limit', () => {
  const rawTexts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: 9000, size: 'max' }),
    fc.lorem({ maxCount: 1500 }),
  );
  fc.assert(
    fc.property(rawTexts, rawText => {
      const { text } = applyFilter(rawText);
      expect(text).toBe(normalizeText(text));
      expect(text.length).toBeLessThanOrEqual(MAX_LINE_LENGTH);
    }),
    { seed: 1, numRuns: 60 },
  );
});
