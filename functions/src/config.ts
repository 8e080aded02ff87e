/** Parses the operator's settings, which Firebase provides as environment variables. */
import { z } from 'zod';
import type { AiSettings } from './ai/aiClient';
import { isSecureBaseUrl } from './ai/aiEndpoint';
import { DEFAULT_USAGE_LIMITS, type UsageLimits } from './domain/usage';

const textSchema = z
  .string('is not set')
  .trim()
  .min(1, { error: 'is not set', abort: true });
const urlSchema = textSchema.refine(
  isSecureBaseUrl,
  'must be an HTTPS URL, or an HTTP URL on loopback',
);
const minutesSchema = z.coerce.number('must be a positive number').positive();
const percentSchema = z.coerce.number('must be 0 to 100').min(0).max(100);

const environmentSchema = z.object({
  AI_TRANSCRIPTION_URL: urlSchema,
  AI_TRANSCRIPTION_MODEL: textSchema,
  AI_TRANSCRIPTION_KEY: textSchema,
  AI_CHAT_URL: urlSchema,
  AI_CHAT_MODEL: textSchema,
  AI_CHAT_KEY: textSchema,
  AI_CHAT_REASONING_EFFORT: z.string().trim().optional(),
  AI_SPEECH_URL: urlSchema,
  AI_SPEECH_MODEL: textSchema,
  AI_SPEECH_KEY: textSchema,
  AI_SPEECH_VOICE: textSchema,
  LEARNER_DAILY_MINUTES: minutesSchema.default(
    DEFAULT_USAGE_LIMITS.learnerDailyMinutes,
  ),
  PROJECT_DAILY_MINUTES: minutesSchema.default(
    DEFAULT_USAGE_LIMITS.projectDailyMinutes,
  ),
  NEW_ACCOUNT_PERCENT: percentSchema.default(
    DEFAULT_USAGE_LIMITS.newAccountPercent,
  ),
});

export type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  ai: AiSettings;
  limits: UsageLimits;
}

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function parseConfig(environment: Environment): ServerConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const descriptions = error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    );
    throw new Error(`Invalid server settings: ${descriptions.join('; ')}.`);
  }
  return {
    ai: {
      transcription: {
        baseUrl: data.AI_TRANSCRIPTION_URL,
        model: data.AI_TRANSCRIPTION_MODEL,
        apiKey: data.AI_TRANSCRIPTION_KEY,
      },
      chat: {
        baseUrl: data.AI_CHAT_URL,
        model: data.AI_CHAT_MODEL,
        apiKey: data.AI_CHAT_KEY,
        reasoningEffort: data.AI_CHAT_REASONING_EFFORT,
      },
      speech: {
        baseUrl: data.AI_SPEECH_URL,
        model: data.AI_SPEECH_MODEL,
        apiKey: data.AI_SPEECH_KEY,
        voice: data.AI_SPEECH_VOICE,
      },
    },
    limits: {
      learnerDailyMinutes: data.LEARNER_DAILY_MINUTES,
      projectDailyMinutes: data.PROJECT_DAILY_MINUTES,
      newAccountPercent: data.NEW_ACCOUNT_PERCENT,
    },
  };
}
