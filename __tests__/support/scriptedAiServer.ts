/** A loopback server that speaks the OpenAI-style protocol and answers as each test scripts it. */
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { AiSettings } from '../../functions/src/ai/aiClient';
import { encodeWav } from '../../functions/src/ai/wav';

export interface AiRequest {
  /** `models`, `transcription`, `speech`, or the task of a chat prompt such as `reply`. */
  task: string;
  headers: IncomingMessage['headers'];
  body: unknown;
  /** The JSON data block of a chat prompt. */
  data: unknown;
}

export type Responder = (
  response: ServerResponse,
  request: AiRequest,
) => unknown;

export function respondWithBody(body: unknown, status = 200): Responder {
  return response =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
}

export function respondWithError(status: number, error = {}): Responder {
  return respondWithBody({ error: { message: 'failed', ...error } }, status);
}

export function respondWithTranscript(text: string): Responder {
  return respondWithBody({ text });
}

export function writeChatChunk(
  response: ServerResponse,
  delta: object,
  finishReason: string | null = null,
) {
  if (!response.headersSent) {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  }
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  response.write(`data: ${JSON.stringify({ choices })}\n\n`);
}

/** Streams `chunks`, or joins them if the request is not streamed. */
export function respondWithText(...chunks: string[]): Responder {
  return (response, request) => {
    if (!request.body.stream) {
      const message = { role: 'assistant', content: chunks.join('') };
      const choices = [{ index: 0, message, finish_reason: 'stop' }];
      return respondWithBody({ choices })(response, request);
    }
    chunks.forEach(content => writeChatChunk(response, { content }));
    writeChatChunk(response, {}, 'stop');
    return response.end('data: [DONE]\n\n');
  };
}

export function respondWithJson(output: unknown): Responder {
  return respondWithText(JSON.stringify(output));
}

export function respondWithWav(wav: Uint8Array): Responder {
  return response =>
    response.writeHead(200, { 'Content-Type': 'audio/wav' }).end(wav);
}

export function createTone(sampleCount: number) {
  return Int16Array.from(
    { length: sampleCount },
    (_, index) => 8000 * Math.cos(index / 6),
  );
}

export const DEFAULT_RESPONDERS = {
  transcription: respondWithTranscript('I had a busy day.'),
  opener: respondWithText('Hello! ', 'How was your day?'),
  reply: respondWithText('That sounds tiring. ', 'What did you do?'),
  silence: respondWithText('Coffee or tea?'),
  correction: respondWithJson({ correction: null }),
  gloss: respondWithJson({ translations: [] }),
  speech: respondWithWav(
    encodeWav({ samples: createTone(1600), sampleRateHz: 16_000 }),
  ),
};

async function parseRequest(message: IncomingMessage): Promise<AiRequest> {
  const { url, headers } = message;
  if (url === '/v1/models') {
    return { task: 'models', headers, body: null, data: null };
  }
  const content = new Response(await buffer(message), {
    headers: { 'Content-Type': headers['content-type'] ?? '' },
  });
  if (url === '/v1/audio/transcriptions') {
    const body = Object.fromEntries(await content.formData());
    return { task: 'transcription', headers, body, data: null };
  }
  const body = JSON.parse(await content.text());
  if (url === '/v1/audio/speech') {
    return { task: 'speech', headers, body, data: null };
  }
  const [system, user] = body.messages;
  const task = /^Task: (\w+)/.exec(system.content)?.[1] ?? 'unknown';
  return { task, headers, body, data: JSON.parse(user.content) };
}

export async function startScriptedAiServer() {
  let responders: Record<string, Responder> = DEFAULT_RESPONDERS;
  let requests: AiRequest[] = [];

  const server = createServer(async (message, response) => {
    // A client that aborts during the upload needs no response.
    const request = await parseRequest(message).catch(() => null);
    if (request) {
      requests.push(request);
      const respond = responders[request.task] ?? respondWithError(404);
      await respond(response, request);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const settings: AiSettings = {
    transcription: {
      baseUrl,
      model: 'transcription-model',
      apiKey: 'transcription-key',
    },
    chat: { baseUrl, model: 'chat-model', apiKey: 'chat-key' },
    speech: {
      baseUrl,
      model: 'speech-model',
      apiKey: 'speech-key',
      voice: 'speech-voice',
    },
  };

  return {
    settings,
    /** Overrides the responders of the given tasks until `reset`. */
    setResponders(overrides: Record<string, Responder>) {
      responders = { ...responders, ...overrides };
    },
    /** Returns the requests for `task`, or all requests, in order of arrival. */
    getRequests(task?: string) {
      return requests.filter(request => !task || request.task === task);
    },
    reset() {
      responders = DEFAULT_RESPONDERS;
      requests = [];
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type ScriptedAiServer = Awaited<
  ReturnType<typeof startScriptedAiServer>
>;
