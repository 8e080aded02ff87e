import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {
  DEV_PORTS,
  getFunctionsUrl,
  getServiceUrl,
  type StackAddress,
  type StackPorts,
} from '../stackAddress';
import { startLocalAiService } from '../ai/server';
import { startPushServer } from '../push/pushServer';
import { createAiEnv } from './aiEnv';
import { startEmulators } from './emulators';
import { bundleFunctions } from './functionsBundle';
import { allocatePorts, assertPortsFree, LOOPBACK_HOST } from './ports';
import { assertPrerequisites } from './prerequisites';
import { startPreviewServer } from './previewServer';
import { warmFunctions } from './warmup';

export interface StackOptions {
  /** The address to which the emulators and the push server bind. Defaults to loopback. */
  host?: string;
  /** Defaults to free ports. */
  ports?: StackPorts;
  /** Keeps emulator data, the date offset and the log across restarts. */
  dataDirectory?: string;
  /** The origin of an AI service that replaces the local one. */
  aiUrl?: string;
  /** Overrides the functions' settings, such as `AI_CHAT_URL`. */
  functionsEnv?: Record<string, string | undefined>;
  /** Defaults to true. */
  preview?: boolean;
  /** Reloads the preview and the functions when their source changes. */
  watchSources?: boolean;
  /** How many concurrent sessions the functions are warmed for. Defaults to 1. */
  warmSessionCount?: number;
  onProgress?: (message: string) => void;
}

export interface Stack {
  address: StackAddress;
  previewUrl: string;
  functionsUrl: string;
  aiUrl: string;
  /** Points the Admin SDK at the emulators. */
  emulatorEnv: Record<string, string>;
  /** The emulators' working and temporary directory. `stop` removes it. */
  temporaryDirectory: string;
  stop(): Promise<void>;
}

const PORT_NAMES = Object.keys(DEV_PORTS) as (keyof StackPorts)[];

/** Starts the emulators, local AI service, push server and preview. Resolves once they are warm. */
export async function startStack({
  host = LOOPBACK_HOST,
  dataDirectory,
  functionsEnv = {},
  preview = true,
  watchSources = false,
  warmSessionCount = 1,
  onProgress,
  ...options
}: StackOptions = {}): Promise<Stack> {
  assertPrerequisites();
  const ports = options.ports ?? (await allocatePorts(PORT_NAMES));
  await assertPortsFree(ports);

  const address = { host: host === '0.0.0.0' ? LOOPBACK_HOST : host, ports };
  const aiUrl = options.aiUrl ?? `http://${LOOPBACK_HOST}:${ports.ai}`;
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'doran-'));
  const stateDirectory = dataDirectory ?? temporaryDirectory;
  await mkdir(stateDirectory, { recursive: true });
  const logPath = path.join(stateDirectory, 'emulators.log');
  const clockOffsetPath = path.join(stateDirectory, 'clock-offset-ms');

  const services: { stop(): Promise<void> }[] = [];
  const stopServices = (): Promise<unknown> =>
    Promise.all(services.splice(0).map(service => service.stop()));

  try {
    services.push(await startPushServer(host, ports.push));
    if (!options.aiUrl) {
      onProgress?.('Starting the local AI service');
      services.push(await startLocalAiService({ port: ports.ai }));
    }
    if (preview) {
      onProgress?.('Starting the preview');
      services.push(
        await startPreviewServer({
          address,
          aiUrl,
          chatModel: functionsEnv.AI_CHAT_MODEL ?? null,
          clockOffsetPath,
          cacheDirectory: path.join(temporaryDirectory, 'vite'),
          watchSources,
        }),
      );
    }

    onProgress?.('Starting the Auth, Firestore and Functions emulators');
    const functionsDirectory = path.join(temporaryDirectory, 'functions');
    services.push(await bundleFunctions(functionsDirectory, watchSources));
    services.push(
      await startEmulators({
        host,
        ports,
        temporaryDirectory,
        exportDirectory:
          dataDirectory && path.join(dataDirectory, 'emulator-data'),
        logPath,
        functionsEnv: {
          ...createAiEnv(aiUrl),
          ...functionsEnv,
          CLOCK_OFFSET_PATH: clockOffsetPath,
          LOCAL_PUSH_URL: getServiceUrl(address, 'push'),
        },
      }),
    );

    onProgress?.('Warming up the functions');
    await warmFunctions(address, warmSessionCount, logPath);
  } catch (error) {
    // The temporary directory stays, because the error may point to the log in it.
    await stopServices();
    throw error;
  }

  return {
    address,
    previewUrl: `http://localhost:${ports.preview}`,
    functionsUrl: getFunctionsUrl(address),
    aiUrl,
    emulatorEnv: {
      FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${address.host}:${ports.firestore}`,
      METADATA_SERVER_DETECTION: 'none',
    },
    temporaryDirectory,
    stop: async () => {
      await stopServices();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
