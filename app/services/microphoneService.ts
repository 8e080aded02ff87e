import { toByteArray } from 'base64-js';
import LiveAudioStream from 'react-native-live-audio-stream';
import { SAMPLE_RATE_HZ } from '../../contract/audio';
import { FRAME_SAMPLE_COUNT } from '../engine/hearing/frames';
import type { Microphone } from '../engine/ports';

/** `MediaRecorder.AudioSource.VOICE_COMMUNICATION` turns on Android's echo canceller. */
const VOICE_COMMUNICATION_SOURCE = 7;

export function createMicrophone(): Microphone {
  let subscription: { remove(): void } | null = null;

  return {
    startCapture: onSamples => {
      LiveAudioStream.init({
        sampleRate: SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: 16,
        audioSource: VOICE_COMMUNICATION_SOURCE,
        bufferSize: FRAME_SAMPLE_COUNT * Int16Array.BYTES_PER_ELEMENT,
      });
      subscription = LiveAudioStream.on('data', pcmBase64 =>
        onSamples(new Int16Array(toByteArray(pcmBase64).buffer)),
      );
      return LiveAudioStream.start();
    },
    stopCapture: () => {
      subscription?.remove();
      subscription = null;
      LiveAudioStream.stop();
    },
  };
}
