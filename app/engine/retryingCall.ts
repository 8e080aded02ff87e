import { getErrorReason, type ErrorReason } from '../../contract/errors';
import type { CancelTimer, EnginePorts, Unsubscribe } from './ports';
import {
  NETWORK_LOSS_TIMEOUT_MS,
  NETWORK_RETRY_DELAY_MS,
} from './sessionConfig';
import type { EndReason } from './types';

/** These concern one call only, so the session goes on. */
export function isTransientFailure(reason: ErrorReason): boolean {
  return ['aiUnavailable', 'internal', 'invalidRequest'].includes(reason);
}

export function getEndReason(reason: ErrorReason): EndReason {
  if (reason === 'network') {
    return 'networkLost';
  }
  return reason === 'quotaExceeded' ? 'quotaExceeded' : 'serviceUnavailable';
}

export interface CallHandlers<Result> {
  /** Makes one attempt. `signal` aborts when the attempt is replaced or cancelled. */
  sendAttempt(signal: AbortSignal): Promise<Result>;
  canRetry(): boolean;
  onSuccess(result: Result): void;
  onFailure(reason: ErrorReason): void;
}

/**
 * One server call with the session's retry policy: a transient failure is retried once, and a
 * network failure until the server has been silent for `NETWORK_LOSS_TIMEOUT_MS`.
 */
export class RetryingCall<Result> {
  private attempt: AbortController | null = null;
  private hasRetriedFailure = false;
  private isLastAttempt = false;
  private cancelTimeout?: CancelTimer;
  private cancelRetry?: CancelTimer;
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly ports: Pick<EnginePorts, 'clock' | 'connectivity'>,
    private readonly handlers: CallHandlers<Result>,
  ) {}

  startCall(): void {
    // A socket opened on the previous network hangs without an error.
    this.unsubscribe = this.ports.connectivity.subscribe(isOnline => {
      if (isOnline) {
        this.restartTimeout();
        this.retryAfterFailure('network');
      }
    });
    this.restartTimeout();
    this.startAttempt();
  }

  /** Call this whenever the server sends data. */
  restartTimeout(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.ports.clock.startTimer(
      NETWORK_LOSS_TIMEOUT_MS,
      () => this.reportFailure('network'),
    );
  }

  /** Makes no further attempt. The timeout still runs. */
  disableRetries(): void {
    this.isLastAttempt = true;
  }

  /** No handler is called afterwards. */
  cancelCall(): void {
    this.cancelAttempt();
    this.cancelTimeout?.();
    this.unsubscribe?.();
  }

  private cancelAttempt(): void {
    this.attempt?.abort();
    this.attempt = null;
    this.cancelRetry?.();
  }

  private startAttempt(): void {
    this.cancelAttempt();
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.handlers.sendAttempt(signal).then(
      result => {
        if (!signal.aborted) {
          this.reportSuccess(result);
        }
      },
      (error: unknown) => {
        if (!signal.aborted) {
          this.handleError(getErrorReason(error));
        }
      },
    );
  }

  private handleError(reason: ErrorReason): void {
    if (reason === 'network') {
      this.cancelRetry = this.ports.clock.startTimer(
        NETWORK_RETRY_DELAY_MS,
        () => this.retryAfterFailure(reason),
      );
    } else if (isTransientFailure(reason) && !this.hasRetriedFailure) {
      this.hasRetriedFailure = true;
      this.restartTimeout();
      this.retryAfterFailure(reason);
    } else {
      this.reportFailure(reason);
    }
  }

  private retryAfterFailure(reason: ErrorReason): void {
    if (!this.handlers.canRetry()) {
      this.reportFailure(reason);
    } else if (!this.isLastAttempt) {
      this.startAttempt();
    }
  }

  private reportSuccess(result: Result): void {
    // Aborting a finished request could close its reusable connection.
    this.attempt = null;
    this.cancelCall();
    this.handlers.onSuccess(result);
  }

  private reportFailure(reason: ErrorReason): void {
    this.cancelCall();
    this.handlers.onFailure(reason);
  }
}
