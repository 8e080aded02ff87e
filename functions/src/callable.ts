/** The border of every callable: authentication, parsing, error mapping and the log line. */
import {
  HttpsError,
  type CallableRequest,
  type CallableResponse,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';
import {
  CALLABLES,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from '../../contract/callables';
import {
  ApiError,
  getErrorReason,
  type ErrorReason,
} from '../../contract/errors';
import type { TurnEvent } from '../../contract/turn';
import type { ServerDependencies } from './dependencies';
import { getErrorFields } from './errorFields';

export type CallableHandler<Name extends CallableName> = (
  dependencies: ServerDependencies,
  uid: string,
  request: RequestOf<Name>,
  sendEvent: (event: TurnEvent) => void,
) => Promise<ResponseOf<Name>>;

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  network: 'unavailable',
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  accountDeleted: 'permission-denied',
  notFound: 'not-found',
  quotaExceeded: 'resource-exhausted',
  aiRefused: 'failed-precondition',
  aiRateLimited: 'resource-exhausted',
  aiUnavailable: 'unavailable',
  internal: 'internal',
};

export async function runCallable<Name extends CallableName>(
  dependencies: ServerDependencies,
  name: Name,
  handler: CallableHandler<Name>,
  request: CallableRequest<unknown>,
  response?: CallableResponse<TurnEvent>,
): Promise<ResponseOf<Name>> {
  const { logger } = dependencies;
  const startMs = performance.now();
  const getDurationMs = (): number => Math.round(performance.now() - startMs);
  // A write fails only after the phone has disconnected, which is how it drops a turn.
  const sendEvent = (event: TurnEvent): void => {
    response?.sendChunk(event).catch(() => {});
  };

  setResponseHeaders(request);
  try {
    if (!request.auth) {
      throw new ApiError('unauthenticated', 'The request has no ID token.');
    }
    const result = await handler(
      dependencies,
      request.auth.uid,
      parseRequest(name, request.data),
      sendEvent,
    );
    // Parsing strips the server's bookkeeping fields from returned documents.
    const parsedResult = CALLABLES[name].response.parse(
      result,
    ) as ResponseOf<Name>;
    logger.info('callSucceeded', { name, durationMs: getDurationMs() });
    return parsedResult;
  } catch (error) {
    const reason = getErrorReason(error);
    logger[reason === 'internal' ? 'error' : 'warn']('callFailed', {
      name,
      durationMs: getDurationMs(),
      ...getErrorFields(error),
    });
    // The SDK would log any other error whole, including the data that it quotes.
    throw new HttpsError(
      ERROR_CODES[reason],
      error instanceof ApiError ? error.message : `${name} failed.`,
      { reason },
    );
  }
}

function setResponseHeaders({
  rawRequest,
  acceptsStreaming,
}: CallableRequest<unknown>): void {
  rawRequest.res?.setHeader('Cache-Control', 'no-store');
  if (acceptsStreaming) {
    // The SDK sets no type, and iOS then holds back the first events to sniff one.
    rawRequest.res?.setHeader(
      'Content-Type',
      'text/event-stream; charset=utf-8',
    );
  }
}

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): RequestOf<Name> {
  const parsed = CALLABLES[name].request.safeParse(data);
  if (!parsed.success) {
    throw new ApiError(
      'invalidRequest',
      parsed.error.issues.slice(0, 3).map(formatIssue).join('; '),
    );
  }
  return parsed.data as RequestOf<Name>;
}

/** Unknown keys are the only part of the input that a zod message quotes. */
function formatIssue({ code, path, message }: z.core.$ZodIssue): string {
  const description =
    code === 'unrecognized_keys' ? 'Unrecognized key' : message;
  return `${['request', ...path].join('.')}: ${description}`;
}
