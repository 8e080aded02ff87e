import {
  createHarness,
  startListeningSession,
} from '../../support/engine/sessionHarness';

let harness;
beforeEach(async () => {
  harness = await startListeningSession();
});

async function emitEvent(type, fields) {
  harness.audioSession.emitEvent({ type, ...fields });
  await harness.advanceTime(0);
}

const disconnectHeadset = () =>
  emitEvent('routeChanged', { route: 'loudspeaker' });

test('an interruption stops the timer until it ends', async () => {
  await emitEvent('interruptionBegan');
  await harness.advanceTime(8000);
  await emitEvent('interruptionEnded');
  await harness.advanceTime(1500);

  expect(harness.getSnapshot()).toMatchObject({
    state: 'live',
    pauseReason: null,
    elapsedSec: 3,
  });
});

test('speech during a pause is not sent', async () => {
  await emitEvent('interruptionBegan');
  await harness.speakText('Hello, who is calling');
  await emitEvent('interruptionEnded');
  await harness.advanceTime(2000);

  expect(harness.getSpeechRequests()).toEqual([]);
});

test('a reply that arrives during a pause plays after it', async () => {
  await harness.speakText('I like coffee');
  await harness.advanceTime(300);
  await emitEvent('interruptionBegan');
  await harness.advanceTime(15_000);
  expect(harness.getPlayedTexts()).toHaveLength(1);

  await emitEvent('interruptionEnded');
  await harness.waitForReplyStart();
  expect(harness.getSpeechRequests()).toHaveLength(1);
});

test('a pause in mid-sentence restarts the end-of-turn timeout', async () => {
  await harness.speakText('Yesterday I went to the');
  await emitEvent('interruptionBegan');
  await harness.advanceTime(8000);
  await emitEvent('interruptionEnded');

  expect(await harness.waitForReplyStart()).toBeGreaterThan(2500);
});

test('an interrupted clip is repeated, and its line holds it once', async () => {
  harness.server.getReply = () => ({ clauses: ['Nice.', 'Hot or iced?'] });
  await harness.speakText('I like coffee');
  await harness.waitForReplyStart();
  await harness.advanceTime(600);
  await emitEvent('interruptionBegan');
  await emitEvent('interruptionEnded');
  await harness.waitForReplyEnd();

  expect(harness.getPlayedTexts().slice(1)).toEqual([
    'Nice.',
    'Hot or iced?',
    'Hot or iced?',
  ]);
  expect(harness.getLineTexts('companion').at(-1)).toBe('Nice. Hot or iced?');
});

test('a disconnected headset silences the reply and plays the pause cue', async () => {
  await harness.speakText('I like coffee');
  await harness.waitForReplyStart();
  await disconnectHeadset();

  expect(harness.speaker.playedClips.at(-1).player.isPlaying).toBe(false);
  expect(harness.speaker.playedCues).toEqual(['pause']);
});

test('a reconnected headset ends the pause without restarting capture', async () => {
  await disconnectHeadset();
  await emitEvent('routeChanged', { route: 'headset' });

  expect(harness.getSnapshot().pauseReason).toBeNull();
  expect(harness.microphone.startCount).toBe(1);
});

test('a tap resumes on the loudspeaker', async () => {
  await disconnectHeadset();
  harness.session.resumeSession();

  expect(harness.getSnapshot().pauseReason).toBeNull();
});

test('a tap during a call leaves the session paused', async () => {
  await emitEvent('interruptionBegan');
  harness.audioSession.refusesReactivation = true;
  harness.session.resumeSession();
  await harness.advanceTime(1000);

  expect(harness.getSnapshot()).toMatchObject({
    state: 'live',
    pauseReason: 'interruption',
  });
});

test('a headset that disconnects during a call keeps the session paused afterwards', async () => {
  await emitEvent('interruptionBegan');
  await disconnectHeadset();
  await emitEvent('interruptionEnded');

  expect(harness.getSnapshot().pauseReason).toBe('headsetDisconnected');
});

test('a second interruption during reactivation keeps the session paused', async () => {
  await emitEvent('interruptionBegan');
  harness.audioSession.emitEvent({ type: 'interruptionEnded' });
  await emitEvent('interruptionBegan');

  expect(harness.getSnapshot().pauseReason).toBe('interruption');
});

test('an interruption during the countdown holds the opener', async () => {
  harness = createHarness();
  harness.tapStart();
  await emitEvent('interruptionBegan');
  await harness.advanceTime(6000);
  expect(harness.getPlayedTexts()).toEqual([]);

  await emitEvent('interruptionEnded');
  await harness.waitForReplyEnd();
  expect(harness.getPlayedTexts()).toHaveLength(1);
});

test('the notification toggles mute and shows it', async () => {
  await emitEvent('muteToggleRequested');

  expect(harness.getSnapshot().muted).toBe(true);
  expect(harness.audioSession.status).toEqual({ muted: true, paused: false });
});

test.each(['stalled', 'zeros'])(
  'capture restarts when the microphone is %s',
  async fault => {
    harness.microphone.fault = fault;
    await harness.waitUntil(() => harness.microphone.startCount === 2);
    harness.microphone.fault = null;
    await harness.speakText('I like coffee');
    await harness.waitForReplyEnd();

    expect(harness.getLineTexts('user')).toEqual(['I like coffee']);
  },
);

test('zeros from a noise gate do not end the session before the silence prompts', async () => {
  harness.microphone.fault = 'zeros';
  await harness.advanceTime(30_000);

  expect(harness.getSnapshot().state).toBe('live');
});
