import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../app/engine/ports';

interface Timer {
  dueMs: number;
  callback: () => void;
}

export interface VirtualClock extends Clock {
  /** Fires the timers due within `durationMs` in order, and settles promises after each. */
  advanceTime(durationMs: number): Promise<void>;
}

/** A clock that moves only on request, so that minutes of a session run in milliseconds. */
export function createVirtualClock(startEpochMs = 0): VirtualClock {
  let nowMs = 0;
  let timers: Timer[] = [];

  return {
    getEpochMs: () => startEpochMs + nowMs,
    getMonotonicMs: () => nowMs,
    startTimer: (delayMs, callback) => {
      const timer = { dueMs: nowMs + Math.max(0, delayMs), callback };
      timers = [...timers, timer].sort((a, b) => a.dueMs - b.dueMs);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    advanceTime: async durationMs => {
      const endMs = nowMs + durationMs;
      await setImmediate();
      while (timers[0] && timers[0].dueMs <= endMs) {
        const timer = timers[0];
        timers = timers.slice(1);
        nowMs = timer.dueMs;
        timer.callback();
        await setImmediate();
      }
      nowMs = endMs;
    },
  };
}
