import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { getUserRef } from '../../../functions/src/store/paths';
import { createTestDependencies } from '../../support/serverHarness';
import { getButton } from './screens';

export const server = createTestDependencies();

export function readAppStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Waits until Home can start a session, then returns the signed-in uid. */
export async function readUid(page: Page): Promise<string> {
  await getButton(page, 'Start').click({ trial: true });
  const authUser = await page.waitForFunction(() =>
    Object.entries(localStorage).find(([key]) =>
      key.startsWith('firebase:authUser:'),
    ),
  );
  const [, json] = await authUser.jsonValue();
  return JSON.parse(json).uid;
}

export async function readCollection(
  uid: string,
  name: 'facts' | 'sessions' | 'nudges',
) {
  const { docs } = await getUserRef(server.firestore, uid)
    .collection(name)
    .get();
  return docs.map(snapshot => snapshot.data());
}

/** Stores a fact on the server and returns its id. */
export async function seedFact(uid: string, category: string, text: string) {
  const id = randomUUID();
  await getUserRef(server.firestore, uid).collection('facts').doc(id).set({
    id,
    userId: uid,
    category,
    text,
    sourceSessionId: randomUUID(),
    updatedAt: new Date(),
    followUpAsked: false,
    eventDate: null,
  });
  return id;
}
