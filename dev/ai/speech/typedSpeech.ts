/**
 * Carries typed text through the microphone path. The audio is a fixed spoken phrase, which the VAD
 * detects, mixed with three constant tones, which encode the id of the text. Every window holds
 * the whole id, so it survives cutting, resampling and μ-law coding.
 */
import { SAMPLE_RATE_HZ } from '../../../contract/audio';

/** Voiced sounds only: the phrase has no pause and little energy in the tones' frequency range. */
export const CARRIER_PHRASE = 'we were all alone in a warm room';

const DIGIT_POSITIONS = [0, 1, 2];
const RADIX = 16;
const ID_COUNT = RADIX ** DIGIT_POSITIONS.length;
const LOWEST_TONE_HZ = 4_000;
/** 64 ms. */
const WINDOW_SAMPLE_COUNT = 1_024;
/** A whole number of DFT bins, so that a tone does not leak into its neighbors. */
const TONE_SPACING_HZ = (3 * SAMPLE_RATE_HZ) / WINDOW_SAMPLE_COUNT;
const TONE_AMPLITUDE = 250;
/** A tone must have this many times the power of every other tone of its digit. */
const MIN_POWER_RATIO = 10;
/** Ignores chance matches, and the tail of an earlier clip in the next turn's pre-roll. */
const MIN_WINDOW_COUNT = 6;

export interface TypedSpeechCodec {
  encodeText(text: string): Int16Array;
  /** Returns the typed texts in `samples`, in order. Real speech has none. */
  decodeTexts(samples: Int16Array): string[];
}

function getRadiansPerSample(position: number, digit: number): number {
  const toneHz = LOWEST_TONE_HZ + (position * RADIX + digit) * TONE_SPACING_HZ;
  return (2 * Math.PI * toneHz) / SAMPLE_RATE_HZ;
}

/** The Goertzel algorithm. */
function measurePower(window: Int16Array, radiansPerSample: number): number {
  const coefficient = 2 * Math.cos(radiansPerSample);
  let current = 0;
  let previous = 0;
  for (const sample of window) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

function decodeId(window: Int16Array): number | null {
  let id = 0;
  for (const position of DIGIT_POSITIONS) {
    const powers = Array.from({ length: RADIX }, (_, digit) =>
      measurePower(window, getRadiansPerSample(position, digit)),
    );
    const peakPower = Math.max(...powers);
    const threshold = peakPower / MIN_POWER_RATIO;
    if (powers.filter(power => power >= threshold).length > 1) {
      return null;
    }
    id += powers.indexOf(peakPower) * RADIX ** position;
  }
  return id;
}

/** `carrier` is `CARRIER_PHRASE`, spoken. The newest `ID_COUNT` texts are kept, in memory. */
export function createTypedSpeechCodec(carrier: Int16Array): TypedSpeechCodec {
  const textsById = new Map<number, string>();
  let encodedCount = 0;

  return {
    encodeText(text) {
      const id = encodedCount++ % ID_COUNT;
      textsById.set(id, text);
      const tones = DIGIT_POSITIONS.map(position =>
        getRadiansPerSample(
          position,
          Math.floor(id / RADIX ** position) % RADIX,
        ),
      );
      return carrier.map((sample, index) =>
        tones.reduce(
          (sum, tone) => sum + TONE_AMPLITUDE * Math.sin(tone * index),
          sample,
        ),
      );
    },

    decodeTexts(samples) {
      const windowCountsById = new Map<number, number>();
      for (
        let start = 0;
        start < samples.length;
        start += WINDOW_SAMPLE_COUNT
      ) {
        const id = decodeId(
          samples.subarray(start, start + WINDOW_SAMPLE_COUNT),
        );
        if (id !== null) {
          windowCountsById.set(id, (windowCountsById.get(id) ?? 0) + 1);
        }
      }
      return [...windowCountsById]
        .filter(([, windowCount]) => windowCount >= MIN_WINDOW_COUNT)
        .flatMap(([id]) => textsById.get(id) ?? []);
    },
  };
}
