import type {
  NotificationContent,
  Spec,
} from '../../../app/services/specs/NativePlatformAudioAndroid';
import { FakePhone, type Output } from './fakePhone';

/** Values of `AudioDeviceInfo.TYPE_*`. */
const EARPIECE = 1;
const SPEAKER = 2;
const BLUETOOTH_SCO = 7;
const BLUETOOTH_A2DP = 8;
const OUTPUT_BY_DEVICE_TYPE: Record<number, Output> = {
  [EARPIECE]: 'earpiece',
  [SPEAKER]: 'loudspeaker',
  [BLUETOOTH_SCO]: 'earbuds',
};

export class FakeAndroid extends FakePhone {
  notification: NotificationContent | null = null;
  hasWatch = false;
  /** Emits an `onEvent` of the app's module. */
  emitEvent: (name: string) => void = () => {};
  private service: 'stopped' | 'starting' | 'foreground' = 'stopped';
  private readonly taskIds = new Set<number>();
  private lastTaskId = 0;
  private hasFocusRequest = false;
  private deviceType = EARPIECE;

  createPlatformModules() {
    const PlatformAudioAndroid: Spec = {
      onEvent: listener => {
        this.emitEvent = listener;
      },
      startService: (taskKey, content) =>
        this.postToMainThread(() => this.startService(taskKey, content)),
      updateNotification: content => {
        this.notification = content;
      },
      acquireAudio: async () => {
        if (this.isRinging) {
          throw new Error('requestAudioFocus returned 0');
        }
        this.hasFocusRequest = true;
        // Registering an AudioDeviceCallback reports the current devices as added.
        this.postToMainThread(() => this.emitEvent('devicesChanged'));
      },
      releaseAudio: () => {
        this.hasFocusRequest = false;
        this.deviceType = EARPIECE;
      },
      listOutputDeviceTypes: async () => this.listDeviceTypes(),
      selectOutputDevice: deviceType => {
        if (this.listDeviceTypes().includes(deviceType)) {
          this.deviceType = deviceType;
        }
      },
      getAssetPath: async fileName => `/data/no_backup/${fileName}`,
    };
    const HeadlessJsTaskSupport = {
      notifyTaskFinished: taskId =>
        this.postToMainThread(() => this.finishTask(taskId)),
    };
    return { PlatformAudioAndroid, HeadlessJsTaskSupport };
  }

  /** The rule of React Native's `JavaTimerManager`. */
  canRunTimers() {
    return !this.isLocked || this.taskIds.size > 0;
  }

  canStartCapture() {
    return true;
  }

  isMicrophoneSilenced() {
    return this.isLocked && this.service !== 'foreground';
  }

  prepareOutput() {
    return true;
  }

  getOutput() {
    return OUTPUT_BY_DEVICE_TYPE[this.deviceType];
  }

  startRinging() {
    this.isRinging = true;
    this.emitEvent('focusLostTransiently');
    this.disconnectSco();
  }

  declineCall() {
    this.isRinging = false;
    // The call has replaced the audio mode, and with it the app's route.
    this.deviceType = EARPIECE;
    this.emitEvent('focusGained');
  }

  /** Closes the Bluetooth voice link, as a call or a headset's hang-up button does. */
  disconnectSco() {
    if (this.deviceType === BLUETOOTH_SCO) {
      this.deviceType = EARPIECE;
      this.emitEvent('bluetoothScoDisconnected');
    }
  }

  protected listPlatformResources() {
    return {
      audioFocus: this.hasFocusRequest,
      route: this.deviceType !== EARPIECE,
      serviceAndWakeLock: this.service !== 'stopped',
      notification: this.notification !== null,
    };
  }

  protected reportRouteChange() {
    // The worst case: the route change also invalidates the running recorder.
    this.capture.injectFault('noFrames');
    if (!this.hasEarbuds) {
      this.disconnectSco();
    }
    if (this.hasFocusRequest) {
      this.emitEvent('devicesChanged');
    }
  }

  private listDeviceTypes() {
    return [
      EARPIECE,
      SPEAKER,
      ...(this.hasEarbuds || this.hasWatch ? [BLUETOOTH_SCO] : []),
      ...(this.hasEarbuds ? [BLUETOOTH_A2DP] : []),
    ];
  }

  private postToMainThread(callback: () => void) {
    this.clock.startTimer(0, callback);
  }

  private startService(taskKey: string, content: NotificationContent) {
    if (this.isLocked) {
      this.emitEvent('serviceRefused');
      return;
    }
    this.service = 'starting';
    this.postToMainThread(() => {
      // `stopSelf` also cancels a start that has not been delivered yet.
      if (this.service === 'starting') {
        this.service = 'foreground';
        this.notification = content;
        this.lastTaskId += 1;
        this.taskIds.add(this.lastTaskId);
        global.RN$AppRegistry.startHeadlessTask(this.lastTaskId, taskKey, {});
      }
    });
  }

  /** The rule of React Native's `HeadlessJsTaskService`. */
  private finishTask(taskId: number) {
    this.taskIds.delete(taskId);
    if (this.taskIds.size === 0) {
      this.service = 'stopped';
      this.notification = null;
    }
  }
}
