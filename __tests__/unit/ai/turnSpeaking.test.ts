import { once } from 'node:events';
import {
  buildTextRequest,
  buildTurnContext,
  createDeferred,
  setUpAiHarness,
} from '../../support/aiHarness';
import {
  DEFAULT_RESPONDERS,
  respondWithError,
  respondWithText,
  writeChatChunk,
} from '../../support/scriptedAiServer';

const harness = setUpAiHarness();
const request = buildTextRequest('Hello.');

describe('streaming', () => {
  test.each([
    [['Oh, you *', '*went** hiking? 😊'], 'Oh, you went hiking?'],
    [['So Mr.', ' Han ran 3.', '5 km?'], 'So Mr. Han ran 3.5 km?'],
    [['<thi', 'nk>wrong tense</th', 'ink>You went there?'], 'You went there?'],
  ])('%j is spoken and shown as one clip', async (chunks, expected) => {
    harness.server.setResponders({ reply: respondWithText(...chunks) });
    const { clips } = await harness.runTurn(request);

    expect(clips).toMatchObject([{ text: expected }]);
    expect(harness.server.getRequests('speech')).toMatchObject([
      { body: { input: expected } },
    ]);
  });

  test('the first clip is sent before the model produces another token', async () => {
    const firstClip = createDeferred();
    harness.server.setResponders({
      reply: async (response, chatRequest) => {
        writeChatChunk(response, { content: 'That sounds fun.' });
        await firstClip.promise;
        respondWithText(' Who came?')(response, chatRequest);
      },
    });

    const { spokenText } = await harness.runTurn(request, firstClip.resolve);
    expect(spokenText).toBe('That sounds fun. Who came?');
  });

  test('clauses are synthesized in parallel and sent in order', async () => {
    const secondClip = createDeferred();
    harness.server.setResponders({
      reply: respondWithText('First one. Second one.'),
      speech: async (response, speechRequest) => {
        if (speechRequest.body.input === 'First one.') {
          await secondClip.promise;
        }
        DEFAULT_RESPONDERS.speech(
          response.on('close', secondClip.resolve),
          speechRequest,
        );
      },
    });

    expect((await harness.runTurn(request)).spokenText).toBe(
      'First one. Second one.',
    );
  });

  test('a second question cancels the stream and is not synthesized', async () => {
    let streamClosed;
    harness.server.setResponders({
      reply: response => {
        streamClosed = once(response, 'close');
        writeChatChunk(response, { content: 'Who came? What did you eat?' });
      },
    });

    expect(await harness.runTurn(request)).toMatchObject({
      outcome: 'replied',
      requestedTasks: ['reply', 'speech'],
    });
    await streamClosed;
  });

  test('a silence gets the either-or question', async () => {
    expect(
      await harness.runTurn({ kind: 'silence', context: buildTurnContext() }),
    ).toMatchObject({
      outcome: 'replied',
      eventTypes: ['audio', 'replyEnd'],
      requestedTasks: ['silence', 'speech'],
    });
  });
});

describe('failures', () => {
  test('a truncated stream delivers its complete clauses and then fails', async () => {
    harness.server.setResponders({
      reply: response => {
        writeChatChunk(response, { content: 'That sounds fun. Did you' });
        response.end();
      },
    });

    expect(await harness.runTurn(request)).toMatchObject({
      outcome: 'aiUnavailable',
      eventTypes: ['audio'],
      spokenText: 'That sounds fun.',
    });
  });

  test('no clip follows a clause that could not be synthesized', async () => {
    harness.server.setResponders({
      reply: respondWithText('First one. Second one.'),
      speech: (response, speechRequest) =>
        speechRequest.body.input === 'First one.'
          ? respondWithError(429)(response, speechRequest)
          : DEFAULT_RESPONDERS.speech(response, speechRequest),
    });

    expect(await harness.runTurn(request)).toMatchObject({
      outcome: 'aiRateLimited',
      events: [],
    });
  });

  test.each(['', '😊', '<think>Hmm.</think>', '안녕하세요!'])(
    'output %j is aiUnavailable',
    async output => {
      harness.server.setResponders({ reply: respondWithText(output) });

      expect(await harness.runTurn(request)).toMatchObject({
        outcome: 'aiUnavailable',
        events: [],
      });
    },
  );
});

describe('intents', () => {
  test.each([
    ['Bye, Doran!', 'goodbye'],
    ['천천히', 'slower'],
  ])('%j sends %s before the audio', async (text, intent) => {
    const { events } = await harness.runTurn(buildTextRequest(text));

    expect(events[0]).toEqual({ type: 'intent', intent });
  });

  test('the model cannot end a session', async () => {
    harness.server.setResponders({ reply: respondWithText('Goodbye!') });
    const { eventTypes } = await harness.runTurn(
      buildTextRequest('I said bye to my boss.'),
    );

    expect(eventTypes).toEqual(['audio', 'replyEnd']);
  });

  test('a request to repeat reaches the model as its intent', async () => {
    await harness.runTurn(buildTextRequest('무슨 뜻이에요?'));

    expect(harness.server.getRequests('reply')[0].data.intent).toBe('repeat');
  });
});

describe('speaking rate', () => {
  async function getClipDurationMs(
    ...args: Parameters<typeof buildTextRequest>
  ) {
    return (await harness.runTurn(buildTextRequest(...args))).clips[0]
      .durationMs;
  }

  test('a beginner hears slower speech than an advanced learner', async () => {
    expect(
      await getClipDurationMs('Hi.', { level: 'beginner' }),
    ).toBeGreaterThan(await getClipDurationMs('Hi.', { level: 'advanced' }));
  });

  test('"Slower" slows its own reply', async () => {
    expect(await getClipDurationMs('Slower.')).toBeGreaterThan(
      await getClipDurationMs('Hi.'),
    );
  });

  test('slowSpeech keeps that rate for later replies', async () => {
    expect(await getClipDurationMs('Hi.', { slowSpeech: true })).toBe(
      await getClipDurationMs('Slower.'),
    );
  });
});

test.each([
  ['omits it', respondWithText("I'm so sorry.")],
  ['gives it', respondWithText("I'm so sorry. Please call 109.")],
  ['declines to answer', respondWithText('NOREPLY')],
  ['is blocked', respondWithError(400, { code: 'content_filter' })],
])(
  'talk of self-harm gets care and the 109 line once when the model %s',
  async (_, reply) => {
    harness.server.setResponders({ reply });
    const { outcome, spokenText } = await harness.runTurn(
      buildTextRequest('These days I want to die.'),
    );

    expect(outcome).toBe('replied');
    expect(spokenText.match(/sorry|109/g)).toEqual(['sorry', '109']);
  },
);
