import { toFile } from 'openai';
import { z, type ZodType } from 'zod';
import { SAMPLE_RATE_HZ, type AudioClip } from '../../../contract/audio';
import type { Logger } from '../dependencies';
import {
  callEndpoint,
  createAiEndpoint,
  type EndpointSettings,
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
      // A 404 from a service without `/models` also leaves an open connection.
      await Promise.allSettled(
        [transcription, chat, speech].map(({ client }) =>
          client.models.list({ signal }),
        ),
      );
    },

    transcribeSpeech: samples =>
      callEndpoint(transcription, stallTimeoutMs, async signal => {
        const wav = encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ });
        // `language` is unset: it takes one language, and Whisper translates the other into it.
        const response = await transcription.client.audio.transcriptions.create(
          {
            model: transcription.model,
            file: await toFile(wav, 'speech.wav', { type: 'audio/wav' }),
            prompt: TRANSCRIPTION_HINT,
            response_format: 'json',
          },
          { signal },
        );
        return transcriptionSchema.parse(response).text;
      }),

    streamChat: prompt => streamChat(chat, prompt, stallTimeoutMs),

    completeJson: (prompt, schema, timeoutMs) =>
      completeJson(chat, prompt, schema, timeoutMs),

    synthesizeSpeech: (text, speed) =>
      callEndpoint(speech, stallTimeoutMs, async signal => {
        const response = await speech.client.audio.speech.create(
          {
            model: speech.model,
            voice: settings.speech.voice,
            input: text,
            response_format: 'wav',
          },
          { signal },
        );
        const wav = Buffer.from(await response.arrayBuffer());
        return createAudioClip(text, wav, speed);
      }),
  };
}
