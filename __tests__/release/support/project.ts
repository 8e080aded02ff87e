import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { resolveProjectPath } from '../../../dev/stack/paths';

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export const packageJson = JSON.parse(readProjectFile('package.json'));

/** The model file that the app requests at run time. */
export const vadModelFileName = /'(\w+\.onnx)'/.exec(
  readProjectFile('app/services/phoneService.ts'),
)![1];

/** Creates a directory that is removed after the enclosing test suite. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'doran-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export async function runCommand(executable: string, args: string[]) {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: resolveProjectPath(),
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]) {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}
