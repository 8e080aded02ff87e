/** In-memory versions of the phone's ports. */
import {
  FRAME_MS,
  FRAME_SAMPLE_COUNT,
} from '../../../app/engine/hearing/frames';
import { NOISE_FLOOR_VALUE } from './fakeSpeech';

const CUE_DURATION_MS = 400;

export function createFakeMicrophone(clock) {
  let pendingSamples = new Int16Array(0);
  let cancelTimer = () => {};

  function takeFrame() {
    const frame = new Int16Array(FRAME_SAMPLE_COUNT).fill(NOISE_FLOOR_VALUE);
    frame.set(pendingSamples.subarray(0, FRAME_SAMPLE_COUNT));
    pendingSamples = pendingSamples.subarray(FRAME_SAMPLE_COUNT);
    return microphone.fault === 'zeros' ? frame.fill(0) : frame;
  }

  function scheduleFrame(onSamples) {
    cancelTimer = clock.startTimer(FRAME_MS, () => {
      scheduleFrame(onSamples);
      if (microphone.fault !== 'stalled') {
        onSamples(takeFrame());
      }
    });
  }

  const microphone = {
    isCapturing: false,
    startCount: 0,
    /** `stalled`, `zeros` or null. */
    fault: null,
    playSamples: samples => {
      pendingSamples = samples;
    },
    startCapture: async onSamples => {
      microphone.isCapturing = true;
      microphone.startCount += 1;
      scheduleFrame(onSamples);
    },
    stopCapture: () => {
      microphone.isCapturing = false;
      cancelTimer();
    },
  };
  return microphone;
}

export function createFakeSpeaker(clock) {
  function createPlayer(durationMs, onPlay) {
    let finishPlayback = () => {};
    const player = {
      volume: 1,
      isPlaying: false,
      isComplete: false,
      play: () =>
        new Promise(resolve => {
          const cancelTimer = clock.startTimer(durationMs, () => {
            player.isComplete = true;
            finishPlayback();
          });
          finishPlayback = () => {
            cancelTimer();
            player.isPlaying = false;
            resolve();
          };
          player.isPlaying = true;
          onPlay(player);
        }),
      setVolume: volume => {
        player.volume = volume;
      },
      release: () => {
        finishPlayback();
        speaker.loadedPlayers.delete(player);
      },
    };
    speaker.loadedPlayers.add(player);
    return player;
  }

  const speaker = {
    loadedPlayers: new Set(),
    /** `{text, startedAtMs, player}` of each clip that started to play. */
    playedClips: [],
    playedCues: [],
    maxConcurrentClipCount: 0,
    loadCue: async cue =>
      createPlayer(CUE_DURATION_MS, () => speaker.playedCues.push(cue)),
    loadClip: async ({ text, durationMs }) =>
      createPlayer(durationMs, player => {
        speaker.playedClips.push({
          text,
          player,
          startedAtMs: clock.getMonotonicMs(),
        });
        speaker.maxConcurrentClipCount = Math.max(
          speaker.maxConcurrentClipCount,
          speaker.playedClips.filter(clip => clip.player.isPlaying).length,
        );
      }),
  };
  return speaker;
}

export function createFakeAudioSession(initialRoute) {
  let route = initialRoute;
  let onEvent = _event => {};
  const audioSession = {
    isActive: false,
    holdsAudio: false,
    refusesReactivation: false,
    status: null,
    emitEvent: event => {
      route = event.route ?? route;
      onEvent(event);
    },
    activate: async (_labels, listener) => {
      onEvent = listener;
      Object.assign(audioSession, { isActive: true, holdsAudio: true });
      return route;
    },
    reactivate: async () => {
      if (audioSession.refusesReactivation) {
        throw new Error('reactivation refused');
      }
      return route;
    },
    updateStatus: status => Object.assign(audioSession, { status }),
    releaseAudio: () => Object.assign(audioSession, { holdsAudio: false }),
    deactivate: () =>
      Object.assign(audioSession, { isActive: false, holdsAudio: false }),
  };
  return audioSession;
}

export function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    listeners,
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: value => {
      isOnline = value;
      [...listeners].forEach(listener => listener(value));
    },
  };
}

export function createFakeStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
