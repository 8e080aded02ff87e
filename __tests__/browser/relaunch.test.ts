import { MIN_SUMMARIZED_SESSION_SEC } from '../../contract/limits';
import { getUserRef } from '../../functions/src/store/paths';
import {
  readAppStorage,
  readCollection,
  readUid,
  server,
} from './support/learnerData';
import { enableAirplaneMode, quitApp } from './support/panel';
import {
  getButton,
  openTab,
  startSession,
  tapButton,
  waitForElapsedTime,
  waitForText,
} from './support/screens';
import { speakSession, speakTurn } from './support/speech';
import { withApp } from './support/withApp';

test.concurrent(
  '9. Offline start: Start is disabled with an offline notice, and History still loads',
  withApp(async page => {
    await speakSession(page, 'I work at a bank.');

    await enableAirplaneMode(page);
    await page.reload();

    await waitForText(page, /You.re offline/);
    expect(await getButton(page, 'Start').isDisabled()).toBe(true);
    await openTab(page, 'History');
    expect(await page.getByTestId('history-entry').innerText()).toMatch(/work/);
  }),
);

test.concurrent(
  'the anonymous identity survives a relaunch',
  withApp(async page => {
    const uid = await readUid(page);

    await page.reload();
    await startSession(page);

    expect(await readCollection(uid, 'sessions')).toHaveLength(1);
  }),
);

test.concurrent(
  'a session killed midway is saved once at the next launch',
  withApp(async page => {
    const uid = await readUid(page);
    await startSession(page);
    await waitForElapsedTime(page, MIN_SUMMARIZED_SESSION_SEC);
    await speakTurn(page, 'I work at a bank.');
    await quitApp(page);

    await tapButton(page, 'Open Doran');
    await waitForText(page, /last time/i);
    await page.reload();
    await waitForText(page, /last time/i);

    const sessions = await readCollection(uid, 'sessions');
    const user = await getUserRef(server.firestore, uid).get();
    expect(sessions).toMatchObject([{ state: 'summarized' }]);
    expect(Object.values(user.get('secondsByDate'))).toEqual([
      sessions[0].durationSec,
    ]);
    expect(await readCollection(uid, 'facts')).toHaveLength(1);
    expect(JSON.stringify(await readAppStorage(page))).not.toMatch(
      /I work at a bank/,
    );
  }),
);
