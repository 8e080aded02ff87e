import { z } from 'zod';
import { audioClipSchema } from './audio';
import { memoryFactSchema, promptFactSchema } from './fact';
import {
  MAX_SESSION_SEC,
  MAX_TRANSCRIPT_LENGTH,
  MAX_TRANSCRIPT_LINE_COUNT,
} from './limits';
import { topicSchema } from './nudge';
import {
  idSchema,
  interfaceLanguageSchema,
  levelSchema,
  localDateSchema,
  timeZoneSchema,
} from './primitives';
import {
  correctionContentSchema,
  sessionSchema,
  transcriptLineSchema,
} from './session';
import { sumTextLengths } from './text';
import { voiceTurnRequestSchema, voiceTurnResponseSchema } from './turn';
import { userSchema } from './user';

/** Seoul. */
export const FUNCTIONS_REGION = 'asia-northeast3';

const emptySchema = z.strictObject({});

const startSessionRequestSchema = z.strictObject({
  /** Generated on the phone, so that a retried call creates one session. */
  sessionId: idSchema,
  timezone: timeZoneSchema,
  language: interfaceLanguageSchema,
  /** Set when the learner opened a nudge. */
  nudgeTopic: topicSchema.nullable(),
});

const startSessionResponseSchema = z.object({
  level: levelSchema,
  localDate: localDateSchema,
  opener: z.array(audioClipSchema).min(1),
  facts: z.array(promptFactSchema),
});

const saveSummaryRequestSchema = z.strictObject({
  sessionId: idSchema,
  durationSec: z.int().min(0).max(MAX_SESSION_SEC),
  /** False makes the opener's follow-up available again. */
  openerHeard: z.boolean(),
  language: interfaceLanguageSchema,
  /** Empty for a session under `MIN_SUMMARIZED_SESSION_SEC`. */
  lines: z
    .array(transcriptLineSchema)
    .max(MAX_TRANSCRIPT_LINE_COUNT)
    .refine(
      lines => sumTextLengths(lines) <= MAX_TRANSCRIPT_LENGTH,
      `lines exceeds ${MAX_TRANSCRIPT_LENGTH} characters`,
    ),
  corrections: z.array(correctionContentSchema).max(MAX_TRANSCRIPT_LINE_COUNT),
});

const saveSummaryResponseSchema = z.object({
  session: sessionSchema,
  user: userSchema,
  newFacts: z.array(memoryFactSchema),
  levelChange: z.object({ from: levelSchema, to: levelSchema }).nullable(),
});

/** Every callable function, by its deployed name. */
export const CALLABLES = {
  /** Creates the user document if it is missing, and updates its time zone and language. */
  ensureUser: {
    request: z.strictObject({
      timezone: timeZoneSchema,
      language: interfaceLanguageSchema,
    }),
    response: userSchema,
  },
  startSession: {
    request: startSessionRequestSchema,
    response: startSessionResponseSchema,
  },
  /** Streams `TurnEvent`s before its response. */
  voiceTurn: {
    request: voiceTurnRequestSchema,
    response: voiceTurnResponseSchema,
  },
  saveSummary: {
    request: saveSummaryRequestSchema,
    response: saveSummaryResponseSchema,
  },
  deleteFact: {
    request: z.strictObject({ factId: idSchema }),
    response: emptySchema,
  },
  deleteAllFacts: { request: emptySchema, response: emptySchema },
  deleteSession: {
    request: z.strictObject({ sessionId: idSchema }),
    response: emptySchema,
  },
  deleteAccount: { request: emptySchema, response: emptySchema },
} as const;

export type CallableName = keyof typeof CALLABLES;
export type RequestOf<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type ResponseOf<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;
