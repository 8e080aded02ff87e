import { SAMPLE_RATE_HZ } from '../../../contract/audio';
import { startWorkerProcess } from './workerProcess';

export interface Recognizer {
  /** Takes mono English speech of any length at `SAMPLE_RATE_HZ`. Noise gives an empty string. */
  transcribeSpeech(samples: Int16Array): Promise<string>;
  stop(): Promise<void>;
}

/** Resolves once the model is loaded and has run. */
export async function createRecognizer(): Promise<Recognizer> {
  const worker = startWorkerProcess<Int16Array, string>(
    require.resolve('./recognitionWorker'),
  );
  await worker.runTask(new Int16Array(SAMPLE_RATE_HZ).map((_, index) => index));
  return { transcribeSpeech: worker.runTask, stop: worker.stop };
}
