/** `npm run dev [-- --host ADDRESS]` */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { readLocalEnv } from './stack/localEnv';
import { resolveProjectPath } from './stack/paths';
import { startStack } from './stack/startStack';
import { exitWithError, StartupError } from './stack/startupError';
import { DEV_PORTS } from './stackAddress';

function parseHostOption(): string | undefined {
  const { host } = parseArgs({ options: { host: { type: 'string' } } }).values;
  const addresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address)
    .concat('0.0.0.0');
  if (host !== undefined && !addresses.includes(host)) {
    throw new StartupError(
      `Set --host to one of this machine's addresses: ${addresses.join(', ')}.`,
    );
  }
  return host;
}

async function waitForStopSignal(): Promise<void> {
  await new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

async function runDevStack(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const startup = startStack({
    host: parseHostOption(),
    ports: DEV_PORTS,
    dataDirectory: resolveProjectPath('.dev'),
    functionsEnv: readLocalEnv(),
    watchSources: true,
    onProgress: message => console.log(`${message}…`),
  });

  const readyStack = await Promise.race([startup, stopSignal]);
  if (readyStack) {
    console.log(`\nDoran is ready at ${readyStack.previewUrl}`);
    console.log('The server log is .dev/emulators.log. Press Ctrl-C to stop.');
    await stopSignal;
  }

  console.log('\nSaving data and stopping…');
  // Startup runs to its end, because half-started emulators would export incomplete data.
  // If the signal made it fail, it has already stopped its services.
  const stack = await startup.catch(() => null);
  await stack?.stop();
}

runDevStack().catch(exitWithError);
