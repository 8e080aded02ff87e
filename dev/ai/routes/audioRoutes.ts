import express, { Router } from 'express';
import { z } from 'zod';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';
import { MAX_LINE_LENGTH } from '../../../contract/limits';
import { decodeWav, encodeWav } from '../../../functions/src/ai/wav';
import type { Recognizer } from '../speech/recognizer';
import type { Synthesizer } from '../speech/synthesizer';
import type { TypedSpeechCodec } from '../speech/typedSpeech';
import { handleErrors, InvalidRequestError } from './errors';

const MAX_UPLOAD_SIZE = '25mb';

const speechRequestSchema = z.object({
  input: z.string().min(1).max(4_096),
  response_format: z.literal('wav'),
});

const typedSpeechRequestSchema = z.object({
  text: z.string().trim().min(1).max(MAX_LINE_LENGTH),
});

export async function readUploadedSpeech(
  request: express.Request,
): Promise<Int16Array> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const form = await new Response(request.body, { headers })
    .formData()
    .catch(() => null);
  const [file] = form?.getAll('file') ?? [];
  const audio =
    file instanceof Blob
      ? decodeWav(Buffer.from(await file.arrayBuffer()))
      : null;
  if (audio?.sampleRateHz !== SAMPLE_RATE_HZ) {
    throw new InvalidRequestError(
      `file must be a WAV file at ${SAMPLE_RATE_HZ} Hz`,
    );
  }
  return audio.samples;
}

function sendWav(response: express.Response, samples: Int16Array): void {
  response
    .type('audio/wav')
    .send(encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ }));
}

export function createAudioRoutes(
  recognizer: Recognizer,
  synthesizer: Synthesizer,
  typedSpeech: TypedSpeechCodec,
): Router {
  return Router()
    .post(
      '/v1/audio/transcriptions',
      express.raw({ type: 'multipart/form-data', limit: MAX_UPLOAD_SIZE }),
      handleErrors(async (request, response) => {
        const samples = await readUploadedSpeech(request);
        const typedText = typedSpeech.decodeTexts(samples).join(' ');
        response.json({
          text: typedText || (await recognizer.transcribeSpeech(samples)),
        });
      }),
    )
    .post(
      '/v1/audio/speech',
      handleErrors(async (request, response) => {
        const { input } = speechRequestSchema.parse(request.body);
        sendWav(response, await synthesizer.synthesizeSpeech(input));
      }),
    )
    .post(
      '/dev/typed-speech',
      handleErrors((request, response) => {
        const { text } = typedSpeechRequestSchema.parse(request.body);
        sendWav(response, typedSpeech.encodeText(text));
      }),
    );
}
