import type {
  InferenceSession,
  Tensor,
  TensorConstructor,
} from 'onnxruntime-common';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';
import type { VadModel } from '../ports';
import { FRAME_SAMPLE_COUNT, PCM_FULL_SCALE } from './frames';

/** Silero expects each frame to be preceded by the end of the previous one. */
const CONTEXT_SAMPLE_COUNT = 64;
const INPUT_SAMPLE_COUNT = CONTEXT_SAMPLE_COUNT + FRAME_SAMPLE_COUNT;
const STATE_SHAPE = [2, 1, 128];
const STATE_LENGTH = 2 * 128;

/** The part of ONNX Runtime's API that its React Native, web and Node builds share. */
export interface OnnxRuntime {
  Tensor: TensorConstructor;
}
type OnnxSession = Pick<InferenceSession, 'run'>;

function createSileroModel(
  runtime: OnnxRuntime,
  session: OnnxSession,
): VadModel {
  const createInitialState = (): Tensor =>
    new runtime.Tensor('float32', new Float32Array(STATE_LENGTH), STATE_SHAPE);
  const sampleRate = new runtime.Tensor('int64', [SAMPLE_RATE_HZ]);
  let state = createInitialState();
  let context = new Float32Array(CONTEXT_SAMPLE_COUNT);

  return {
    getSpeechProbability: async frame => {
      const samples = new Float32Array(INPUT_SAMPLE_COUNT);
      samples.set(context);
      frame.forEach((sample, index) => {
        samples[CONTEXT_SAMPLE_COUNT + index] = sample / PCM_FULL_SCALE;
      });
      context = samples.slice(-CONTEXT_SAMPLE_COUNT);

      const outputs = (await session.run({
        input: new runtime.Tensor('float32', samples, [1, INPUT_SAMPLE_COUNT]),
        state,
        sr: sampleRate,
      })) as Record<'output' | 'stateN', Tensor>;
      state = outputs.stateN;
      return Number(outputs.output.data[0]);
    },
    resetState: () => {
      state = createInitialState();
      context = new Float32Array(CONTEXT_SAMPLE_COUNT);
    },
  };
}

/** Returns a `loadVadModel` that calls `createSession` until it has succeeded once. */
export function createSileroLoader(
  runtime: OnnxRuntime,
  createSession: () => Promise<OnnxSession>,
): () => Promise<VadModel> {
  let session: OnnxSession | null = null;
  return async () => {
    session ??= await createSession();
    return createSileroModel(runtime, session);
  };
}
