import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import { SAMPLE_RATE_HZ } from '../../contract/audio';
import { FRAME_SAMPLE_COUNT } from '../engine/hearing/frames';
import type { Microphone } from '../engine/ports';

/** `MediaRecorder.AudioSource.VOICE_COMMUNICATION` turns on Android's echo canceller. */
const VOICE_COMMUNICATION_SOURCE = 7;

/** A switch to Bluetooth can stall capture, and a locked iPhone may refuse to restart it. */
const IOS_STALL_TIMEOUT_MS = 4_000;

export function createMicrophone(): Microphone {
  let subscription: { remove(): void } | null = null;

  return {
    stallTimeoutMs: Platform.select({ ios: IOS_STALL_TIMEOUT_MS }),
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
