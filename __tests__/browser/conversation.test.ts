import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { decodeWav, encodeWav } from '../../functions/src/ai/wav';
import { readCollection, readUid } from './support/learnerData';
import { typeTurn } from './support/panel';
import {
  completeSession,
  getButton,
  readSubtitles,
  startSession,
  takeTurn,
  tapButton,
  waitForText,
} from './support/screens';
import {
  expectNewestLinePlayed,
  speakTurn,
  synthesizeWav,
} from './support/speech';
import { withApp } from './support/withApp';

const MICROPHONE_LOOP_SEC = 20;
const microphoneDirectory = mkdtempSync(path.join(os.tmpdir(), 'microphone-'));
const microphoneFile = path.join(microphoneDirectory, 'input.wav');

/** Writes silence followed by `text`, so that the learner speaks after the opener. */
async function writeMicrophoneFile(text: string) {
  const speech = decodeWav(Buffer.from(await synthesizeWav(text)));
  const samples = new Int16Array(MICROPHONE_LOOP_SEC * speech.sampleRateHz);
  samples.set(speech.samples, samples.length - speech.samples.length);
  writeFileSync(microphoneFile, encodeWav({ ...speech, samples }));
}

afterAll(() => rmSync(microphoneDirectory, { recursive: true }));

function recordCountdown() {
  window.countdownValues = new Set();
  new MutationObserver(() => {
    const countdown = document.querySelector('[data-testid=countdown]');
    if (countdown) {
      window.countdownValues.add(countdown.textContent);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

test.concurrent(
  '1. Fresh install: Start counts 3, 2, 1 and the companion speaks first, with no login',
  withApp(
    async page => {
      await startSession(page);

      const countdown = await page.evaluate(() => [...window.countdownValues]);
      expect(countdown).toEqual(['3', '2', '1']);
      expect(await readSubtitles(page, 'user')).toEqual([]);
      await expectNewestLinePlayed(page);
    },
    { initScript: recordCountdown },
  ),
);

test.concurrent(
  '2. Microphone denied: the Permission sheet has a settings button and no session is created',
  withApp(
    async page => {
      const uid = await readUid(page);

      await tapButton(page, 'Start');

      await page
        .getByRole('heading', { name: 'Doran needs to hear you' })
        .waitFor();
      await getButton(page, 'Open settings').waitFor();
      expect(await readCollection(uid, 'sessions')).toEqual([]);
    },
    { permissions: [] },
  ),
);

test.concurrent(
  '3. Live session: a spoken sentence appears in the subtitles and gets a spoken reply',
  withApp(
    async page => {
      await writeMicrophoneFile('I like walking in the park with my dog.');

      await takeTurn(page, () => tapButton(page, 'Start'));

      const [userLine] = await readSubtitles(page, 'user');
      expect(userLine).toMatch(/walking in the park/i);
      await expectNewestLinePlayed(page);
    },
    { microphoneFile },
  ),
);

// The local recognizer and synthesizer know no Korean, so this turn is typed.
test.concurrent(
  '4. Korean mixing: the companion continues in English and the line shows a gloss',
  withApp(async page => {
    await startSession(page);

    await typeTurn(page, 'Yesterday I did 야근 so I am sleepy.');

    const [userLine] = await readSubtitles(page, 'user');
    const [reply] = await readSubtitles(page, 'companion');
    expect(userLine).toContain('Yesterday I did 야근');
    expect(await page.getByTestId('line-gloss').innerText()).toMatch(
      /야근.*[a-z]{3}/,
    );
    expect(reply).not.toMatch(/\p{Script=Hangul}/u);
    await expectNewestLinePlayed(page);
  }),
);

test.concurrent(
  '5. Gentle correction: the note under the reply also shows on Session summary',
  withApp(async page => {
    const suggestion = /I went to the office yesterday/;
    await startSession(page);

    await speakTurn(page, 'I go to office yesterday.');

    expect(await page.getByTestId('line-correction').innerText()).toMatch(
      suggestion,
    );
    await expectNewestLinePlayed(page);
    await completeSession(page);
    await waitForText(page, /I go to office yesterday/i);
    await waitForText(page, suggestion);
  }),
);
