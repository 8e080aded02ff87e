import { z } from 'zod';
import { topicSchema } from './nudge';
import {
  dateTimeSchema,
  idSchema,
  levelSchema,
  localDateSchema,
  localTimeSchema,
  timeZoneSchema,
} from './primitives';

/** The fields of the user document that its owner may write. */
export const userSettingsSchema = z.object({
  /** The level in effect. In Auto mode the rules require it to equal `autoLevel`. */
  level: levelSchema,
  levelMode: z.enum(['auto', 'manual']),
  timezone: timeZoneSchema,
  notifyEnabled: z.boolean(),
  notifyWindowStart: localTimeSchema,
  notifyWindowEnd: localTimeSchema,
  subtitlesDefault: z.boolean(),
  glossEnabled: z.boolean(),
  pushToken: z.string().nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

/** `users/{uid}`, without the bookkeeping fields that only the server reads. */
export const userSchema = userSettingsSchema.extend({
  id: z.string(),
  createdAt: dateTimeSchema,
  /** The level that the server last decided. A manual override does not change it. */
  autoLevel: levelSchema,
  dailyGoalSec: z.int(),
  streakDays: z.int(),
  /** The last local date counted in `streakDays`. */
  lastStreakDate: localDateSchema.nullable(),
  lastSessionDate: localDateSchema.nullable(),
  /** Sum of `durationSec` for each recent local date. */
  secondsByDate: z.record(localDateSchema, z.int()),
  /** Home's "last time we talked about…" line. */
  lastTopic: z.object({ sessionId: idSchema, text: z.string() }).nullable(),
  /** The latest nudge that no session has answered. Home shows it on `localDate`. */
  pendingNudge: z
    .object({ id: idSchema, topic: topicSchema, localDate: localDateSchema })
    .nullable(),
});
export type User = z.infer<typeof userSchema>;
