import { z } from 'zod';
import { createAiClient } from '../../../functions/src/ai/aiClient';
import { buildPrompt } from '../../../functions/src/ai/prompts/prompt';
import { decodeWav } from '../../../functions/src/ai/wav';
import { collectItems, setUpAiHarness } from '../../support/aiHarness';
import {
  createTone,
  respondWithText,
  writeChatChunk,
} from '../../support/scriptedAiServer';

const harness = setUpAiHarness();
const prompt = buildPrompt('reply', 'Answer.', {});

describe('settings', () => {
  function createClientWithChat(chatSettings: object) {
    const { settings } = harness.server;
    return createAiClient(
      { ...settings, chat: { ...settings.chat, ...chatSettings } },
      harness.logger,
    );
  }

  // These cases only construct a client. No request is sent.
  test.each([
    '',
    'ai.example.com/v1',
    'http://ai.example.com/v1',
    'http://localhost.example.com/v1',
    'ftp://localhost/v1',
  ])('rejects baseUrl %j', baseUrl => {
    expect(() => createClientWithChat({ baseUrl })).toThrow('chat.baseUrl');
  });

  test.each([
    'https://ai.example.com/v1',
    'http://localhost:11434/v1',
    'http://[::1]:11434/v1',
  ])('accepts baseUrl %j', baseUrl => {
    expect(() => createClientWithChat({ baseUrl })).not.toThrow();
  });

  test('a trailing slash in baseUrl does not change the path', async () => {
    const responder = jest.fn(respondWithText('Hi.'));
    harness.server.setResponders({ reply: responder });
    const baseUrl = `${harness.server.settings.chat.baseUrl}/`;
    await collectItems(createClientWithChat({ baseUrl }).streamChat(prompt));

    const [response] = responder.mock.calls[0];
    expect(response.req.url).toBe('/v1/chat/completions');
  });

  test('each endpoint receives its own model and key', async () => {
    const ai = harness.createClient();
    await ai.transcribeSpeech(createTone(160));
    await collectItems(ai.streamChat(prompt));
    await ai.synthesizeSpeech('Hello.', 1);

    expect(
      harness.server
        .getRequests()
        .map(({ body, headers }) => [body.model, headers.authorization]),
    ).toEqual([
      ['transcription-model', 'Bearer transcription-key'],
      ['chat-model', 'Bearer chat-key'],
      ['speech-model', 'Bearer speech-key'],
    ]);
  });

  test.each([
    ['none', 'none'],
    ['', undefined],
  ])('reasoningEffort %j is sent as %j', async (reasoningEffort, expected) => {
    await collectItems(
      createClientWithChat({ reasoningEffort }).streamChat(prompt),
    );

    expect(harness.server.getRequests()[0].body.reasoning_effort).toBe(
      expected,
    );
  });
});

describe('openConnections', () => {
  test('logs no failure for a service without /models', async () => {
    await harness.createClient().openConnections();

    expect(harness.logger.error).not.toHaveBeenCalled();
  });

  test('sends one request an endpoint for a burst of calls', async () => {
    const ai = harness.createClient();
    await Promise.all([ai.openConnections(), ai.openConnections()]);

    expect(harness.server.getRequests()).toHaveLength(3);
  });
});

describe('transcription', () => {
  test('uploads the samples as a 16 kHz WAV file', async () => {
    const samples = createTone(800);
    await harness.createClient().transcribeSpeech(samples);

    const { file } = harness.server.getRequests()[0].body;
    expect(decodeWav(Buffer.from(await file.arrayBuffer()))).toEqual({
      samples,
      sampleRateHz: 16_000,
    });
  });

  test('asks for a verbatim JSON transcript in either language', async () => {
    await harness.createClient().transcribeSpeech(createTone(160));

    const { body } = harness.server.getRequests()[0];
    expect(body.response_format).toBe('json');
    expect(body.prompt).toMatch(/verbatim.*grammar mistakes.*\p{sc=Hangul}/u);
    expect(body.language).toBeUndefined();
  });
});

describe('chat', () => {
  test('sends no parameter that some services reject', async () => {
    await collectItems(harness.createClient().streamChat(prompt));

    expect(Object.keys(harness.server.getRequests()[0].body)).toEqual([
      'model',
      'messages',
      'stream',
    ]);
  });

  test.each(['reasoning', 'reasoning_content'])(
    'ignores the %s field',
    async field => {
      harness.server.setResponders({
        reply: (response, request) => {
          writeChatChunk(response, { [field]: 'Wrong tense.', content: null });
          respondWithText('You went?')(response, request);
        },
      });

      expect(
        await collectItems(harness.createClient().streamChat(prompt)),
      ).toEqual(['You went?']);
    },
  );

  test('decodes a character that is split between two chunks', async () => {
    const event = Buffer.from(
      'data: {"choices":[{"delta":{"content":"회식"},"finish_reason":"stop"}]}\n\n',
    );
    const splitIndex = event.indexOf('회') + 1;
    let endResponse;
    harness.server.setResponders({
      reply: response => {
        writeChatChunk(response, { content: 'A ' });
        response.write(event.subarray(0, splitIndex));
        endResponse = () => response.end(event.subarray(splitIndex));
      },
    });
    const stream = harness.createClient().streamChat(prompt);
    await stream[Symbol.asyncIterator]().next();
    endResponse();

    expect(await collectItems(stream)).toEqual(['회식']);
  });

  test('accepts a usage chunk that has no choices', async () => {
    harness.server.setResponders({
      reply: response => {
        writeChatChunk(response, { content: 'Hi.' }, 'stop');
        response.end('data: {"choices":[],"usage":{}}\n\ndata: [DONE]\n\n');
      },
    });

    expect(
      await collectItems(harness.createClient().streamChat(prompt)),
    ).toEqual(['Hi.']);
  });

  test.each([
    '{"count": 1}',
    '```json\n{"count": 1}\n```',
    'Here you go: {"count": 1, "extra": true} Done.',
    '<think>Maybe {"count": 2}?</think>{"count": 1}',
  ])('reads the JSON object in %j', async output => {
    harness.server.setResponders({ reply: respondWithText(output) });
    const schema = z.object({ count: z.number() });

    expect(
      await harness.createClient().completeJson(prompt, schema, 30_000),
    ).toEqual({ count: 1 });
  });
});

test('speech is requested as WAV at the normal speed', async () => {
  await harness.createClient().synthesizeSpeech('Hello.', 0.8);

  expect(harness.server.getRequests()[0].body).toEqual({
    model: 'speech-model',
    voice: 'speech-voice',
    input: 'Hello.',
    response_format: 'wav',
  });
});
