import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID, type StackAddress } from '../stackAddress';
import { getPersistenceArgs, startPeriodicExport } from './emulatorData';
import { resolveProjectPath } from './paths';
import { allocatePorts, LOOPBACK_HOST } from './ports';
import { StartupError } from './startupError';

const READY_FILE = 'ready';
const READY_POLL_INTERVAL_MS = 100;

/**
 * The CLI runs this once the emulators are up, and stops them when it exits. `cat` exits when this
 * process closes the CLI's stdin or dies, so even SIGKILL leaves no emulator on its port.
 */
const KEEP_ALIVE_SCRIPT = `touch ${READY_FILE} && cat`;

interface EmulatorOptions extends StackAddress {
  /** Holds the functions bundle in `functions/`, and every temporary file of the emulators. */
  temporaryDirectory: string;
  /** Auth and Firestore data is imported from and exported to this directory. */
  exportDirectory?: string;
  logPath: string;
  functionsEnv: Record<string, string>;
}

/** Writes the CLI's `firebase.json` and returns the URL of the emulator hub. */
async function writeFirebaseConfig({
  host,
  ports,
  temporaryDirectory,
}: EmulatorOptions): Promise<string> {
  const { websocket, ...internalPorts } = await allocatePorts([
    'websocket',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ]);
  const config = {
    functions: { source: 'functions' },
    firestore: { rules: resolveProjectPath('firestore.rules') },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: websocket },
      functions: { host, port: ports.functions },
      ...Object.fromEntries(
        Object.entries(internalPorts).map(([name, port]) => [
          name,
          { host: LOOPBACK_HOST, port },
        ]),
      ),
      ui: { enabled: false },
      // Test files isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  await writeFile(
    path.join(temporaryDirectory, 'firebase.json'),
    JSON.stringify(config),
  );
  return `http://${LOOPBACK_HOST}:${internalPorts.hub}`;
}

/** Starts the Auth, Firestore and Functions emulators through the installed Firebase CLI. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<{ stop(): Promise<void> }> {
  const { temporaryDirectory, exportDirectory, logPath } = options;
  const hubUrl = await writeFirebaseConfig(options);

  const logDescriptor = openSync(logPath, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(exportDirectory ? getPersistenceArgs(exportDirectory) : []),
      KEEP_ALIVE_SCRIPT,
    ],
    {
      cwd: temporaryDirectory,
      // Outside the terminal's process group: a second Ctrl-C would make the CLI orphan Java.
      detached: true,
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        ...options.functionsEnv,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        // Seconds. The default of 10 is too short for a loaded machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Skips the CLI's registry lookup of the latest firebase-functions version.
        npm_config_offline: 'true',
      },
    },
  );
  closeSync(logDescriptor);
  const exited = once(cli, 'exit');

  while (!existsSync(path.join(temporaryDirectory, READY_FILE))) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new StartupError(
        `The Firebase emulators did not start: see ${logPath} for the cause.`,
      );
    }
    await sleep(READY_POLL_INTERVAL_MS);
  }

  const periodicExport = exportDirectory
    ? startPeriodicExport(hubUrl, exportDirectory)
    : undefined;
  return {
    stop: async () => {
      await periodicExport?.stop();
      cli.stdin?.end();
      await exited;
    },
  };
}
