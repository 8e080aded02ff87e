import { z } from 'zod';

/** A callable sends its reason as `details.reason`. `network` arises on the phone only. */
export const errorReasonSchema = z.enum([
  'network',
  'unauthenticated',
  'invalidRequest',
  /** The user document is missing or marked for deletion. */
  'accountDeleted',
  /** The caller owns no document with the given id. */
  'notFound',
  /** The learner's or the project's daily quota is used up, or the session is too long. */
  'quotaExceeded',
  'aiRefused',
  'aiRateLimited',
  /** The AI service failed, stalled or returned malformed output. A retry may succeed. */
  'aiUnavailable',
  'internal',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** A failed server call. `message` is for developers and never holds learner text. */
export class ApiError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'ApiError';
    this.reason = reason;
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof ApiError ? error.reason : 'internal';
}
