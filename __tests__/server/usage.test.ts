import {
  DEFAULT_USAGE_LIMITS,
  USAGE_PER_MINUTE,
} from '../../functions/src/domain/usage';
import {
  getUsageShardsCollection,
  getUserRef,
} from '../../functions/src/store/paths';
import { reserveUsage } from '../../functions/src/store/usageStore';
import { loadUser } from '../../functions/src/store/userStore';
import {
  createLearner,
  createProjectId,
  createTestDependencies,
} from '../support/serverHarness';

const NO_USAGE = { callCount: 0, audioSec: 0, textLength: 0 };
const ONE_CALL = { callCount: 1, audioSec: 3, textLength: 100 };
const QUOTA_EXCEEDED = { reason: 'quotaExceeded' };
const ESTABLISHED_ACCOUNT = { createdAt: new Date('2027-01-01') };

function createProject(limits = {}) {
  return createTestDependencies({
    projectId: createProjectId(),
    now: '2027-03-09T12:00:00Z',
    limits: { ...DEFAULT_USAGE_LIMITS, ...limits },
  });
}

async function readUsageByDate({ firestore }, uid) {
  return (await loadUser(firestore, uid)).usageByDate;
}

async function readShardCallCounts({ firestore }) {
  const { docs } = await getUsageShardsCollection(firestore).get();
  return docs.map(shard => shard.get('callCount'));
}

describe("the learner's quota", () => {
  let dependencies;
  let uid;

  beforeEach(async () => {
    dependencies = createProject({
      learnerDailyMinutes: 1,
      projectDailyMinutes: 100,
    });
    uid = await createLearner(dependencies);
  });

  test.each(Object.entries(USAGE_PER_MINUTE))(
    'refuses %s past %d and names it',
    async (counter, quota) => {
      await reserveUsage(dependencies, uid, { ...NO_USAGE, [counter]: quota });

      await expect(
        reserveUsage(dependencies, uid, { ...NO_USAGE, [counter]: 1 }),
      ).rejects.toMatchObject({
        ...QUOTA_EXCEEDED,
        message: `${counter} exceeds the learner's daily quota.`,
      });
    },
  );

  test('counts each of several parallel calls', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () =>
        reserveUsage(dependencies, uid, ONE_CALL),
      ),
    );

    expect(await readUsageByDate(dependencies, uid)).toEqual({
      '2027-03-09': { callCount: 5, audioSec: 15, textLength: 500 },
    });
  });

  test('holds under parallel calls', async () => {
    const fifthOfQuota = {
      ...NO_USAGE,
      callCount: USAGE_PER_MINUTE.callCount / 5,
    };

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        reserveUsage(dependencies, uid, fifthOfQuota),
      ),
    );

    const refusals = results.filter(
      result => result.reason?.reason === 'quotaExceeded',
    );
    expect(refusals.length).toBeGreaterThanOrEqual(15);
  });

  test('counts a refused call against neither quota', async () => {
    await reserveUsage(dependencies, uid, USAGE_PER_MINUTE);

    await expect(
      reserveUsage(dependencies, uid, { ...ONE_CALL, audioSec: 0.1 }),
    ).rejects.toMatchObject(QUOTA_EXCEEDED);

    expect(await readUsageByDate(dependencies, uid)).toEqual({
      '2027-03-09': USAGE_PER_MINUTE,
    });
    expect(await readShardCallCounts(dependencies)).toEqual([
      USAGE_PER_MINUTE.callCount,
    ]);
  });

  test('counts nothing when the precondition fails', async () => {
    const error = new Error('Precondition failed');
    const precondition = {
      ref: getUserRef(dependencies.firestore, uid),
      checkSnapshot: () => {
        throw error;
      },
    };

    await expect(
      reserveUsage(dependencies, uid, ONE_CALL, precondition),
    ).rejects.toBe(error);

    expect(await readUsageByDate(dependencies, uid)).toEqual({
      '2027-03-09': NO_USAGE,
    });
  });

  test('starts again at UTC midnight and keeps no past day', async () => {
    await reserveUsage(dependencies, uid, USAGE_PER_MINUTE);
    dependencies.clock.setTime('2027-03-10T00:00:00Z');

    await reserveUsage(dependencies, uid, ONE_CALL);

    expect(await readUsageByDate(dependencies, uid)).toEqual({
      '2027-03-10': ONE_CALL,
    });
  });

  test('refuses a deleted account and recreates nothing', async () => {
    const userRef = getUserRef(dependencies.firestore, uid);
    await userRef.delete();

    await expect(
      reserveUsage(dependencies, uid, ONE_CALL),
    ).rejects.toMatchObject({ reason: 'accountDeleted' });

    expect((await userRef.get()).exists).toBe(false);
    expect(await readShardCallCounts(dependencies)).toEqual([]);
  });
});

describe("the project's quota", () => {
  async function reserveMinute(dependencies, userFields = {}) {
    const uid = await createLearner(dependencies, userFields);
    await reserveUsage(dependencies, uid, USAGE_PER_MINUTE);
  }

  test('refuses a learner once others have used it up', async () => {
    const dependencies = createProject({ projectDailyMinutes: 1 });
    await reserveMinute(dependencies, ESTABLISHED_ACCOUNT);

    await expect(
      reserveMinute(dependencies, ESTABLISHED_ACCOUNT),
    ).rejects.toMatchObject(QUOTA_EXCEEDED);
  });

  test('keeps a part for established accounts when new ones have used theirs', async () => {
    const dependencies = createProject({
      projectDailyMinutes: 2,
      newAccountPercent: 50,
    });
    await reserveMinute(dependencies);

    await expect(reserveMinute(dependencies)).rejects.toMatchObject(
      QUOTA_EXCEEDED,
    );
    await expect(
      reserveMinute(dependencies, ESTABLISHED_ACCOUNT),
    ).resolves.toBeUndefined();
  });

  test('is counted in more than one document', async () => {
    const dependencies = createProject();
    const uid = await createLearner(dependencies);

    await Promise.all(
      Array.from({ length: 8 }, () =>
        reserveUsage(dependencies, uid, ONE_CALL),
      ),
    );

    expect((await readShardCallCounts(dependencies)).length).toBeGreaterThan(1);
  });
});
