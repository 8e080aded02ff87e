import type { Page } from 'playwright-core';
import { splitWords } from '../../../contract/text';
import { postJson } from '../../../dev/postJson';
import {
  completeSession,
  readSubtitles,
  startSession,
  takeTurn,
  tapButton,
} from './screens';
import { testStack } from './testStack';

export async function synthesizeWav(text: string) {
  const response = await postJson(`${testStack.aiUrl}/v1/audio/speech`, {
    input: text,
    response_format: 'wav',
  });
  return new Uint8Array(await response.arrayBuffer());
}

async function transcribeWav(wavBytes: Uint8Array) {
  const body = new FormData();
  body.set('file', new Blob([wavBytes]));
  const response = await fetch(`${testStack.aiUrl}/v1/audio/transcriptions`, {
    method: 'POST',
    body,
  });
  return (await response.json()).text;
}

/** Speaks `text` into the microphone and waits for the end of the reply. */
export async function speakTurn(page: Page, text: string) {
  const wavBytes = await synthesizeWav(text);
  await takeTurn(page, () =>
    page.evaluate(bytes => window.playIntoMicrophone(bytes), wavBytes),
  );
}

/** Goes from Home through a summarized session of `turns` and back to Home. */
export async function speakSession(page: Page, ...turns: string[]) {
  await startSession(page);
  for (const text of turns) {
    await speakTurn(page, text);
  }
  await completeSession(page);
  await tapButton(page, 'Done');
}

/** Transcribes what the speaker played, and expects most words of the newest companion line in it. */
export async function expectNewestLinePlayed(page: Page) {
  const [line] = await readSubtitles(page, 'companion');
  const clips = await page.evaluate(() => window.playedClips);
  const transcripts = await Promise.all(clips.map(transcribeWav));
  const lineWords = splitWords(line);
  const lastPlayedWords = splitWords(transcripts.join(' ')).slice(
    -lineWords.length,
  );

  const missingWords = lineWords.filter(
    word => !lastPlayedWords.includes(word),
  );
  expect(missingWords.length).toBeLessThan(lineWords.length / 2);
}
