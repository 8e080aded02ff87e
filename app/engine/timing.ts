import type { Clock } from './ports';

/** Settles like `promise`, or resolves after `timeoutMs` if that comes first. */
export function waitWithTimeout(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<unknown>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, resolve);
    promise.finally(cancelTimer).then(() => resolve(), reject);
  });
}

/** Measures the time during which it is running. */
export class Stopwatch {
  private accumulatedMs = 0;
  private startedAtMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  getElapsedMs(): number {
    const nowMs = this.clock.getMonotonicMs();
    return this.accumulatedMs + (nowMs - (this.startedAtMs ?? nowMs));
  }

  resetTime(): void {
    this.accumulatedMs -= this.getElapsedMs();
  }

  setRunning(isRunning: boolean): void {
    this.accumulatedMs = this.getElapsedMs();
    this.startedAtMs = isRunning ? this.clock.getMonotonicMs() : null;
  }
}
