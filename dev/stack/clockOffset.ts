/** The preview's date offset is a file, because each function runs in its own process. */
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

export function readClockOffsetMs(filePath: string): number {
  return existsSync(filePath) ? Number(readFileSync(filePath, 'utf8')) : 0;
}

export function writeClockOffsetMs(filePath: string, offsetMs: number): void {
  // The rename keeps a concurrent reader from seeing an empty file.
  writeFileSync(`${filePath}.tmp`, String(offsetMs));
  renameSync(`${filePath}.tmp`, filePath);
}
