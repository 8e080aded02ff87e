import { mulaw } from 'alawmulaw';

/** A lookup is several times faster than `mulaw.decode`, and every call of a turn decodes audio. */
const SAMPLE_BY_MULAW_BYTE = Int16Array.from({ length: 256 }, (_, byte) =>
  mulaw.decodeSample(byte),
);

/** The inverse of the contract's `encodeSpeech`. */
export function decodeSpeech(encodedSpeech: string): Int16Array {
  const bytes = Buffer.from(encodedSpeech, 'base64');
  const samples = new Int16Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) {
    samples[index] = SAMPLE_BY_MULAW_BYTE[bytes[index]!]!;
  }
  return samples;
}
