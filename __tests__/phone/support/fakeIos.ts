import type { Spec } from '../../../app/services/specs/NativePlatformAudioIOS';
import { FakePhone } from './fakePhone';

const BACKGROUND_TIME_MS = 30_000;

export class FakeIos extends FakePhone {
  /** Emits an `onRouteChange` of the app's module. */
  emitRouteChange: (portType: string) => void = () => {};
  /** The argument of the latest successful `acquireAudio`. */
  isSessionExclusive = false;
  private emitEvent: (name: string) => void = () => {};
  private isSessionActive = false;
  private mayResumeCapture = false;
  /** Null without a background task. A second task does not add time. */
  private backgroundDeadlineMs: number | null = null;

  createPlatformModules() {
    const PlatformAudioIOS: Spec = {
      onEvent: listener => {
        this.emitEvent = listener;
      },
      onRouteChange: listener => {
        this.emitRouteChange = listener;
      },
      acquireAudio: async exclusive => {
        if (this.isRinging) {
          throw new Error('AVAudioSessionErrorCodeInsufficientPriority');
        }
        if (this.isLocked && exclusive) {
          throw new Error('AVAudioSessionErrorCodeCannotInterruptOthers');
        }
        this.isSessionActive = true;
        this.isSessionExclusive = exclusive;
        return this.getPortType();
      },
      releaseAudio: () => {
        // Deactivation fails with AVAudioSessionErrorCodeIsBusy while audio runs.
        this.isSessionActive &&= this.isAudioRunning();
      },
      beginBackgroundTask: () => {
        this.backgroundDeadlineMs ??=
          this.clock.getMonotonicMs() + BACKGROUND_TIME_MS;
      },
      endBackgroundTask: () => {
        this.backgroundDeadlineMs = null;
      },
      getBackgroundTimeRemainingSec: async () => this.getRemainingMs() / 1000,
      getAssetPath: async fileName => `/var/containers/Doran.app/${fileName}`,
    };
    return { PlatformAudioIOS };
  }

  /** Stricter than iOS, which allows a few seconds before it suspends an app. */
  canRunTimers() {
    return this.getRemainingMs() > 0;
  }

  /** A background app may only resume the capture that an interruption stopped. */
  canStartCapture() {
    const isAllowed = !this.isLocked || this.mayResumeCapture;
    this.mayResumeCapture = false;
    return this.isSessionActive && isAllowed;
  }

  isMicrophoneSilenced() {
    return false;
  }

  /** `AVAudioPlayer` activates the audio session, unless a call has priority. */
  prepareOutput() {
    this.isSessionActive = !this.isRinging;
    return this.isSessionActive;
  }

  getOutput() {
    return this.hasEarbuds ? 'earbuds' : 'loudspeaker';
  }

  startRinging() {
    this.isRinging = true;
    this.beginInterruption();
  }

  declineCall() {
    this.isRinging = false;
    this.mayResumeCapture = true;
    this.emitEvent('interruptionEnded');
  }

  beginInterruption() {
    this.stopAudio();
    this.emitEvent('interruptionBegan');
  }

  resetMediaServices() {
    this.stopAudio();
    this.emitEvent('mediaServicesReset');
  }

  protected listPlatformResources() {
    return {
      audioSession: this.isSessionActive,
      backgroundTask: this.backgroundDeadlineMs !== null,
    };
  }

  /** An audio queue keeps running across a route change. */
  protected reportRouteChange() {
    this.emitRouteChange(this.getPortType());
  }

  private getPortType() {
    return this.hasEarbuds ? 'BluetoothHFP' : 'Speaker';
  }

  private stopAudio() {
    this.isSessionActive = false;
    this.capture.injectFault('noFrames');
    this.playback.haltPlayers();
  }

  private isAudioRunning() {
    const isPlaying = this.playback.listActivePlayers().length > 0;
    return this.isSessionActive && (this.capture.isOpen() || isPlaying);
  }

  private getRemainingMs() {
    if (!this.isLocked || this.isAudioRunning()) {
      return Number.MAX_VALUE;
    }
    return (this.backgroundDeadlineMs ?? 0) - this.clock.getMonotonicMs();
  }
}
