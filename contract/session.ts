import { z } from 'zod';
import { lineLanguageSchema } from './language';
import {
  MAX_CORRECTION_FIELD_LENGTH,
  MAX_GLOSS_LENGTH,
  MAX_LINE_LENGTH,
} from './limits';
import { topicSchema } from './nudge';
import {
  dateTimeSchema,
  idSchema,
  levelSchema,
  localDateSchema,
} from './primitives';

export const sessionStateSchema = z.enum([
  'countdown',
  'live',
  'ending',
  'summarized',
  'failed',
]);
export type SessionState = z.infer<typeof sessionStateSchema>;

/** Stored on the phone only, until the summary is saved. */
export const transcriptLineSchema = z.strictObject({
  sessionId: idSchema,
  speaker: z.enum(['user', 'companion']),
  text: z.string().min(1).max(MAX_LINE_LENGTH),
  lang: lineLanguageSchema,
  gloss: z.string().max(MAX_GLOSS_LENGTH).optional(),
  /** Elapsed session time in milliseconds. */
  t: z.int().nonnegative(),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

const correctionFieldSchema = z
  .string()
  .min(1)
  .max(MAX_CORRECTION_FIELD_LENGTH);

/** A correction as a turn produces it, before `saveSummary` gives it an id. */
export const correctionContentSchema = z.strictObject({
  original: correctionFieldSchema,
  suggestion: correctionFieldSchema,
  note: correctionFieldSchema,
});
export type CorrectionContent = z.infer<typeof correctionContentSchema>;

export const correctionSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  ...correctionContentSchema.shape,
});
export type Correction = z.infer<typeof correctionSchema>;

/** `users/{uid}/sessions/{id}` */
export const sessionSchema = z.object({
  id: idSchema,
  userId: z.string(),
  startedAt: dateTimeSchema,
  /** The local date on which the session started, and to which its time is added. */
  localDate: localDateSchema,
  endedAt: dateTimeSchema.nullable(),
  durationSec: z.int(),
  state: sessionStateSchema,
  levelAtStart: levelSchema,
  summary: z.string().nullable(),
  openerTopic: topicSchema.nullable(),
  /** Oldest first. Embedded, so they are read and deleted with their session. */
  corrections: z.array(correctionSchema),
  /** True once a duration of at least `MIN_SUMMARIZED_SESSION_SEC` is saved. */
  listedInHistory: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;
