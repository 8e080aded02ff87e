import { ApiError } from '../../contract/errors';
import type { LogFields } from './dependencies';

/** The `code` of a gRPC, Firebase or Node.js error. */
export function getErrorCode(error: unknown): string | number | null {
  const { code } = Object(error);
  return typeof code === 'string' || typeof code === 'number' ? code : null;
}

/** Describes `error` for a log line. A library's message can quote its input, so it is omitted. */
export function getErrorFields(error: unknown): LogFields {
  if (error instanceof ApiError) {
    return { reason: error.reason, detail: error.message };
  }
  return {
    reason: 'internal',
    errorType: Object(error).constructor.name,
    errorCode: getErrorCode(error),
  };
}
