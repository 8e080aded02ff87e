import type { BrowserContextOptions, Page } from 'playwright-core';
import { launchChromium } from '../../../dev/stack/chromium';
import { testStack } from './testStack';

/** Upper bounds for a loaded machine. No test depends on how long a step takes. */
const STEP_TIMEOUT_MS = 60_000;
jest.setTimeout(240_000);

/** react-native-web logs this for animations that a phone runs natively. */
const NATIVE_DRIVER_WARNING = '`useNativeDriver` is not supported';

interface AppOptions extends BrowserContextOptions {
  /** A WAV file that Chromium's input device plays in a loop, instead of the scripted input. */
  microphoneFile?: string;
  /** Runs in the page before its own scripts. */
  initScript?: () => void;
}

function recordConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error.stack)));
  page.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !message.text().includes(NATIVE_DRIVER_WARNING)
    ) {
      problems.push(message.text());
    }
  });
  return problems;
}

let lastLaunch: Promise<unknown> = Promise.resolve();

/** Concurrent tests launch one at a time, so that their first calls do not all overlap. */
function launchApp(page: Page) {
  const launch = lastLaunch.then(async () => {
    await page.goto(testStack.previewUrl);
    await page.locator('#app > *').first().waitFor();
  });
  lastLaunch = Promise.allSettled([launch]);
  return launch;
}

/**
 * Returns a test function that runs `runTest` on a fresh install in a browser of its own.
 * The test also fails if the page logs a warning or an error.
 */
export function withApp(
  runTest: (page: Page) => Promise<void>,
  { microphoneFile, initScript, ...contextOptions }: AppOptions = {},
) {
  return async () => {
    const browser = await launchChromium([
      '--use-fake-device-for-media-stream',
      ...(microphoneFile
        ? [`--use-file-for-fake-audio-capture=${microphoneFile}`]
        : []),
    ]);
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['microphone'],
      // Animations are rendered in software here, and would starve the audio threads.
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    const consoleProblems = recordConsoleProblems(page);
    try {
      page.setDefaultTimeout(STEP_TIMEOUT_MS);
      await page.addInitScript({ path: require.resolve('./audioProbe') });
      if (!microphoneFile) {
        await page.addInitScript({ path: require.resolve('./scriptedInput') });
      }
      if (initScript) {
        await page.addInitScript(initScript);
      }
      await launchApp(page);
      await runTest(page);
    } catch (error) {
      const screen = await page.locator('body').ariaSnapshot();
      throw new Error([screen, ...consoleProblems].join('\n'), {
        cause: error,
      });
    } finally {
      await browser.close();
    }
    expect(consoleProblems).toEqual([]);
  };
}
