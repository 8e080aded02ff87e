import { z } from 'zod';

export const LANGUAGE_PREFERENCES = ['system', 'ko', 'en'] as const;
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

/** The settings that belong to the phone. The others are in the user document. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  appearance: z.enum(APPEARANCE_PREFERENCES),
});
export type Preferences = z.infer<typeof preferencesSchema>;
