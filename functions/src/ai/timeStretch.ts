/**
 * Changes the speed of speech without changing its pitch, by waveform similarity overlap-add
 * (WSOLA). Speech services variously honor, ignore or reject the protocol's `speed` parameter.
 */
import type { PcmAudio } from './wav';

/** Also the width of the search, which must span one pitch period of a deep voice. */
const SEGMENT_SEC = 0.015;
/** Pitch lies far below this rate, so the search skips the samples in between. */
const SEARCH_RATE_HZ = 8_000;
/** Enough points to compare the shape of two segments. The first clip waits for this work. */
const COMPARISON_POINT_COUNT = 20;

/** Returns the offset in `candidates` at which the samples differ least from `target`. */
function findSimilarOffset(
  candidates: Int16Array,
  target: Int16Array,
  offsetStride: number,
): number {
  let bestOffset = 0;
  let bestDistance = Infinity;
  const pointStride = Math.ceil(target.length / COMPARISON_POINT_COUNT);
  const maxOffset = candidates.length - target.length;
  for (let offset = 0; offset <= maxOffset; offset += offsetStride) {
    let distance = 0;
    for (let index = 0; index < target.length; index += pointStride) {
      distance += Math.abs(candidates[offset + index]! - target[index]!);
    }
    if (distance < bestDistance) {
      bestOffset = offset;
      bestDistance = distance;
    }
  }
  return bestOffset;
}

/** `speed` is a multiple of the original rate, so a value below 1 lengthens the audio. */
export function changeSpeed(audio: PcmAudio, speed: number): PcmAudio {
  if (speed === 1) {
    return audio;
  }
  const { samples, sampleRateHz } = audio;
  const segmentLength = Math.round(SEGMENT_SEC * sampleRateHz);
  const offsetStride = Math.round(sampleRateHz / SEARCH_RATE_HZ);
  // Zero padding keeps every read below in range.
  const input = new Int16Array(samples.length + 3 * segmentLength);
  input.set(samples);
  const output = new Int16Array(Math.ceil(samples.length / speed));

  let inputIndex = 0;
  for (
    let outputIndex = 0;
    outputIndex < output.length;
    outputIndex += segmentLength
  ) {
    const segment = output.subarray(outputIndex, outputIndex + segmentLength);
    const continuation = input.subarray(inputIndex, inputIndex + segmentLength);
    const searchIndex = Math.max(
      0,
      Math.round(outputIndex * speed - segmentLength / 2),
    );
    // Inside the search range, the natural continuation is its own best match.
    if (
      inputIndex >= searchIndex &&
      inputIndex <= searchIndex + segmentLength
    ) {
      segment.set(continuation.subarray(0, segment.length));
      inputIndex += segmentLength;
      continue;
    }

    // Crossfades from the natural continuation to a similar segment near the scheduled position.
    const candidates = input.subarray(
      searchIndex,
      searchIndex + 2 * segmentLength,
    );
    const matchIndex =
      searchIndex + findSimilarOffset(candidates, continuation, offsetStride);
    for (let index = 0; index < segment.length; index++) {
      const weight = index / segmentLength;
      segment[index] =
        continuation[index]! * (1 - weight) +
        input[matchIndex + index]! * weight;
    }
    inputIndex = matchIndex + segmentLength;
  }
  return { samples: output, sampleRateHz };
}
