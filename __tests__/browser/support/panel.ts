import type { Page } from 'playwright-core';
import { takeTurn, tapButton, waitForText } from './screens';

async function openPanel(page: Page) {
  await page.locator('#panel-details').evaluate(details => {
    details.open = true;
  });
}

/** Sends `text` as a typed turn and waits for the end of the reply. */
export async function typeTurn(page: Page, text: string) {
  await openPanel(page);
  await page.getByLabel('Type a turn').fill(text);
  await takeTurn(page, () => tapButton(page, 'Say it'));
}

export async function runNudgeJob(page: Page) {
  await openPanel(page);
  await tapButton(page, 'Run nudge job');
  await waitForText(page, 'The nudge job ran.');
}

export async function enableAirplaneMode(page: Page) {
  await openPanel(page);
  await page.getByLabel('Airplane mode').check();
}

export async function quitApp(page: Page) {
  await openPanel(page);
  await tapButton(page, 'Quit app');
  await waitForText(page, 'Open Doran');
}
