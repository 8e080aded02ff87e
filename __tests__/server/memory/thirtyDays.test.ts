/** One learner talks every evening from 1 to 30 March. The model never names a replaced fact. */
import { addDays } from '../../../contract/localDate';
import type { OpenerData } from '../../../functions/src/ai/prompts/openerPrompt';
import type { FactProposal } from '../../../functions/src/domain/factProposal';
import { handleDeleteFact } from '../../../functions/src/handlers/deleteFact';
import { createProposal, PROPOSALS } from '../../support/factFixtures';
import { createTestLearner } from '../../support/sessionHarness';

const PROPOSALS_BY_DAY: Record<number, FactProposal[]> = {
  1: [PROPOSALS.name, PROPOSALS.bankJob, PROPOSALS.hiking],
  3: [createProposal('I really love to hike.', 'likes', 'Loves to hike')],
  5: [PROPOSALS.rentConcern],
  8: [
    createProposal(
      'I have presentation on Wednesday.',
      'plans',
      'Has a presentation',
    ),
    createProposal(
      "I'm nervous about presentation.",
      'concerns',
      'Is nervous about the presentation',
    ),
  ],
  9: [
    createProposal(
      'Presentation moved to Friday.',
      'plans',
      'Has a presentation',
    ),
  ],
  11: [PROPOSALS.undatedPresentation],
  15: [PROPOSALS.presentationOutcome],
  17: [PROPOSALS.rentConcern],
  20: [PROPOSALS.gameJob],
  22: [
    createProposal(
      'I will visit Busan this weekend.',
      'plans',
      'Will visit Busan',
    ),
  ],
  25: [
    PROPOSALS.hiking,
    createProposal('My sister does yoga.', 'likes', 'Does yoga'),
  ],
};
/** This day's session is saved only after the concern about rent is deleted. */
const DELETION_DAY = 17;

let learner: Awaited<ReturnType<typeof createTestLearner>>;
const openers: OpenerData[] = [];

async function deleteRentConcern() {
  const facts = await learner.listDocuments('facts');
  const concern = facts.find(({ text }) => text === PROPOSALS.rentConcern.text);
  await handleDeleteFact(learner.dependencies, learner.uid, {
    factId: concern?.id,
  });
}

beforeAll(async () => {
  learner = await createTestLearner({}, { now: '2027-03-01T19:00:00+09:00' });
  for (let day = 1; day <= 30; day++) {
    learner.clock.setTime(`${addDays('2027-02-28', day)}T19:00:00+09:00`);
    const facts = PROPOSALS_BY_DAY[day] ?? [];
    const { sessionId, openerInput } = await learner.startSession();
    openers.push(openerInput);
    const request = learner.endSession(sessionId, [
      'Hello.',
      ...facts.map(({ quote }) => quote),
    ]);
    if (day === DELETION_DAY) {
      await deleteRentConcern();
    }
    await learner.saveSession(request, { facts });
  }
});

test('memory ends with exactly the true facts', async () => {
  expect(await learner.listFactTexts()).toEqual([
    'Likes hiking',
    'Name is Minsu',
    'The presentation went well',
    'Will visit Busan on the weekend of 27 March',
    'Works at a game company',
  ]);
});

test('each plan and concern is asked about in the past tense once, after its day', () => {
  const questions = openers
    .filter(({ followUp }) => followUp?.timing === 'past')
    .map(({ localDate, followUp }) => [localDate, followUp?.fact.text]);
  expect(questions).toEqual([
    ['2027-03-06', 'Is worried about rent'],
    ['2027-03-13', 'Has a presentation on 12 March'],
    ['2027-03-29', 'Will visit Busan on the weekend of 27 March'],
  ]);
});

test('no opener after the deletion knows the concern', () => {
  expect(JSON.stringify(openers.slice(DELETION_DAY))).not.toMatch(/\brent\b/);
});

test('no theme repeats within a week', () => {
  openers.forEach((_, index) => {
    const themes = openers.slice(index, index + 7).map(({ theme }) => theme);
    expect(new Set(themes).size).toBe(themes.length);
  });
});

test('the streak is 30 days', async () => {
  expect((await learner.loadUser()).streakDays).toBe(30);
});
