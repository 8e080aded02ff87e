/** Chat stream → clauses → audio clips. */
import type { AudioClip } from '../../../contract/audio';
import { ApiError } from '../../../contract/errors';
import { splitClauses } from '../domain/clauses';
import type { AiClient } from './aiClient';
import type { Prompt } from './prompts/prompt';

/** Yields the speakable clauses of the model's answer, each as soon as it is complete. */
export async function* generateClauses(
  ai: AiClient,
  prompt: Prompt,
): AsyncGenerator<string> {
  let isEmpty = true;
  for await (const clause of splitClauses(ai.streamChat(prompt))) {
    isEmpty = false;
    yield clause;
  }
  if (isEmpty) {
    throw new ApiError(
      'aiUnavailable',
      `${prompt.task} output has no English text`,
    );
  }
}

/**
 * Starts synthesizing each clause on arrival and passes the clips to `onClip` in clause order.
 * No clip follows a failed one, and `onClip` is never called after the returned promise settles.
 */
export async function synthesizeClauses(
  ai: AiClient,
  clauses: AsyncIterable<string> | Iterable<string>,
  speed: number,
  onClip: (clip: AudioClip) => void,
): Promise<void> {
  let delivery: Promise<void> = Promise.resolve();
  try {
    for await (const clause of clauses) {
      const synthesis = ai.synthesizeSpeech(clause, speed);
      delivery = delivery.then(() => synthesis).then(onClip);
      // Marks both as handled until the `await` below rethrows the first failure.
      void Promise.allSettled([synthesis, delivery]);
    }
  } finally {
    await delivery;
  }
}
