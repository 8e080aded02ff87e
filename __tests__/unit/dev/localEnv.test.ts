import { parseLocalEnv } from '../../../dev/stack/localEnv';

test('three lines point chat at another service', () => {
  const text = [
    '# Ollama',
    'AI_CHAT_URL=http://localhost:11434/v1',
    'AI_CHAT_MODEL=llama3.2',
    'AI_CHAT_KEY="ollama"',
  ].join('\n');

  expect(parseLocalEnv(text)).toEqual({
    AI_CHAT_URL: 'http://localhost:11434/v1',
    AI_CHAT_MODEL: 'llama3.2',
    AI_CHAT_KEY: 'ollama',
  });
});

test.each(['AI_SPEECH_URL=http://localhost:8880/v1', 'AI_SPEECH_MODEL=voice'])(
  'rejects %s without its counterpart',
  line => {
    expect(() => parseLocalEnv(line)).toThrow(
      'Set both AI_SPEECH_URL and AI_SPEECH_MODEL',
    );
  },
);

test('names a setting that the functions would reject', () => {
  expect(() =>
    parseLocalEnv('AI_CHAT_URL=localhost\nAI_CHAT_MODEL=llama3.2'),
  ).toThrow(/\.env\.local.*AI_CHAT_URL/);
});
