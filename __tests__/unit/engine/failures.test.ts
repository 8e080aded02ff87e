import { fakeVadModel } from '../../support/engine/fakeSpeech';
import { startListeningSession } from '../../support/engine/sessionHarness';

const TEXT = 'I like coffee';

let harness;
beforeEach(async () => {
  harness = await startListeningSession();
});

test.each(['transcript', 'reply'])(
  'one failure at the %s step is retried',
  async step => {
    harness.server.failures[step].push('aiUnavailable');
    await harness.speakText(TEXT);
    await harness.waitForReplyEnd();

    expect(harness.getLineTexts('user')).toEqual([TEXT]);
    expect(harness.getLineTexts('companion')).toHaveLength(2);
  },
);

test('a second failure asks the learner to repeat', async () => {
  harness.server.failures.transcript.push('aiUnavailable', 'internal');
  await harness.speakText(TEXT);
  await harness.advanceTime(2000);

  expect(harness.getSnapshot()).toMatchObject({
    state: 'live',
    notice: 'repeatRequested',
  });
  expect(harness.speaker.playedCues).toEqual(['repeat']);
});

test('a stream that fails after playback began is not replayed', async () => {
  harness.server.failures.replyEnd.push('aiUnavailable');
  await harness.speakText(TEXT);
  await harness.waitForReplyEnd();

  expect(harness.getSpeechRequests()).toHaveLength(1);
  expect(harness.getSnapshot().activity).toBe('listening');
});

test.each([
  ['aiRefused', 'serviceUnavailable'],
  ['aiRateLimited', 'serviceUnavailable'],
  ['quotaExceeded', 'quotaExceeded'],
])(
  '%s ends the session as %s and keeps its time',
  async (reason, endReason) => {
    harness.server.failures.reply.push(reason);
    await harness.speakText(TEXT);
    await harness.waitForSave();

    expect(harness.getSnapshot().endReason).toBe(endReason);
    expect(harness.server.saveRequests[0].durationSec).toBe(3);
  },
);

test('speech during a 9 s network gap is answered afterwards', async () => {
  harness.connectivity.setOnline(false);
  harness.startSpeaking(TEXT);
  await harness.advanceTime(4000);
  harness.startSpeaking('with milk');
  await harness.advanceTime(5000);
  harness.connectivity.setOnline(true);
  await harness.waitForReplyEnd();

  expect(harness.server.answeredTexts).toEqual([`${TEXT} with milk`]);
});

test('a call that hangs on the previous network is resent when the network changes', async () => {
  harness.server.transcriptDelayMs = 60_000;
  await harness.speakText(TEXT);
  await harness.advanceTime(2000);
  harness.server.transcriptDelayMs = 200;
  harness.connectivity.setOnline(true);
  await harness.waitForReplyEnd();

  expect(harness.getLineTexts('user')).toEqual([TEXT]);
});

test('a network gap shows the reconnecting notice', async () => {
  harness.connectivity.setOnline(false);
  await harness.advanceTime(500);

  expect(harness.getSnapshot().notice).toBe('reconnecting');
});

test('a network gap over 10 s ends the session and queues its time', async () => {
  harness.connectivity.setOnline(false);
  await harness.waitForSave();

  expect(harness.getSnapshot()).toMatchObject({
    state: 'failed',
    endReason: 'networkLost',
  });
  expect(await harness.outbox.listQueuedSessions()).toMatchObject([
    { durationSec: 12 },
  ]);
});

test('a call that is unanswered for 10 s counts as network loss', async () => {
  harness.server.transcriptDelayMs = 60_000;
  await harness.speakText(TEXT);
  await harness.advanceTime(9900);
  expect(harness.getSnapshot().state).toBe('live');

  await harness.advanceTime(600);
  expect(harness.getSnapshot().endReason).toBe('networkLost');
});

test('unanswered calls count as network loss while the learner keeps talking', async () => {
  harness.server.transcriptDelayMs = 60_000;
  for (let index = 0; index < 6; index++) {
    harness.startSpeaking(TEXT);
    await harness.advanceTime(2000);
  }

  expect(harness.getSnapshot().endReason).toBe('networkLost');
});

test('a stream that always breaks after its transcript counts as network loss', async () => {
  harness.server.failures.reply.push(...Array(100).fill('network'));
  await harness.speakText(TEXT);
  await harness.advanceTime(11_000);

  expect(harness.getSnapshot().endReason).toBe('networkLost');
});

test('a stalled reply does not block input on a loudspeaker', async () => {
  harness = await startListeningSession({ route: 'loudspeaker' });
  harness.server.replyEndDelayMs = 60_000;
  await harness.speakText(TEXT);
  await harness.advanceTime(3000);
  await harness.speakText('Are you there');
  await harness.advanceTime(1000);

  expect(harness.getLineTexts('user')).toEqual([TEXT, 'Are you there']);
});

test('a failure of the VAD model ends the session', async () => {
  jest
    .spyOn(fakeVadModel, 'getSpeechProbability')
    .mockRejectedValueOnce(new Error('inference failed'));
  await harness.advanceTime(100);

  expect(harness.getSnapshot().endReason).toBe('microphoneFailed');
});
