/** Codegen spec of `PlatformAudioModule.mm`. The name's suffix excludes it from Android. */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Activates a play-and-record `AVAudioSession` and resolves with its output port type.
   * An exclusive session pauses other audio and is interrupted by navigation prompts.
   * Any other session ducks other audio.
   */
  acquireAudio(exclusive: boolean): Promise<string>;
  /** Deactivates the `AVAudioSession` and tells other apps to resume. */
  releaseAudio(): void;
  /** Replaces the current background task, if there is one. */
  beginBackgroundTask(): void;
  endBackgroundTask(): void;
  /** Resolves with a very large number while the app is in the foreground. */
  getBackgroundTimeRemainingSec(): Promise<number>;
  /** Resolves with the path of a file in the main bundle. */
  getAssetPath(fileName: string): Promise<string>;
  /** `interruptionBegan`, `interruptionEnded` or `mediaServicesReset`. */
  readonly onEvent: CodegenTypes.EventEmitter<string>;
  /** Emits the new output port type. */
  readonly onRouteChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('PlatformAudioIOS');
