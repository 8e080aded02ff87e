import { createVirtualClock } from '../../../dev/virtualClock';
import { FakeCapture } from './fakeCapture';
import { FakePlayback } from './fakePlayback';

export type Output = 'earpiece' | 'loudspeaker' | 'earbuds';

/** The hardware and operating system below the native modules. A subclass adds a platform's rules. */
export abstract class FakePhone {
  /** Real time, which passes even while the app's timers are frozen. */
  readonly clock = createVirtualClock(Date.UTC(2027, 0, 8));
  readonly capture = new FakeCapture(this);
  readonly playback = new FakePlayback(this);
  isLocked = false;
  hasEarbuds = false;
  isRinging = false;
  private frozenCallbacks: (() => void)[] = [];

  constructor(
    readonly emitDeviceEvent: (name: string, payload: unknown) => void,
  ) {}

  /** The app's own module, and any that only this platform has. */
  abstract createPlatformModules(): object;
  abstract canRunTimers(): boolean;
  abstract canStartCapture(): boolean;
  abstract isMicrophoneSilenced(): boolean;
  /** Called when a player loads or starts. Returns false if it cannot play. */
  abstract prepareOutput(): boolean;
  abstract getOutput(): Output;
  abstract startRinging(): void;
  abstract declineCall(): void;
  protected abstract listPlatformResources(): Record<string, boolean>;
  protected abstract reportRouteChange(): void;

  lockScreen() {
    this.isLocked = true;
  }

  unlockScreen() {
    this.isLocked = false;
    this.frozenCallbacks.splice(0).forEach(callback => callback());
  }

  setEarbudsConnected(hasEarbuds: boolean) {
    this.hasEarbuds = hasEarbuds;
    this.reportRouteChange();
  }

  listHeldResources() {
    const resources = {
      microphone: this.capture.isOpen(),
      players: this.playback.countLoadedPlayers() > 0,
      ...this.listPlatformResources(),
    };
    return Object.keys(resources).filter(name => resources[name]);
  }

  /** React Native's `setTimeout`. Returns the function that clears the timer. */
  startAppTimer(callback: () => void, delayMs = 0) {
    return this.clock.startTimer(delayMs, () => {
      if (this.canRunTimers()) {
        callback();
      } else {
        this.frozenCallbacks.push(callback);
      }
    });
  }
}
