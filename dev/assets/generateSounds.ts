/** Writes the cue sounds. Run with `npx tsx dev/assets/generateSounds.ts`. */
import { writeFileSync } from 'node:fs';
import type { Cue } from '../../app/engine/ports';
import { encodeWav } from '../../functions/src/ai/wav';
import { resolveProjectPath } from '../stack/paths';

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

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

for (const [cue, notes] of Object.entries(CUE_NOTES)) {
  writeFileSync(
    resolveProjectPath(`app/assets/sounds/cue_${cue}.wav`),
    encodeWav({
      samples: synthesizeNotes(notes),
      sampleRateHz: SAMPLE_RATE_HZ,
    }),
  );
}
