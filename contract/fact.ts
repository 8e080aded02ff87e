import { z } from 'zod';
import { MAX_FACT_CHARACTERS } from './limits';
import { dateTimeSchema, idSchema, localDateSchema } from './primitives';
import { countCharacters, normalizeText } from './text';

export const FACT_CATEGORIES = [
  'work',
  'likes',
  'concerns',
  'plans',
  'other',
] as const;
export const factCategorySchema = z.enum(FACT_CATEGORIES);
export type FactCategory = z.infer<typeof factCategorySchema>;

/** The one definition of valid fact text, for the edit field and the server. */
export const factTextSchema = z
  .string()
  .overwrite(normalizeText)
  .min(1)
  .refine(
    text => countCharacters(text) <= MAX_FACT_CHARACTERS,
    `text exceeds ${MAX_FACT_CHARACTERS} characters`,
  );

/** `users/{uid}/facts/{id}` */
export const memoryFactSchema = z.object({
  id: idSchema,
  userId: z.string(),
  category: factCategorySchema,
  text: z.string(),
  sourceSessionId: idSchema,
  updatedAt: dateTimeSchema,
  followUpAsked: z.boolean(),
  /** The local date of a plan, when the learner gave one. */
  eventDate: localDateSchema.nullable(),
});
export type MemoryFact = z.infer<typeof memoryFactSchema>;

/** The part of a fact that a prompt needs. */
export const promptFactSchema = z.strictObject({
  category: factCategorySchema,
  text: factTextSchema,
  eventDate: localDateSchema.nullable(),
  /** The local date of `updatedAt`, so the companion can tell what it learned last time. */
  learnedOn: localDateSchema,
});
export type PromptFact = z.infer<typeof promptFactSchema>;
