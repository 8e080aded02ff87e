/** Daily quotas. Operators set them in minutes of talk, and the server counts what is paid for. */
import { z } from 'zod';

export const usageSchema = z.object({
  callCount: z.number(),
  audioSec: z.number(),
  textLength: z.number(),
});
export type Usage = z.infer<typeof usageSchema>;

export interface UsageLimits {
  learnerDailyMinutes: number;
  projectDailyMinutes: number;
  /** Accounts under a day old are refused past this percentage of `projectDailyMinutes`. */
  newAccountPercent: number;
}

export const DEFAULT_USAGE_LIMITS: UsageLimits = {
  learnerDailyMinutes: 120,
  projectDailyMinutes: 30_000,
  newAccountPercent: 50,
};

/**
 * A talkative minute. Each pause makes a call that resends the open utterance, a full context and
 * 150 typical facts.
 */
export const USAGE_PER_MINUTE: Usage = {
  callCount: 25,
  audioSec: 120,
  textLength: 25 * 20_000,
};

/** A full shard has taken 7,500 writes in a day, whatever the size of the project. */
const MAX_SHARD_MINUTES = 300;
const NEW_ACCOUNT_AGE_MS = 24 * 60 * 60 * 1000;

/** Returns the first counter of `usage` that is above `quotaMinutes` of talk. */
export function findExceededCounter(
  usage: Usage,
  quotaMinutes: number,
): keyof Usage | undefined {
  return usageSchema
    .keyof()
    .options.find(
      counter => usage[counter] > USAGE_PER_MINUTE[counter] * quotaMinutes,
    );
}

export function getShardCount(limits: UsageLimits): number {
  return Math.ceil(limits.projectDailyMinutes / MAX_SHARD_MINUTES);
}

/** Calls pick shards at random, so one shard's usage estimates the whole project's. */
export function getShardQuotaMinutes(
  limits: UsageLimits,
  accountAgeMs: number,
): number {
  const share =
    accountAgeMs < NEW_ACCOUNT_AGE_MS ? limits.newAccountPercent / 100 : 1;
  return (limits.projectDailyMinutes / getShardCount(limits)) * share;
}
