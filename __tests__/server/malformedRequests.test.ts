import fc from 'fast-check';
import { SAMPLE_RATE_HZ } from '../../contract/audio';
import {
  MAX_AUDIO_SEC,
  MAX_SESSION_SEC,
  MAX_TRANSCRIPT_LINE_COUNT,
} from '../../contract/limits';
import {
  CALLABLE_NAMES,
  callFunction,
  createValidRequests,
} from '../support/callFunction';
import { setUpSampleServer } from '../support/sampleServer';
import { createLearner, readLearnerDocuments } from '../support/serverHarness';
import { SAMPLE } from '../support/storedServerSample';

const VALID_REQUESTS = createValidRequests();

const OVERSIZED_TEXT = Buffer.alloc(
  (MAX_AUDIO_SEC + 1) * SAMPLE_RATE_HZ,
).toString('base64');
const INVALID_DATES = [
  '2027-02-30',
  '2027-13-01',
  '09/03/2027',
  '2027-03-09T08:00:00Z',
  '',
];
const INVALID_IDS = [
  '',
  'not-a-uuid',
  `../../other/sessions/${SAMPLE.liveSessionId}`,
];
const INVALID_VALUES_BY_FIELD = {
  localDate: INVALID_DATES,
  eventDate: INVALID_DATES,
  learnedOn: INVALID_DATES,
  sessionId: INVALID_IDS,
  factId: INVALID_IDS,
  nudgeTopic: INVALID_IDS,
  timezone: ['', 'Mars/Olympus', '서울'],
  audio: ['', 'AAA', '!!!!'],
  durationSec: [-1, 1.5, MAX_SESSION_SEC + 1],
};

/** Values that have the type of `value`, and the wrong size, format or keys. */
function listInvalidValues(value, field) {
  if (Array.isArray(value)) {
    return [Array(MAX_TRANSCRIPT_LINE_COUNT + 1).fill(value[0])];
  }
  if (value instanceof Object) {
    return [{ ...value, uid: 'other' }];
  }
  return [OVERSIZED_TEXT, ...(INVALID_VALUES_BY_FIELD[field] ?? [])];
}

/** Returns, for each position in `value`, an arbitrary copy that is malformed at that position. */
function listCorruptions(value, field = '') {
  // Each nullable field of a request is a string.
  const validType = (value ?? '').constructor;
  const wrongType = fc
    .jsonValue({ maxDepth: 1 })
    .filter(
      other => other !== null && other.constructor?.name !== validType.name,
    );
  const children = value instanceof Object ? Object.entries(value) : [];
  return [
    fc.oneof(
      wrongType,
      fc.constantFrom(undefined, ...listInvalidValues(value, field)),
    ),
    ...children.flatMap(([key, child]) =>
      listCorruptions(child, key).map(corruption =>
        corruption.map(corrupted =>
          Array.isArray(value) ? [corrupted] : { ...value, [key]: corrupted },
        ),
      ),
    ),
  ];
}

const server = setUpSampleServer();
const { dependencies, callAsLearner } = server;
let documentsBefore;

beforeEach(async () => {
  documentsBefore = await readLearnerDocuments(dependencies, server.uid);
});

async function expectNoEffect() {
  expect(server.aiServer.getRequests()).toEqual([]);
  expect(await readLearnerDocuments(dependencies, server.uid)).toEqual(
    documentsBefore,
  );
}

describe.each(CALLABLE_NAMES)('%s', name => {
  test('refuses a malformed request, with no AI call and no write', async () => {
    const corruptions = listCorruptions(VALID_REQUESTS[name]);

    await fc.assert(
      fc.asyncProperty(fc.oneof(...corruptions), request =>
        expect(callAsLearner(name, request)).rejects.toMatchObject({
          code: 'invalid-argument',
          details: { reason: 'invalidRequest' },
        }),
      ),
      { seed: 1, numRuns: corruptions.length * 25 },
    );

    await expectNoEffect();
  });

  test('refuses a signed-out caller', async () => {
    await expect(
      callFunction(dependencies, null, name, VALID_REQUESTS[name]),
    ).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    await expectNoEffect();
  });

  test('changes nothing of a learner whose ids another learner sends', async () => {
    const strangerUid = await createLearner(dependencies);

    await Promise.allSettled([
      callFunction(dependencies, strangerUid, name, VALID_REQUESTS[name]),
    ]);

    expect(await readLearnerDocuments(dependencies, server.uid)).toEqual(
      documentsBefore,
    );
  });
});

test.each(['voiceTurn', 'saveSummary', 'deleteFact', 'deleteSession'])(
  "%s refuses another learner's id",
  async name => {
    const strangerUid = await createLearner(dependencies);

    await expect(
      callFunction(dependencies, strangerUid, name, VALID_REQUESTS[name]),
    ).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });

    await expectNoEffect();
  },
);

test('a refusal names the field and the limit', async () => {
  const request = { ...VALID_REQUESTS.voiceTurn, audio: OVERSIZED_TEXT };

  await expect(callAsLearner('voiceTurn', request)).rejects.toThrow(
    'request.audio: audio exceeds 60 seconds',
  );
});
