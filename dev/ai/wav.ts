const HEADER_SIZE = 44;

interface Pcm {
  samples: Int16Array;
  sampleRateHz: number;
}

export function decodeWav(bytes: Uint8Array): Pcm {
  const wav = Buffer.from(bytes);
  if (wav.toString('ascii', 8, 12) !== 'WAVE') {
    throw new Error('bytes is not a WAV file');
  }
  const data = new Uint8Array(wav.subarray(wav.indexOf('data') + 8));
  return {
    samples: new Int16Array(data.buffer),
    sampleRateHz: wav.readUInt32LE(24),
  };
}

export function encodeWav({ samples, sampleRateHz }: Pcm): Buffer {
  const header = Buffer.alloc(HEADER_SIZE);
  header.write('RIFF');
  header.writeUInt32LE(HEADER_SIZE - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.slice().buffer)]);
}
