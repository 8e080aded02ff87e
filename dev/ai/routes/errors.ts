import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';

export class InvalidRequestError extends Error {}

/** Answers a failure in the protocol's error format. Nothing is logged: it could quote the learner. */
export function handleErrors(
  handleRequest: (request: Request, response: Response) => void | Promise<void>,
): RequestHandler {
  return async (request, response) => {
    try {
      await handleRequest(request, response);
    } catch (error) {
      const isSchemaError = error instanceof z.ZodError;
      const isInvalid = isSchemaError || error instanceof InvalidRequestError;
      response.status(isInvalid ? 400 : 500).json({
        error: {
          type: isInvalid ? 'invalid_request_error' : 'server_error',
          message: isSchemaError ? z.prettifyError(error) : String(error),
        },
      });
    }
  };
}
