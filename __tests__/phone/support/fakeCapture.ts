import { NOISE_FLOOR_VALUE } from '../../support/engine/fakeSpeech';
import type { FakePhone } from './fakePhone';

type CaptureFault = 'noFrames' | 'zeros';

/** The native side of the patched `react-native-live-audio-stream`. */
export class FakeCapture {
  options: { sampleRate: number; bufferSize: number; audioSource: number };
  refusesStart = false;
  private fault: CaptureFault | null = null;
  private cancelTimer: (() => void) | null = null;
  private speech = { samples: new Int16Array(0), startMs: 0 };

  constructor(private readonly phone: FakePhone) {}

  createModule() {
    return {
      addListener: () => {},
      removeListeners: () => {},
      init: options => {
        this.options = options;
      },
      start: async () => {
        this.closeRecorder();
        if (this.refusesStart || !this.phone.canStartCapture()) {
          throw new Error('capture_failed');
        }
        this.scheduleBuffer();
      },
      stop: () => this.closeRecorder(),
    };
  }

  isOpen() {
    return this.cancelTimer !== null;
  }

  /** The fault lasts until capture restarts, and no error reaches JavaScript. */
  injectFault(fault: CaptureFault) {
    this.fault = fault;
  }

  /** Delivers no frames for `durationMs`, then recovers without a restart. */
  injectStall(durationMs: number) {
    this.fault = 'noFrames';
    this.phone.clock.startTimer(durationMs, () => {
      this.fault = null;
    });
  }

  /** The speech passes in real time, whether or not it is captured. */
  startSpeech(samples: Int16Array) {
    this.speech = { samples, startMs: this.phone.clock.getMonotonicMs() };
  }

  private closeRecorder() {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.fault = null;
  }

  private scheduleBuffer() {
    const { clock } = this.phone;
    const samplesPerMs = this.options.sampleRate / 1000;
    const buffer = new Int16Array(this.options.bufferSize / 2);
    const offset =
      (clock.getMonotonicMs() - this.speech.startMs) * samplesPerMs;
    if (this.fault !== 'zeros' && !this.phone.isMicrophoneSilenced()) {
      buffer.fill(NOISE_FLOOR_VALUE);
      buffer.set(this.speech.samples.subarray(offset, offset + buffer.length));
    }

    this.cancelTimer = clock.startTimer(buffer.length / samplesPerMs, () => {
      this.scheduleBuffer();
      if (this.fault !== 'noFrames') {
        this.phone.emitDeviceEvent(
          'data',
          Buffer.from(buffer.buffer).toString('base64'),
        );
      }
    });
  }
}
