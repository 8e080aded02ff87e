import {
  buildAudioRequest,
  buildTextRequest,
  createDeferred,
  setUpAiHarness,
} from '../../support/aiHarness';
import {
  respondWithError,
  respondWithJson,
  respondWithText,
  respondWithTranscript,
} from '../../support/scriptedAiServer';

const harness = setUpAiHarness();

describe('correction', () => {
  const learnerText = 'I go to office yesterday.';
  const replyText = 'Oh, you went to the office? How was it?';
  const correction = {
    original: 'I go to office yesterday',
    suggestion: 'I went to the office yesterday',
    note: '지난 일은 went로 말해요.',
  };

  beforeEach(() => {
    harness.server.setResponders({
      reply: respondWithText(replyText),
      correction: respondWithJson({ correction }),
    });
  });

  test('follows replyEnd', async () => {
    const { events } = await harness.runTurn(buildTextRequest(learnerText));

    expect(events.slice(-2)).toEqual([
      { type: 'replyEnd' },
      { type: 'correction', correction },
    ]);
  });

  test('is requested for the spoken reply, in the interface language', async () => {
    await harness.runTurn(buildTextRequest(learnerText, { language: 'ko' }));

    expect(harness.server.getRequests('correction')).toMatchObject([
      { data: { noteLanguage: 'ko', learnerText, replyText } },
    ]);
  });

  test('is dropped if its original is not in the line', async () => {
    const { eventTypes } = await harness.runTurn(
      buildTextRequest('I stayed at home.'),
    );

    expect(eventTypes).not.toContain('correction');
  });

  test.each(['Um, uh, coffee.', '오늘 너무 피곤해요', 'Can you speak slowly?'])(
    'is not requested for %j',
    async text => {
      const { requestedTasks } = await harness.runTurn(buildTextRequest(text));

      expect(requestedTasks).not.toContain('correction');
    },
  );
});

describe('gloss', () => {
  const learnerText = "Yesterday I did 야근 so I'm sleepy";
  const respondWithGloss = respondWithJson({
    translations: [{ korean: '야근', english: 'overtime' }],
  });

  test('a mixed line keeps both scripts and its Korean is glossed', async () => {
    harness.server.setResponders({
      transcription: respondWithTranscript(learnerText),
      gloss: respondWithGloss,
    });
    const { events } = await harness.runTurn(buildAudioRequest());

    expect(events[0]).toEqual({ type: 'transcript', text: learnerText });
    expect(events).toContainEqual({ type: 'gloss', gloss: '야근 · overtime' });
  });

  test('does not delay the voice', async () => {
    const firstClip = createDeferred();
    harness.server.setResponders({
      gloss: async (response, request) => {
        await firstClip.promise;
        respondWithGloss(response, request);
      },
    });
    const { eventTypes } = await harness.runTurn(
      buildTextRequest(learnerText),
      firstClip.resolve,
    );

    expect(eventTypes).toContain('gloss');
  });

  test('is dropped when its request times out', async () => {
    harness.server.setResponders({ gloss: () => {} });

    expect(await harness.runTurn(buildTextRequest(learnerText))).toMatchObject({
      outcome: 'replied',
      eventTypes: ['audio', 'audio', 'replyEnd'],
    });
  });

  test.each([
    ['an English line', buildTextRequest('I worked late.')],
    [
      'glossEnabled: false',
      buildTextRequest(learnerText, { glossEnabled: false }),
    ],
  ])('is not requested for %s', async (_, request) => {
    expect((await harness.runTurn(request)).requestedTasks).not.toContain(
      'gloss',
    );
  });
});

test.each(['correction', 'gloss'])(
  'a rate-limited %s does not fail the turn',
  async task => {
    harness.server.setResponders({ [task]: respondWithError(429) });
    const { outcome, requestedTasks } = await harness.runTurn(
      buildTextRequest('I have 회식 yesterday.'),
    );

    expect(requestedTasks).toContain(task);
    expect(outcome).toBe('replied');
  },
);
