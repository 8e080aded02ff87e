import fc from 'fast-check';
import { MAX_GLOSS_LENGTH } from '../../../contract/limits';
import { isValidCorrection } from '../../../functions/src/domain/correction';
import { formatGloss } from '../../../functions/src/domain/gloss';

describe('isValidCorrection', () => {
  function validateCorrection(
    original: string,
    suggestion: string,
    replyText: string,
    learnerText = original,
  ) {
    return isValidCorrection(
      { original, suggestion, note: 'Note.' },
      learnerText,
      replyText,
    );
  }

  test.each([
    [
      'I go to office yesterday',
      'I went to the office yesterday',
      'Oh, you went to work?',
    ],
    ['I am tired yesterday', 'I was tired yesterday', 'Oh, you were tired?'],
    ['I very busy', "I'm very busy", 'So you are busy!'],
    ['We discussed about it', 'We discussed it', 'Oh, you discussed it?'],
    ['I like very much it', 'I like it very much', 'You like it a lot!'],
    ["He don't like it", "He doesn't like it", 'Oh, he does not like it?'],
    ['I went to home', 'I went home', 'So you went straight home!'],
    ['I am nurse', 'I am a nurse', "Oh, you're a nurse!"],
    ['I went there to', 'I went there', 'Oh, you went there?'],
    ['I have 회식 yesterday', 'I had 회식 yesterday', 'You had a team dinner!'],
  ])(
    'accepts %j → %j with the recast %j',
    (original, suggestion, replyText) => {
      expect(validateCorrection(original, suggestion, replyText)).toBe(true);
    },
  );

  test('finds the original despite case, punctuation, fillers and stutters', () => {
    expect(
      validateCorrection(
        'i go to office',
        'I went to the office',
        'You went?',
        'Well, I, I go to, I go to, um, office.',
      ),
    ).toBe(true);
  });

  test('rejects an original that matches only part of a word', () => {
    expect(
      validateCorrection(
        'he go',
        'he goes',
        'Oh, he goes?',
        'She got home late.',
      ),
    ).toBe(false);
  });

  test('rejects a note that the reply did not recast', () => {
    expect(
      validateCorrection(
        'I buy it yesterday',
        'I bought it yesterday',
        'Nice! Do you like it?',
      ),
    ).toBe(false);
  });

  test('an article in the reply is no recast', () => {
    expect(
      validateCorrection(
        'I go to office',
        'I went to the office',
        'How was the weather?',
      ),
    ).toBe(false);
  });

  test.each([
    ['punctuation', 'yes i like it', 'Yes, I like it.'],
    ['a hyphen', 'I work part time', 'I work part-time'],
    ['a filler', 'I, um, like it', 'I like it'],
    ['a stutter', 'I I like it', 'I like it'],
    ['a contraction', 'I am very busy', "I'm very busy"],
    ['a negative contraction', 'I can not swim', "I can't swim"],
    ['the spelling of a number', 'I have 2 cats', 'I have two cats'],
    ['Korean', 'I did 야근 today', 'I did overtime today'],
  ])('rejects a change to %s alone', (_, original, suggestion) => {
    expect(validateCorrection(original, suggestion, suggestion)).toBe(false);
  });

  test('rejects arbitrary fields that are not in the line', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, text, (original, suggestion) => {
        expect(
          validateCorrection(
            original,
            suggestion,
            suggestion,
            'Yesterday was long enough.',
          ),
        ).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('formatGloss', () => {
  const learnerText = 'The 마감 is near, so I did 야근.';
  const deadline = { korean: '마감', english: 'deadline' };

  test('lists each translation once', () => {
    const overtime = { korean: '야근', english: 'overtime' };

    expect(formatGloss([deadline, overtime, deadline], learnerText)).toBe(
      '마감 · deadline, 야근 · overtime',
    );
  });

  test('keeps a run whose spacing and punctuation the model tidied', () => {
    const translation = {
      korean: '팀 회식 있어요.',
      english: 'I have a team dinner.',
    };

    expect(formatGloss([translation], '팀회식, 음, 있어요')).toContain(
      translation.english,
    );
  });

  test.each([
    ['is not in the line', { korean: '회식', english: 'team dinner' }],
    ['is not of Korean', { korean: 'near', english: 'close' }],
    ['is not into English', { korean: '야근', english: '늦은 근무' }],
    ['is too long', { korean: '야근', english: 'a'.repeat(MAX_GLOSS_LENGTH) }],
  ])('drops a translation that %s', (_, translation) => {
    expect(formatGloss([translation, deadline], learnerText)).toBe(
      '마감 · deadline',
    );
  });
});
