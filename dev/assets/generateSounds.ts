/** Writes the cue sounds. Run with `npx tsx dev/assets/generateSounds.ts`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Cue } from '../../app/engine/ports';

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../app/assets/sounds');
const SAMPLE_RATE_HZ = 24_000;
const ATTACK_SEC = 0.012;
const NOTE_AMPLITUDE = 0.2;
const OCTAVE_HARMONIC_GAIN = 0.15;

function createNotes(
  frequenciesHz: number[],
  intervalSec: number,
  durationSec: number,
): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    frequencyHz,
    startSec: index * intervalSec,
    durationSec,
  }));
}

/** Each cue has its own contour, inside the 300 to 3,400 Hz band of a Bluetooth voice link. */
const CUE_NOTES: Record<Cue, Note[]> = {
  chime: createNotes([784, 988, 1175, 1568], 0.11, 0.6),
  thinking: createNotes([440, 440], 0.22, 0.16),
  repeat: createNotes([523, 698], 0.14, 0.3),
  pause: createNotes([587, 440], 0.14, 0.3),
  end: createNotes([784, 659, 523, 392], 0.15, 0.5),
};

function getNoteAmplitude(note: Note, timeSec: number): number {
  const elapsedSec = timeSec - note.startSec;
  if (elapsedSec < 0 || elapsedSec >= note.durationSec) {
    return 0;
  }
  const attack = Math.min(1, elapsedSec / ATTACK_SEC);
  const decay = (1 - elapsedSec / note.durationSec) ** 3;
  const phase = 2 * Math.PI * note.frequencyHz * elapsedSec;
  const waveform = Math.sin(phase) + OCTAVE_HARMONIC_GAIN * Math.sin(2 * phase);
  return NOTE_AMPLITUDE * attack * decay * waveform;
}

function synthesizeNotes(notes: Note[]): Int16Array {
  const durationSec = Math.max(
    ...notes.map(note => note.startSec + note.durationSec),
  );
  const length = Math.ceil(durationSec * SAMPLE_RATE_HZ);
  return Int16Array.from({ length }, (_, index) => {
    const amplitude = notes.reduce(
      (sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ),
      0,
    );
    return Math.round(amplitude * 0x7fff);
  });
}

function encodeWav(samples: Int16Array, sampleRateHz: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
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
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [cue, notes] of Object.entries(CUE_NOTES)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `cue_${cue}.wav`),
    encodeWav(synthesizeNotes(notes), SAMPLE_RATE_HZ),
  );
}
