/**
 * Uses undici's `request` instead of `fetch`. The Cloud Functions runtime runs hooks for every
 * promise, which makes the web streams of `fetch` the largest CPU cost of a turn.
 */
import { Agent, request, type Dispatcher } from 'undici';
import { ApiError } from '../../../contract/errors';
import type { Logger } from '../dependencies';
import {
  AiFailure,
  classifyServiceError,
  REASON_BY_CAUSE,
  toAiFailure,
} from './aiFailure';

export interface EndpointSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
}

export interface RequestBody {
  contentType: string;
  content: string | Buffer;
}

export type ResponseBody = Dispatcher.ResponseData['body'];

/** One of the three configured services. */
export interface AiEndpoint {
  model: string;
  /** Leaves an open connection in the pool, with a request that is not billed. */
  openConnection(signal: AbortSignal): Promise<void>;
  /** Rejects unless the status is 2xx. The caller must read or destroy the response body. */
  postRequest(
    path: string,
    body: RequestBody,
    signal: AbortSignal,
  ): Promise<ResponseBody>;
  /** Logs the cause of `error` and returns the `ApiError` to throw in its place. */
  reportFailure(error: unknown, timeoutSignal: AbortSignal): ApiError;
}

/**
 * It must neither retry, which the phone does, nor follow a redirect to an unvalidated address.
 * The default keep-alive of 4 s is shorter than a turn, so every turn would repeat the TLS handshake.
 */
const dispatcher = new Agent({ keepAliveTimeout: 50_000 });

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** True for an HTTPS URL, and for an HTTP URL on loopback. */
export function isSecureBaseUrl(baseUrl: string): boolean {
  if (!URL.canParse(baseUrl)) {
    return false;
  }
  const { protocol, hostname } = new URL(baseUrl);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname))
  );
}

export function createJsonBody(value: object): RequestBody {
  return { contentType: 'application/json', content: JSON.stringify(value) };
}

export function createAiEndpoint(
  name: string,
  { baseUrl, model, apiKey }: EndpointSettings,
  logger: Logger,
): AiEndpoint {
  if (!isSecureBaseUrl(baseUrl)) {
    throw new Error(
      `${name}.baseUrl must be an https:// URL, or an http:// URL on loopback`,
    );
  }

  const urlPrefix = baseUrl.replace(/\/$/, '');
  const headers = { authorization: `Bearer ${apiKey}`, 'user-agent': 'doran' };

  async function openConnection(signal: AbortSignal): Promise<void> {
    // A 404 from a service without `/models` also leaves an open connection.
    const { body } = await request(`${urlPrefix}/models`, {
      dispatcher,
      headers,
      signal,
    });
    await body.dump();
  }

  async function postRequest(
    path: string,
    { contentType, content }: RequestBody,
    signal: AbortSignal,
  ): Promise<ResponseBody> {
    const { statusCode, body } = await request(`${urlPrefix}${path}`, {
      dispatcher,
      method: 'POST',
      headers: { ...headers, 'content-type': contentType },
      body: content,
      signal,
    }).catch(() => {
      throw new AiFailure('connectionFailed');
    });
    if (statusCode >= 300) {
      const errorText = await body.text().catch(() => '');
      throw new AiFailure(
        classifyServiceError(errorText, statusCode),
        statusCode,
      );
    }
    return body;
  }

  function reportFailure(error: unknown, timeoutSignal: AbortSignal): ApiError {
    const { failureCause, httpStatus } = timeoutSignal.aborted
      ? new AiFailure('timeout')
      : toAiFailure(error);
    logger.error('aiRequestFailed', {
      endpoint: name,
      model,
      cause: failureCause,
      httpStatus,
    });
    return new ApiError(
      REASON_BY_CAUSE[failureCause],
      `${name} request failed`,
    );
  }

  return { model, openConnection, postRequest, reportFailure };
}

/** Runs `sendRequest` under a timeout that also covers the response body. */
export async function callEndpoint<Result>(
  endpoint: AiEndpoint,
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    throw endpoint.reportFailure(error, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
