import type { Microphone } from '../../../app/engine/ports';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';

const PROCESSOR_URL = new URL('./captureProcessor.js', import.meta.url);

export interface PreviewMicrophone extends Microphone {
  /** Mixes a WAV file into the running capture, after any earlier one. */
  injectAudio(wav: ArrayBuffer): Promise<void>;
}

interface Capture {
  context: AudioContext;
  /** Every source connects to this node. */
  mixer: GainNode;
  stream?: MediaStream;
  /** The context time at which the last injected file ends. */
  injectionEndSec: number;
}

export async function hasInputDevice(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'audioinput');
}

export function openInputStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: true },
  });
}

export function stopStream(stream?: MediaStream): void {
  stream?.getTracks().forEach(track => track.stop());
}

/** With no input device it is a virtual microphone, which carries injected audio only. */
export function createMicrophone(): PreviewMicrophone {
  let activeCapture: Capture | null = null;

  function stopCapture(): void {
    stopStream(activeCapture?.stream);
    void activeCapture?.context.close();
    activeCapture = null;
  }

  return {
    stopCapture,
    startCapture: async onSamples => {
      stopCapture();
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      const capture: Capture = {
        context,
        mixer: context.createGain(),
        injectionEndSec: 0,
      };
      activeCapture = capture;

      await context.audioWorklet.addModule(PROCESSOR_URL);
      if (await hasInputDevice()) {
        capture.stream = await openInputStream();
      }
      if (capture !== activeCapture) {
        stopStream(capture.stream);
        return;
      }

      const processor = new AudioWorkletNode(context, 'capture', {
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      processor.port.onmessage = ({ data }): void => {
        if (capture === activeCapture) {
          onSamples(data);
        }
      };
      // The processor outputs silence. Its connection to the destination keeps it running.
      capture.mixer.connect(processor).connect(context.destination);
      if (capture.stream) {
        context.createMediaStreamSource(capture.stream).connect(capture.mixer);
      }
    },
    injectAudio: async wav => {
      const capture = activeCapture;
      if (!capture) {
        throw new Error('The microphone is off. Start a session first.');
      }
      const { context, mixer } = capture;
      const buffer = await context.decodeAudioData(wav);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(mixer);
      const startSec = Math.max(context.currentTime, capture.injectionEndSec);
      source.start(startSec);
      capture.injectionEndSec = startSec + buffer.duration;
    },
  };
}
