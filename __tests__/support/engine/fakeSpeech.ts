/** Synthetic speech: each word is a run of one sample value that survives μ-law coding. */
import { mulaw } from 'alawmulaw';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';

export const WORD_MS = 256;
export const NOISE_FLOOR_VALUE = 8;
const MIN_SPEECH_AMPLITUDE = 200;

const isVoiced = sample => sample ** 2 >= MIN_SPEECH_AMPLITUDE ** 2;

const WORD_VALUES = Array.from({ length: 256 }, (_, code) =>
  mulaw.decodeSample(code),
).filter(isVoiced);

export const fakeVadModel = {
  getSpeechProbability: async frame => (frame.some(isVoiced) ? 0.95 : 0.02),
  resetState: () => {},
};

export function createFakeSpeechCodec() {
  const wordByValue = new Map();
  let wordCount = 0;

  /** An empty `text` gives one voiced sound with no word, like a cough. */
  function synthesizeSpeech(text, wordMs = WORD_MS) {
    const words = text.split(' ');
    const wordLength = (wordMs * SAMPLE_RATE_HZ) / 1000;
    const samples = new Int16Array(words.length * wordLength);
    words.forEach((word, index) => {
      const value = WORD_VALUES[wordCount++ % WORD_VALUES.length];
      wordByValue.set(value, word);
      samples.fill(value, index * wordLength, (index + 1) * wordLength);
    });
    return samples;
  }

  function transcribeSpeech(samples) {
    const runValues = samples.filter(
      (value, index) => value !== samples[index - 1],
    );
    return Array.from(runValues, value => wordByValue.get(value))
      .filter(Boolean)
      .join(' ');
  }

  return { synthesizeSpeech, transcribeSpeech };
}
