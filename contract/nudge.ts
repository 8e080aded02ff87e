import { z } from 'zod';
import { dateTimeSchema, idSchema } from './primitives';

export const GENERAL_TOPIC = 'general';

/** A fact id or `GENERAL_TOPIC`. A topic never copies fact text, so deleting a fact is final. */
export const topicSchema = z.union([z.literal(GENERAL_TOPIC), idSchema]);
export type Topic = z.infer<typeof topicSchema>;

/** `users/{uid}/nudges/{id}` */
export const nudgeSchema = z.object({
  id: idSchema,
  userId: z.string(),
  scheduledFor: dateTimeSchema,
  topic: topicSchema,
  status: z.enum(['scheduled', 'sent', 'opened', 'skipped']),
});
export type Nudge = z.infer<typeof nudgeSchema>;
