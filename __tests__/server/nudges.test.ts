import { randomUUID } from 'node:crypto';
import { nudgeSchema } from '../../contract/nudge';
import { handleDeleteAccount } from '../../functions/src/handlers/deleteAccount';
import { sendNudges } from '../../functions/src/handlers/sendNudges';
import { recordSessionStart } from '../../functions/src/store/nudgeStore';
import {
  getFactRef,
  getNudgesCollection,
  getUserRef,
} from '../../functions/src/store/paths';
import { loadUser } from '../../functions/src/store/userStore';
import {
  createLearner,
  createProjectId,
  createTestDependencies,
  readLearnerDocuments,
} from '../support/serverHarness';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOTIFICATIONS_ON = {
  notifyEnabled: true,
  pushToken: 'token',
  nudgeCheckAt: new Date(0),
};

let dependencies;
let sendNudge;
let uid;

beforeEach(async () => {
  sendNudge = jest.fn(async () => {});
  dependencies = createTestDependencies({
    projectId: createProjectId(),
    now: '2027-03-01T19:00+09:00',
    nudgeDelivery: { sendNudge },
  });
  uid = await createLearner(dependencies, NOTIFICATIONS_ON);
});

async function readNudges() {
  const { docs } = await getNudgesCollection(dependencies.firestore, uid)
    .orderBy('scheduledFor')
    .get();
  return docs.map(snapshot => nudgeSchema.parse(snapshot.data()));
}

async function readNudgeDays() {
  return (await readNudges()).map(nudge =>
    new Date(nudge.scheduledFor).getUTCDate(),
  );
}

async function runJobDaily(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await sendNudges(dependencies);
    dependencies.clock.advanceTime(DAY_MS);
  }
}

async function startSession(
  request = { nudgeTopic: null },
  startedAtMs = dependencies.clock.getEpochMs(),
) {
  const { firestore } = dependencies;
  await firestore.runTransaction(async transaction => {
    const user = await loadUser(firestore, uid, transaction);
    recordSessionStart(firestore, transaction, user, request, startedAtMs);
  });
}

async function storePlan() {
  const id = randomUUID();
  await getFactRef(dependencies.firestore, uid, id).create({
    id,
    userId: uid,
    category: 'plans',
    text: 'Has a hospital visit.',
    sourceSessionId: randomUUID(),
    updatedAt: new Date('2027-02-27'),
    followUpAsked: false,
    eventDate: '2027-02-28',
  });
  return id;
}

test('sends one nudge inside the window and shows it on Home', async () => {
  await sendNudges(dependencies);

  const nudges = await readNudges();
  expect(nudges).toMatchObject([{ topic: 'general', status: 'sent' }]);
  expect(sendNudge.mock.calls).toMatchObject([
    [{ pushToken: 'token', topic: 'general' }],
  ]);
  expect((await loadUser(dependencies.firestore, uid)).pendingNudge).toEqual({
    id: nudges[0].id,
    topic: 'general',
    localDate: '2027-03-01',
  });
});

test('two overlapping runs make one nudge', async () => {
  await Promise.all([sendNudges(dependencies), sendNudges(dependencies)]);

  expect(await readNudges()).toHaveLength(1);
  expect(sendNudge).toHaveBeenCalledTimes(1);
});

test('a change of settings brings no second nudge that day', async () => {
  await sendNudges(dependencies);
  await getUserRef(dependencies.firestore, uid).update(NOTIFICATIONS_ON);

  await sendNudges(dependencies);

  expect(await readNudges()).toHaveLength(1);
});

test("a session prevents that day's nudge only", async () => {
  await startSession();

  await runJobDaily(2);

  expect(await readNudgeDays()).toEqual([2]);
});

test('a session in a new time zone moves the next nudge to that zone', async () => {
  await sendNudges(dependencies);
  await getUserRef(dependencies.firestore, uid).update({
    timezone: 'Pacific/Auckland',
  });
  await startSession();
  dependencies.clock.setTime('2027-03-02T19:00+13:00');

  await sendNudges(dependencies);

  expect(await readNudgeDays()).toEqual([1, 2]);
});

test('reads no learner who is not due', async () => {
  await createLearner(dependencies);
  await createLearner(dependencies, {
    ...NOTIFICATIONS_ON,
    notifyEnabled: false,
  });
  await sendNudges(dependencies);

  expect(await sendNudges(dependencies)).toEqual({ learnerCount: 0 });
});

test('takes the follow-up fact as the topic, and keeps its text off the lock screen', async () => {
  const factId = await storePlan();

  await sendNudges(dependencies);

  expect(sendNudge.mock.calls).toMatchObject([[{ topic: factId }]]);
  expect(JSON.stringify(sendNudge.mock.calls)).not.toContain('hospital');
});

test("writes in the learner's interface language", async () => {
  await getUserRef(dependencies.firestore, uid).update({ nudgeLanguage: 'en' });

  await sendNudges(dependencies);

  expect(sendNudge.mock.calls).toMatchObject([[{ title: 'Doran' }]]);
});

test('pauses for 7 days after each run of 3 unopened nudges', async () => {
  await runJobDaily(15);

  expect(await readNudgeDays()).toEqual([1, 2, 3, 11, 12, 13]);
});

test('an opened nudge ends the run of unopened ones', async () => {
  await runJobDaily(3);
  await startSession(
    { nudgeTopic: 'general' },
    Date.parse('2027-03-03T19:10+09:00'),
  );

  await runJobDaily(1);

  expect((await readNudges()).map(nudge => nudge.status)).toEqual([
    'sent',
    'sent',
    'opened',
    'sent',
  ]);
});

test('a nudge that is opened during its delivery stays opened', async () => {
  sendNudge.mockImplementation(() => startSession({ nudgeTopic: 'general' }));

  await sendNudges(dependencies);

  expect(await readNudges()).toMatchObject([{ status: 'opened' }]);
});

test.each([
  [
    'there is no delivery',
    'scheduled',
    () => delete dependencies.nudgeDelivery,
  ],
  [
    'there is no push token',
    'scheduled',
    () => getUserRef(dependencies.firestore, uid).update({ pushToken: null }),
  ],
  [
    'the delivery fails',
    'skipped',
    () => sendNudge.mockRejectedValue(new Error('Unavailable')),
  ],
])(
  'when %s, nudges are %s and never pause',
  async (_description, status, setUp) => {
    await setUp();

    await runJobDaily(4);

    expect(await readNudges()).toMatchObject(Array(4).fill({ status }));
  },
);

test('one unreadable user document does not stop the job', async () => {
  await createLearner(dependencies, { ...NOTIFICATIONS_ON, level: 'invalid' });

  await sendNudges(dependencies);

  expect(await readNudges()).toHaveLength(1);
  expect(dependencies.logger.entries).toMatchObject([{ event: 'nudgeFailed' }]);
});

test('an account that is deleted during the delivery is not recreated', async () => {
  sendNudge.mockImplementation(() => handleDeleteAccount(dependencies, uid));

  await sendNudges(dependencies);

  expect(await readLearnerDocuments(dependencies, uid)).toEqual({});
});
