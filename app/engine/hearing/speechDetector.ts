import { concatSamples, FRAME_MS } from './frames';

/** Before speech, each frame adds its probability minus this value to the start score. */
const NEUTRAL_PROBABILITY = 0.5;
/** Four to five confident frames. A quick "no" reaches it, and a click or most coughs do not. */
const START_SCORE = 1.95;
/** Two confident frames. Just after a pause, more speech is likely and a reply is about to play. */
const RESUME_SCORE = 0.75;
const RESUME_WINDOW_MS = 1_000;
/** During speech, a frame below this probability is silent. It is low to keep soft word endings. */
const SILENCE_PROBABILITY = 0.25;
/**
 * With the model's own lag, about 190 ms after the last sample. Work on a reply starts here, and
 * `getEndOfTurnTimeoutMs` decides when it is heard.
 */
const PAUSE_FRAME_COUNT = 4;
/** 384 ms before the onset, because the model misses soft first consonants. */
const PRE_ROLL_FRAME_COUNT = 12;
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

/** Turns per-frame speech probabilities into segments. It counts frames and has no timer. */
export class SpeechDetector {
  private isInSpeech = false;
  private startScore = 0;
  /** Time since the last frame of detected speech. */
  private silenceMs = Infinity;
  /** The length of the open segment, without the audio that precedes the start of speech. */
  private segmentMs = 0;
  private frames: Int16Array[] = [];

  processFrame(
    frame: Int16Array,
    probability: number,
    maxSegmentMs = MAX_SEGMENT_MS,
  ): SpeechEvent | null {
    this.frames.push(frame);
    return this.isInSpeech
      ? this.detectPause(probability, maxSegmentMs)
      : this.detectStart(probability);
  }

  /** Ends the open segment, if any, and drops all buffered audio. */
  flushSegment(): SpeechEvent | null {
    const { isInSpeech, silenceMs } = this;
    const samples = this.takeSamples();
    this.isInSpeech = false;
    this.startScore = 0;
    return isInSpeech ? { type: 'speechPaused', samples, silenceMs } : null;
  }

  private detectStart(probability: number): SpeechEvent | null {
    this.silenceMs += FRAME_MS;
    this.startScore = Math.max(
      0,
      this.startScore + probability - NEUTRAL_PROBABILITY,
    );
    const followsSpeech = this.silenceMs <= RESUME_WINDOW_MS;
    // A short pause is kept whole, because noise may have masked a soft word in it.
    if (this.startScore === 0 && !followsSpeech) {
      this.frames = this.frames.slice(-PRE_ROLL_FRAME_COUNT);
    }
    if (this.startScore < (followsSpeech ? RESUME_SCORE : START_SCORE)) {
      return null;
    }
    this.isInSpeech = true;
    this.silenceMs = 0;
    return { type: 'speechStarted' };
  }

  private detectPause(
    probability: number,
    maxSegmentMs: number,
  ): SpeechEvent | null {
    this.segmentMs += FRAME_MS;
    if (probability < SILENCE_PROBABILITY) {
      this.silenceMs += FRAME_MS;
      return this.silenceMs < PAUSE_FRAME_COUNT * FRAME_MS
        ? null
        : this.flushSegment();
    }
    const followsGap = this.silenceMs > 0;
    this.silenceMs = 0;
    if (
      this.segmentMs >= maxSegmentMs ||
      (followsGap && this.segmentMs >= LONG_SEGMENT_MS)
    ) {
      return { type: 'speechContinued', samples: this.takeSamples() };
    }
    return null;
  }

  private takeSamples(): Int16Array {
    this.segmentMs = 0;
    return concatSamples(this.frames.splice(0));
  }
}
