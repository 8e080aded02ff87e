import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { StartupError } from './startupError';

const DEFAULT_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new StartupError(
      'Chromium was not found: install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launches the installed Chromium, headless, with the extra command-line switches in `args`. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args });
}
