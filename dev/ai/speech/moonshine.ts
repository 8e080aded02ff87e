/** Greedy decoding with the Moonshine tiny speech recognition model. */
import { join } from 'node:path';
import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';

const MODEL_DIRECTORY = join(
  __dirname,
  '../../../node_modules/@moonshine-ai/moonshine-js/dist/model/tiny/quantized',
);
const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];
const CACHE_INPUT_PREFIX = 'past_key_values';
/** Bounds a decoder that repeats itself. Fast speech has about 6 tokens a second. */
const MAX_TOKENS_PER_SEC = 7;
const MIN_TOKEN_LIMIT = 8;

export interface Hypothesis {
  text: string;
  /** Low when the model would have returned no text, as it does for noise. */
  firstTokenProbability: number;
}

/** Returns the most probable token other than `excludedTokenId`. */
function selectToken(
  logits: Float32Array,
  excludedTokenId: number | null,
): { id: number; probability: number } {
  let id = 0;
  let exponentialSum = 0;
  logits.forEach((logit, index) => {
    exponentialSum += Math.exp(logit);
    if (logit > logits[id]! && index !== excludedTokenId) {
      id = index;
    }
  });
  return { id, probability: Math.exp(logits[id]!) / exponentialSum };
}

function loadSession(fileName: string): Promise<InferenceSession> {
  // More threads spin while idle and starve the emulators and the browser.
  return InferenceSession.create(join(MODEL_DIRECTORY, fileName), {
    intraOpNumThreads: 1,
  });
}

/** The returned function takes one segment from `splitIntoSegments`. */
export async function loadMoonshine(): Promise<
  (segment: Float32Array) => Promise<Hypothesis>
> {
  const encoder = await loadSession('encoder_model.onnx');
  const decoder = await loadSession('decoder_model_merged.onnx');
  const cacheNames = decoder.inputNames.filter(name =>
    name.startsWith(CACHE_INPUT_PREFIX),
  );

  return async segment => {
    const encoded = await encoder.run({
      input_values: new Tensor(segment, [1, segment.length]),
    });
    const inputs: Record<string, Tensor> = {
      encoder_hidden_states: encoded.last_hidden_state!,
    };
    for (const name of cacheNames) {
      inputs[name] = new Tensor('float32', [], EMPTY_CACHE_SHAPE);
    }

    const tokenLimit = Math.max(
      MIN_TOKEN_LIMIT,
      (segment.length / SAMPLE_RATE_HZ) * MAX_TOKENS_PER_SEC,
    );
    const tokenIds = [START_TOKEN_ID];
    let firstTokenProbability = 0;
    while (tokenIds.length <= tokenLimit) {
      const isFirstStep = tokenIds.length === 1;
      const outputs = await decoder.run({
        ...inputs,
        input_ids: new Tensor('int64', tokenIds.slice(-1), [1, 1]),
        use_cache_branch: new Tensor([!isFirstStep]),
      });
      // The model tends to end at once on a single word, so the first token may not end the text.
      const token = selectToken(
        outputs.logits!.data as Float32Array,
        isFirstStep ? END_TOKEN_ID : null,
      );
      if (token.id === END_TOKEN_ID) {
        break;
      }
      tokenIds.push(token.id);
      if (isFirstStep) {
        firstTokenProbability = token.probability;
      }
      for (const name of cacheNames) {
        // Only the first step outputs the cross-attention cache.
        if (isFirstStep || name.includes('.decoder.')) {
          inputs[name] = outputs[name.replace(CACHE_INPUT_PREFIX, 'present')]!;
        }
      }
    }
    return {
      text: tokenizer.decode(tokenIds),
      firstTokenProbability,
    };
  };
}
