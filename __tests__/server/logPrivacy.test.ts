import { DocumentReference, Query } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';
import { CALLABLE_NAMES, createValidRequests } from '../support/callFunction';
import { setUpSampleServer } from '../support/sampleServer';
import { respondWithError } from '../support/scriptedAiServer';

const LEARNER_TEXT = 'I saw a zebra during 야근.';
const REQUESTS = createValidRequests(LEARNER_TEXT);
const AI_TASKS = [
  ['startSession', 'opener'],
  ['voiceTurn', 'transcription'],
  ['voiceTurn', 'reply'],
  ['voiceTurn', 'speech'],
  ['voiceTurn', 'correction'],
  ['voiceTurn', 'gloss'],
  ['saveSummary', 'summary'],
];

const server = setUpSampleServer();
const { dependencies, callAsLearner } = server;

afterEach(() => jest.restoreAllMocks());

/** Also checks `thrownError`, which the platform can log. */
function expectPrivateLog(expectedEvent, thrownError) {
  const { entries } = dependencies.logger;
  const log = JSON.stringify([
    entries,
    thrownError?.stack,
    thrownError?.details,
  ]);
  const privateValues = [
    'zebra',
    '야근',
    'bank',
    'push-token',
    server.uid,
    REQUESTS.voiceTurn.audio.slice(0, 40),
    ...Object.values(server.aiServer.settings).map(({ apiKey }) => apiKey),
  ];
  expect(entries.map(({ event }) => event)).toContain(expectedEvent);
  expect(privateValues.filter(value => log.includes(value))).toEqual([]);
}

function captureError(promise) {
  return promise.then(
    () => undefined,
    error => error,
  );
}

describe.each(CALLABLE_NAMES)('%s', name => {
  test('logs one line of its name and duration', async () => {
    await callAsLearner(name, REQUESTS[name]);

    expect(dependencies.logger.entries).toEqual([
      {
        severity: 'info',
        event: 'callSucceeded',
        fields: { name, durationMs: expect.any(Number) },
      },
    ]);
  });

  test('logs no part of a malformed request', async () => {
    const request = {
      ...REQUESTS[name],
      [LEARNER_TEXT]: LEARNER_TEXT,
      language: LEARNER_TEXT,
    };

    expectPrivateLog(
      'callFailed',
      await captureError(callAsLearner(name, request)),
    );
  });

  test('logs no message of a Firestore error', async () => {
    const throwError = () => {
      throw new Error(`Cannot write "${LEARNER_TEXT}" to users/${server.uid}`);
    };
    jest
      .spyOn(dependencies.firestore, 'runTransaction')
      .mockImplementation(throwError);
    jest.spyOn(dependencies.firestore, 'batch').mockImplementation(throwError);
    jest
      .spyOn(DocumentReference.prototype, 'set')
      .mockImplementation(throwError);

    expectPrivateLog(
      'callFailed',
      await captureError(callAsLearner(name, REQUESTS[name])),
    );
  });
});

describe.each([
  [
    'an error that quotes the request',
    (response, request) =>
      respondWithError(400, { message: JSON.stringify(request) })(
        response,
        request,
      ),
  ],
  [
    'malformed output',
    response =>
      response
        .writeHead(200, { 'Content-Type': 'application/json' })
        .end(`data: {${LEARNER_TEXT}\n\n`),
  ],
])('when the AI service returns %s', (_description, responder) => {
  test.each(AI_TASKS)(
    '%s logs none of it for the %s task',
    async (name, task) => {
      server.aiServer.setResponders({ [task]: responder });

      expectPrivateLog(
        'aiRequestFailed',
        await captureError(callAsLearner(name, REQUESTS[name])),
      );
    },
  );
});

describe('the nudge job', () => {
  function runJob(nudgeDelivery) {
    dependencies.clock.setTime('2027-03-12T19:00+09:00');
    return captureError(
      createFunctions(() => ({
        ...dependencies,
        nudgeDelivery,
      })).sendNudges.run({}),
    );
  }

  test('logs no message of a delivery error', async () => {
    const sendNudge = message =>
      Promise.reject(new Error(JSON.stringify(message)));

    expectPrivateLog('nudgeFailed', await runJob({ sendNudge }));
  });

  test('logs no message of a Firestore error', async () => {
    jest
      .spyOn(Query.prototype, 'get')
      .mockRejectedValue(new Error(LEARNER_TEXT));

    expectPrivateLog('jobFailed', await runJob());
  });
});
