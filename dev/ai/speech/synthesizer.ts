import type { SynthesisRequest } from './flite';
import { startWorkerProcess } from './workerProcess';

export interface Synthesizer {
  /** Returns mono samples at `SAMPLE_RATE_HZ`. Hangul and emoji in `text` are skipped. */
  synthesizeSpeech(text: string, speed?: number): Promise<Int16Array>;
  stop(): Promise<void>;
}

/** Resolves once the voice is loaded and has run. */
export async function createSynthesizer(): Promise<Synthesizer> {
  const worker = startWorkerProcess<SynthesisRequest, Int16Array>(
    require.resolve('./synthesisWorker'),
  );
  const synthesizer: Synthesizer = {
    synthesizeSpeech: (text, speed = 1) => worker.runTask({ text, speed }),
    stop: worker.stop,
  };
  await synthesizer.synthesizeSpeech('The voice is ready.');
  return synthesizer;
}
