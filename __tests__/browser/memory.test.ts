import { readCollection, readUid } from './support/learnerData';
import {
  getButton,
  openTab,
  readSubtitles,
  startSession,
  tapButton,
} from './support/screens';
import {
  expectNewestLinePlayed,
  speakSession,
  speakTurn,
} from './support/speech';
import { withApp } from './support/withApp';

const PLAN_SENTENCE = 'I am preparing a presentation for my team.';
const ADVANCED_TURN =
  'Although the project was far more demanding than we had expected I managed to persuade my colleagues that we should keep going because the results would eventually justify all of the effort that we had already invested in it.';

test.concurrent(
  '6. Memory follow-up: the next opener asks how the presentation went',
  withApp(async page => {
    await speakSession(page, PLAN_SENTENCE);
    await page.reload();

    await startSession(page);

    const [opener] = await readSubtitles(page, 'companion');
    expect(opener).toMatch(/how did .*presentation.* go/i);
    await expectNewestLinePlayed(page);
  }),
);

test.concurrent(
  '7. Memory deletion: a deleted fact is not referenced in the next session',
  withApp(async page => {
    const uid = await readUid(page);
    await speakSession(page, PLAN_SENTENCE, 'I work at a bank.');
    await openTab(page, 'Memory');
    const deleteButton = getButton(page, /^Delete: .*presentation/);

    await deleteButton.click();
    await tapButton(page, 'Delete');
    await deleteButton.waitFor({ state: 'detached' });
    await openTab(page, 'Home');
    await startSession(page);
    await speakTurn(page, 'What do you remember about me?');

    const companionText = (await readSubtitles(page, 'companion')).join(' ');
    expect(companionText).toMatch(/bank/);
    expect(companionText).not.toMatch(/presentation/i);
    expect(await readCollection(uid, 'facts')).toHaveLength(1);
  }),
);

test.concurrent(
  '12. Automatic level-up: the badge shows Advanced after the second advanced session',
  withApp(async page => {
    const badge = page.getByTestId('level-badge');

    await speakSession(page, ADVANCED_TURN);
    expect(await badge.innerText()).toContain('Beginner');

    await speakSession(page, ADVANCED_TURN);
    expect(await badge.innerText()).toContain('Advanced');
  }),
);
