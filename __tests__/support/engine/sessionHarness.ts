/** Runs the real engine on a virtual clock, with fake ports. */
import { startSession } from '../../../app/engine/session';
import { createSessionOutbox } from '../../../app/engine/sessionOutbox';
import { createLocalStore } from '../../../app/services/localStoreService';
import { convertSamplesToMs } from '../../../contract/audio';
import { createVirtualClock } from '../../../dev/virtualClock';
import {
  createFakeAudioSession,
  createFakeConnectivity,
  createFakeMicrophone,
  createFakeSpeaker,
  createFakeStorage,
} from './fakeDevice';
import { createFakeSessionApi } from './fakeSessionApi';
import { createFakeSpeechCodec, fakeVadModel } from './fakeSpeech';

const POLL_INTERVAL_MS = 16;

export const SESSION_OPTIONS = {
  timezone: 'Asia/Seoul',
  language: 'en',
  glossEnabled: true,
  nudgeTopic: null,
  notificationLabels: {},
};

export function createHarness({
  route = 'headset',
  storage = createFakeStorage(),
} = {}) {
  const clock = createVirtualClock(Date.UTC(2027, 2, 9));
  const codec = createFakeSpeechCodec();
  const connectivity = createFakeConnectivity();
  const { api, server } = createFakeSessionApi({ clock, codec, connectivity });
  const ports = {
    clock,
    api,
    connectivity,
    microphone: createFakeMicrophone(clock),
    speaker: createFakeSpeaker(clock),
    audioSession: createFakeAudioSession(route),
    loadVadModel: async () => fakeVadModel,
    outbox: createSessionOutbox({
      store: createLocalStore(storage, 'uid-1'),
      api,
    }),
  };

  const harness = {
    ...ports,
    ports,
    codec,
    server,
    storage,
    session: null,
    advanceTime: clock.advanceTime,
    getSnapshot: () => harness.session.getSnapshot(),
    getLineTexts: speaker =>
      harness
        .getSnapshot()
        .lines.filter(line => line.speaker === speaker)
        .map(line => line.text),
    getPlayedTexts: () => ports.speaker.playedClips.map(clip => clip.text),
    getSpeechRequests: () =>
      server.turnRequests.filter(request => request.kind === 'speech'),

    tapStart: () => {
      harness.session = startSession(ports, SESSION_OPTIONS);
    },
    /** Starts speaking and returns the speech's duration. */
    startSpeaking: (text, wordMs) => {
      const samples = codec.synthesizeSpeech(text, wordMs);
      ports.microphone.playSamples(samples);
      return convertSamplesToMs(samples.length);
    },
    speakText: (text, wordMs) =>
      clock.advanceTime(harness.startSpeaking(text, wordMs)),
    /** Advances virtual time until `predicate` accepts the snapshot, and returns the time taken. */
    waitUntil: async (predicate, timeoutMs = 20_000) => {
      for (
        let waitedMs = 0;
        waitedMs <= timeoutMs;
        waitedMs += POLL_INTERVAL_MS
      ) {
        if (predicate(harness.getSnapshot())) {
          return waitedMs;
        }
        await clock.advanceTime(POLL_INTERVAL_MS);
      }
      throw new Error(
        `${predicate} is false after ${timeoutMs} ms of virtual time`,
      );
    },
    waitForReplyStart: () =>
      harness.waitUntil(({ activity }) => activity === 'speaking'),
    waitForReplyEnd: async () => {
      await harness.waitForReplyStart();
      await harness.waitUntil(({ activity }) => activity !== 'speaking');
    },
    waitForSave: () =>
      harness.waitUntil(({ state }) =>
        ['summarized', 'failed'].includes(state),
      ),
  };
  return harness;
}

/** Returns a harness whose session has played its opener and is listening. */
export async function startListeningSession(options) {
  const harness = createHarness(options);
  harness.tapStart();
  await harness.waitForReplyEnd();
  await harness.advanceTime(500);
  return harness;
}
