/**
 * The client side of Firebase's callable protocol, read as a stream.
 * `httpsCallable().stream()` needs `response.body`, which React Native's `fetch` lacks.
 */
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import {
  CALLABLES,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from '../../contract/callables';
import { ApiError, errorReasonSchema } from '../../contract/errors';

/** An upper bound for a dead connection. The engine applies much shorter timeouts to turns. */
const REQUEST_TIMEOUT_MS = 60_000;

const streamEventSchema = z.object({
  message: z.unknown().optional(),
  result: z.unknown().optional(),
  error: z
    .object({
      status: z.string(),
      message: z.string(),
      details: z.object({ reason: errorReasonSchema }).optional(),
    })
    .optional(),
});

export interface CallOptions {
  onMessage?: (message: unknown) => void;
  signal?: AbortSignal;
}

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
  options?: CallOptions,
) => Promise<ResponseOf<Name>>;

interface StreamRequest {
  url: string;
  idToken: string;
  body: string;
  signal?: AbortSignal;
  /** An exception aborts the request and rejects its promise. */
  onData: (data: string) => void;
}

/** POSTs `body` and resolves when the server closes its event stream. */
function readEventStream(request: StreamRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsNetworkError = (cause: string): void =>
      reject(new ApiError('network', `POST ${request.url} ${cause}`));
    if (request.signal?.aborted) {
      rejectAsNetworkError('was aborted');
      return;
    }

    const xhr = new XMLHttpRequest();
    const parser = createParser({
      onEvent: event => request.onData(event.data),
    });
    let parsedLength = 0;

    const parseNewText = (): void => {
      const newText = xhr.responseText.slice(parsedLength);
      parsedLength += newText.length;
      try {
        parser.feed(newText);
      } catch (error) {
        reject(error);
        xhr.abort();
      }
    };

    xhr.open('POST', request.url);
    xhr.timeout = REQUEST_TIMEOUT_MS;
    xhr.setRequestHeader('Authorization', `Bearer ${request.idToken}`);
    xhr.setRequestHeader('Content-Type', 'application/json');
    xhr.setRequestHeader('Accept', 'text/event-stream');
    xhr.setRequestHeader('Cache-Control', 'no-store');
    // React Native delivers partial text only if this handler is set before `send`.
    xhr.onreadystatechange = (): void => {
      if (xhr.readyState === xhr.LOADING) {
        parseNewText();
      }
    };
    xhr.onload = (): void => {
      if (xhr.status === 200) {
        parseNewText();
        resolve();
      } else {
        const message = `POST ${request.url} returned HTTP ${xhr.status}`;
        reject(new ApiError('internal', message));
      }
    };
    xhr.onerror = (): void => rejectAsNetworkError('failed');
    xhr.ontimeout = (): void => rejectAsNetworkError('timed out');
    request.signal?.addEventListener('abort', () => {
      rejectAsNetworkError('was aborted');
      xhr.abort();
    });
    xhr.send(request.body);
  });
}

export function createCallableClient(
  functionsUrl: string,
  getIdToken: () => Promise<string>,
): CallFunction {
  const callFunction: CallFunction = async (
    name,
    request,
    { onMessage, signal } = {},
  ) => {
    let result: unknown;
    await readEventStream({
      url: `${functionsUrl}/${name}`,
      idToken: await getIdToken(),
      body: JSON.stringify({ data: request }),
      signal,
      onData: data => {
        const event = streamEventSchema.parse(JSON.parse(data));
        if (event.error) {
          const { status, message, details } = event.error;
          const defaultReason =
            status === 'UNAUTHENTICATED' ? 'unauthenticated' : 'internal';
          throw new ApiError(details?.reason ?? defaultReason, message);
        }
        if (event.message === undefined) {
          result = event.result;
        } else {
          onMessage?.(event.message);
        }
      },
    });
    if (result === undefined) {
      throw new ApiError('network', `${name} closed its stream with no result`);
    }
    return CALLABLES[name].response.parse(result) as ResponseOf<typeof name>;
  };

  return (name, request, options) =>
    callFunction(name, request, options).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError(
            'internal',
            `Handling the response of ${name} threw ${(error as Error).name}`,
          );
    });
}
