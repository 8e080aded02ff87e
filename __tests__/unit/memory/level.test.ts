import type { Level } from '../../../contract/primitives';
import {
  applySessionLevel,
  assessSessionLevel,
  type LevelState,
} from '../../../functions/src/domain/level';

const ADVANCED_TEXTS = [
  "I've been thinking about changing careers, although I haven't told my manager yet.",
  'Yes.',
  'What appeals to me most is the chance to work with people from different backgrounds.',
  "If the offer comes through, I'll probably take it.",
];
const BEGINNER_TEXTS = [
  'I like dog. It is cute.',
  'I work at bank.',
  'Yes. Very busy.',
  'I eat lunch. It was good.',
  'My home is Suwon.',
  'I take the bus. I am tired.',
];

describe('assessSessionLevel', () => {
  test('long correct sentences are advanced', () => {
    expect(assessSessionLevel(ADVANCED_TEXTS, 0)).toBe('advanced');
  });

  test('short sentences are beginner even without a filler or a correction', () => {
    expect(assessSessionLevel(BEGINNER_TEXTS, 0)).toBe('beginner');
  });

  test.each([
    ['fillers', 'Um, uh, er,'],
    ['Korean words', '솔직히 요즘 회사에서'],
  ])('%s lower the share of English words', (_, prefix) => {
    expect(
      assessSessionLevel(
        ADVANCED_TEXTS.map(text => `${prefix} ${text}`),
        0,
      ),
    ).toBe('intermediate');
  });

  test('a session in Korean alone is beginner', () => {
    expect(
      assessSessionLevel(
        Array(6).fill('오늘은 회사에서 일이 많아서 정말 피곤했어요'),
        0,
      ),
    ).toBe('beginner');
  });

  test('repetitions do not lengthen a sentence', () => {
    expect(
      assessSessionLevel(
        Array(4).fill('I I I went I went to the to the park.'),
        0,
      ),
    ).toBe('beginner');
  });

  test.each([
    [1, 'advanced'],
    [2, 'intermediate'],
    [3, 'beginner'],
  ])(
    '%d corrections in four long lines are %s',
    (correctionCount, expectedLevel) => {
      expect(assessSessionLevel(ADVANCED_TEXTS, correctionCount)).toBe(
        expectedLevel,
      );
    },
  );

  test('English written in Hangul does not lower the level', () => {
    expect(
      assessSessionLevel(
        [...ADVANCED_TEXTS, ...Array(5).fill('아이 해드 어 미팅')],
        0,
      ),
    ).toBe('advanced');
  });

  test.each([
    [29, null],
    [30, 'advanced'],
  ])('%d words and a filler give %s', (wordCount, expectedLevel) => {
    const words = ADVANCED_TEXTS.join(' ').split(' ').slice(0, wordCount);
    expect(assessSessionLevel([`Um, ${words.join(' ')}`], 0)).toBe(
      expectedLevel,
    );
  });
});

describe('applySessionLevel', () => {
  test.each<[Level, (Level | null)[], Level]>([
    ['beginner', ['advanced'], 'beginner'],
    ['beginner', ['advanced', 'advanced'], 'advanced'],
    ['beginner', ['advanced', 'intermediate'], 'intermediate'],
    ['beginner', ['intermediate', 'advanced', 'advanced'], 'advanced'],
    ['beginner', ['advanced', 'beginner', 'advanced'], 'beginner'],
    ['beginner', ['advanced', null, 'advanced'], 'advanced'],
    ['intermediate', ['advanced', 'beginner'], 'intermediate'],
    ['advanced', ['beginner'], 'advanced'],
    ['advanced', ['beginner', 'intermediate'], 'intermediate'],
    ['advanced', ['beginner', 'beginner'], 'beginner'],
  ])('%s with the results %j becomes %s', (level, results, expectedLevel) => {
    const state = results.reduce<LevelState>(applySessionLevel, {
      level,
      lastSessionLevel: null,
    });
    expect(state.level).toBe(expectedLevel);
  });
});
