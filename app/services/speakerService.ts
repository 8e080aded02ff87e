import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { ClipPlayer, Speaker } from '../engine/ports';

function createClipPlayer(sound: Sound): ClipPlayer {
  let resolvePlayback: (() => void) | null = null;

  return {
    play: () =>
      new Promise((resolve, reject) => {
        if (!sound.isLoaded()) {
          resolve();
          return;
        }
        resolvePlayback = resolve;
        sound.play(succeeded =>
          succeeded ? resolve() : reject(new Error('Sound playback failed')),
        );
      }),
    setVolume: volume => {
      sound.setVolume(volume);
    },
    release: () => {
      sound.release();
      // The library never calls back for a released sound.
      resolvePlayback?.();
    },
  };
}

function loadSound(uri: string): Promise<ClipPlayer> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(uri, '', error => {
      if (error) {
        reject(new Error(`Sound failed to load: ${JSON.stringify(error)}`));
      } else {
        resolve(createClipPlayer(sound));
      }
    });
  });
}

export function createSpeaker(): Speaker {
  const isAndroid = Platform.OS === 'android';
  const cueDirectory = isAndroid ? 'asset:/sounds' : Sound.MAIN_BUNDLE;
  if (isAndroid) {
    // Selects the voice call stream, and keeps each clip from requesting audio focus.
    // On iOS the same call would overwrite the audio session's category.
    Sound.setCategory('Voice', true);
  }

  return {
    loadClip: clip => loadSound(`data:audio/wav;base64,${clip.wavBase64}`),
    loadCue: cue => loadSound(`${cueDirectory}/cue_${cue}.wav`),
  };
}
