import fc from 'fast-check';
import { createAudioClip } from '../../../functions/src/ai/audioClip';
import { changeSpeed } from '../../../functions/src/ai/timeStretch';
import { decodeWav, encodeWav } from '../../../functions/src/ai/wav';
import { createTone } from '../../support/scriptedAiServer';

const SAMPLE_RATE_HZ = 24_000;
const DATA_CHUNK_OFFSET = 36;
const audio = {
  samples: createTone(SAMPLE_RATE_HZ),
  sampleRateHz: SAMPLE_RATE_HZ,
};

function encodeSamples(samples: ArrayLike<number>) {
  return encodeWav({
    samples: Int16Array.from(samples),
    sampleRateHz: SAMPLE_RATE_HZ,
  });
}

describe('decodeWav', () => {
  test('reads the samples and the rate that encodeWav wrote', () => {
    expect(decodeWav(encodeWav(audio))).toEqual(audio);
  });

  test.each([0xffffffff, 0])(
    'reads a streamed file of declared size %d',
    size => {
      const wav = encodeSamples([1, 2, 3]);
      wav.writeUInt32LE(size, DATA_CHUNK_OFFSET + 4);

      expect(decodeWav(wav)?.samples).toEqual(Int16Array.of(1, 2, 3));
    },
  );

  test('skips padded metadata chunks around the data', () => {
    const wav = encodeSamples([1, 2, 3]);
    const metadata = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
    const parts = [
      wav.subarray(0, DATA_CHUNK_OFFSET),
      metadata,
      wav.subarray(DATA_CHUNK_OFFSET),
      metadata,
    ];

    expect(decodeWav(Buffer.concat(parts))?.samples).toEqual(
      Int16Array.of(1, 2, 3),
    );
  });

  test('reads the first channel of a stereo file', () => {
    const wav = encodeSamples([1, -1, 2, -2]);
    wav.writeUInt16LE(2, 22);

    expect(decodeWav(wav)?.samples).toEqual(Int16Array.of(1, 2));
  });

  test('converts and clamps float samples', () => {
    const wav = encodeSamples(new Int16Array(Float32Array.of(0.5, -2).buffer));
    wav.writeUInt16LE(3, 20);
    wav.writeUInt16LE(32, 34);

    expect(decodeWav(wav)?.samples).toEqual(Int16Array.of(16_383, -32_767));
  });

  test('returns null or bounded audio for a corrupted or truncated file', () => {
    const byteEdits = fc.array(fc.tuple(fc.nat(47), fc.nat(255)), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(byteEdits, fc.nat(120), (edits, length) => {
        const wav = encodeSamples(createTone(20));
        edits.forEach(([offset, value]) => wav.writeUInt8(value, offset));

        const sampleCount = decodeWav(wav.subarray(0, length))?.samples.length;
        expect(sampleCount ?? 0).toBeLessThanOrEqual(20);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createAudioClip', () => {
  test('trims silence to 10 ms before the voice and 120 ms after it', () => {
    const silence = new Int16Array(SAMPLE_RATE_HZ / 4);
    const clip = createAudioClip(
      'Hi.',
      encodeSamples([...silence, ...audio.samples, ...silence]),
      1,
    );

    const { samples } = decodeWav(Buffer.from(clip.wavBase64, 'base64'))!;
    expect(samples.findIndex(Boolean)).toBe(0.01 * SAMPLE_RATE_HZ);
    expect(clip.durationMs).toBe(1130);
  });

  test.each([
    ['silence', encodeSamples([0, 0, 0])],
    ['an MP3 file', Buffer.from('ID3\x04\0\0\0\0\0\0')],
  ])('rejects %s', (_, bytes) => {
    expect(() => createAudioClip('Hi.', bytes, 1)).toThrow('invalidAudio');
  });
});

describe.each([0.75, 0.9, 1.1])('changeSpeed to %d', speed => {
  const { samples } = changeSpeed(audio, speed);

  /** Excludes the end, where the output fades into the padding. */
  function listSteps(signal: Int16Array) {
    return Array.from(signal.subarray(1, 20_000), (sample, index) => [
      signal[index],
      sample,
    ]);
  }

  test('scales the duration', () => {
    expect(samples).toHaveLength(Math.ceil(SAMPLE_RATE_HZ / speed));
  });

  test('keeps the pitch', () => {
    const countCycles = (signal: Int16Array) =>
      listSteps(signal).filter(([from, to]) => from < 0 && to >= 0).length;

    expect(countCycles(samples) / countCycles(audio.samples)).toBeCloseTo(1, 2);
  });

  test('adds no discontinuity', () => {
    const getMaxStep = (signal: Int16Array) =>
      Math.max(...listSteps(signal).map(([from, to]) => Math.abs(to - from)));

    expect(getMaxStep(samples)).toBeLessThan(getMaxStep(audio.samples) * 1.05);
  });
});
