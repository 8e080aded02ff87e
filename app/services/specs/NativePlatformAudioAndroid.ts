/** Codegen spec of `PlatformAudioModule.kt`. The name's suffix excludes it from iOS. */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NotificationContent = {
  channelName: string;
  title: string;
  text: string;
  /** An action is omitted when its label is. */
  muteLabel?: string;
  endLabel?: string;
};

export interface Spec extends TurboModule {
  /**
   * Starts the foreground service, which then runs the headless task `taskKey` or emits
   * `serviceRefused`. The service and its wake lock last until that task finishes.
   */
  startService(taskKey: string, content: NotificationContent): void;
  updateNotification(content: NotificationContent): void;
  /** Takes transient audio focus and enters communication mode. Rejects during a call. */
  acquireAudio(): Promise<void>;
  /** Restores the default route and mode, and abandons audio focus. */
  releaseAudio(): void;
  /** Resolves with `AudioDeviceInfo.TYPE_*` values. */
  listOutputDeviceTypes(): Promise<number[]>;
  selectOutputDevice(deviceType: number): void;
  /** Copies a packaged asset to a file and resolves with its path. */
  getAssetPath(fileName: string): Promise<string>;
  /**
   * `focusGained`, `focusLost`, `focusLostTransiently`, `devicesChanged`,
   * `bluetoothScoDisconnected`, `serviceRefused`, `taskRemoved`, `muteToggleRequested` or
   * `endRequested`.
   */
  readonly onEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('PlatformAudioAndroid');
