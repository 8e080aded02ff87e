import type { EnginePorts } from '../ports';
import {
  CAPTURE_STALL_TIMEOUT_MS,
  CAPTURE_ZEROS_TIMEOUT_MS,
  MAX_CONSECUTIVE_CAPTURE_RESTARTS,
} from '../sessionConfig';

interface CaptureListener {
  onSamples(samples: Int16Array): void;
  onCaptureFailed(): void;
}

/** Keeps the microphone running. A phone reports no capture failure, so this watches the samples. */
export class CaptureWatchdog {
  private lastSamplesMs = 0;
  private lastSignalMs = 0;
  private restartCount = 0;
  private state: 'stopped' | 'starting' | 'running' = 'stopped';

  constructor(
    private readonly ports: Pick<EnginePorts, 'clock' | 'microphone'>,
    private readonly listener: CaptureListener,
  ) {}

  /** Starts capture, or restarts it if it is running. */
  async startCapture(): Promise<void> {
    const { clock, microphone } = this.ports;
    if (this.state === 'starting') {
      return;
    }
    if (this.state === 'running') {
      microphone.stopCapture();
    }
    this.state = 'starting';
    try {
      await microphone.startCapture(samples => this.handleSamples(samples));
    } catch {
      this.stopCapture();
      this.listener.onCaptureFailed();
      return;
    }
    if (this.state === 'starting') {
      this.state = 'running';
      this.lastSamplesMs = clock.getMonotonicMs();
      this.lastSignalMs = this.lastSamplesMs;
    } else {
      microphone.stopCapture();
    }
  }

  stopCapture(): void {
    this.state = 'stopped';
    this.ports.microphone.stopCapture();
  }

  /** An echo canceller may output zeros while the companion speaks. */
  checkCapture(isCompanionSpeaking: boolean): void {
    const { clock, microphone } = this.ports;
    const nowMs = clock.getMonotonicMs();
    if (isCompanionSpeaking) {
      this.lastSignalMs = nowMs;
    }
    const stallTimeoutMs =
      microphone.stallTimeoutMs ?? CAPTURE_STALL_TIMEOUT_MS;
    const zerosTimeoutMs = CAPTURE_ZEROS_TIMEOUT_MS * 2 ** this.restartCount;
    const isHealthy =
      nowMs - this.lastSamplesMs < stallTimeoutMs &&
      nowMs - this.lastSignalMs < zerosTimeoutMs;
    if (this.state !== 'running' || isHealthy) {
      return;
    }
    if (this.restartCount >= MAX_CONSECUTIVE_CAPTURE_RESTARTS) {
      this.listener.onCaptureFailed();
    } else {
      this.restartCount += 1;
      void this.startCapture();
    }
  }

  private handleSamples(samples: Int16Array): void {
    this.lastSamplesMs = this.ports.clock.getMonotonicMs();
    if (samples.some(sample => sample !== 0)) {
      this.lastSignalMs = this.lastSamplesMs;
      this.restartCount = 0;
    }
    this.listener.onSamples(samples);
  }
}
