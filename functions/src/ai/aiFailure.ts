import { z, ZodError } from 'zod';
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

const errorDetailSchema = z.object({
  code: z.unknown().optional(),
  param: z.unknown().optional(),
  message: z.string().catch(''),
});
const errorBodySchema = z.object({ error: errorDetailSchema });

/** Treats a body that is not in the protocol's error format as a plain message. */
function parseErrorDetail(
  errorText: string,
): z.infer<typeof errorDetailSchema> {
  try {
    return errorBodySchema.parse(JSON.parse(errorText)).error;
  } catch {
    return { message: errorText };
  }
}

/** `errorText` is a response body, or the data of a stream's error event, whose `httpStatus` is null. */
export function classifyServiceError(
  errorText: string,
  httpStatus: number | null,
): FailureCause {
  const { code, param, message } = parseErrorDetail(errorText);
  const knownCause =
    CAUSE_BY_ERROR_CODE.get(code) ?? CAUSE_BY_HTTP_STATUS.get(httpStatus);
  if (knownCause) {
    return knownCause;
  }
  if (httpStatus === null || httpStatus >= 500) {
    return 'serverError';
  }
  // A redirect is not followed, so the service was never reached.
  if (httpStatus < 400) {
    return 'connectionFailed';
  }
  // Self-hosted services send no error code, only a message.
  if (param === 'voice' || /\bvoice\b/i.test(message)) {
    return 'unknownVoice';
  }
  if (/reasoning[._ ]effort/i.test(message)) {
    return 'invalidReasoningEffort';
  }
  if (/invalid.model|model.*not (found|exist|installed)/i.test(message)) {
    return 'unknownModel';
  }
  return httpStatus === 404 ? 'unknownUrl' : 'requestRejected';
}

export function toAiFailure(error: unknown): AiFailure {
  if (error instanceof AiFailure) {
    return error;
  }
  if (error instanceof ZodError || error instanceof SyntaxError) {
    return new AiFailure('malformedOutput');
  }
  // What remains is a connection that failed during the response body.
  return new AiFailure('truncatedResponse');
}
