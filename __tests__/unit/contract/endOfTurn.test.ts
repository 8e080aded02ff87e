import {
  getEndOfTurnTimeoutMs,
  isLikelyComplete,
} from '../../../contract/endOfTurn';
import { LEVELS } from '../../../contract/primitives';

describe('a finished turn gets a speculative reply and a timeout under 1 s', () => {
  test.each([
    'I go to office yesterday',
    'No',
    'Thank you.',
    'Mm-hm.',
    'Yes, I do.',
    "No, I'm not.",
    'I think so.',
    'The presentation went well.',
    "I'm fine, and you?",
    "I don't know.",
    "I don't know what to do.",
    'Where are you from?',
    'What kind of music do you like?',
    'What do you think?',
    'What is that?',
    'What?',
    'Sometimes.',
    'Bye bye!',
    'Um, pizza.',
    'I live with my wife and my son.',
    "I can't wait!",
    'We had to wait a minute.',
    'Yesterday I did 야근',
    '오늘 너무 피곤해요',
    '무슨 뜻이에요?',
    '무슨 뜻입니까?',
  ])('%s', text => {
    expect(isLikelyComplete(text)).toBe(true);
    expect(getEndOfTurnTimeoutMs(text, 'beginner')).toBeLessThan(1000);
  });
});

describe('a turn that trails off gets no speculative reply and 3 s for a beginner', () => {
  test.each([
    'On Saturday I went to the.',
    'I was tired because',
    'Yesterday I',
    'I think it’s',
    'It was very',
    'I talked with',
    'My hobby is',
    'I want',
    'I love to',
    'Tomorrow I have to do',
    'I stayed late because my boss',
    'I called him, but it',
    'What do you think about the',
    'Um',
    'I like, UMMM…',
    'It is, how can I say',
    'I did 그...',
    '음…',
    'I ate, 뭐더라?',
    '어제 친구를',
    '회사에 갔는데',
    '너무 피곤해서',
    '그리고',
    '그리고'.normalize('NFD'),
    '  I WENT  TO  😊 ',
    '',
  ])('%s', text => {
    expect(isLikelyComplete(text)).toBe(false);
    expect(getEndOfTurnTimeoutMs(text, 'beginner')).toBe(3000);
  });
});

describe('an ambiguous ending gets a timeout between the two', () => {
  test.each([
    'I heard that',
    'On weekends I usually',
    'Well',
    'I watched movie, movie',
    'Um, I like, uh, spicy',
    '우리 팀장이',
  ])('%s', text => {
    const timeoutMs = getEndOfTurnTimeoutMs(text, 'intermediate');

    expect(timeoutMs).toBeGreaterThan(1000);
    expect(timeoutMs).toBeLessThan(2500);
  });
});

describe('a request for time gets 10 s', () => {
  test.each([
    'Wait.',
    'wait, wait, um',
    'I went to the, wait a second, please',
    'Hold on!',
    'Let me think.',
    '잠깐만',
    '잠시만요',
    'My boss said, 잠깐만 기다려 주세요',
  ])('%s', text => {
    expect(isLikelyComplete(text)).toBe(false);
    expect(getEndOfTurnTimeoutMs(text, 'advanced')).toBe(10_000);
  });
});

test('a request for time ends when the learner goes on', () => {
  expect(isLikelyComplete('Wait. I went to the museum.')).toBe(true);
});

test('the timeout for a turn that trails off falls as the level rises', () => {
  const [beginnerMs, intermediateMs, advancedMs] = LEVELS.map(level =>
    getEndOfTurnTimeoutMs('I went to the', level),
  );

  expect(beginnerMs).toBeGreaterThan(intermediateMs);
  expect(intermediateMs).toBeGreaterThan(advancedMs);
});
