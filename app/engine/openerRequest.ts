import type { RequestOf, ResponseOf } from '../../contract/callables';
import type { ErrorReason } from '../../contract/errors';
import type { EnginePorts } from './ports';
import { RetryingCall } from './retryingCall';
import {
  NETWORK_LOSS_TIMEOUT_MS,
  QUEUED_SAVE_TIMEOUT_MS,
} from './sessionConfig';
import { waitWithTimeout } from './timing';

interface OpenerListener {
  onSuccess(response: ResponseOf<'startSession'>): void;
  onFailure(reason: ErrorReason): void;
}

export interface OpenerRequest {
  /** Resolves when no attempt is in flight, so that a save cannot overtake the session's creation. */
  cancelRequest(): Promise<void>;
}

/** Warms up `voiceTurn`, saves earlier sessions and then calls `startSession`. */
export function requestOpener(
  ports: EnginePorts,
  request: RequestOf<'startSession'>,
  listener: OpenerListener,
): OpenerRequest {
  const { api, clock, outbox } = ports;
  const cancellation = new AbortController();
  let lastAttempt: Promise<unknown> = Promise.resolve();
  const call = new RetryingCall(ports, {
    ...listener,
    canRetry: () => true,
    sendAttempt: () => {
      const attempt = api.startSession(request);
      lastAttempt = attempt;
      return attempt;
    },
  });

  // A failed warmup only makes the first turn slower.
  api
    .streamVoiceTurn({ kind: 'warmup' }, () => {}, cancellation.signal)
    .catch(() => {});
  void waitWithTimeout(
    clock,
    QUEUED_SAVE_TIMEOUT_MS,
    outbox.saveQueuedSessions(),
  ).then(() => {
    if (!cancellation.signal.aborted) {
      call.startCall();
    }
  });

  return {
    cancelRequest: async () => {
      cancellation.abort();
      call.cancelCall();
      await waitWithTimeout(
        clock,
        NETWORK_LOSS_TIMEOUT_MS,
        Promise.allSettled([lastAttempt]),
      );
    },
  };
}
