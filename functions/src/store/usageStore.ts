import { randomInt } from 'node:crypto';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { ApiError } from '../../../contract/errors';
import type { ServerDependencies } from '../dependencies';
import {
  findExceededCounter,
  getShardCount,
  getShardQuotaMinutes,
  usageSchema,
  type Usage,
} from '../domain/usage';
import { getErrorCode } from '../errorFields';
import { getUsageShardsCollection, getUserRef } from './paths';
import { createAccountDeletedError, parseActiveUser } from './userStore';

/** A TTL policy in `firestore.indexes.json` deletes a shard after this time. */
const SHARD_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** The two documents that count one call. */
interface Counters {
  utcDate: string;
  userRef: DocumentReference;
  shardRef: DocumentReference;
}

/** A document that is read in the same request as the counters. */
interface Precondition {
  ref: DocumentReference;
  /** Throws to refuse the call. */
  checkSnapshot(snapshot: DocumentSnapshot): void;
}

/**
 * Counts `usage` against the learner's and the project's quota for the UTC day. Call it before any
 * AI request. Throws `accountDeleted`, `quotaExceeded` or the error of a precondition, and then
 * counts nothing.
 *
 * It increments first and reads second, so each call sees every call that was accepted before it.
 * A transaction would take as many round trips, and overlapping calls would abort each other.
 */
export async function reserveUsage(
  dependencies: ServerDependencies,
  uid: string,
  usage: Usage,
  precondition?: Precondition,
): Promise<void> {
  const { firestore, clock, limits } = dependencies;
  const counters = selectCounters(dependencies, uid);
  await incrementCounters(counters, usage, 1);
  try {
    const [userSnapshot, shardSnapshot, preconditionSnapshot] =
      await firestore.getAll(
        counters.userRef,
        counters.shardRef,
        ...(precondition ? [precondition.ref] : []),
      );
    const user = parseActiveUser(userSnapshot!);
    precondition?.checkSnapshot(preconditionSnapshot!);
    // The entry is missing if an overlapping call deleted it just after UTC midnight.
    const learnerUsage = user.usageByDate[counters.utcDate] ?? usage;
    const accountAgeMs = clock.getEpochMs() - user.createdAt;
    checkQuota('learner', learnerUsage, limits.learnerDailyMinutes);
    checkQuota(
      'project',
      usageSchema.parse(shardSnapshot!.data()),
      getShardQuotaMinutes(limits, accountAgeMs),
    );
    await deletePastUsage(counters, Object.keys(user.usageByDate));
  } catch (error) {
    await incrementCounters(counters, usage, -1);
    throw error;
  }
}

function selectCounters(
  { firestore, clock, limits }: ServerDependencies,
  uid: string,
): Counters {
  const utcDate = new Date(clock.getEpochMs()).toISOString().slice(0, 10);
  const shardCount = getShardCount(limits);
  // With `shardCount` in the id, a raised quota leaves no full shard in use.
  const shardId = `${randomInt(shardCount)}-of-${shardCount}_${utcDate}`;
  return {
    utcDate,
    userRef: getUserRef(firestore, uid),
    shardRef: getUsageShardsCollection(firestore).doc(shardId),
  };
}

async function incrementCounters(
  { utcDate, userRef, shardRef }: Counters,
  usage: Usage,
  sign: 1 | -1,
): Promise<void> {
  const callCount = FieldValue.increment(sign * usage.callCount);
  // Whole seconds, so that a rollback restores the exact value.
  const audioSec = FieldValue.increment(sign * Math.ceil(usage.audioSec));
  const textLength = FieldValue.increment(sign * usage.textLength);
  const expiresAt = Timestamp.fromMillis(
    Date.parse(utcDate) + SHARD_RETENTION_MS,
  );
  try {
    await userRef.firestore
      .batch()
      .update(userRef, {
        [`usageByDate.${utcDate}.callCount`]: callCount,
        [`usageByDate.${utcDate}.audioSec`]: audioSec,
        [`usageByDate.${utcDate}.textLength`]: textLength,
      })
      .set(
        shardRef,
        { callCount, audioSec, textLength, expiresAt },
        { merge: true },
      )
      .commit();
  } catch (error) {
    throw getErrorCode(error) === GrpcStatus.NOT_FOUND
      ? createAccountDeletedError()
      : error;
  }
}

function checkQuota(
  scope: 'learner' | 'project',
  usage: Usage,
  quotaMinutes: number,
): void {
  const counter = findExceededCounter(usage, quotaMinutes);
  if (counter) {
    throw new ApiError(
      'quotaExceeded',
      `${counter} exceeds the ${scope}'s daily quota.`,
    );
  }
}

/** Writes on the learner's first call of a day only. */
async function deletePastUsage(
  { utcDate, userRef }: Counters,
  storedDates: string[],
): Promise<void> {
  const pastDates = storedDates.filter(date => date < utcDate);
  await Promise.all(
    pastDates.map(date =>
      userRef.update(`usageByDate.${date}`, FieldValue.delete()),
    ),
  );
}
