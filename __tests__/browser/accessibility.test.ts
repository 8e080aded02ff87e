import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { readUid, seedFact } from './support/learnerData';
import { enableAirplaneMode, typeTurn } from './support/panel';
import {
  completeSession,
  openTab,
  startSession,
  tapButton,
  waitForText,
} from './support/screens';
import { withApp } from './support/withApp';

const HEADING_COLORS = { dark: 'rgb(255, 255, 255)', light: 'rgb(44, 44, 71)' };

async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    color =>
      getComputedStyle(document.querySelector('#app h1')).color === color,
    HEADING_COLORS[colorScheme],
  );
}

/** During a sheet's animation, axe measures contrast against whatever is behind it. */
async function waitForAnimationEnd(page: Page) {
  const readStyles = () =>
    page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      const elements = document.querySelectorAll('[style]');
      return Array.from(elements, element => element.style.cssText).join();
    });
  let previousStyles;
  let styles = await readStyles();
  while (styles !== previousStyles) {
    previousStyles = styles;
    styles = await readStyles();
  }
}

/** Waits for `text`, then scans the screen in both themes. */
async function expectAccessible(page: Page, text: string) {
  await waitForText(page, text);
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await waitForAnimationEnd(page);
    const { violations } = await page.evaluate(() =>
      window.axe.run({ exclude: '#panel' }, { resultTypes: ['violations'] }),
    );
    const problems = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `"${text}", ${colorScheme}: ${id} at ${nodes[0].html} ${nodes[0].failureSummary}`,
      );
    expect(problems).toEqual([]);
  }
}

test(
  'axe finds nothing serious on Home, Session, its summary and History',
  withApp(async page => {
    await page.evaluate(axe.source);
    await startSession(page);
    await typeTurn(page, 'I go to office yesterday because of 야근.');
    await tapButton(page, 'Mute');
    await expectAccessible(page, 'Muted');
    await page.getByRole('switch', { name: 'Subtitles' }).click();
    await expectAccessible(page, 'You can lock the screen');
    await completeSession(page);
    await expectAccessible(page, 'You said');
    await tapButton(page, 'Done');
    await expectAccessible(page, 'day streak');
    await openTab(page, 'History');
    await expectAccessible(page, 'Your past talks');
    await page.getByTestId('history-entry').click();
    await expectAccessible(page, 'What we talked about');
  }),
);

test(
  'axe finds nothing serious on Memory, Settings and the sheets',
  withApp(
    async page => {
      await page.evaluate(axe.source);
      await seedFact(await readUid(page), 'likes', 'Likes jazz');
      await tapButton(page, 'Start');
      await expectAccessible(page, 'Doran needs to hear you');
      await tapButton(page, 'Not now');

      await openTab(page, 'Memory');
      await expectAccessible(page, 'Likes jazz');
      await tapButton(page, 'Edit: Likes jazz');
      await expectAccessible(page, 'Edit memory');
      await tapButton(page, 'Back');

      await openTab(page, 'Home');
      await enableAirplaneMode(page);
      await tapButton(page, 'Settings');
      await expectAccessible(page, 'Show subtitles');
      await tapButton(page, /^Level/);
      await expectAccessible(page, 'Follows how you speak');
      await page.keyboard.press('Escape');
      await tapButton(page, /^Good time/);
      await expectAccessible(page, 'Lunch');
      await page.keyboard.press('Escape');
      await tapButton(page, 'Your privacy');
      await expectAccessible(page, 'Doran never keeps your voice');
      await tapButton(page, 'Back');
      await tapButton(page, 'Delete account and all data');
      await expectAccessible(page, 'These will be removed');
      await tapButton(page, 'Continue');
      await tapButton(page, 'Delete everything');
      await expectAccessible(page, 'this has to wait');
    },
    { permissions: [] },
  ),
);
