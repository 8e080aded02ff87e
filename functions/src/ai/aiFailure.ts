import { APIConnectionError, APIError as VendorError } from 'openai';
import { ZodError } from 'zod';
import type { ErrorReason } from '../../../contract/errors';

/** The operator's log names the cause. The phone receives the reason. */
export const REASON_BY_CAUSE = {
  invalidApiKey: 'aiRefused',
  accessDenied: 'aiRefused',
  unknownModel: 'aiRefused',
  unknownVoice: 'aiRefused',
  unknownUrl: 'aiRefused',
  invalidReasoningEffort: 'aiRefused',
  requestRejected: 'aiRefused',
  contentRefused: 'aiRefused',
  rateLimited: 'aiRateLimited',
  creditExhausted: 'aiRateLimited',
  serverError: 'aiUnavailable',
  connectionFailed: 'aiUnavailable',
  timeout: 'aiUnavailable',
  truncatedResponse: 'aiUnavailable',
  malformedOutput: 'aiUnavailable',
  invalidAudio: 'aiUnavailable',
} as const satisfies Record<string, ErrorReason>;
export type FailureCause = keyof typeof REASON_BY_CAUSE;

/** A failed AI request, reduced to fields that cannot hold request content. */
export class AiFailure extends Error {
  readonly failureCause: FailureCause;
  readonly httpStatus: number | null;

  constructor(failureCause: FailureCause, httpStatus: number | null = null) {
    super(failureCause);
    this.failureCause = failureCause;
    this.httpStatus = httpStatus;
  }
}

const CAUSE_BY_ERROR_CODE = new Map<unknown, FailureCause>([
  ['model_not_found', 'unknownModel'],
  ['insufficient_quota', 'creditExhausted'],
  ['rate_limit_exceeded', 'rateLimited'],
  ['content_filter', 'contentRefused'],
  ['content_policy_violation', 'contentRefused'],
]);

const CAUSE_BY_HTTP_STATUS = new Map<unknown, FailureCause>([
  [401, 'invalidApiKey'],
  [402, 'creditExhausted'],
  [403, 'accessDenied'],
  [408, 'timeout'],
  [429, 'rateLimited'],
  [503, 'rateLimited'],
]);

function classifyVendorError(error: VendorError): FailureCause {
  const knownCause =
    CAUSE_BY_ERROR_CODE.get(error.code) ??
    CAUSE_BY_HTTP_STATUS.get(error.status);
  if (knownCause) {
    return knownCause;
  }
  // An error event inside a stream has no status.
  if (error.status === undefined || error.status >= 500) {
    return 'serverError';
  }
  // Self-hosted services send no error code, only a message.
  if (error.param === 'voice' || /\bvoice\b/i.test(error.message)) {
    return 'unknownVoice';
  }
  if (/reasoning[._ ]effort/i.test(error.message)) {
    return 'invalidReasoningEffort';
  }
  if (/invalid.model|model.*not (found|exist|installed)/i.test(error.message)) {
    return 'unknownModel';
  }
  return error.status === 404 ? 'unknownUrl' : 'requestRejected';
}

export function toAiFailure(error: unknown): AiFailure {
  if (error instanceof AiFailure) {
    return error;
  }
  if (error instanceof APIConnectionError) {
    return new AiFailure('connectionFailed');
  }
  if (error instanceof VendorError) {
    return new AiFailure(classifyVendorError(error), error.status);
  }
  if (error instanceof ZodError || error instanceof SyntaxError) {
    return new AiFailure('malformedOutput');
  }
  // What remains is `fetch` failing while it reads a response body.
  return new AiFailure('truncatedResponse');
}
