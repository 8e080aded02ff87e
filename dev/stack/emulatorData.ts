import { mkdirSync } from 'node:fs';
import { postJson } from '../postJson';

const EXPORT_INTERVAL_MS = 10_000;

/** Creates `exportDirectory`, which the CLI requires, and returns the arguments that use it. */
export function getPersistenceArgs(exportDirectory: string): string[] {
  mkdirSync(exportDirectory, { recursive: true });
  return [`--import=${exportDirectory}`, `--export-on-exit=${exportDirectory}`];
}

/** Bounds the data lost when the CLI itself is killed, which skips `--export-on-exit`. */
export function startPeriodicExport(
  hubUrl: string,
  exportDirectory: string,
): { stop(): Promise<void> } {
  async function exportData(): Promise<void> {
    try {
      await postJson(`${hubUrl}/_admin/export`, { path: exportDirectory });
    } catch (error) {
      console.warn(`Could not export the emulator data. ${error}`);
    }
  }

  let lastExport = Promise.resolve();
  const timer = setInterval(() => {
    lastExport = lastExport.then(exportData);
  }, EXPORT_INTERVAL_MS);

  return {
    stop: () => {
      clearInterval(timer);
      return lastExport;
    },
  };
}
