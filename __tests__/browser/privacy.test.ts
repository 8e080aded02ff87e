import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readLearnerDocuments } from '../support/serverHarness';
import {
  readAppStorage,
  readCollection,
  readUid,
  server,
} from './support/learnerData';
import {
  completeSession,
  getVisibleText,
  startSession,
  tapButton,
  waitForText,
} from './support/screens';
import { speakSession, speakTurn } from './support/speech';
import { testStack } from './support/testStack';
import { withApp } from './support/withApp';

/** It states nothing about the learner and has no mistake, so no fact or correction quotes it. */
const MARKER_SENTENCE = 'The purple elephant is dancing on the table.';
const MARKER_PATTERN = /elephant is dancing/i;
/** A WAV header, or base64 longer than 0.1 s of encoded speech. */
const AUDIO_PATTERN = /RIFF.{4}WAVE|[A-Za-z0-9+/]{2000}/s;
/** Bundled source code, written before any session starts. */
const BUILD_OUTPUT_PATTERN = /^(vite|functions\/lib)$/;

/** Returns `[path, content]` for each log and temporary file of the emulators. */
function readEmulatorFiles(relativePath = '') {
  const directory = path.join(testStack.temporaryDirectory, relativePath);
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(relativePath, entry.name);
    if (entry.isDirectory() && !BUILD_OUTPUT_PATTERN.test(entryPath)) {
      return readEmulatorFiles(entryPath);
    }
    return entry.isFile()
      ? [[entryPath, readFileSync(path.join(directory, entry.name), 'latin1')]]
      : [];
  });
}

/** Returns `[path, content]` for the learner's documents and for those that belong to no learner. */
async function readServerDocuments(uid: string) {
  const documents = await readLearnerDocuments(server, uid);
  const collections = await server.firestore.listCollections();
  for (const collection of collections.filter(({ id }) => id !== 'users')) {
    for (const snapshot of (await collection.get()).docs) {
      documents[snapshot.ref.path] = snapshot.data();
    }
  }
  return Object.entries(documents).map(([name, fields]) => [
    name,
    JSON.stringify(fields),
  ]);
}

/** Searches the device's storage, Firestore and the emulators' files. Returns the names that match. */
async function searchStoredData(page, uid: string, pattern: RegExp) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return [
    ['device', JSON.stringify(origins)],
    ...(await readServerDocuments(uid)),
    ...readEmulatorFiles(),
  ]
    .filter(([, content]) => pattern.test(content))
    .map(([name]) => name);
}

test.concurrent(
  '8. Voice retention: no audio is stored, and the transcript is gone once the summary is saved',
  withApp(async page => {
    const uid = await readUid(page);
    await startSession(page);
    await speakTurn(page, MARKER_SENTENCE);
    expect(await searchStoredData(page, uid, MARKER_PATTERN)).toEqual([
      'device',
    ]);
    expect(await searchStoredData(page, uid, AUDIO_PATTERN)).toEqual([]);

    await completeSession(page);

    expect(await searchStoredData(page, uid, /saveSummary/)).toContain(
      'emulators.log',
    );
    expect(await searchStoredData(page, uid, MARKER_PATTERN)).toEqual([]);
    expect(await searchStoredData(page, uid, AUDIO_PATTERN)).toEqual([]);
  }),
);

test.concurrent(
  '11. Account deletion: Home is empty and the server holds no rows for the old uid',
  withApp(async page => {
    const uid = await readUid(page);
    await speakSession(page, 'I work at a bank.');
    await waitForText(page, /last time/i);
    expect(await readCollection(uid, 'facts')).not.toEqual([]);

    await tapButton(page, 'Settings');
    await tapButton(page, 'Delete account and all data');
    await tapButton(page, 'Continue');
    await tapButton(page, 'Delete everything');

    await waitForText(page, /^Start$/);
    expect(await getVisibleText(page, /last time/i).count()).toBe(0);
    expect(JSON.stringify(await readServerDocuments(uid))).not.toContain(uid);
    await expect(server.auth.getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect(JSON.stringify(await readAppStorage(page))).not.toContain(uid);
  }),
);
