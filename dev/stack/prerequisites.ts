import { spawnSync } from 'node:child_process';
import which from 'which';
import { StartupError } from './startupError';

export function assertPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new StartupError(
      'The Firebase CLI is not on PATH: install it with `npm install -g firebase-tools`, then try again.',
    );
  }
  // macOS has a `java` stub on PATH that fails when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError(
      'The Firestore emulator needs Java: install a JDK (version 21 or later) and put it on PATH, then try again.',
    );
  }
}
