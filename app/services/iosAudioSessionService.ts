import type {
  AudioRoute,
  AudioSession,
  AudioSessionEvent,
  CancelTimer,
  Clock,
  Cue,
  NotificationLabels,
} from '../engine/ports';
import type { Spec } from './specs/NativePlatformAudioIOS';

/** Of about 30 s of background time, this much is reserved for the save. */
const SAVE_RESERVE_SEC = 10;
const BACKGROUND_TIME_POLL_INTERVAL_MS = 1_000;
/** iOS can suspend the app between a reactivation and the restart of capture. */
const CAPTURE_RESTART_GRACE_MS = 5_000;

/** Keys are values of `AVAudioSessionPort`. Any other port counts as a loudspeaker. */
const ROUTE_BY_PORT_TYPE: Record<string, AudioRoute> = {
  Headphones: 'headset',
  USBAudio: 'headset',
  BluetoothHFP: 'headset',
  BluetoothA2DPOutput: 'headset',
  BluetoothLE: 'headset',
  CarAudio: 'car',
};

function getRoute(portType: string): AudioRoute {
  return ROUTE_BY_PORT_TYPE[portType] ?? 'loudspeaker';
}

/** Running capture keeps the app alive. A background task covers each period without capture. */
export class IosAudioSession implements AudioSession {
  /** True from an interruption or a reset until the audio is reacquired or released. */
  private isInterrupted = false;
  /** Set from `activate` until `releaseAudio`. */
  private onEvent: ((event: AudioSessionEvent) => void) | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
  ) {
    nativeModule.onEvent(name => this.handleNativeEvent(name));
    nativeModule.onRouteChange(portType => {
      // During an interruption the route is the other app's. `reactivate` reports ours.
      if (!this.isInterrupted) {
        this.onEvent?.({ type: 'routeChanged', route: getRoute(portType) });
      }
    });
  }

  activate(
    _labels: NotificationLabels,
    onEvent: (event: AudioSessionEvent) => void,
  ): Promise<AudioRoute> {
    this.onEvent = onEvent;
    return this.reactivate();
  }

  async reactivate(): Promise<AudioRoute> {
    // From the background, iOS may refuse an exclusive session and still allow a mixable one.
    const portType = await this.acquireAudio({ exclusive: true }).catch(() =>
      this.acquireAudio({ exclusive: false }),
    );
    if (this.isInterrupted) {
      this.isInterrupted = false;
      this.replaceTimer(CAPTURE_RESTART_GRACE_MS, () =>
        this.nativeModule.endBackgroundTask(),
      );
    }
    return getRoute(portType);
  }

  /** Rejects if `cue` must not play. `AVAudioPlayer` activates the audio session when it loads. */
  async prepareForCue(cue: Cue): Promise<void> {
    if (!this.isInterrupted) {
      return;
    }
    // After an activation, iOS may not report the end of the interruption.
    if (cue !== 'end') {
      throw new Error(`Cue "${cue}" cannot play during an interruption`);
    }
    // A mixable session leaves the interrupting app playing.
    await this.acquireAudio({ exclusive: false });
  }

  /** iOS has no ongoing notification to update. */
  updateStatus(): void {}

  releaseAudio(): void {
    if (!this.onEvent) {
      return;
    }
    this.onEvent = null;
    this.isInterrupted = false;
    this.cancelTimer?.();
    this.nativeModule.beginBackgroundTask();
    this.nativeModule.releaseAudio();
  }

  deactivate(): void {
    this.releaseAudio();
    this.nativeModule.endBackgroundTask();
  }

  private async acquireAudio(options: { exclusive: boolean }): Promise<string> {
    if (!this.onEvent) {
      throw new Error('The audio session has been released');
    }
    return this.nativeModule.acquireAudio(options.exclusive);
  }

  private handleNativeEvent(name: string): void {
    if (!this.onEvent) {
      return;
    }
    switch (name) {
      case 'interruptionBegan':
      case 'mediaServicesReset':
        this.isInterrupted = true;
        this.nativeModule.beginBackgroundTask();
        void this.pollBackgroundTime();
        this.onEvent({ type: name });
        break;
      case 'interruptionEnded':
        this.onEvent({ type: name });
        break;
    }
  }

  private async pollBackgroundTime(): Promise<void> {
    const remainingSec =
      await this.nativeModule.getBackgroundTimeRemainingSec();
    if (!this.isInterrupted) {
      return;
    }
    if (remainingSec <= SAVE_RESERVE_SEC) {
      this.onEvent?.({ type: 'suspensionImminent' });
    } else {
      this.replaceTimer(BACKGROUND_TIME_POLL_INTERVAL_MS, () =>
        this.pollBackgroundTime(),
      );
    }
  }

  private replaceTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.startTimer(delayMs, callback);
  }
}
