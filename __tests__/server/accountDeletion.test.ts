import { DocumentReference, Query } from 'firebase-admin/firestore';
import { finishAccountDeletions } from '../../functions/src/handlers/deleteAccount';
import { getFactsCollection } from '../../functions/src/store/paths';
import { CALLABLE_NAMES, createValidRequests } from '../support/callFunction';
import { setUpSampleServer } from '../support/sampleServer';
import { readLearnerDocuments } from '../support/serverHarness';
import { storeSampleLearner } from '../support/storedServerSample';

const OTHER_CALLABLE_NAMES = CALLABLE_NAMES.filter(
  name => name !== 'deleteAccount',
);
const DELETED_ACCOUNT = { documents: {}, hasAuthRecord: false };
const REQUESTS = createValidRequests();

const server = setUpSampleServer();
const { dependencies, callAsLearner } = server;
const { auth, firestore, clock } = dependencies;

async function readAccount(uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return {
    documents: await readLearnerDocuments(dependencies, uid),
    hasAuthRecord: users.length > 0,
  };
}

function deleteAccount() {
  return callAsLearner('deleteAccount', {});
}

async function interruptDeletion(target, methodName) {
  jest.spyOn(target, methodName).mockImplementation(() => {
    throw new Error('Unavailable');
  });
  await expect(deleteAccount()).rejects.toMatchObject({
    details: { reason: 'internal' },
  });
  jest.restoreAllMocks();
}

test('removes every document and the auth record', async () => {
  await deleteAccount();

  expect(await readAccount(server.uid)).toEqual(DELETED_ACCOUNT);
});

test('removes a collection that is larger than one batch', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 500; index++) {
    batch.create(getFactsCollection(firestore, server.uid).doc(), { index });
  }
  await batch.commit();

  await deleteAccount();

  expect(await readAccount(server.uid)).toEqual(DELETED_ACCOUNT);
});

test("leaves another learner's account alone", async () => {
  const otherUid = await storeSampleLearner(dependencies);
  const accountBefore = await readAccount(otherUid);

  await deleteAccount();

  expect(await readAccount(otherUid)).toEqual(accountBefore);
});

test('succeeds again after it has finished', async () => {
  await deleteAccount();

  await deleteAccount();

  expect(await readAccount(server.uid)).toEqual(DELETED_ACCOUNT);
});

test.each([
  ['marking the user', DocumentReference.prototype, 'set'],
  ['listing the collections', DocumentReference.prototype, 'listCollections'],
  ['listing the documents', Query.prototype, 'get'],
  ['deleting the documents', firestore, 'batch'],
  ['deleting the auth record', auth, 'deleteUser'],
  ['deleting the user document', DocumentReference.prototype, 'delete'],
])(
  'can be run again after a failure in %s',
  async (_step, target, methodName) => {
    await interruptDeletion(target, methodName);

    await deleteAccount();

    expect(await readAccount(server.uid)).toEqual(DELETED_ACCOUNT);
  },
);

test('removes the push token in its first step', async () => {
  await interruptDeletion(Query.prototype, 'get');

  expect(JSON.stringify(await readAccount(server.uid))).not.toContain(
    'push-token',
  );
});

test('the hourly job finishes a deletion that the phone never retries', async () => {
  await interruptDeletion(Query.prototype, 'get');
  clock.advanceTime(60 * 60 * 1000);

  await finishAccountDeletions(dependencies);

  expect(await readAccount(server.uid)).toEqual(DELETED_ACCOUNT);
});

test('the hourly job leaves an active account alone', async () => {
  const accountBefore = await readAccount(server.uid);
  clock.advanceTime(60 * 60 * 1000);

  await finishAccountDeletions(dependencies);

  expect(await readAccount(server.uid)).toEqual(accountBefore);
});

describe.each([
  ['during', () => interruptDeletion(Query.prototype, 'get')],
  ['after', deleteAccount],
])(
  'a call with the old token %s the deletion',
  (_description, startDeletion) => {
    test.each(OTHER_CALLABLE_NAMES)(
      'to %s is refused and creates nothing',
      async name => {
        await startDeletion();
        const pathsBefore = Object.keys(
          await readLearnerDocuments(dependencies, server.uid),
        );

        await expect(callAsLearner(name, REQUESTS[name])).rejects.toMatchObject(
          {
            details: { reason: 'accountDeleted' },
          },
        );

        expect(
          Object.keys(await readLearnerDocuments(dependencies, server.uid)),
        ).toEqual(pathsBefore);
      },
    );
  },
);
