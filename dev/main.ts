/** `npm run dev [-- --host ADDRESS]` */
import { parseArgs } from 'node:util';
import { readLocalEnv } from './stack/localEnv';
import { resolveProjectPath } from './stack/paths';
import { startStack } from './stack/startStack';
import { exitWithError } from './stack/startupError';
import { DEV_PORTS } from './stackAddress';

function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

async function runDevStack(): Promise<void> {
  const { values } = parseArgs({ options: { host: { type: 'string' } } });
  const stack = await startStack({
    host: values.host,
    ports: DEV_PORTS,
    dataDirectory: resolveProjectPath('.dev'),
    functionsEnv: readLocalEnv(),
    watchSources: true,
    onProgress: message => console.log(`${message}…`),
  });
  console.log(`\nDoran is ready at ${stack.previewUrl}`);
  console.log('The server log is .dev/emulators.log. Press Ctrl-C to stop.');

  await waitForStopSignal();
  console.log('\nSaving data and stopping…');
  await stack.stop();
}

runDevStack().catch(exitWithError);
