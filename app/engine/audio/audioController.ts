import { playCue } from '../playback/clipPlayback';
import type {
  AudioRoute,
  AudioSessionEvent,
  EnginePorts,
  NotificationLabels,
} from '../ports';
import { PAUSE_TIMEOUT_MS } from '../sessionConfig';
import type { EndReason, PauseReason } from '../types';
import { acquireLease, type AudioSessionLease } from './audioSessionLease';
import { CaptureWatchdog } from './captureWatchdog';

export interface AudioStatus {
  route: AudioRoute;
  muted: boolean;
  pauseReason: PauseReason | null;
}

interface AudioListener {
  onSamples(samples: Int16Array): void;
  onStatusChanged(): void;
  onEnded(reason: EndReason): void;
}

/**
 * Owns the phone's audio for one session: locked-screen mode, capture, route, mute and pause.
 * Mute and pause leave capture running, because iOS cannot restart it in the background.
 */
export class AudioController {
  private readonly lease: AudioSessionLease;
  private readonly capture: CaptureWatchdog;
  private activation: Promise<unknown> = Promise.resolve();
  private route: AudioRoute = 'loudspeaker';
  private muted = false;
  private isInterrupted = false;
  private interruptionCount = 0;
  private isHeadsetDisconnected = false;
  private pausedAtMs: number | null = null;
  private isStopped = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly listener: AudioListener,
  ) {
    this.lease = acquireLease(ports.audioSession);
    this.capture = new CaptureWatchdog(ports, {
      onSamples: samples => listener.onSamples(samples),
      onCaptureFailed: () => listener.onEnded('microphoneFailed'),
    });
  }

  getStatus(): AudioStatus {
    const { route, muted } = this;
    if (this.isInterrupted) {
      return { route, muted, pauseReason: 'interruption' };
    }
    const pauseReason = this.isHeadsetDisconnected
      ? 'headsetDisconnected'
      : null;
    return { route, muted, pauseReason };
  }

  /** Rejects if the system refuses the audio session. */
  async startAudio(labels: NotificationLabels): Promise<void> {
    const activation = this.ports.audioSession.activate(labels, event => {
      if (!this.isStopped) {
        this.handleEvent(event);
      }
    });
    this.activation = activation;
    this.route = await activation;
    if (!this.isStopped) {
      this.reportStatus();
      await this.capture.startCapture();
    }
  }

  /** Releases the microphone at once, the audio after the end cue, and the rest after `save`. */
  async stopAudio(save: Promise<unknown>): Promise<void> {
    this.isStopped = true;
    this.capture.stopCapture();
    await Promise.allSettled([this.activation]);
    await playCue(this.ports, 'end');
    this.lease.releaseAudio();
    await Promise.allSettled([save]);
    this.lease.deactivate();
  }

  setMuted(muted: boolean): void {
    this.muted = muted;
    this.reportStatus();
  }

  /** The learner accepts the current route. During a call the session stays paused. */
  async resumeOnRequest(): Promise<void> {
    if (!this.isInterrupted || (await this.restoreAudio())) {
      this.isHeadsetDisconnected = false;
      this.reportStatus();
    }
  }

  checkDeadlines(isCompanionSpeaking: boolean): void {
    const nowMs = this.ports.clock.getMonotonicMs();
    if (
      this.pausedAtMs !== null &&
      nowMs - this.pausedAtMs >= PAUSE_TIMEOUT_MS
    ) {
      this.listener.onEnded('pauseTimeout');
    } else if (!this.isInterrupted) {
      this.capture.checkCapture(isCompanionSpeaking);
    }
  }

  private handleEvent(event: AudioSessionEvent): void {
    switch (event.type) {
      case 'interruptionBegan':
        this.beginInterruption();
        break;
      case 'interruptionEnded':
        void this.endInterruption();
        break;
      case 'mediaServicesReset':
        this.beginInterruption();
        void this.endInterruption();
        break;
      case 'routeChanged':
        this.applyRoute(event.route);
        this.reportStatus();
        break;
      case 'muteToggleRequested':
        this.setMuted(!this.muted);
        break;
      case 'suspensionImminent':
        this.listener.onEnded('suspended');
        break;
      case 'endRequested':
        this.listener.onEnded('endRequested');
        break;
    }
  }

  private beginInterruption(): void {
    this.isInterrupted = true;
    this.interruptionCount += 1;
    this.reportStatus();
  }

  private async endInterruption(): Promise<void> {
    if (this.isInterrupted && !(await this.restoreAudio())) {
      this.listener.onEnded('microphoneFailed');
    }
  }

  /** Resolves with false if the system refuses the audio session. */
  private async restoreAudio(): Promise<boolean> {
    const { interruptionCount } = this;
    const route = await this.ports.audioSession.reactivate().catch(() => null);
    if (this.isStopped || interruptionCount !== this.interruptionCount) {
      return true;
    }
    if (route === null) {
      return false;
    }
    this.applyRoute(route);
    this.isInterrupted = false;
    await this.capture.startCapture();
    this.reportStatus();
    return true;
  }

  /** The companion never moves to the loudspeaker by itself. */
  private applyRoute(route: AudioRoute): void {
    if (route !== this.route) {
      this.isHeadsetDisconnected = route === 'loudspeaker';
      this.route = route;
    }
  }

  private reportStatus(): void {
    if (this.isStopped) {
      return;
    }
    const paused = this.getStatus().pauseReason !== null;
    if (!paused) {
      this.pausedAtMs = null;
    } else if (this.pausedAtMs === null) {
      this.pausedAtMs = this.ports.clock.getMonotonicMs();
      void playCue(this.ports, 'pause');
    }
    this.ports.audioSession.updateStatus({ muted: this.muted, paused });
    this.listener.onStatusChanged();
  }
}
