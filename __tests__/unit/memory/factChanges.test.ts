/** Changed facts, in the wording and with the labels that language models give them. */
import { mergeFacts } from '../../../functions/src/domain/factMerge';
import { verifyProposals } from '../../../functions/src/domain/factVerification';
import {
  createFact,
  createLines,
  createProposal,
  SOURCE_SESSION,
} from '../../support/factFixtures';

function listTextsAfterSave(stored, proposal) {
  const facts = verifyProposals(
    [proposal],
    createLines([proposal.quote]),
    [stored],
    SOURCE_SESSION.localDate,
  );
  const { created, deletedIds } = mergeFacts([stored], facts, SOURCE_SESSION);
  return [stored, ...created]
    .filter(({ id }) => !deletedIds.includes(id))
    .map(({ text }) => text);
}

test.each([
  [
    'Works at a bank',
    'Started a new job at Naver',
    'I got new job at Naver',
    'work',
  ],
  ['Works at a bank', 'Joined Naver', 'I joined Naver', 'work'],
  ['Works at a bank', 'Quit their job', 'I quit my job', 'work'],
  ['Works at a bank', 'Quit the bank', 'I quit the bank', 'work'],
  ['Lives in Seoul', 'Moved to Suwon', 'I moved to Suwon', 'other'],
  ['Is 31 years old', 'Turned 32 years old', 'I turned thirty two', 'other'],
] as const)(
  '"%s" is replaced by the event "%s"',
  (storedText, text, quote, category) => {
    const proposal = createProposal(quote, category, text, {
      isPastEvent: true,
    });

    expect(
      listTextsAfterSave(createFact(category, storedText), proposal),
    ).toEqual([text]);
  },
);

test('a move of long ago leaves the current home', () => {
  const proposal = createProposal(
    'I moved to Busan in 2015',
    'other',
    'Moved to Busan in 2015',
    { isPastEvent: true },
  );

  expect(
    listTextsAfterSave(createFact('other', 'Lives in Seoul'), proposal),
  ).toHaveLength(2);
});

test('a new count replaces the old one', () => {
  const proposal = createProposal(
    'I have three cats',
    'other',
    'Has three cats',
  );

  expect(
    listTextsAfterSave(createFact('other', 'Has two cats'), proposal),
  ).toEqual([proposal.text]);
});

test('a repetition in another category is one fact', () => {
  const proposal = createProposal('I play tennis', 'other', 'Plays tennis');

  expect(
    listTextsAfterSave(createFact('likes', 'Plays tennis'), proposal),
  ).toEqual([proposal.text]);
});

test('the model may replace a fact in other words when the line announces a change', () => {
  const proposal = createProposal('I got married', 'other', 'Is married', {
    replaces: [0],
  });

  expect(
    listTextsAfterSave(createFact('other', 'Is single'), proposal),
  ).toEqual([proposal.text]);
});

test('an outcome in any words replaces its plan', () => {
  const plan = createFact('plans', 'Has a job interview on 8 March', {
    eventDate: '2027-03-08',
  });
  const proposal = createProposal(
    'Interview was difficult',
    'work',
    'The interview was difficult',
    { isPastEvent: true },
  );

  expect(listTextsAfterSave(plan, proposal)).toEqual([proposal.text]);
});
