import type { AudioClip } from '../../../contract/audio';
import { AiFailure } from './aiFailure';
import { changeSpeed } from './timeStretch';
import { decodeWav, encodeWav, type PcmAudio } from './wav';

/** About -44 dBFS. */
const SILENCE_AMPLITUDE = 200;
/** Keeps the onset of a soft consonant. */
const LEADING_SILENCE_SEC = 0.01;
/** With the player's own gap between clips, this makes a natural pause. */
const TRAILING_SILENCE_SEC = 0.12;

function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_AMPLITUDE;
}

function trimSilence({ samples, sampleRateHz }: PcmAudio): PcmAudio {
  const startIndex =
    samples.findIndex(isAudible) -
    Math.round(LEADING_SILENCE_SEC * sampleRateHz);
  const lastIndex =
    samples.findLastIndex(isAudible) +
    Math.round(TRAILING_SILENCE_SEC * sampleRateHz);
  return {
    samples: samples.subarray(Math.max(0, startIndex), lastIndex + 1),
    sampleRateHz,
  };
}

/** Converts a speech response to a trimmed clip at `speed`, with a header that states its real size. */
export function createAudioClip(
  text: string,
  wav: Buffer,
  speed: number,
): AudioClip {
  const audio = decodeWav(wav);
  if (!audio?.samples.some(isAudible)) {
    throw new AiFailure('invalidAudio');
  }
  const clipAudio = changeSpeed(trimSilence(audio), speed);
  return {
    text,
    wavBase64: encodeWav(clipAudio).toString('base64'),
    durationMs: (clipAudio.samples.length * 1000) / audio.sampleRateHz,
  };
}
