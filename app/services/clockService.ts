import type { Clock } from '../engine/ports';

// React Native installs this global but does not declare its type.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer: (delayMs, callback) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
