import { OPENER_TEXT } from '../../support/engine/fakeSessionApi';
import {
  createHarness,
  startListeningSession,
} from '../../support/engine/sessionHarness';

test('the Start tap begins the opener, the warmup, capture and locked-screen mode', async () => {
  const harness = createHarness();
  harness.tapStart();
  await harness.advanceTime(0);

  expect(harness.server.startRequests).toHaveLength(1);
  expect(harness.server.turnRequests).toEqual([{ kind: 'warmup' }]);
  expect(harness.microphone.isCapturing).toBe(true);
  expect(harness.audioSession.isActive).toBe(true);
});

test('the countdown shows 3, 2 and 1', async () => {
  const harness = createHarness();
  harness.tapStart();
  const shownValues = [];
  for (let second = 0; second < 3; second++) {
    shownValues.push(harness.getSnapshot().countdownSec);
    await harness.advanceTime(1000);
  }

  expect(shownValues).toEqual([3, 2, 1]);
});

test('the opener plays when the countdown ends', async () => {
  const harness = await startListeningSession();

  expect(harness.speaker.playedClips).toMatchObject([
    { text: OPENER_TEXT, startedAtMs: 3000 },
  ]);
});

test('a late opener plays on arrival, and the wait is not counted', async () => {
  const harness = createHarness();
  harness.server.startDelayMs = 6000;
  harness.tapStart();
  await harness.waitForReplyStart();

  expect(harness.speaker.playedClips[0].startedAtMs).toBe(6000);
  expect(harness.getSnapshot().elapsedSec).toBe(0);
});

test('an opener that cannot be played ends the session and counts as unheard', async () => {
  const harness = createHarness();
  harness.speaker.loadClip = () => Promise.reject(new Error('invalid WAV'));
  harness.tapStart();
  await harness.waitForSave();

  expect(harness.getSnapshot().endReason).toBe('serviceUnavailable');
  expect(harness.server.saveRequests[0].openerHeard).toBe(false);
});

test('speech during the countdown is not sent', async () => {
  const harness = createHarness();
  harness.tapStart();
  await harness.speakText('testing one two');
  await harness.waitForReplyEnd();

  expect(harness.getSpeechRequests()).toEqual([]);
});

test('a failed startSession is retried with the same session id', async () => {
  const harness = createHarness();
  harness.server.failures.start.push('aiUnavailable');
  harness.tapStart();
  await harness.waitForReplyStart();

  const { sessionId } = harness.getSnapshot();
  expect(harness.server.startRequests).toMatchObject([
    { sessionId },
    { sessionId },
  ]);
});

test('an unsaved session is saved before the next opener is requested', async () => {
  const harness = await startListeningSession();
  harness.server.failures.save.push('aiUnavailable');
  harness.session.endSession();
  await harness.waitForSave();

  harness.tapStart();
  await harness.advanceTime(harness.server.saveDelayMs - 1);
  expect(harness.server.saveRequests).toHaveLength(2);
  expect(harness.server.startRequests).toHaveLength(1);

  await harness.advanceTime(1);
  expect(harness.server.startRequests).toHaveLength(2);
});

test('a session that is still saving does not deactivate the next one', async () => {
  const harness = await startListeningSession();
  harness.server.saveDelayMs = 8000;
  harness.session.endSession();
  await harness.advanceTime(100);

  harness.tapStart();
  await harness.advanceTime(9000);

  expect(harness.getSnapshot().state).toBe('live');
  expect(harness.audioSession).toMatchObject({
    isActive: true,
    holdsAudio: true,
  });
});

test('End during the countdown saves after startSession, with the opener unheard', async () => {
  const harness = createHarness();
  harness.tapStart();
  await harness.advanceTime(100);
  harness.session.endSession();
  await harness.advanceTime(100);
  expect(harness.server.saveRequests).toEqual([]);

  await harness.waitForSave();
  expect(harness.server.saveRequests).toMatchObject([
    { durationSec: 0, openerHeard: false },
  ]);
  expect(harness.getPlayedTexts()).toEqual([]);
});
