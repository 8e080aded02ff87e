import { CALLABLES } from '../../../contract/callables';
import { MAX_SESSION_SEC } from '../../../contract/limits';
import {
  createHarness,
  startListeningSession,
} from '../../support/engine/sessionHarness';

function emitEvents(harness, ...types) {
  types.forEach(type => harness.audioSession.emitEvent({ type }));
}

function getHeldResources({ microphone, audioSession, speaker, connectivity }) {
  return {
    isCapturing: microphone.isCapturing,
    isAudioSessionActive: audioSession.isActive,
    playerCount: speaker.loadedPlayers.size,
    listenerCount: connectivity.listeners.size,
  };
}

const NO_RESOURCES = {
  isCapturing: false,
  isAudioSessionActive: false,
  playerCount: 0,
  listenerCount: 0,
};

test.each([
  ['the End button', 'endRequested', harness => harness.session.endSession()],
  [
    'the End notification action',
    'endRequested',
    harness => emitEvents(harness, 'endRequested'),
  ],
  [
    'imminent suspension',
    'suspended',
    harness => emitEvents(harness, 'suspensionImminent'),
  ],
  [
    'a 2-minute pause',
    'pauseTimeout',
    harness => emitEvents(harness, 'interruptionBegan'),
  ],
  [
    'network loss',
    'networkLost',
    harness => harness.connectivity.setOnline(false),
  ],
  [
    'a stalled microphone',
    'microphoneFailed',
    harness => (harness.microphone.fault = 'stalled'),
  ],
  [
    'an all-zero microphone',
    'microphoneFailed',
    harness => (harness.microphone.fault = 'zeros'),
  ],
  [
    'a refused reactivation',
    'microphoneFailed',
    harness => {
      harness.audioSession.refusesReactivation = true;
      emitEvents(harness, 'interruptionBegan', 'interruptionEnded');
    },
  ],
])(
  '%s ends as %s, with a cue, one save and every resource released',
  async (_cause, endReason, trigger) => {
    const harness = await startListeningSession();
    await harness.speakText('I like coffee');
    await harness.waitForReplyStart();
    trigger(harness);
    await harness.advanceTime(125_000);

    expect(harness.getSnapshot().endReason).toBe(endReason);
    expect(harness.speaker.playedCues.at(-1)).toBe('end');
    expect(harness.server.saveRequests).toHaveLength(1);
    expect(getHeldResources(harness)).toEqual(NO_RESOURCES);
  },
);

test.each([
  [
    'audioSession.activate',
    (ports, reject) => (ports.audioSession.activate = reject),
  ],
  [
    'microphone.startCapture',
    (ports, reject) => (ports.microphone.startCapture = reject),
  ],
  ['loadVadModel', (ports, reject) => (ports.loadVadModel = reject)],
])(
  'a rejected %s ends the session and releases every resource',
  async (_name, replaceMethod) => {
    const harness = createHarness();
    replaceMethod(harness.ports, () =>
      Promise.reject(new Error('unavailable')),
    );
    harness.tapStart();
    await harness.advanceTime(5000);

    expect(harness.getSnapshot().endReason).toBe('microphoneFailed');
    expect(getHeldResources(harness)).toEqual(NO_RESOURCES);
  },
);

test('the audio is released during the save, and locked-screen mode after it', async () => {
  const harness = await startListeningSession();
  harness.server.saveDelayMs = 5000;
  harness.session.endSession();
  await harness.advanceTime(2000);
  expect(harness.audioSession).toMatchObject({
    holdsAudio: false,
    isActive: true,
  });

  await harness.waitForSave();
  expect(harness.audioSession.isActive).toBe(false);
});

test('a session ends at 60 minutes with a valid save request', async () => {
  const harness = await startListeningSession();
  while (harness.getSnapshot().state === 'live') {
    await harness.speakText('I walked along the river with my friend');
    await harness.advanceTime(25_000);
  }

  expect(harness.getSnapshot().endReason).toBe('maxDuration');
  const request = CALLABLES.saveSummary.request.parse(
    harness.server.saveRequests[0],
  );
  expect(request.durationSec).toBe(MAX_SESSION_SEC);
});

describe('the transcript', () => {
  const TEXT = 'I adopted a kitten';
  let harness;
  beforeEach(async () => {
    harness = await startListeningSession();
    await harness.speakText(TEXT);
    await harness.waitForReplyEnd();
  });

  const getStoredText = () => [...harness.storage.items.values()].join();

  test('is written to the phone as each line appears', () => {
    expect(getStoredText()).toContain(TEXT);
  });

  test('is not sent for a session under 20 s', async () => {
    harness.session.endSession();
    await harness.waitForSave();

    expect(harness.server.saveRequests).toMatchObject([
      { lines: [], openerHeard: true },
    ]);
  });

  test('includes a sentence that End cuts off', async () => {
    await harness.advanceTime(20_000);
    await harness.speakText('My interview is tomorrow');
    harness.session.endSession();
    await harness.waitForSave();

    expect(harness.server.saveRequests[0].lines.at(-1).text).toBe(
      'My interview is tomorrow',
    );
  });

  test('is removed from storage and the snapshot once the summary is saved', async () => {
    await harness.advanceTime(20_000);
    harness.session.endSession();
    await harness.advanceTime(15_000);

    expect(harness.getSnapshot()).toMatchObject({
      state: 'summarized',
      lines: [],
    });
    expect(harness.storage.items.size).toBe(0);
  });

  test('stays on the phone when the save fails', async () => {
    harness.server.failures.save.push('aiUnavailable');
    harness.session.endSession();
    await harness.waitForSave();

    expect(harness.getSnapshot().state).toBe('failed');
    expect(getStoredText()).toContain(TEXT);
  });

  test('is saved at the next launch if the app was killed', async () => {
    await harness.advanceTime(30_000);
    const relaunched = createHarness({ storage: harness.storage });
    void relaunched.outbox.saveQueuedSessions();
    await relaunched.advanceTime(1000);

    const [request] = relaunched.server.saveRequests;
    expect(request.lines[1].text).toBe(TEXT);
    expect(
      harness.getSnapshot().elapsedSec - request.durationSec,
    ).toBeLessThanOrEqual(5);
    expect(harness.storage.items.size).toBe(0);
  });
});
