/**
 * Chat requests set no token limit or temperature, because no parameter for either is accepted by
 * every service. A timeout and `MAX_STREAM_LENGTH` bound the output instead.
 */
import { on } from 'node:events';
import { createParser } from 'eventsource-parser';
import { z, type ZodType } from 'zod';
import {
  callEndpoint,
  createJsonBody,
  type AiEndpoint,
  type ResponseBody,
} from './aiEndpoint';
import { AiFailure, classifyServiceError } from './aiFailure';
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

function requestCompletion(
  endpoint: ChatEndpoint,
  { messages }: Prompt,
  parameters: object,
  signal: AbortSignal,
): Promise<ResponseBody> {
  const body = createJsonBody({
    model: endpoint.model,
    messages,
    reasoning_effort: endpoint.reasoningEffort || undefined,
    ...parameters,
  });
  return endpoint.postRequest('/chat/completions', body, signal);
}

function parseCompletion(json: string): {
  content: string;
  isFinal: boolean;
} {
  const completion: unknown = JSON.parse(json);
  // A service that fails after sending status 200 reports it in the body.
  if (Object(completion).error) {
    throw new AiFailure(classifyServiceError(json, null));
  }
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

/** The returned function maps each chunk of a stream to the JSON data of the events that it completes. */
function createEventParser(): (chunk: string) => string[] {
  const eventData: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => eventData.push(data) });
  return chunk => {
    parser.feed(chunk);
    return eventData.splice(0).filter(data => data !== '[DONE]');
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
  const parseEvents = createEventParser();
  try {
    const body = await requestCompletion(
      endpoint,
      prompt,
      { stream: true },
      controller.signal,
    );
    body.setEncoding('utf8');
    // The stream's own iterator creates several more promises for each token.
    for await (const [chunk] of on(body, 'data', { close: ['end'] })) {
      for (const data of parseEvents(chunk)) {
        const { content, isFinal } = parseCompletion(data);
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
    }
    if (!isFinished) {
      throw new AiFailure('truncatedResponse');
    }
  } catch (error) {
    throw endpoint.reportFailure(error, controller.signal);
  } finally {
    clearTimeout(idleTimer);
    abortRequest();
  }
}

export function completeJson<Output>(
  endpoint: ChatEndpoint,
  prompt: Prompt,
  schema: ZodType<Output>,
  timeoutMs: number,
): Promise<Output> {
  return callEndpoint(endpoint, timeoutMs, async signal => {
    // More services support this than `json_schema`.
    const parameters = { response_format: { type: 'json_object' } };
    const body = await requestCompletion(endpoint, prompt, parameters, signal);
    const { content } = parseCompletion(await body.text());
    return schema.parse(parseJsonOutput(content));
  });
}
