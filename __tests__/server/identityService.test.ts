import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
} from 'firebase/auth';
import { createIdentity } from '../../app/services/identityService';

/** Returns a persistence class whose instances share `items`, as launches share AsyncStorage. */
function definePersistence(items, readDelayMs) {
  return class extends inMemoryPersistence {
    storage = items;

    async _get(key) {
      await sleep(readDelayMs);
      return super._get(key);
    }
  };
}

async function launchApp(items, readDelayMs = 0) {
  await Promise.all(getApps().map(deleteApp));
  const app = initializeApp({ apiKey: 'test-key', projectId: 'demo-doran' });
  const auth = initializeAuth(app, {
    persistence: definePersistence(items, readDelayMs),
  });
  connectAuthEmulator(
    auth,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
    { disableWarnings: true },
  );
  return createIdentity(auth);
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

test('two callers on a first launch share one new account', async () => {
  const identity = await launchApp({});
  const [firstUid, secondUid] = await Promise.all([
    identity.signIn(),
    identity.signIn(),
  ]);

  expect(secondUid).toBe(firstUid);
});

test('two callers get the stored learner when storage takes 800 ms', async () => {
  const items = {};
  const storedUid = await (await launchApp(items)).signIn();
  const identity = await launchApp(items, 800);

  expect(await Promise.all([identity.signIn(), identity.signIn()])).toEqual([
    storedUid,
    storedUid,
  ]);
});

test('restoreUid creates no account after signOut', async () => {
  const items = {};
  const identity = await launchApp(items);
  await identity.signIn();
  await identity.signOut();

  expect(await (await launchApp(items)).restoreUid()).toBeNull();
});
