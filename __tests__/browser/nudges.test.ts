import { PREVIEW_ROUTES } from '../../dev/preview/config';
import { readCollection, readUid, seedFact } from './support/learnerData';
import { quitApp, runNudgeJob } from './support/panel';
import {
  endSession,
  readSubtitles,
  tapButton,
  waitForCompanion,
} from './support/screens';
import { withApp } from './support/withApp';

/** Returns a time zone in which it is now 19:xx, inside the default notification window. */
function getEveningTimeZone() {
  const offsetHours = ((19 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an `Etc/GMT` zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

const IN_THE_EVENING = { timezoneId: getEveningTimeZone() };

function getNotifications(page) {
  return page
    .getByRole('log', { name: 'Notifications' })
    .getByRole('button', { name: /^Doran/ });
}

async function enableNotifications(page) {
  await tapButton(page, 'Settings');
  const settingsSaved = page.waitForResponse(/documents:commit/);
  await page.getByRole('switch', { name: 'Let Doran say hi first' }).click();
  await settingsSaved;
  await tapButton(page, 'Back');
}

/** A poll starts only after the notifications of the previous one are shown. */
async function waitForPushDelivery(page) {
  const pollUrl = new RegExp(PREVIEW_ROUTES.push);
  await page.waitForRequest(pollUrl);
  await page.waitForRequest(pollUrl);
}

// These run one at a time, because the job nudges every learner who is due.

test(
  '10. Nudge on a spoken day: exactly one nudge arrives in the window when there was no session',
  withApp(async page => {
    const uid = await readUid(page);
    await enableNotifications(page);

    await runNudgeJob(page);
    await runNudgeJob(page);
    await waitForPushDelivery(page);

    expect(await getNotifications(page).count()).toBe(1);
    expect(await readCollection(uid, 'nudges')).toMatchObject([
      { status: 'sent' },
    ]);
  }, IN_THE_EVENING),
);

test(
  '10. Nudge on a spoken day: none arrives after a session on the same day',
  withApp(async page => {
    const uid = await readUid(page);
    await enableNotifications(page);
    await tapButton(page, 'Start');
    await page.getByTestId('line-companion').waitFor();
    await endSession(page);

    await runNudgeJob(page);
    await waitForPushDelivery(page);

    expect(await getNotifications(page).count()).toBe(0);
    expect(await readCollection(uid, 'nudges')).toEqual([]);
  }, IN_THE_EVENING),
);

test(
  'a nudge tapped while the app is closed opens a session on its topic',
  withApp(async page => {
    const uid = await readUid(page);
    await seedFact(uid, 'plans', 'Has a job interview');
    await enableNotifications(page);
    await quitApp(page);
    await runNudgeJob(page);

    await getNotifications(page).click();
    await waitForCompanion(page);

    const [opener] = await readSubtitles(page, 'companion');
    expect(opener).toMatch(/interview/);
    expect(await readCollection(uid, 'nudges')).toMatchObject([
      { status: 'opened' },
    ]);
  }, IN_THE_EVENING),
);
