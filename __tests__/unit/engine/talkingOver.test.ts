import { startListeningSession } from '../../support/engine/sessionHarness';

const FIRST_SENTENCE = 'So you present on Monday.';
const SECOND_SENTENCE = 'Are you feeling ready for it yet?';
const WHOLE_REPLY = `${FIRST_SENTENCE} ${SECOND_SENTENCE}`;
const LEARNER_TEXT = 'I have a presentation';

/** Returns a harness whose companion has just started a two-sentence reply. */
async function startReply(route) {
  const harness = await startListeningSession({ route });
  harness.server.getReply = text => ({
    clauses:
      text === LEARNER_TEXT ? [FIRST_SENTENCE, SECOND_SENTENCE] : ['Got it.'],
  });
  await harness.speakText(LEARNER_TEXT);
  await harness.waitForReplyStart();
  return harness;
}

describe('on a headset', () => {
  let harness;
  beforeEach(async () => {
    harness = await startReply('headset');
  });

  test('the volume drops as soon as speech is detected', async () => {
    harness.startSpeaking('Not Monday, Friday');
    await harness.advanceTime(200);

    expect(harness.speaker.playedClips.at(-1).player.volume).toBeLessThan(0.3);
  });

  test('"Not Monday, Friday" one second in stops the reply and starts a whole new line', async () => {
    await harness.advanceTime(1000);
    await harness.speakText('Not Monday, Friday');
    await harness.advanceTime(4000);

    expect(harness.getLineTexts('user')).toEqual([
      LEARNER_TEXT,
      'Not Monday, Friday',
    ]);
    expect(harness.getLineTexts('companion').slice(1)).toEqual([
      'So you present',
      'Got it.',
    ]);
  });

  test.each(['mm-hm', 'Uh-huh.', 'Oh, I see.', '네', ''])(
    'the reply goes on at full volume after "%s"',
    async text => {
      await harness.advanceTime(1000);
      await harness.speakText(text);
      await harness.advanceTime(5000);

      expect(harness.speaker.playedClips.at(-1)).toMatchObject({
        text: SECOND_SENTENCE,
        player: { isComplete: true, volume: 1 },
      });
      expect(harness.getLineTexts('user')).toEqual([LEARNER_TEXT]);
    },
  );

  test('"yeah" after the question is answered', async () => {
    await harness.waitForReplyEnd();
    await harness.speakText('yeah');
    await harness.waitForReplyEnd();

    expect(harness.server.answeredTexts.at(-1)).toBe('yeah');
  });

  test('"yes" 700 ms before the end of the question is answered', async () => {
    await harness.advanceTime(2900);
    await harness.speakText('yes');
    await harness.advanceTime(4000);

    expect(harness.server.answeredTexts.at(-1)).toBe('yes');
  });

  test('unaddressed speech at the start of the reply does not erase the previous line', async () => {
    harness.server.getReply = text => ({
      notAddressed: text !== LEARNER_TEXT,
      clauses: ['Good luck!'],
    });
    await harness.speakText('Doors are closing');
    await harness.advanceTime(5000);

    expect(harness.getLineTexts('user')).toEqual([LEARNER_TEXT]);
    expect(harness.getLineTexts('companion').at(-1)).toBe('Good luck!');
  });

  test('"yeah" over the last word of the question keeps the whole reply', async () => {
    await harness.advanceTime(3350);
    await harness.speakText('yeah');
    await harness.advanceTime(4000);

    expect(harness.getLineTexts('companion').slice(1)).toEqual([
      WHOLE_REPLY,
      'Got it.',
    ]);
  });

  test('speech right at the start of the reply continues the previous line', async () => {
    await harness.speakText('for my new client');
    await harness.advanceTime(4000);

    expect(harness.getLineTexts('user')).toEqual([
      `${LEARNER_TEXT} for my new client`,
    ]);
    expect(harness.getLineTexts('companion').slice(1)).toEqual(['Got it.']);
  });

  test('cutting in after the first sentence leaves only that one in the prompt and the summary', async () => {
    await harness.advanceTime(1500);
    await harness.speakText('Actually it moved to Friday');
    await harness.advanceTime(20_000);
    harness.session.endSession();
    await harness.waitForSave();

    expect(
      harness.getSpeechRequests().at(-1).context.recentLines.at(-1).text,
    ).toBe(FIRST_SENTENCE);
    expect(harness.server.saveRequests[0].lines[2].text).toBe(FIRST_SENTENCE);
  });

  test('an echo 400 ms late gives no learner line, and the reply finishes', async () => {
    await harness.advanceTime(400);
    await harness.speakText(WHOLE_REPLY, 300);
    await harness.advanceTime(4000);

    expect(harness.getLineTexts('user')).toEqual([LEARNER_TEXT]);
    expect(harness.getLineTexts('companion').at(-1)).toBe(WHOLE_REPLY);
    expect(harness.speaker.playedClips.at(-1).player).toMatchObject({
      isComplete: true,
      volume: 1,
    });
  });

  test('after an echo, later replies block input as on a loudspeaker', async () => {
    await harness.speakText(WHOLE_REPLY, 300);
    await harness.advanceTime(1500);
    await harness.speakText(LEARNER_TEXT);
    await harness.waitForReplyStart();
    const requestCount = harness.getSpeechRequests().length;
    await harness.speakText(WHOLE_REPLY, 300);

    expect(harness.getSpeechRequests()).toHaveLength(requestCount);
  });

  test('repeating the reply after it ends is a real turn', async () => {
    await harness.waitForReplyEnd();
    await harness.speakText(FIRST_SENTENCE);
    await harness.waitForReplyEnd();

    expect(harness.getLineTexts('user')).toEqual([
      LEARNER_TEXT,
      FIRST_SENTENCE,
    ]);
  });
});

describe.each(['loudspeaker', 'car'])('on the %s route', route => {
  let harness;
  beforeEach(async () => {
    harness = await startReply(route);
  });

  test('speech during the reply is not sent', async () => {
    await harness.speakText('Not Monday, Friday');
    await harness.advanceTime(5000);

    expect(harness.getSpeechRequests()).toHaveLength(1);
  });

  test('input is blocked for 250 ms after the reply', async () => {
    await harness.waitForReplyEnd();
    await harness.speakText('yet', 190);
    await harness.advanceTime(200);
    await harness.speakText('Almost ready');
    await harness.waitForReplyEnd();

    expect(harness.getLineTexts('user')).toEqual([
      LEARNER_TEXT,
      'Almost ready',
    ]);
  });

  test('a tap on the orb stops the reply and keeps the played words', async () => {
    await harness.advanceTime(650);
    harness.session.interruptReply();

    expect(harness.speaker.playedClips.at(-1).player.isPlaying).toBe(false);
    expect(harness.getLineTexts('companion').at(-1)).toBe('So you');
  });
});
