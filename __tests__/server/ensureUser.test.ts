import { userSchema } from '../../contract/user';
import { loadUser } from '../../functions/src/store/userStore';
import { callFunction } from '../support/callFunction';
import {
  createLearner,
  createTestDependencies,
} from '../support/serverHarness';

const dependencies = createTestDependencies();

function ensureUser(uid, timezone = 'Asia/Seoul', language = 'en') {
  return callFunction(dependencies, uid, 'ensureUser', { timezone, language });
}

test('creates a beginner in Auto mode with notifications off', async () => {
  const { uid } = await dependencies.auth.createUser({});

  expect(await ensureUser(uid)).toMatchObject({
    id: uid,
    level: 'beginner',
    levelMode: 'auto',
    dailyGoalSec: 300,
    notifyEnabled: false,
    notifyWindowStart: '19:00',
    notifyWindowEnd: '21:00',
  });
});

test('two parallel first calls return the same user', async () => {
  const { uid } = await dependencies.auth.createUser({});

  const [firstUser, secondUser] = await Promise.all([
    ensureUser(uid),
    ensureUser(uid),
  ]);

  expect(secondUser).toEqual(firstUser);
});

test('keeps the data of an existing user', async () => {
  const uid = await createLearner(dependencies, { streakDays: 4 });

  expect(await ensureUser(uid)).toMatchObject({ streakDays: 4 });
});

test("returns none of the server's bookkeeping", async () => {
  const uid = await createLearner(dependencies, { unopenedNudgeCount: 2 });

  expect(Object.keys(await ensureUser(uid))).toEqual(
    Object.keys(userSchema.shape),
  );
});

test('a new time zone is stored and reschedules the nudge check', async () => {
  const uid = await createLearner(dependencies);

  await ensureUser(uid, 'Europe/London');

  expect(await loadUser(dependencies.firestore, uid)).toMatchObject({
    timezone: 'Europe/London',
    nudgeCheckAt: dependencies.clock.getEpochMs(),
  });
});

test('a new user gets nudges in the interface language', async () => {
  const { uid } = await dependencies.auth.createUser({});

  await ensureUser(uid, 'Asia/Seoul', 'en');

  expect(await loadUser(dependencies.firestore, uid)).toMatchObject({
    nudgeLanguage: 'en',
  });
});

test('a new interface language is stored for nudges', async () => {
  const uid = await createLearner(dependencies, { nudgeLanguage: 'en' });

  await ensureUser(uid, 'Asia/Seoul', 'ko');

  expect(await loadUser(dependencies.firestore, uid)).toMatchObject({
    nudgeLanguage: 'ko',
  });
});

test('refuses a time zone that does not exist', async () => {
  const uid = await createLearner(dependencies);

  await expect(ensureUser(uid, 'Mars/Olympus')).rejects.toMatchObject({
    details: { reason: 'invalidRequest' },
  });
});
