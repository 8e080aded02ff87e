import { concatSamples, FRAME_MS } from './frames';

/** Speech starts at this probability and lasts until it falls below the lower one. */
const SPEECH_THRESHOLD = 0.5;
const SILENCE_THRESHOLD = 0.35;
/** 96 ms: longer than a click, shorter than a quick "no". */
const START_FRAME_COUNT = 3;
/** 160 ms: work on a reply starts here. `getEndOfTurnTimeoutMs` decides when it is heard. */
const PAUSE_FRAME_COUNT = 5;
/** 320 ms before the onset, because the model misses soft first consonants. */
const PRE_ROLL_FRAME_COUNT = 10;
/** A longer segment is cut at the next gap between words, so its text is ready early. */
const LONG_SEGMENT_MS = 6_000;
/** A segment with no gap at all is cut here, well below `MAX_AUDIO_SEC`. */
export const MAX_SEGMENT_MS = 15_000;

/** Consecutive segments never overlap, so they can be concatenated. */
export type SpeechEvent =
  | { type: 'speechStarted' }
  /** A segment was cut while the speech goes on. */
  | { type: 'speechContinued'; samples: Int16Array }
  | { type: 'speechPaused'; samples: Int16Array; silenceMs: number };

type DetectorState = 'silent' | 'starting' | 'speaking' | 'stopping';

/** Turns per-frame speech probabilities into segments. It counts frames and has no timer. */
export class SpeechDetector {
  private state: DetectorState = 'silent';
  private framesInState = 0;
  private frames: Int16Array[] = [];

  processFrame(
    frame: Int16Array,
    probability: number,
    maxSegmentMs = MAX_SEGMENT_MS,
  ): SpeechEvent | null {
    this.frames.push(frame);
    const threshold =
      this.state === 'silent' ? SPEECH_THRESHOLD : SILENCE_THRESHOLD;
    const isSpeech = probability >= threshold;
    return this.isInSpeech()
      ? this.detectPause(isSpeech, maxSegmentMs)
      : this.detectStart(isSpeech);
  }

  /** Ends the open segment, if any, and drops all buffered audio. */
  flushSegment(): SpeechEvent | null {
    const wasInSpeech = this.isInSpeech();
    const silenceMs =
      this.state === 'stopping' ? this.framesInState * FRAME_MS : 0;
    const samples = this.takeSamples();
    this.countFrameIn('silent');
    return wasInSpeech ? { type: 'speechPaused', samples, silenceMs } : null;
  }

  private detectStart(isSpeech: boolean): SpeechEvent | null {
    if (!isSpeech) {
      this.countFrameIn('silent');
      this.frames = this.frames.slice(-PRE_ROLL_FRAME_COUNT);
      return null;
    }
    this.countFrameIn('starting');
    if (this.framesInState < START_FRAME_COUNT) {
      return null;
    }
    this.countFrameIn('speaking');
    return { type: 'speechStarted' };
  }

  private detectPause(
    isSpeech: boolean,
    maxSegmentMs: number,
  ): SpeechEvent | null {
    if (!isSpeech) {
      this.countFrameIn('stopping');
      return this.framesInState < PAUSE_FRAME_COUNT
        ? null
        : this.flushSegment();
    }
    const followsGap = this.state === 'stopping';
    const segmentMs = this.frames.length * FRAME_MS;
    this.countFrameIn('speaking');
    if (
      segmentMs >= maxSegmentMs ||
      (followsGap && segmentMs >= LONG_SEGMENT_MS)
    ) {
      return { type: 'speechContinued', samples: this.takeSamples() };
    }
    return null;
  }

  private isInSpeech(): boolean {
    return this.state === 'speaking' || this.state === 'stopping';
  }

  private countFrameIn(state: DetectorState): void {
    this.framesInState = state === this.state ? this.framesInState + 1 : 1;
    this.state = state;
  }

  private takeSamples(): Int16Array {
    return concatSamples(this.frames.splice(0));
  }
}
