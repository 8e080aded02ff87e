/** Prepares audio for Moonshine, which fails on long silences, low volume and long input. */
import { max, rootMeanSquare } from 'simple-statistics';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';

const FRAME_MS = 20;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_MS) / 1000;
/** A frame is silent below this share of the loudest frame's RMS level (-26 dB)... */
const SILENCE_LEVEL_RATIO = 0.05;
/** ...or below this 16-bit RMS level (-66 dBFS). */
const MIN_SOUND_LEVEL = 16;
/** Silence kept on each side of a sound, so that weak consonants survive. */
const PADDING_FRAME_COUNT = 200 / FRAME_MS;
const MAX_SEGMENT_FRAME_COUNT = 15_000 / FRAME_MS;
const NORMALIZED_RMS_LEVEL = 0.25;

interface Frame {
  samples: number[];
  level: number;
}

function splitIntoFrames(samples: Int16Array): Frame[] {
  const frames: Frame[] = [];
  for (let start = 0; start < samples.length; start += FRAME_SAMPLE_COUNT) {
    const frameSamples = [
      ...samples.subarray(start, start + FRAME_SAMPLE_COUNT),
    ];
    frames.push({ samples: frameSamples, level: rootMeanSquare(frameSamples) });
  }
  return frames;
}

function getPeakLevel(frames: Frame[]): number {
  return max([0, ...frames.map(frame => frame.level)]);
}

/** For each frame, returns the peak level within the padding distance of it. */
function getLocalPeakLevels(frames: Frame[]): number[] {
  return frames.map((_, index) =>
    getPeakLevel(
      frames.slice(
        Math.max(0, index - PADDING_FRAME_COUNT),
        index + PADDING_FRAME_COUNT + 1,
      ),
    ),
  );
}

function removeSilence(frames: Frame[]): Frame[] {
  const threshold = Math.max(
    MIN_SOUND_LEVEL,
    getPeakLevel(frames) * SILENCE_LEVEL_RATIO,
  );
  const levels = getLocalPeakLevels(frames);
  return frames.filter((_, index) => levels[index]! >= threshold);
}

/** Splits long audio recursively at the quietest point of its middle half. */
function splitAtPauses(frames: Frame[]): Frame[][] {
  if (frames.length <= MAX_SEGMENT_FRAME_COUNT) {
    return frames.length > 0 ? [frames] : [];
  }
  const margin = Math.floor(frames.length / 4);
  const levels = getLocalPeakLevels(frames).slice(margin, -margin);
  const splitIndex = margin + levels.indexOf(Math.min(...levels));
  return [frames.slice(0, splitIndex), frames.slice(splitIndex)].flatMap(
    splitAtPauses,
  );
}

/** Returns normalized segments of at most 15 s without long silences. Silence gives none. */
export function splitIntoSegments(samples: Int16Array): Float32Array[] {
  return splitAtPauses(removeSilence(splitIntoFrames(samples))).map(frames => {
    const gain = NORMALIZED_RMS_LEVEL / getPeakLevel(frames);
    return Float32Array.from(
      frames.flatMap(frame => frame.samples),
      sample => sample * gain,
    );
  });
}
