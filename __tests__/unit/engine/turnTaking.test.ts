import {
  MAX_DISCARDED_REPLY_COUNT,
  MAX_RESENT_AUDIO_MS,
} from '../../../app/engine/turns/turnConfig';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';
import { decodeSpeech } from '../../../functions/src/ai/speechDecoding';
import { MAX_LINE_LENGTH } from '../../../contract/limits';
import { voiceTurnRequestSchema } from '../../../contract/turn';
import { startListeningSession } from '../../support/engine/sessionHarness';

let harness;
beforeEach(async () => {
  harness = await startListeningSession();
});

function getReplyCount() {
  return harness.getPlayedTexts().length - 1;
}

async function speakWithPauses(phrases, pauseMs) {
  for (const phrase of phrases) {
    await harness.speakText(phrase);
    await harness.advanceTime(pauseMs);
  }
}

test('a finished sentence is answered from its first call', async () => {
  await harness.speakText('I had noodles for lunch.');
  await harness.waitForReplyEnd();

  expect(harness.getLineTexts('user')).toEqual(['I had noodles for lunch.']);
  expect(harness.getSpeechRequests()).toHaveLength(1);
  expect(getReplyCount()).toBe(1);
});

test('a pause of 1.5 s after "to the." gives one line and one reply', async () => {
  await harness.speakText('On Saturday I went to the.');
  await harness.advanceTime(1500);
  await harness.speakText('museum');
  await harness.waitForReplyEnd();

  expect(harness.getLineTexts('user')).toEqual([
    'On Saturday I went to the. museum',
  ]);
  expect(harness.server.answeredTexts).toHaveLength(1);
});

test('a sentence that trails off is answered after the timeout, from its text alone', async () => {
  await harness.speakText('I went to the');
  const silenceMs = await harness.waitForReplyStart();

  expect(silenceMs).toBeGreaterThanOrEqual(2500);
  expect(silenceMs).toBeLessThanOrEqual(3200);
  expect(harness.getSpeechRequests().at(-1)).toMatchObject({
    precedingText: 'I went to the',
    audio: null,
    replyMode: 'always',
  });
});

test.each(['Wait', '잠깐만'])(
  '"%s" extends the timeout to 10 s',
  async text => {
    await harness.speakText(text);

    expect(await harness.waitForReplyStart()).toBeGreaterThanOrEqual(9900);
  },
);

test('a reply is discarded if the learner goes on before it plays', async () => {
  harness.server.getReply = text => ({ clauses: [`About ${text}`] });
  await speakWithPauses(['I like coffee', 'and green tea'], 600);
  await harness.waitForReplyEnd();

  expect(harness.getPlayedTexts().slice(1)).toEqual([
    'About I like coffee and green tea',
  ]);
});

test('a turn stops speculating after it has discarded replies', async () => {
  await speakWithPauses(Array(8).fill('I like coffee'), 400);
  await harness.waitForReplyEnd();

  expect(harness.server.answeredTexts).toHaveLength(
    MAX_DISCARDED_REPLY_COUNT + 1,
  );
  expect(getReplyCount()).toBe(1);
});

test('a 170 ms "No" is answered', async () => {
  await harness.speakText('No', 170);
  await harness.waitForReplyEnd();

  expect(harness.getLineTexts('user')).toEqual(['No']);
});

test('a 30 ms click is not sent', async () => {
  await harness.speakText('click', 30);
  await harness.advanceTime(3000);

  expect(harness.getSpeechRequests()).toEqual([]);
});

test('a sound with an empty transcript gets no line and no reply', async () => {
  await harness.speakText('', 600);
  await harness.advanceTime(4000);

  expect(harness.getLineTexts('user')).toEqual([]);
  expect(getReplyCount()).toBe(0);
});

test('speech that is not addressed to the companion leaves no line', async () => {
  harness.server.getReply = () => ({ notAddressed: true });
  await harness.speakText('Turn left in 300 meters');
  await harness.advanceTime(4000);

  expect(harness.getLineTexts('user')).toEqual([]);
  expect(harness.getSnapshot().activity).toBe('listening');
});

test('an empty transcript of resent audio does not erase the words already heard', async () => {
  await harness.speakText('I went to the');
  await harness.advanceTime(1000);
  harness.codec.transcribeSpeech = () => '';
  await harness.speakText('', 300);
  await harness.waitForReplyEnd();

  expect(harness.server.answeredTexts).toEqual(['I went to the']);
});

describe('a long turn', () => {
  const phrases = Array.from(
    { length: 20 },
    (_, index) => `then we saw item ${index} and`,
  );

  function getLongestAudioSec() {
    const requests = harness
      .getSpeechRequests()
      .filter(request => request.audio);
    return (
      Math.max(...requests.map(({ audio }) => decodeSpeech(audio).length)) /
      SAMPLE_RATE_HZ
    );
  }

  test('sends older speech as text', async () => {
    await speakWithPauses(phrases, 400);
    await harness.waitForReplyEnd();

    expect(harness.server.answeredTexts).toEqual([phrases.join(' ')]);
    expect(getLongestAudioSec()).toBeLessThanOrEqual(
      MAX_RESENT_AUDIO_MS / 1000,
    );
  });

  test('keeps every word when transcripts arrive after the next pause', async () => {
    harness.server.transcriptDelayMs = 3000;
    await speakWithPauses(phrases, 300);
    await harness.waitForReplyEnd();

    expect(harness.getLineTexts('user')).toEqual([phrases.join(' ')]);
    expect(getLongestAudioSec()).toBeLessThanOrEqual(
      MAX_RESENT_AUDIO_MS / 1000,
    );
  });

  test('is sent in segments when 90 s pass without a pause', async () => {
    const text = Array.from({ length: 90 }, (_, index) => `word${index}`).join(
      ' ',
    );
    await harness.speakText(text, 1000);
    await harness.waitForReplyEnd();

    expect(new Set(harness.getLineTexts('user')[0].split(' ')).size).toBe(90);
    expect(getLongestAudioSec()).toBeLessThanOrEqual(30);
  });

  test('continues on a new line before it reaches the line limit', async () => {
    const longPhrases = phrases.map(phrase => `${'x'.repeat(900)} ${phrase}`);
    await speakWithPauses(longPhrases, 600);
    await harness.waitForReplyEnd();

    const texts = harness.getLineTexts('user');
    expect(texts.join(' ')).toBe(longPhrases.join(' '));
    expect(Math.max(...texts.map(text => text.length))).toBeLessThan(
      MAX_LINE_LENGTH,
    );
    harness
      .getSpeechRequests()
      .forEach(request => voiceTurnRequestSchema.parse(request));
  });
});

test('a learner who went on after a long pause gets a longer timeout', async () => {
  await speakWithPauses(['I like coffee'], 600);
  await speakWithPauses(['I like green tea'], 900);

  expect(harness.server.answeredTexts).toEqual(['I like coffee']);
});
