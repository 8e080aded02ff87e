import { AppRegistry } from 'react-native';
import type {
  AudioRoute,
  AudioSession,
  AudioSessionEvent,
  NotificationLabels,
} from '../engine/ports';
import {
  chooseDeviceType,
  DEVICE_TYPES,
  getRoute,
} from './androidOutputDevices';
import type {
  NotificationContent,
  Spec,
} from './specs/NativePlatformAudioAndroid';

type SessionStatus = Parameters<AudioSession['updateStatus']>[0];

const HEADLESS_TASK_KEY = 'DoranSession';

function createNotification(
  labels: NotificationLabels,
  { muted, paused }: SessionStatus,
): NotificationContent {
  const unpausedText = muted ? labels.mutedText : labels.liveText;
  return {
    channelName: labels.channelName,
    title: labels.title,
    text: paused ? labels.pausedText : unpausedText,
    muteLabel: muted ? labels.unmuteAction : labels.muteAction,
    endLabel: labels.endAction,
  };
}

/** Create one instance for the life of the app: it registers the headless task. */
export class AndroidAudioSession implements AudioSession {
  /** Set from `activate` until `releaseAudio`. */
  private client: {
    labels: NotificationLabels;
    onEvent: (event: AudioSessionEvent) => void;
  } | null = null;
  /** Null without audio focus, when selecting a device could reroute a phone call. */
  private selectedDeviceType: number | null = null;
  private isServiceRunning = false;
  private onServiceResult: ((started: boolean) => void) | null = null;
  private deactivation = Promise.resolve();
  private resolveDeactivation: (() => void) | null = null;

  constructor(private readonly nativeModule: Spec) {
    nativeModule.onEvent(name => this.handleNativeEvent(name));
    // React Native stops timers when the activity pauses, unless a headless task is pending.
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => {
      this.onServiceResult?.(true);
      return this.deactivation;
    });
  }

  async activate(
    labels: NotificationLabels,
    onEvent: (event: AudioSessionEvent) => void,
  ): Promise<AudioRoute> {
    this.client = { labels, onEvent };
    const previousDeactivation = this.deactivation;
    this.deactivation = new Promise(resolve => {
      this.resolveDeactivation = resolve;
    });
    // React Native must finish the previous task first, or that would stop the new service.
    await previousDeactivation;
    const content = createNotification(labels, { muted: false, paused: false });
    const started = await new Promise<boolean>(resolve => {
      this.onServiceResult = resolve;
      this.nativeModule.startService(HEADLESS_TASK_KEY, content);
    });
    if (!started) {
      throw new Error('Android refused to start the foreground service');
    }
    this.assertNotReleased();
    this.isServiceRunning = true;
    return this.reactivate();
  }

  async reactivate(): Promise<AudioRoute> {
    this.assertNotReleased();
    await this.nativeModule.acquireAudio();
    const deviceType = await this.findPreferredDeviceType();
    this.assertNotReleased();
    this.selectDevice(deviceType);
    return getRoute(deviceType);
  }

  updateStatus(status: SessionStatus): void {
    if (this.client) {
      this.updateNotification(createNotification(this.client.labels, status));
    }
  }

  releaseAudio(): void {
    if (!this.client) {
      return;
    }
    const { channelName, title, savingText } = this.client.labels;
    this.updateNotification({ channelName, title, text: savingText });
    this.client = null;
    this.selectedDeviceType = null;
    this.nativeModule.releaseAudio();
  }

  deactivate(): void {
    this.isServiceRunning = false;
    this.releaseAudio();
    this.resolveDeactivation?.();
  }

  private handleNativeEvent(name: string): void {
    switch (name) {
      case 'serviceRefused':
        this.onServiceResult?.(false);
        break;
      case 'focusLost':
        // Focus will not return, and communication mode would degrade the other app's audio.
        this.nativeModule.releaseAudio();
        this.beginInterruption();
        break;
      case 'focusLostTransiently':
        this.beginInterruption();
        break;
      case 'focusGained':
        this.client?.onEvent({ type: 'interruptionEnded' });
        break;
      case 'devicesChanged':
        void this.updateRoute();
        break;
      case 'bluetoothScoDisconnected':
        // A headset's hang-up button closes the link, and Android falls back to the earpiece.
        if (this.selectedDeviceType === DEVICE_TYPES.bluetoothSco) {
          this.selectDevice(DEVICE_TYPES.bluetoothSco);
        }
        break;
      case 'taskRemoved':
        this.client?.onEvent({ type: 'suspensionImminent' });
        break;
      case 'muteToggleRequested':
      case 'endRequested':
        this.client?.onEvent({ type: name });
        break;
    }
  }

  private beginInterruption(): void {
    this.selectedDeviceType = null;
    this.client?.onEvent({ type: 'interruptionBegan' });
  }

  private async updateRoute(): Promise<void> {
    const deviceType = await this.findPreferredDeviceType();
    if (
      this.selectedDeviceType === null ||
      this.selectedDeviceType === deviceType
    ) {
      return;
    }
    // The event comes first, so that the engine stops a reply before the loudspeaker is on.
    this.client?.onEvent({ type: 'routeChanged', route: getRoute(deviceType) });
    this.selectDevice(deviceType);
  }

  private async findPreferredDeviceType(): Promise<number> {
    return chooseDeviceType(await this.nativeModule.listOutputDeviceTypes());
  }

  private selectDevice(deviceType: number): void {
    this.selectedDeviceType = deviceType;
    this.nativeModule.selectOutputDevice(deviceType);
  }

  /** A notification that is posted without the service would never be removed. */
  private updateNotification(content: NotificationContent): void {
    if (this.isServiceRunning) {
      this.nativeModule.updateNotification(content);
    }
  }

  private assertNotReleased(): void {
    if (!this.client) {
      throw new Error('The audio session has been released');
    }
  }
}
