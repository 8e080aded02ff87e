import type { FrameLocator, Page } from 'playwright-core';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../../contract/limits';

/** The default, every animation frame, keeps the renderer busy. */
const POLL_OPTIONS = { polling: 100 };

export function getButton(scope: Page | FrameLocator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope: Page | FrameLocator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: 'Home' | 'Memory' | 'History') {
  return page.getByRole('tab', { name }).click();
}

/** Screens below the top of the navigation stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function waitForText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text).first().waitFor();
}

/** Returns the subtitles of one kind, newest first. */
export function readSubtitles(
  page: Page,
  kind: 'user' | 'companion' | 'gloss' | 'correction',
) {
  return page.getByTestId(`line-${kind}`).allInnerTexts();
}

/** Waits until the newest line is the companion's and has been played to its end. */
export async function waitForCompanion(page: Page) {
  await page.waitForFunction(
    () => {
      const newestLine = document.querySelector<HTMLElement>(
        '[data-testid=line-user], [data-testid=line-companion]',
      );
      const status = document.querySelector('[data-testid=session-status]');
      return (
        newestLine?.dataset.testid === 'line-companion' &&
        status?.textContent === 'Listening…'
      );
    },
    null,
    POLL_OPTIONS,
  );
}

/** Runs `produceSpeech`, then waits for its line and for the end of the reply. */
export async function takeTurn(page: Page, produceSpeech: () => Promise<void>) {
  const userLines = page.getByTestId('line-user');
  const previousCount = await userLines.count();
  await produceSpeech();
  await userLines.nth(previousCount).waitFor();
  await waitForCompanion(page);
}

/** Taps Start and waits for the end of the opener. */
export async function startSession(page: Page) {
  await tapButton(page, 'Start');
  await waitForCompanion(page);
}

export async function waitForElapsedTime(page: Page, minElapsedSec: number) {
  await page.waitForFunction(
    thresholdSec => {
      const timer = document.querySelector('[data-testid=session-timer]');
      const [, minutes, seconds] = /(\d+):(\d+)/.exec(timer.textContent);
      return Number(minutes) * 60 + Number(seconds) >= thresholdSec;
    },
    minElapsedSec,
    POLL_OPTIONS,
  );
}

/** Taps End and waits on Session summary until the session is saved. */
export async function endSession(page: Page) {
  await tapButton(page, 'End');
  await getButton(page, 'Done').waitFor();
  await page.getByText('Saving our talk…').waitFor({ state: 'hidden' });
}

/** Ends the session once it is long enough to be summarized. */
export async function completeSession(page: Page) {
  await waitForElapsedTime(page, MIN_SUMMARIZED_SESSION_SEC);
  await endSession(page);
}
