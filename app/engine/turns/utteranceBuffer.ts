import { convertSamplesToMs } from '../../../contract/audio';
import { isLikelyComplete } from '../../../contract/endOfTurn';
import { joinText } from '../../../contract/text';
import { concatSamples } from '../hearing/frames';
import { MAX_RESENT_AUDIO_MS, MIN_COMMITTED_AUDIO_MS } from './turnConfig';

/** The text of the utterance's first `sampleCount` samples. */
interface TranscribedPrefix {
  text: string;
  sampleCount: number;
}

/** What one call sends: older speech as text, and the rest as audio. */
export interface UtteranceWindow {
  precedingText: string;
  samples: Int16Array;
  /** The length of the utterance up to the end of `samples`. */
  endSampleCount: number;
}

/** A recognizer ends every fragment with a full stop, which is wrong once more words follow. */
function stripFalseFullStop(text: string): string {
  return isLikelyComplete(text) ? text : text.replace(/\.+$/, '');
}

/** The audio and text of one learner turn. Audio is kept until its text is back. */
export class UtteranceBuffer {
  /** The prefix whose audio has been dropped. */
  private committed: TranscribedPrefix = { text: '', sampleCount: 0 };
  private transcribed = this.committed;
  private uncommittedSamples: Int16Array = new Int16Array(0);

  getText(): string {
    return this.transcribed.text;
  }

  isFullyTranscribed(): boolean {
    return this.transcribed.sampleCount === this.getSampleCount();
  }

  isNewest(window: UtteranceWindow): boolean {
    return window.endSampleCount === this.getSampleCount();
  }

  appendSegment(samples: Int16Array): UtteranceWindow {
    this.uncommittedSamples = concatSamples([this.uncommittedSamples, samples]);
    const committableCount =
      this.transcribed.sampleCount - this.committed.sampleCount;
    if (
      convertSamplesToMs(this.uncommittedSamples.length) >
        MAX_RESENT_AUDIO_MS &&
      convertSamplesToMs(committableCount) >= MIN_COMMITTED_AUDIO_MS
    ) {
      this.uncommittedSamples = this.uncommittedSamples.slice(committableCount);
      this.committed = {
        ...this.transcribed,
        text: stripFalseFullStop(this.transcribed.text),
      };
    }
    return {
      precedingText: this.committed.text,
      samples: this.uncommittedSamples,
      endSampleCount: this.getSampleCount(),
    };
  }

  /** The newest window wins. An empty transcript never erases words that were already heard. */
  applyTranscript(window: UtteranceWindow, transcript: string): void {
    if (window.endSampleCount >= this.transcribed.sampleCount) {
      this.transcribed = {
        text: transcript
          ? joinText(window.precedingText, transcript)
          : this.transcribed.text,
        sampleCount: window.endSampleCount,
      };
    }
  }

  private getSampleCount(): number {
    return this.committed.sampleCount + this.uncommittedSamples.length;
  }
}
