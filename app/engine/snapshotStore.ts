import { hasChanges } from './hasChanges';
import type { Unsubscribe } from './ports';
import { COUNTDOWN_MS } from './sessionConfig';
import type { SessionSnapshot } from './types';

/** Holds a session's immutable snapshot, and notifies listeners when a field changes. */
export class SnapshotStore {
  private readonly listeners = new Set<(snapshot: SessionSnapshot) => void>();
  private snapshot: SessionSnapshot;

  constructor(sessionId: string) {
    this.snapshot = {
      sessionId,
      state: 'countdown',
      countdownSec: COUNTDOWN_MS / 1000,
      elapsedSec: 0,
      activity: 'listening',
      notice: null,
      muted: false,
      pauseReason: null,
      lines: [],
      corrections: [],
      endReason: null,
      saveResult: null,
    };
  }

  getSnapshot(): SessionSnapshot {
    return this.snapshot;
  }

  subscribe(listener: (snapshot: SessionSnapshot) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  updateSnapshot(changes: Partial<SessionSnapshot>): void {
    if (hasChanges(this.snapshot, changes)) {
      this.snapshot = { ...this.snapshot, ...changes };
      this.listeners.forEach(listener => listener(this.snapshot));
    }
  }
}
