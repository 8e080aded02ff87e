import { startListeningSession } from '../../support/engine/sessionHarness';

const CORRECTION = {
  original: 'I go to office yesterday',
  suggestion: 'I went to the office yesterday',
  note: 'It already happened.',
};
const MIXED_TEXT = "Yesterday I did 야근 so I'm sleepy";

let harness;
beforeEach(async () => {
  harness = await startListeningSession();
});

async function completeTurn(text, reply) {
  harness.server.getReply = () => ({
    clauses: ['Oh, was it a long day?'],
    ...reply,
  });
  await harness.speakText(text);
  await harness.waitForReplyEnd();
}

test('a correction is attached to the companion line', async () => {
  await completeTurn(CORRECTION.original, { correction: CORRECTION });

  expect(harness.getSnapshot().lines.at(-1)).toMatchObject({
    speaker: 'companion',
    correction: CORRECTION,
  });
});

test('corrections are saved with the transcript', async () => {
  await completeTurn(CORRECTION.original, { correction: CORRECTION });
  harness.session.setMuted(true);
  await harness.advanceTime(20_000);
  harness.session.endSession();
  await harness.waitForSave();

  expect(harness.server.saveRequests[0].corrections).toEqual([CORRECTION]);
});

test('a mixed line keeps both scripts and shows its gloss', async () => {
  await completeTurn(MIXED_TEXT, { gloss: '야근 · overtime' });

  expect(harness.getSnapshot().lines[1]).toMatchObject({
    text: MIXED_TEXT,
    lang: 'mixed',
    gloss: '야근 · overtime',
  });
});

test('a gloss that takes over 3 s is dropped', async () => {
  harness.server.annotationDelayMs = 2500;
  await completeTurn(MIXED_TEXT, { gloss: '야근 · overtime' });
  await harness.advanceTime(3000);

  expect(harness.getSnapshot().lines[1].gloss).toBeUndefined();
});

test('the slower intent applies to later turns', async () => {
  await completeTurn('Slower please', { intent: 'slower' });
  await completeTurn('Thank you');

  const flags = harness
    .getSpeechRequests()
    .map(request => request.context.slowSpeech);
  expect([flags[0], flags.at(-1)]).toEqual([false, true]);
});

test('the goodbye intent ends the session after the reply has played', async () => {
  await completeTurn('Goodbye', { intent: 'goodbye' });

  expect(harness.speaker.playedClips.at(-1).player.isComplete).toBe(true);
  expect(harness.getSnapshot().endReason).toBe('goodbye');
});

test('speech over the goodbye does not keep the session open', async () => {
  harness.server.getReply = () => ({
    clauses: ['Bye, have a lovely evening at home!'],
    intent: 'goodbye',
  });
  await harness.speakText('Goodbye');
  await harness.waitForReplyStart();
  await harness.speakText('You too, thanks');
  await harness.advanceTime(2000);

  expect(harness.getSnapshot().endReason).toBe('goodbye');
});

test('a clip whose end is never reported does not block the conversation', async () => {
  const { loadClip } = harness.speaker;
  harness.speaker.loadClip = async clip => ({
    ...(await loadClip(clip)),
    play: () => new Promise(() => {}),
  });
  await completeTurn('I like coffee');

  expect(harness.getSnapshot()).toMatchObject({
    state: 'live',
    activity: 'listening',
  });
});

test('a clip that cannot be decoded is left out of the line', async () => {
  const { loadClip } = harness.speaker;
  harness.speaker.loadClip = clip =>
    clip.text === 'Nice.'
      ? Promise.reject(new Error('invalid WAV'))
      : loadClip(clip);
  await completeTurn('I like coffee', { clauses: ['Nice.', 'Hot or iced?'] });

  expect(harness.getLineTexts('companion').at(-1)).toBe('Hot or iced?');
});

describe('a slow reply', () => {
  const isStillThinking = ({ notice }) => notice === 'stillThinking';
  beforeEach(() => {
    harness.server.replyDelayMs = 7000;
  });

  test('shows "Still thinking…" with one cue, until it plays', async () => {
    await harness.speakText('I like coffee');
    await harness.waitUntil(isStillThinking);
    await harness.waitForReplyStart();

    expect(harness.speaker.playedCues).toEqual(['thinking']);
    expect(harness.getSnapshot().notice).toBeNull();
  });

  test('counts its 4 s from the end-of-turn timeout', async () => {
    await harness.speakText('I went to the');

    expect(await harness.waitUntil(isStillThinking)).toBeGreaterThan(6500);
  });
});

test('the end of a reply keeps the identity of the unchanged lines', async () => {
  await harness.speakText('I like coffee');
  await harness.waitForReplyStart();
  const { lines } = harness.getSnapshot();
  await harness.waitForReplyEnd();

  expect(harness.getSnapshot().lines).toBe(lines);
});
