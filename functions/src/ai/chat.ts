/**
 * Chat requests set no token limit or temperature, because no parameter for either is accepted by
 * every service. A timeout and `MAX_STREAM_LENGTH` bound the output instead.
 */
import type OpenAI from 'openai';
import { z, type ZodType } from 'zod';
import { callEndpoint, type AiEndpoint } from './aiEndpoint';
import { AiFailure } from './aiFailure';
import { parseJsonOutput, removeReasoning } from './chatOutput';
import type { Prompt } from './prompts/prompt';

export interface ChatEndpoint extends AiEndpoint {
  /** Sent as `reasoning_effort` unless it is empty. No value is accepted by every model. */
  reasoningEffort?: string;
}

const MAX_STREAM_LENGTH = 20_000;

/** Omits `reasoning` and `reasoning_content`, which are never used. */
const messageSchema = z.object({
  content: z.string().nullish(),
  refusal: z.string().nullish(),
});

/** Matches a whole completion (`message`) and a chunk of a stream (`delta`). */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: messageSchema.nullish(),
      delta: messageSchema.nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

function buildRequestBody(
  { model, reasoningEffort }: ChatEndpoint,
  { messages }: Prompt,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  // Each service defines its own values, so the SDK's union is too narrow.
  const effort = (reasoningEffort || undefined) as OpenAI.ReasoningEffort;
  return { model, messages, reasoning_effort: effort };
}

function parseCompletion(completion: unknown): {
  content: string;
  isFinal: boolean;
} {
  const [choice] = completionSchema.parse(completion).choices;
  const message = choice?.message ?? choice?.delta;
  if (message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new AiFailure('contentRefused');
  }
  if (choice?.finish_reason === 'length') {
    throw new AiFailure('truncatedResponse');
  }
  return {
    content: message?.content ?? '',
    isFinal: Boolean(choice?.finish_reason),
  };
}

/** `idleTimeoutMs` limits the wait for each piece of text. Reasoning does not reset it. */
export async function* streamChat(
  endpoint: ChatEndpoint,
  prompt: Prompt,
  idleTimeoutMs: number,
): AsyncGenerator<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  let output = '';
  let yieldedLength = 0;
  let isFinished = false;
  try {
    const stream = await endpoint.client.chat.completions.create(
      { ...buildRequestBody(endpoint, prompt), stream: true },
      { signal: controller.signal },
    );
    for await (const chunk of stream) {
      const { content, isFinal } = parseCompletion(chunk);
      isFinished ||= isFinal;
      output += content;
      if (output.length > MAX_STREAM_LENGTH) {
        throw new AiFailure('malformedOutput');
      }
      const newText = removeReasoning(output).slice(yieldedLength);
      if (newText) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, idleTimeoutMs);
        yieldedLength += newText.length;
        yield newText;
      }
    }
    // The SDK ends an aborted or truncated stream without an error.
    if (!isFinished) {
      throw new AiFailure('truncatedResponse');
    }
  } catch (error) {
    throw endpoint.reportFailure(error, controller.signal);
  } finally {
    clearTimeout(idleTimer);
  }
}

export function completeJson<Output>(
  endpoint: ChatEndpoint,
  prompt: Prompt,
  schema: ZodType<Output>,
  timeoutMs: number,
): Promise<Output> {
  return callEndpoint(endpoint, timeoutMs, async signal => {
    const completion = await endpoint.client.chat.completions.create(
      {
        ...buildRequestBody(endpoint, prompt),
        // More services support this than `json_schema`.
        response_format: { type: 'json_object' },
      },
      { signal },
    );
    return schema.parse(parseJsonOutput(parseCompletion(completion).content));
  });
}
