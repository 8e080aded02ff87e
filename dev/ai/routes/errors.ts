import type {
  ErrorRequestHandler,
  Request,
  RequestHandler,
  Response,
} from 'express';
import { z } from 'zod';

export class InvalidRequestError extends Error {}

/** Uses the protocol's error format. Nothing is logged, because an error may quote the learner. */
function sendError(response: Response, error: unknown): void {
  const isSchemaError = error instanceof z.ZodError;
  const isInvalid = isSchemaError || error instanceof InvalidRequestError;
  response.status(isInvalid ? 400 : 500).json({
    error: {
      type: isInvalid ? 'invalid_request_error' : 'server_error',
      message: isSchemaError ? z.prettifyError(error) : String(error),
    },
  });
}

export function handleErrors(
  handleRequest: (request: Request, response: Response) => void | Promise<void>,
): RequestHandler {
  return async (request, response) => {
    try {
      await handleRequest(request, response);
    } catch (error) {
      sendError(response, error);
    }
  };
}

/** Replaces Express's default handler, which logs an excerpt of a malformed body. */
export const handleBodyError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => sendError(response, new InvalidRequestError(error.message));
