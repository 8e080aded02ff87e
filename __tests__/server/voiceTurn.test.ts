import { MAX_SESSION_SEC } from '../../contract/limits';
import type { VoiceTurnRequest } from '../../contract/turn';
import { handleVoiceTurn } from '../../functions/src/handlers/voiceTurn';
import { buildAudioRequest, buildTurnContext } from '../support/aiHarness';
import { readLearnerDocuments } from '../support/serverHarness';
import { createTestLearner } from '../support/sessionHarness';

const UTC_DATE = '2027-03-09';

async function startTestSession() {
  const learner = await createTestLearner({}, { now: `${UTC_DATE}T10:00:00Z` });
  const { sessionId } = await learner.startSession();
  const request = buildAudioRequest({
    context: buildTurnContext({
      sessionId,
      recentLines: [{ speaker: 'companion', text: 'Hello!' }],
    }),
    precedingText: 'Well',
  });
  const sendTurn = (turnRequest: VoiceTurnRequest = request) =>
    handleVoiceTurn(learner.dependencies, learner.uid, turnRequest, () => {});
  return {
    ...learner,
    sessionId,
    request,
    sendTurn,
    readDocuments: () =>
      readLearnerDocuments(learner.dependencies, learner.uid),
  };
}
type TestSession = Awaited<ReturnType<typeof startTestSession>>;

async function expectRefusalWithoutSideEffects(
  session: TestSession,
  reason: string,
  request = session.request,
) {
  const documents = await session.readDocuments();
  session.aiServer.reset();

  await expect(session.sendTurn(request)).rejects.toMatchObject({ reason });
  expect(session.aiServer.getRequests()).toEqual([]);
  expect(await session.readDocuments()).toEqual(documents);
}

test('a turn counts its call, audio and text', async () => {
  const { sendTurn, userRef, loadUser } = await startTestSession();
  await userRef.update({ usageByDate: {} });

  expect(await sendTurn()).toEqual({ outcome: 'replied' });
  expect((await loadUser()).usageByDate).toEqual({
    [UTC_DATE]: { callCount: 1, audioSec: 1, textLength: 'Hello!Well'.length },
  });
});

test('a turn stores nothing but its usage', async () => {
  const { sendTurn, userRef, readDocuments } = await startTestSession();
  await userRef.update({ usageByDate: {} });
  const documents = await readDocuments();

  await sendTurn();
  await userRef.update({ usageByDate: {} });

  expect(await readDocuments()).toEqual(documents);
});

test('a warmup connects to each endpoint and makes no billed request', async () => {
  const { sendTurn, aiServer } = await startTestSession();
  aiServer.reset();

  expect(await sendTurn({ kind: 'warmup' })).toEqual({ outcome: 'noReply' });
  expect(aiServer.getRequests()).toMatchObject(
    Array(3).fill({ task: 'models' }),
  );
});

test("another learner's sessionId is refused", async () => {
  const [caller, owner] = await Promise.all([
    startTestSession(),
    startTestSession(),
  ]);

  await expectRefusalWithoutSideEffects(caller, 'notFound', owner.request);
});

test('a saved session is refused', async () => {
  const session = await startTestSession();
  await session.saveSession(session.endSession(session.sessionId, ['Bye.']));

  await expectRefusalWithoutSideEffects(session, 'notFound');
});

test('an exhausted daily quota is refused', async () => {
  const session = await startTestSession();
  await session.userRef.update(`usageByDate.${UTC_DATE}.callCount`, 1_000_000);

  await expectRefusalWithoutSideEffects(session, 'quotaExceeded');
});

test('a session at its time limit is still answered', async () => {
  const { sendTurn, clock } = await startTestSession();
  clock.advanceTime(MAX_SESSION_SEC * 1000);

  expect(await sendTurn()).toEqual({ outcome: 'replied' });
});

test('a session past its time limit and pause allowance is refused', async () => {
  const session = await startTestSession();
  session.clock.advanceTime((MAX_SESSION_SEC + 16 * 60) * 1000);

  await expectRefusalWithoutSideEffects(session, 'quotaExceeded');
});
