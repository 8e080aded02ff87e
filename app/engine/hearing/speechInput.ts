import type { VadModel } from '../ports';
import { createFrameSplitter, measureLevel } from './frames';
import { SpeechDetector, type SpeechEvent } from './speechDetector';

export interface SpeechInputListener {
  onSpeechEvent(event: SpeechEvent): void;
  onInputLevel(level: number): void;
  onError(): void;
  getMaxSegmentMs(): number;
}

/** Runs microphone samples through the VAD model and the detector, one frame at a time. */
export class SpeechInput {
  private readonly detector = new SpeechDetector();
  private splitFrames = createFrameSplitter();
  private isEnabled = false;
  /** The model is recurrent, so each frame waits for the previous one. */
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly model: VadModel,
    private readonly listener: SpeechInputListener,
  ) {}

  addSamples(samples: Int16Array): void {
    if (!this.isEnabled) {
      return;
    }
    for (const frame of this.splitFrames(samples)) {
      this.listener.onInputLevel(measureLevel(frame));
      this.enqueueTask(() => this.processFrame(frame));
    }
  }

  /** While disabled, samples are dropped. Speech from before that ends as a normal segment. */
  setEnabled(isEnabled: boolean): void {
    if (this.isEnabled && !isEnabled) {
      this.splitFrames = createFrameSplitter();
      this.listener.onInputLevel(0);
      this.enqueueTask(() => {
        this.model.resetState();
        this.emitEvent(this.detector.flushSegment());
      });
    }
    this.isEnabled = isEnabled;
  }

  /** Resolves when every sample added so far has produced its events. */
  waitForQueue(): Promise<void> {
    return this.queue;
  }

  private enqueueTask(task: () => void | Promise<void>): void {
    this.queue = this.queue.then(task).catch(() => this.listener.onError());
  }

  private async processFrame(frame: Int16Array): Promise<void> {
    const probability = await this.model.getSpeechProbability(frame);
    const maxSegmentMs = this.listener.getMaxSegmentMs();
    this.emitEvent(
      this.detector.processFrame(frame, probability, maxSegmentMs),
    );
  }

  private emitEvent(event: SpeechEvent | null): void {
    if (event) {
      this.listener.onSpeechEvent(event);
    }
  }
}
