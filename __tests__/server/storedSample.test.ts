import { memoryFactSchema } from '../../contract/fact';
import { nudgeSchema } from '../../contract/nudge';
import { sessionSchema } from '../../contract/session';
import { userSchema } from '../../contract/user';
import { sendNudges } from '../../functions/src/handlers/sendNudges';
import { CALLABLE_NAMES, createValidRequests } from '../support/callFunction';
import { setUpSampleServer } from '../support/sampleServer';
import { readLearnerDocuments } from '../support/serverHarness';

const REQUESTS = createValidRequests();

const server = setUpSampleServer();
const { dependencies, callAsLearner } = server;

test.each([
  ['users', userSchema],
  ['facts', memoryFactSchema],
  ['sessions', sessionSchema],
  ['nudges', nudgeSchema],
])('the app parses the stored %s', async (collectionName, schema) => {
  const documents = Object.entries(
    await readLearnerDocuments(dependencies, server.uid),
  )
    .filter(([path]) => path.split('/').at(-2) === collectionName)
    .map(([, document]) => document);

  expect(schema.array().min(1).safeParse(documents).error).toBeUndefined();
});

test.each(CALLABLE_NAMES)('%s succeeds on the stored documents', async name => {
  await expect(callAsLearner(name, REQUESTS[name])).resolves.toBeDefined();
});

test('a new session knows the stored facts', async () => {
  const { facts } = await callAsLearner('startSession', REQUESTS.startSession);

  expect(facts.map(fact => fact.text)).toContain('Works at a bank');
});

test('a save adds to the stored talk time', async () => {
  const { user } = await callAsLearner('saveSummary', REQUESTS.saveSummary);

  expect(user.secondsByDate).toEqual({ '2027-03-09': 90, '2027-03-11': 90 });
});

test('the nudge job follows the stored schedule', async () => {
  dependencies.clock.setTime('2027-03-12T19:00+09:00');

  await sendNudges(dependencies);

  expect(await callAsLearner('ensureUser', REQUESTS.ensureUser)).toMatchObject({
    pendingNudge: { localDate: '2027-03-12' },
  });
});
