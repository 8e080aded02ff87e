import OpenAI, { type ClientOptions } from 'openai';
import { Agent, fetch } from 'undici';
import { ApiError } from '../../../contract/errors';
import type { Logger } from '../dependencies';
import { AiFailure, REASON_BY_CAUSE, toAiFailure } from './aiFailure';

export interface EndpointSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
}

/** One of the three configured services. */
export interface AiEndpoint {
  client: OpenAI;
  model: string;
  /** Logs the cause of `error` and returns the `ApiError` to throw in its place. */
  reportFailure(error: unknown, timeoutSignal: AbortSignal): ApiError;
}

/** The default of 4 s is shorter than a turn, so every turn would repeat the TLS handshake. */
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

export function createAiEndpoint(
  name: string,
  { baseUrl, model, apiKey }: EndpointSettings,
  logger: Logger,
): AiEndpoint {
  // This also rejects an empty URL, for which the SDK would default to a hosted service.
  if (!isSecureBaseUrl(baseUrl)) {
    throw new Error(
      `${name}.baseUrl must be an https:// URL, or an http:// URL on loopback`,
    );
  }

  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    organization: null,
    project: null,
    // The phone retries. The SDK's backoff would add seconds to a turn.
    maxRetries: 0,
    // The SDK logs the content of a chunk that it cannot parse.
    logLevel: 'off',
    // `dispatcher` needs undici's own `fetch`, whose types differ slightly from the DOM's.
    fetch: fetch as unknown as ClientOptions['fetch'],
    // A redirect could forward speech to an address that was never validated.
    fetchOptions: { redirect: 'error', dispatcher },
  });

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

  return { client, model, reportFailure };
}

/** Runs `sendRequest` under a timeout that, unlike the SDK's own, covers the response body. */
export async function callEndpoint<Result>(
  endpoint: AiEndpoint,
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await sendRequest(signal);
  } catch (error) {
    throw endpoint.reportFailure(error, signal);
  }
}
