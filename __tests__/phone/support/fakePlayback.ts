import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { resolveProjectPath } from '../../../dev/stack/paths';
import { decodeWav } from '../../../functions/src/ai/wav';
import { createClip } from '../../support/engine/fakeSessionApi';
import type { FakePhone, Output } from './fakePhone';

const MAIN_BUNDLE_PATH = '/var/containers/Doran.app';
const CUE_PREFIX =
  Platform.OS === 'android' ? 'asset:/sounds/cue_' : `${MAIN_BUNDLE_PATH}/cue_`;

interface Player {
  name: string;
  isCue: boolean;
  durationMs: number;
  volume: number;
  cancelCompletion?: () => void;
}

/** Resolves `uri` as the native module does. A fake clip's bytes are its text, which names it. */
function readSource(uri: string) {
  if (uri.startsWith(CUE_PREFIX)) {
    const name = uri.slice(CUE_PREFIX.length, -'.wav'.length);
    const wav = readFileSync(
      resolveProjectPath(`app/assets/sounds/cue_${name}.wav`),
    );
    const { samples, sampleRateHz } = decodeWav(wav)!;
    return {
      name,
      isCue: true,
      durationMs: (samples.length / sampleRateHz) * 1000,
    };
  }
  const base64 = /^data:.*,(.+)$/.exec(uri)?.[1];
  if (!base64) {
    return null;
  }
  const { text, durationMs } = createClip(
    Buffer.from(base64, 'base64').toString(),
  );
  return { name: text, isCue: false, durationMs };
}

/** The native side of the patched `react-native-sound`. */
export class FakePlayback {
  readonly playedCues: string[] = [];
  readonly playedClips: { text: string; output: Output }[] = [];
  /** The arguments of the latest `setCategory` call. */
  category: [name: string, mixWithOthers: boolean] | null = null;
  private readonly players = new Map<number, Player>();

  constructor(private readonly phone: FakePhone) {}

  createModule() {
    return {
      addListener: () => {},
      removeListeners: () => {},
      getDirectories: () => ({ MainBundlePath: MAIN_BUNDLE_PATH }),
      setCategory: (name, mixWithOthers) => {
        this.category = [name, mixWithOthers];
      },
      prepare: (uri, key, _options, callback) => {
        const error = this.loadPlayer(uri, key);
        queueMicrotask(() => callback(error));
      },
      play: (key, callback) =>
        this.startPlayer(this.players.get(key)!, callback),
      setVolume: (key, volume) => {
        this.players.get(key)!.volume = volume;
      },
      release: key => {
        this.players.get(key)?.cancelCompletion?.();
        this.players.delete(key);
      },
    };
  }

  countLoadedPlayers() {
    return this.players.size;
  }

  listActivePlayers() {
    return [...this.players.values()].filter(player => player.cancelCompletion);
  }

  /** Stops every player without calling back, as an iOS interruption does. */
  haltPlayers() {
    for (const player of this.listActivePlayers()) {
      player.cancelCompletion!();
      player.cancelCompletion = undefined;
    }
  }

  private loadPlayer(uri: string, key: number) {
    const source = readSource(uri);
    if (!source) {
      return { code: -1, message: 'resource not found' };
    }
    this.players.set(key, { ...source, volume: 1 });
    this.phone.prepareOutput();
    return null;
  }

  private startPlayer(player: Player, callback: (succeeded: boolean) => void) {
    if (!this.phone.prepareOutput()) {
      callback(false);
      return;
    }
    if (player.isCue) {
      this.playedCues.push(player.name);
    } else {
      this.playedClips.push({
        text: player.name,
        output: this.phone.getOutput(),
      });
    }
    player.cancelCompletion = this.phone.clock.startTimer(
      player.durationMs,
      () => {
        player.cancelCompletion = undefined;
        callback(true);
      },
    );
  }
}
