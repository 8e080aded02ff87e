import { convertSamplesToMs } from '../../../contract/audio';

/** The frame length that Silero requires at 16 kHz. */
export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_MS = convertSamplesToMs(FRAME_SAMPLE_COUNT);
export const PCM_FULL_SCALE = 32_768;

/** The range of dBFS that `measureLevel` maps to 0 to 1. */
const SILENT_DBFS = -55;
const LOUD_DBFS = -15;

export function concatSamples(buffers: readonly Int16Array[]): Int16Array {
  const length = buffers.reduce((total, buffer) => total + buffer.length, 0);
  const samples = new Int16Array(length);
  let offset = 0;
  for (const buffer of buffers) {
    samples.set(buffer, offset);
    offset += buffer.length;
  }
  return samples;
}

/** Returns a function that cuts buffers of any length into frames and keeps the remainder. */
export function createFrameSplitter(): (samples: Int16Array) => Int16Array[] {
  let remainder: Int16Array = new Int16Array(0);
  return samples => {
    remainder = concatSamples([remainder, samples]);
    const frames: Int16Array[] = [];
    while (remainder.length >= FRAME_SAMPLE_COUNT) {
      frames.push(remainder.subarray(0, FRAME_SAMPLE_COUNT));
      remainder = remainder.subarray(FRAME_SAMPLE_COUNT);
    }
    return frames;
  };
}

export function calculateRms(samples: Int16Array): number {
  const sumOfSquares = samples.reduce(
    (total, sample) => total + sample ** 2,
    0,
  );
  return Math.sqrt(sumOfSquares / samples.length);
}

/** Returns the frame's RMS level on a logarithmic scale from 0 to 1. */
export function measureLevel(frame: Int16Array): number {
  const rms = calculateRms(frame) / PCM_FULL_SCALE;
  const level =
    (20 * Math.log10(rms) - SILENT_DBFS) / (LOUD_DBFS - SILENT_DBFS);
  return Math.min(1, Math.max(0, level));
}
