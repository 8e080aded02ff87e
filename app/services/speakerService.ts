import Sound from 'react-native-sound';
import type { AudioClip } from '../../contract/audio';
import type { ClipPlayer, Speaker } from '../engine/ports';
import type { IosAudioSession } from './iosAudioSessionService';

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

function loadClip(clip: AudioClip): Promise<ClipPlayer> {
  return loadSound(`data:audio/wav;base64,${clip.wavBase64}`);
}

export function createAndroidSpeaker(): Speaker {
  // Selects the voice call stream, and keeps each clip from requesting audio focus.
  Sound.setCategory('Voice', true);
  return {
    loadClip,
    loadCue: cue => loadSound(`asset:/sounds/cue_${cue}.wav`),
  };
}

export function createIosSpeaker(audioSession: IosAudioSession): Speaker {
  return {
    loadClip,
    loadCue: async cue => {
      await audioSession.prepareForCue(cue);
      return loadSound(`${Sound.MAIN_BUNDLE}/cue_${cue}.wav`);
    },
  };
}
