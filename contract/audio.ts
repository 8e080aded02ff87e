import { mulaw } from 'alawmulaw';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import { MAX_AUDIO_SEC } from './limits';

/** Microphone audio is 16-bit mono at this rate, from capture to the recognizer. */
export const SAMPLE_RATE_HZ = 16_000;

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount / SAMPLE_RATE_HZ) * 1000;
}

const MAX_ENCODED_SPEECH_LENGTH = (MAX_AUDIO_SEC * SAMPLE_RATE_HZ * 4) / 3;

/** Learner speech as base64 G.711 μ-law, which uploads in half the time of 16-bit PCM. */
export const encodedSpeechSchema = z
  .string()
  .min(1)
  .max(MAX_ENCODED_SPEECH_LENGTH, `audio exceeds ${MAX_AUDIO_SEC} seconds`)
  .pipe(z.base64());

export function encodeSpeech(samples: Int16Array): string {
  return fromByteArray(mulaw.encode(samples));
}

/** One clause of companion speech, as a complete WAV file. */
export const audioClipSchema = z.object({
  text: z.string().min(1),
  wavBase64: z.string().min(1),
  durationMs: z.number().positive(),
});
export type AudioClip = z.infer<typeof audioClipSchema>;
