import { z } from 'zod';

export const idSchema = z.uuid();

/** A calendar date in the learner's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

/** A wall-clock time in the learner's time zone, as `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });

/** An IANA time zone name. The server also checks that the zone exists. */
export const timeZoneSchema = z.string().regex(/^[\w+\-/:]{1,64}$/);

interface FirestoreTimestamp {
  toMillis(): number;
}

const firestoreTimestampSchema = z.custom<FirestoreTimestamp>(
  value => typeof Object(value).toMillis === 'function',
);

/** Parses to epoch milliseconds from a Firestore Timestamp (documents) or a number (JSON). */
export const dateTimeSchema = z.union([
  z.number(),
  firestoreTimestampSchema.transform(timestamp => timestamp.toMillis()),
]);

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

/** The language of the interface, correction notes and summaries. */
export const interfaceLanguageSchema = z.enum(['en', 'ko']);
export type InterfaceLanguage = z.infer<typeof interfaceLanguageSchema>;
