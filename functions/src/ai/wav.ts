export interface PcmAudio {
  /** Mono. */
  samples: Int16Array;
  sampleRateHz: number;
}

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_CHUNK_SIZE = 16;
const WAV_HEADER_SIZE = 44;
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const MIN_SAMPLE_RATE_HZ = 8_000;
const MAX_SAMPLE_RATE_HZ = 96_000;
const MAX_INT16 = 32_767;

/** Encodes a 16-bit mono WAV file. */
export function encodeWav({ samples, sampleRateHz }: PcmAudio): Buffer {
  const header = Buffer.alloc(WAV_HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(
    WAV_HEADER_SIZE - CHUNK_HEADER_SIZE + samples.byteLength,
    4,
  );
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_SIZE, 16);
  header.writeUInt16LE(FORMAT_PCM, 20);
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([
    header,
    Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength),
  ]);
}

/** Returns the body of the first chunk named `chunkId`, or null. */
function findChunk(wav: Buffer, chunkId: string): Buffer | null {
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= wav.length) {
    const size = wav.readUInt32LE(offset + 4);
    const bodyOffset = offset + CHUNK_HEADER_SIZE;
    if (wav.toString('latin1', offset, offset + 4) === chunkId) {
      // A streamed file declares a size of 0 or 0xFFFFFFFF. `subarray` clamps the latter.
      return wav.subarray(bodyOffset, bodyOffset + (size || wav.length));
    }
    offset = bodyOffset + size + (size % 2);
  }
  return null;
}

function readFloatSample(view: DataView, offset: number): number {
  return Math.max(-1, Math.min(1, view.getFloat32(offset, true))) * MAX_INT16;
}

/** Decodes the first channel of a 16-bit PCM or 32-bit float WAV file. Returns null for anything else. */
export function decodeWav(wav: Buffer): PcmAudio | null {
  const isWav = /^RIFF.{4}WAVE/s.test(
    wav.toString('latin1', 0, RIFF_HEADER_SIZE),
  );
  const format = findChunk(wav, 'fmt ');
  const data = findChunk(wav, 'data');
  if (!isWav || !data || !format || format.length < FORMAT_CHUNK_SIZE) {
    return null;
  }

  const channelCount = format.readUInt16LE(2);
  const sampleRateHz = format.readUInt32LE(4);
  const bitsPerSample = format.readUInt16LE(14);
  const isFloat =
    format.readUInt16LE(0) === FORMAT_FLOAT && bitsPerSample === 32;
  const isSupported =
    (isFloat || bitsPerSample === 16) &&
    channelCount > 0 &&
    sampleRateHz >= MIN_SAMPLE_RATE_HZ &&
    sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  if (!isSupported) {
    return null;
  }

  const frameSize = (channelCount * bitsPerSample) / 8;
  // Several times faster than the `read…` methods of `Buffer`.
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const samples = new Int16Array(Math.floor(data.length / frameSize));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = isFloat
      ? readFloatSample(view, index * frameSize)
      : view.getInt16(index * frameSize, true);
  }
  return { samples, sampleRateHz };
}
