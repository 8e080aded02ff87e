import { randomUUID } from 'node:crypto';
import { createSessionOutbox } from '../../../app/engine/sessionOutbox';
import { createLocalStore } from '../../../app/services/localStoreService';
import { ApiError } from '../../../contract/errors';
import { createFakeStorage } from '../../support/engine/fakeDevice';
import storedOutbox from './outboxFormat1.json';

function createQueuedSession(fields) {
  return {
    sessionId: randomUUID(),
    startedAt: 1000,
    durationSec: 90,
    openerHeard: true,
    language: 'ko',
    lines: [],
    corrections: [],
    ...fields,
  };
}

function launchOutbox(storage = createFakeStorage(), uid = 'uid-1') {
  const saveSummary = jest.fn(async ({ sessionId }) => ({
    session: { id: sessionId },
  }));
  const onSaved = jest.fn();
  const store = createLocalStore(storage, uid);
  const outbox = createSessionOutbox({ store, api: { saveSummary }, onSaved });

  async function failSave(session, reason) {
    saveSummary.mockRejectedValueOnce(new ApiError(reason, 'scripted failure'));
    await expect(outbox.saveSession(session)).rejects.toMatchObject({ reason });
    await new Promise(setImmediate);
  }
  return { outbox, storage, saveSummary, onSaved, failSave };
}

test('queued sessions are saved oldest first after a relaunch', async () => {
  const { storage, failSave } = launchOutbox();
  const [older, newer] = [1, 2].map(startedAt =>
    createQueuedSession({ startedAt }),
  );
  await failSave(newer, 'network');
  await failSave(older, 'internal');

  const { outbox, onSaved } = launchOutbox(storage);
  await outbox.saveQueuedSessions();

  const savedIds = onSaved.mock.calls.map(([result]) => result.session.id);
  expect(savedIds).toEqual([older.sessionId, newer.sessionId]);
});

test('concurrent retries send a session once', async () => {
  const { outbox, saveSummary, failSave } = launchOutbox();
  await failSave(createQueuedSession(), 'network');
  saveSummary.mockClear();
  await Promise.all([outbox.saveQueuedSessions(), outbox.saveQueuedSessions()]);

  expect(saveSummary).toHaveBeenCalledTimes(1);
});

test('a retry that finds a request in flight sends again if that request fails', async () => {
  const { outbox, saveSummary, onSaved } = launchOutbox();
  let rejectRequest;
  saveSummary.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  const saves = [
    outbox.saveSession(createQueuedSession()),
    outbox.saveQueuedSessions(),
  ];
  await new Promise(setImmediate);
  rejectRequest(new ApiError('network', 'timed out'));
  await Promise.allSettled(saves);

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test('a retry skips the running session', async () => {
  const { outbox, saveSummary } = launchOutbox();
  outbox.writeCheckpoint(createQueuedSession());
  await outbox.saveQueuedSessions();

  expect(saveSummary).not.toHaveBeenCalled();
});

test.each(['notFound', 'accountDeleted'])(
  'a session is discarded after %s',
  async reason => {
    const { storage, failSave } = launchOutbox();
    await failSave(createQueuedSession(), reason);

    expect(storage.items.size).toBe(0);
  },
);

test('a session is retried from memory when storage is full', async () => {
  const { outbox, storage, onSaved, failSave } = launchOutbox();
  storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await failSave(createQueuedSession(), 'network');
  await outbox.saveQueuedSessions();

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("another uid does not see a learner's queued sessions", async () => {
  const { storage, failSave } = launchOutbox();
  await failSave(createQueuedSession(), 'network');

  expect(
    await launchOutbox(storage, 'uid-2').outbox.listQueuedSessions(),
  ).toEqual([]);
});

test('a session stored in format 1 is sent whole', async () => {
  const { key, envelope } = storedOutbox;
  const storage = createFakeStorage({ [key]: JSON.stringify(envelope) });
  const { outbox, saveSummary } = launchOutbox(storage, envelope.ownerId);
  await outbox.saveQueuedSessions();

  expect(saveSummary.mock.calls).toEqual([
    [{ ...envelope.value, startedAt: undefined }],
  ]);
});
