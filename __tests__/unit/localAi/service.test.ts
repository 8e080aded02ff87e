import { concatSamples } from '../../../app/engine/hearing/frames';
import { encodeSpeech, SAMPLE_RATE_HZ } from '../../../contract/audio';
import { decodeSpeech } from '../../../functions/src/ai/speechDecoding';
import { splitWords } from '../../../contract/text';
import { startLocalAiService } from '../../../dev/ai/server';
import { createAiClient } from '../../../functions/src/ai/aiClient';
import {
  buildGlossPrompt,
  glossOutputSchema,
} from '../../../functions/src/ai/prompts/glossPrompt';
import { buildSilencePrompt } from '../../../functions/src/ai/prompts/silencePrompt';
import { decodeWav } from '../../../functions/src/ai/wav';
import { collectItems } from '../../support/aiHarness';
import { CONVERSATION_DATA } from '../../support/fakeModel';
import { generateNoiseFloor } from '../../../dev/bench/shared/audio';

const REQUEST_TIMEOUT_MS = 50_000;
const SENTENCE = 'we walked to the river after dinner';

let service;
let client;

beforeAll(async () => {
  service = await startLocalAiService({ port: 0 });
  const settings = {
    baseUrl: `${service.url}/v1`,
    model: 'local',
    apiKey: 'unused',
  };
  client = createAiClient(
    {
      transcription: settings,
      chat: settings,
      speech: { ...settings, voice: 'slt' },
    },
    { error: jest.fn() },
    REQUEST_TIMEOUT_MS,
  );
});

afterAll(() => service.stop());

function postJson(path, body) {
  return fetch(`${service.url}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function fetchSamples(path, body) {
  const response = await postJson(path, body);
  return decodeWav(Buffer.from(await response.arrayBuffer())).samples;
}

function synthesizeSpeech(input) {
  return fetchSamples('/v1/audio/speech', {
    input,
    response_format: 'wav',
  });
}

function fetchTypedSpeech(text) {
  return fetchSamples('/dev/typed-speech', { text });
}

/** Joins `clips` and codes them as the phone does. */
function transcribeClips(...clips) {
  return client.transcribeSpeech(
    decodeSpeech(encodeSpeech(concatSamples(clips))),
  );
}

async function transcribeWords(...clips) {
  return splitWords(await transcribeClips(...clips)).join(' ');
}

function createSilence(durationSec) {
  return new Int16Array(durationSec * SAMPLE_RATE_HZ);
}

describe('transcription', () => {
  test('recognizes speech between long silences', async () => {
    const speech = await synthesizeSpeech(SENTENCE);
    expect(
      await transcribeWords(createSilence(3), speech, createSilence(3)),
    ).toBe(SENTENCE);
  });

  test('recognizes quiet speech', async () => {
    const speech = await synthesizeSpeech(SENTENCE);
    expect(await transcribeWords(speech.map(sample => sample / 20))).toBe(
      SENTENCE,
    );
  });

  test('recognizes a single word', async () => {
    expect(await transcribeWords(await synthesizeSpeech('No.'))).toBe('no');
  });

  test('recognizes the end of audio that spans two segments', async () => {
    const speech = await synthesizeSpeech(
      `My family spent a week on the coast last summer. Every morning my brother made breakfast for
      all of us. In the afternoon the children played in the water. On the last day it rained, so we
      stayed inside and read books. The sky cleared in the evening, and everyone wanted some fresh air. ${SENTENCE}.`,
    );
    expect(await transcribeWords(speech)).toMatch(
      /^my family .* after dinner$/,
    );
  });

  test('returns no text for silence', async () => {
    expect(await transcribeClips(createSilence(1))).toBe('');
  });

  test('returns no text for noise', async () => {
    const noise = generateNoiseFloor(SAMPLE_RATE_HZ).map(
      sample => sample * 100,
    );
    expect(await transcribeClips(noise)).toBe('');
  });
});

describe('typed speech', () => {
  const TEXT = '어제 야근 했어요, so I am sleepy 😴';

  test('comes back as the exact text', async () => {
    expect(await transcribeClips(await fetchTypedSpeech(TEXT))).toBe(TEXT);
  });

  test('survives being cut at both ends and attenuated', async () => {
    const speech = await fetchTypedSpeech(TEXT);
    expect(
      await transcribeClips(
        speech.slice(7_001, -5_003).map(sample => sample / 4),
      ),
    ).toBe(TEXT);
  });

  test('can be sent again after another text was typed', async () => {
    const speech = await fetchTypedSpeech(TEXT);
    await transcribeClips(speech);
    await fetchTypedSpeech('Another text');
    expect(await transcribeClips(speech)).toBe(TEXT);
  });

  test('joins two texts of one utterance', async () => {
    const clips = [
      await fetchTypedSpeech('I went to the'),
      createSilence(1),
      await fetchTypedSpeech('market.'),
    ];
    expect(await transcribeClips(...clips)).toBe('I went to the market.');
  });

  test('does not replace real speech', async () => {
    await fetchTypedSpeech(TEXT);
    expect(await transcribeWords(await synthesizeSpeech(SENTENCE))).toBe(
      SENTENCE,
    );
  });
});

describe('synthesis', () => {
  test('returns a clip that the client accepts', async () => {
    const clip = await client.synthesizeSpeech('It’s a café 😊', 1);
    expect(clip.durationMs).toBeGreaterThan(500);
  });
});

describe('chat', () => {
  test('streams a word at a time', async () => {
    const chunks = await collectItems(
      client.streamChat(buildSilencePrompt(CONVERSATION_DATA)),
    );
    expect(chunks).toContain(' or');
  });

  test('returns JSON in one response', async () => {
    const prompt = buildGlossPrompt({ learnerText: '야근' });
    expect(
      await client.completeJson(prompt, glossOutputSchema, REQUEST_TIMEOUT_MS),
    ).toEqual({
      translations: [{ korean: '야근', english: 'overtime' }],
    });
  });
});

test.each([
  ['/v1/audio/transcriptions', {}, 'file'],
  [
    '/v1/audio/speech',
    { input: 'Hi', response_format: 'mp3' },
    'response_format',
  ],
  [
    '/v1/chat/completions',
    { model: 'local', messages: [{ role: 'user', content: 'Hi' }] },
    'Task',
  ],
  ['/dev/typed-speech', { text: ' ' }, 'text'],
])(
  '%s rejects an invalid request and names the cause',
  async (path, body, expectedCause) => {
    const response = await postJson(path, body);
    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toContain(expectedCause);
  },
);

test('answers a body that is not a JSON object in the error format of the protocol', async () => {
  const response = await postJson('/v1/chat/completions', 'plain text');
  expect((await response.json()).error.type).toBe('invalid_request_error');
});
