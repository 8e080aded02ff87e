import { randomUUID } from 'node:crypto';
import { Router, type Response } from 'express';
import { z } from 'zod';
import { handleErrors } from './errors';

const chatRequestSchema = z.object({
  model: z.string(),
  messages: z
    .array(
      z.object({
        role: z.enum(['system', 'user', 'assistant']),
        content: z.string(),
      }),
    )
    .min(1),
  stream: z.boolean().nullish(),
});

export type ChatMessage = z.infer<typeof chatRequestSchema>['messages'][number];
type Tokens = Iterable<string> | AsyncIterable<string>;

/** Sends each token as a server-sent event. */
async function streamTokens(
  response: Response,
  metadata: object,
  tokens: Tokens,
): Promise<void> {
  const writeChunk = (delta: object, finishReason: string | null): void => {
    const chunk = {
      ...metadata,
      object: 'chat.completion.chunk',
      choices: [{ index: 0, delta, finish_reason: finishReason }],
    };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  };

  response.type('text/event-stream');
  writeChunk({ role: 'assistant', content: '' }, null);
  for await (const token of tokens) {
    writeChunk({ content: token }, null);
  }
  writeChunk({}, 'stop');
  response.end('data: [DONE]\n\n');
}

export function createChatRoutes(
  generateTokens: (messages: ChatMessage[], isStreamed: boolean) => Tokens,
): Router {
  return Router().post(
    '/v1/chat/completions',
    handleErrors(async (request, response) => {
      const { model, messages, stream } = chatRequestSchema.parse(request.body);
      const tokens = generateTokens(messages, Boolean(stream));
      const metadata = {
        id: `chatcmpl-${randomUUID()}`,
        created: Math.floor(Date.now() / 1000),
        model,
      };
      if (stream) {
        await streamTokens(response, metadata, tokens);
        return;
      }
      let content = '';
      for await (const token of tokens) {
        content += token;
      }
      const message = { role: 'assistant', content };
      response.json({
        ...metadata,
        object: 'chat.completion',
        choices: [{ index: 0, message, finish_reason: 'stop' }],
      });
    }),
  );
}
