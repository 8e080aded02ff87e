import { z } from 'zod';
import { audioClipSchema, encodedSpeechSchema } from './audio';
import { promptFactSchema } from './fact';
import {
  MAX_CONTEXT_LENGTH,
  MAX_GLOSS_LENGTH,
  MAX_LINE_LENGTH,
  MAX_PROMPT_FACT_COUNT,
} from './limits';
import {
  idSchema,
  interfaceLanguageSchema,
  levelSchema,
  localDateSchema,
} from './primitives';
import { correctionContentSchema, transcriptLineSchema } from './session';
import { sumTextLengths } from './text';

/** Everything a reply depends on. The phone carries it, so a turn reads no facts or lines. */
export const turnContextSchema = z.strictObject({
  sessionId: idSchema,
  level: levelSchema,
  localDate: localDateSchema,
  language: interfaceLanguageSchema,
  glossEnabled: z.boolean(),
  /** True after the learner has asked the companion to slow down. */
  slowSpeech: z.boolean(),
  facts: z.array(promptFactSchema).max(MAX_PROMPT_FACT_COUNT),
  /** Oldest first, without the learner's open turn. */
  recentLines: z
    .array(transcriptLineSchema.pick({ speaker: true, text: true }))
    .refine(
      lines => sumTextLengths(lines) <= MAX_CONTEXT_LENGTH,
      `recentLines exceeds ${MAX_CONTEXT_LENGTH} characters`,
    ),
});
export type TurnContext = z.infer<typeof turnContextSchema>;

/** `ifComplete` replies only when `isLikelyComplete` accepts the turn's whole text. */
export const replyModeSchema = z.enum(['never', 'ifComplete', 'always']);
export type ReplyMode = z.infer<typeof replyModeSchema>;

export const voiceTurnRequestSchema = z.discriminatedUnion('kind', [
  /** Starts a function instance during the countdown. Makes no billed AI call. */
  z.strictObject({ kind: z.literal('warmup') }),
  /** The turn's whole text is `joinText(precedingText, transcript of audio)`. */
  z.strictObject({
    kind: z.literal('speech'),
    context: turnContextSchema,
    precedingText: z.string().max(MAX_LINE_LENGTH),
    audio: encodedSpeechSchema.nullable(),
    replyMode: replyModeSchema,
  }),
  /** Requests an easy either-or question after a silence. */
  z.strictObject({ kind: z.literal('silence'), context: turnContextSchema }),
]);
export type VoiceTurnRequest = z.infer<typeof voiceTurnRequestSchema>;

export const turnEventSchema = z.discriminatedUnion('type', [
  /** First event of a call with audio. `text` covers that audio alone and is empty for noise. */
  z.object({ type: z.literal('transcript'), text: z.string() }),
  z.object({ type: z.literal('audio'), clip: audioClipSchema }),
  /** Sent before the first `audio` event. */
  z.object({
    type: z.literal('intent'),
    intent: z.enum(['slower', 'goodbye']),
  }),
  z.object({
    type: z.literal('correction'),
    correction: correctionContentSchema,
  }),
  /** Covers the turn's whole text, for example `마감 · deadline`. */
  z.object({
    type: z.literal('gloss'),
    gloss: z.string().max(MAX_GLOSS_LENGTH),
  }),
  /** No `audio` event follows. A correction or a gloss still may. */
  z.object({ type: z.literal('replyEnd') }),
]);
export type TurnEvent = z.infer<typeof turnEventSchema>;

export const voiceTurnResponseSchema = z.object({
  /**
   * - `replied`: the call sent `audio` events and `replyEnd`. After an empty transcript, the reply
   *   is a request to repeat unintelligible speech.
   * - `noReply`: `replyMode` ruled a reply out, or the turn has no text.
   * - `notAddressed`: the speech was not meant for the companion, so the phone drops the line.
   */
  outcome: z.enum(['replied', 'noReply', 'notAddressed']),
});
export type VoiceTurnResponse = z.infer<typeof voiceTurnResponseSchema>;
