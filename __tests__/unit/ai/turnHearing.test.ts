import { TRANSCRIPTION_HINT } from '../../../functions/src/ai/prompts/transcriptionHint';
import {
  buildAudioRequest,
  buildTextRequest,
  setUpAiHarness,
} from '../../support/aiHarness';
import {
  respondWithText,
  respondWithTranscript,
} from '../../support/scriptedAiServer';

const harness = setUpAiHarness();

function runAudioTurn(rawTranscript: string, overrides = {}) {
  harness.server.setResponders({
    transcription: respondWithTranscript(rawTranscript),
  });
  return harness.runTurn(buildAudioRequest(overrides));
}

function getPromptedTexts() {
  return harness.server
    .getRequests('reply')
    .map(({ data }) => data.learnerText);
}

test('a finished sentence gets its transcript, the clips and replyEnd, in that order', async () => {
  expect(await runAudioTurn('I had a busy day.')).toMatchObject({
    outcome: 'replied',
    eventTypes: ['transcript', 'audio', 'audio', 'replyEnd'],
  });
});

test('a text-only call sends no transcript event', async () => {
  const { eventTypes } = await harness.runTurn(
    buildTextRequest('I went to the'),
  );

  expect(eventTypes).toEqual(['audio', 'audio', 'replyEnd']);
});

test('replyMode "never" only transcribes', async () => {
  expect(
    await runAudioTurn('I had 회식 today.', { replyMode: 'never' }),
  ).toMatchObject({
    outcome: 'noReply',
    requestedTasks: ['transcription'],
  });
});

test("the recognizer's full stop does not end a sentence, and its two halves get one reply", async () => {
  const precedingText = 'On Saturday I went to the.';
  const first = await runAudioTurn(precedingText);
  const second = await runAudioTurn('museum', { precedingText });

  expect(first.outcome).toBe('noReply');
  expect(second.events[0]).toEqual({ type: 'transcript', text: 'museum' });
  expect(getPromptedTexts()).toEqual([
    expect.stringMatching(/^On Saturday I went to the\.? museum$/),
  ]);
});

test.each([
  'Thank you for watching!',
  '시청해주셔서 감사합니다!',
  TRANSCRIPTION_HINT,
])('noise transcribed as %j gets no line and no reply', async rawTranscript => {
  expect(await runAudioTurn(rawTranscript)).toMatchObject({
    outcome: 'noReply',
    events: [{ type: 'transcript', text: '' }],
    requestedTasks: ['transcription'],
  });
});

test.each(['Thank you.', 'No'])('a spoken %j is answered', async text => {
  expect((await runAudioTurn(text)).outcome).toBe('replied');
});

test('a decoder loop reaches the model as one copy', async () => {
  await runAudioTurn('I was tired '.repeat(25));

  expect(getPromptedTexts()).toEqual(['I was tired']);
});

test('English transcribed in Hangul is answered with no gloss or correction', async () => {
  expect(await runAudioTurn('아이 해드 어 미팅')).toMatchObject({
    outcome: 'replied',
    requestedTasks: ['transcription', 'reply', 'speech', 'speech'],
  });
});

test('English transcribed as Japanese gets no line and a request to repeat', async () => {
  const { outcome, events, spokenText, requestedTasks } =
    await runAudioTurn('アイハドアミーティング。');

  expect(outcome).toBe('replied');
  expect(events[0]).toEqual({ type: 'transcript', text: '' });
  expect(spokenText).toContain('say it again');
  expect(requestedTasks).toEqual(['transcription', 'speech']);
});

test('an unintelligible ending does not discard the text before it', async () => {
  await runAudioTurn('はい', { precedingText: 'I had a busy day.' });

  expect(getPromptedTexts()).toEqual(['I had a busy day.']);
});

test('a navigation prompt is noise', async () => {
  expect(await runAudioTurn('In 300 meters, turn left.')).toMatchObject({
    outcome: 'noReply',
    events: [{ type: 'transcript', text: '' }],
  });
});

test("a navigation prompt is removed from the learner's speech", async () => {
  await runAudioTurn('I had a busy day. In 300 meters, turn left.');

  expect(getPromptedTexts()).toEqual(['I had a busy day.']);
});

test('speech that the model marks is notAddressed, and the marker is not spoken', async () => {
  harness.server.setResponders({ reply: respondWithText('NO', 'REPLY', '.') });

  expect(await runAudioTurn('Order 52, your drinks are ready.')).toMatchObject({
    outcome: 'notAddressed',
    eventTypes: ['transcript'],
  });
});
