import { startListeningSession } from '../../support/engine/sessionHarness';

let harness;
beforeEach(async () => {
  harness = await startListeningSession();
});

function getPromptCount() {
  return harness.server.turnRequests.filter(
    request => request.kind === 'silence',
  ).length;
}

function advanceToSecond(second) {
  return harness.waitUntil(({ elapsedSec }) => elapsedSec >= second, 400_000);
}

test('12 s of silence gets a question', async () => {
  await harness.advanceTime(11_000);
  expect(getPromptCount()).toBe(0);

  await harness.advanceTime(2000);
  expect(harness.getLineTexts('companion')).toHaveLength(2);
});

test('silence gets at most two questions in a row', async () => {
  await harness.advanceTime(90_000);

  expect(getPromptCount()).toBe(2);
});

test('an answer allows two more questions', async () => {
  await harness.advanceTime(40_000);
  await harness.speakText('Coffee');
  await harness.advanceTime(60_000);

  expect(getPromptCount()).toBe(4);
});

test('noise does not reset the silence clock', async () => {
  await harness.advanceTime(9000);
  await harness.speakText('', 1000);
  await harness.advanceTime(2500);

  expect(getPromptCount()).toBe(1);
});

test('a question is discarded if the learner speaks before it plays', async () => {
  harness.server.getReply = text => ({
    clauses: [text ? 'Nice.' : 'Coffee or tea?'],
  });
  await harness.waitUntil(() => getPromptCount() === 1);
  await harness.speakText('I had a long meeting');
  await harness.advanceTime(5000);

  expect(harness.getPlayedTexts().slice(1)).toEqual(['Nice.']);
});

test('muted speech does not leave the phone', async () => {
  harness.session.setMuted(true);
  await harness.speakText('This is private');
  harness.session.setMuted(false);
  await harness.advanceTime(100);
  await harness.speakText('Hello again');
  await harness.waitForReplyEnd();

  expect(harness.server.answeredTexts).toEqual(['Hello again']);
});

test('muting in mid-sentence sends the words before it', async () => {
  harness.startSpeaking('I like coffee private words');
  await harness.advanceTime(740);
  harness.session.setMuted(true);
  await harness.waitForReplyEnd();

  expect(harness.getLineTexts('user')).toEqual(['I like coffee']);
});

test('the chime plays once at 5:00, and the session goes on', async () => {
  await advanceToSecond(299);
  expect(harness.speaker.playedCues).toEqual([]);

  await advanceToSecond(320);
  expect(harness.speaker.playedCues).toEqual(['chime']);
});

test('30 s of silence after 5:00 ends the session, muted or not', async () => {
  harness.session.setMuted(true);
  await advanceToSecond(329);
  await harness.waitForSave();

  expect(harness.getSnapshot()).toMatchObject({
    endReason: 'silenceTimeout',
    elapsedSec: 330,
  });
});

test('after 5:00 a turn restarts the 30 s, and silence gets no question', async () => {
  await advanceToSecond(320);
  const promptCount = getPromptCount();
  await harness.speakText('One more thing');
  await advanceToSecond(350);

  expect(harness.getSnapshot().state).toBe('live');
  expect(getPromptCount()).toBe(promptCount);
});
