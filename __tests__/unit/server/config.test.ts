import { createAiEnv } from '../../../dev/stack/aiEnv';
import { parseConfig } from '../../../functions/src/config';
import { DEFAULT_USAGE_LIMITS } from '../../../functions/src/domain/usage';

const AI_ENV = createAiEnv('https://ai.example.com');

test.each(Object.keys(AI_ENV))('names %s when nothing is set', name => {
  expect(() => parseConfig({})).toThrow(`${name} is not set`);
});

test('treats a blank value as missing', () => {
  expect(() => parseConfig({ ...AI_ENV, AI_CHAT_URL: ' ' })).toThrow(
    new Error('Invalid server settings: AI_CHAT_URL is not set.'),
  );
});

test('rejects a cleartext URL without quoting it', () => {
  expect(() =>
    parseConfig({
      ...AI_ENV,
      AI_CHAT_URL: 'http://ai.example.com/v1?key=secret',
    }),
  ).toThrow(
    new Error(
      'Invalid server settings: AI_CHAT_URL must be an HTTPS URL, or an HTTP URL on loopback.',
    ),
  );
});

test('trims the newline of a key that was stored from a file', () => {
  expect(
    parseConfig({ ...AI_ENV, AI_CHAT_KEY: 'secret\n' }).ai.chat.apiKey,
  ).toBe('secret');
});

test("overrides a default limit with the operator's value", () => {
  expect(
    parseConfig({ ...AI_ENV, LEARNER_DAILY_MINUTES: '30' }).limits,
  ).toEqual({
    ...DEFAULT_USAGE_LIMITS,
    learnerDailyMinutes: 30,
  });
});

test.each([
  ['LEARNER_DAILY_MINUTES', 'unlimited'],
  ['PROJECT_DAILY_MINUTES', '0'],
  ['NEW_ACCOUNT_PERCENT', '101'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...AI_ENV, [name]: value })).toThrow(
    `${name} must be`,
  );
});
