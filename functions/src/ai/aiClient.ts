import FormData from 'form-data';
import { z, type ZodType } from 'zod';
import { SAMPLE_RATE_HZ, type AudioClip } from '../../../contract/audio';
import type { Logger } from '../dependencies';
import {
  callEndpoint,
  createAiEndpoint,
  createJsonBody,
  type EndpointSettings,
  type RequestBody,
} from './aiEndpoint';
import { createAudioClip } from './audioClip';
import { completeJson, streamChat, type ChatEndpoint } from './chat';
import type { Prompt } from './prompts/prompt';
import { TRANSCRIPTION_HINT } from './prompts/transcriptionHint';
import { encodeWav } from './wav';

export interface AiSettings {
  transcription: EndpointSettings;
  chat: EndpointSettings & Pick<ChatEndpoint, 'reasoningEffort'>;
  speech: EndpointSettings & { voice: string };
}

/** Every failure is logged once and thrown as an `ApiError` with one of the three `ai…` reasons. */
export interface AiClient {
  /** Connects to each endpoint with a request that is not billed. Never rejects. */
  openConnections(): Promise<void>;
  /** Resolves with the recognizer's unfiltered text for mono `samples` at `SAMPLE_RATE_HZ`. */
  transcribeSpeech(samples: Int16Array): Promise<string>;
  /** Yields text as it arrives, without reasoning. Leaving the loop cancels the request. */
  streamChat(prompt: Prompt): AsyncIterable<string>;
  completeJson<Output>(
    prompt: Prompt,
    schema: ZodType<Output>,
    timeoutMs: number,
  ): Promise<Output>;
  /** `speed` is a multiple of the voice's normal rate. */
  synthesizeSpeech(text: string, speed: number): Promise<AudioClip>;
}

/** Below the 10 s after which the phone treats an unanswered call as network loss. */
const STALL_TIMEOUT_MS = 8_000;

/** No quota counts `openConnections`, so this bounds the requests that callers can cause. */
const MIN_CONNECT_INTERVAL_MS = 10_000;

const transcriptionSchema = z.object({ text: z.string() });

/** `language` is unset: it takes one language, and Whisper translates the other into it. */
function createTranscriptionBody(
  model: string,
  samples: Int16Array,
): RequestBody {
  const form = new FormData();
  form.append('model', model);
  form.append('file', encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ }), {
    filename: 'speech.wav',
    contentType: 'audio/wav',
  });
  form.append('prompt', TRANSCRIPTION_HINT);
  form.append('response_format', 'json');
  return {
    contentType: form.getHeaders()['content-type'],
    content: form.getBuffer(),
  };
}

export function createAiClient(
  settings: AiSettings,
  logger: Logger,
  stallTimeoutMs: number = STALL_TIMEOUT_MS,
): AiClient {
  const transcription = createAiEndpoint(
    'transcription',
    settings.transcription,
    logger,
  );
  const chat = {
    ...createAiEndpoint('chat', settings.chat, logger),
    reasoningEffort: settings.chat.reasoningEffort,
  };
  const speech = createAiEndpoint('speech', settings.speech, logger);
  let nextConnectMs = 0;

  return {
    async openConnections() {
      if (performance.now() < nextConnectMs) {
        return;
      }
      nextConnectMs = performance.now() + MIN_CONNECT_INTERVAL_MS;
      const signal = AbortSignal.timeout(stallTimeoutMs);
      await Promise.allSettled(
        [transcription, chat, speech].map(endpoint =>
          endpoint.openConnection(signal),
        ),
      );
    },

    transcribeSpeech: samples =>
      callEndpoint(transcription, stallTimeoutMs, async signal => {
        const body = await transcription.postRequest(
          '/audio/transcriptions',
          createTranscriptionBody(transcription.model, samples),
          signal,
        );
        return transcriptionSchema.parse(await body.json()).text;
      }),

    streamChat: prompt => streamChat(chat, prompt, stallTimeoutMs),

    completeJson: (prompt, schema, timeoutMs) =>
      completeJson(chat, prompt, schema, timeoutMs),

    synthesizeSpeech: (text, speed) =>
      callEndpoint(speech, stallTimeoutMs, async signal => {
        const body = await speech.postRequest(
          '/audio/speech',
          createJsonBody({
            model: speech.model,
            voice: settings.speech.voice,
            input: text,
            response_format: 'wav',
          }),
          signal,
        );
        const wav = Buffer.from(await body.arrayBuffer());
        return createAudioClip(text, wav, speed);
      }),
  };
}
