/** `npm test [-- JEST_ARGUMENTS]` */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startStack } from './stack/startStack';
import { exitWithError } from './stack/startupError';

async function runTests(): Promise<void> {
  const stack = await startStack({
    warmSessionCount: 3,
    onProgress: message => console.log(`${message}…`),
  });
  const jestProcess = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...stack.emulatorEnv,
        // Vite has set this to `development`, and Jest sets it only when it is missing.
        NODE_ENV: 'test',
        DORAN_TEST_STACK: JSON.stringify(stack),
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => jestProcess.kill(signal));
  }

  const [exitCode] = await once(jestProcess, 'exit');
  await stack.stop();
  process.exitCode = exitCode ?? 1;
}

runTests().catch(exitWithError);
