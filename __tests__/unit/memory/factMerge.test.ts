import type { FactCategory } from '../../../contract/fact';
import { mergeFacts } from '../../../functions/src/domain/factMerge';
import type { FactProposal } from '../../../functions/src/domain/factProposal';
import { verifyProposals } from '../../../functions/src/domain/factVerification';
import type { StoredFact } from '../../../functions/src/domain/storedFact';
import {
  createFact,
  createLines,
  createProposal,
  PROPOSALS,
  SOURCE_SESSION,
} from '../../support/factFixtures';

const NO_CHANGES = { created: [], repeated: [], deletedIds: [] };

type Case = [
  storedText: string,
  quote: string,
  category: FactCategory,
  text: string,
];

/** No proposal in this file names a fact that it replaces, so the rules alone decide. */
function mergeProposals(
  storedFacts: StoredFact[],
  ...proposals: FactProposal[]
) {
  const lines = createLines(proposals.map(({ quote }) => quote));
  const facts = verifyProposals(
    proposals,
    lines,
    storedFacts,
    SOURCE_SESSION.localDate,
  );
  expect(facts).toHaveLength(proposals.length);
  return mergeFacts(storedFacts, facts, SOURCE_SESSION);
}

function createPresentation(day: number, fields: Partial<StoredFact> = {}) {
  const eventDate = `2027-03-${String(day).padStart(2, '0')}`;
  return createFact('plans', `Has an English presentation on ${day} March`, {
    eventDate,
    ...fields,
  });
}

test.each<Case>([
  ['Likes hiking', 'I love to hike', 'likes', 'Loves to hike'],
  ['Works at Hanbit Bank', 'I work at a bank', 'work', 'Works at a bank'],
  [
    'Is worried about rent',
    'Rent makes me nervous',
    'concerns',
    'Is nervous about the rent',
  ],
])('"%s" is repeated by "%s"', (storedText, quote, category, text) => {
  expect(
    mergeProposals(
      [createFact(category, storedText)],
      createProposal(quote, category, text),
    ),
  ).toMatchObject({
    ...NO_CHANGES,
    repeated: [{ text: storedText }],
  });
});

test.each<Case>([
  [
    'Works at a bank',
    'Now I work at game company',
    'work',
    'Works at a game company',
  ],
  [
    'I work for a bank.',
    'I joined a startup',
    'work',
    'The learner now works at a startup',
  ],
  ['Works at a bank', 'I quit the bank', 'work', 'Quit the job at the bank'],
  ['Works as a teller', "I'm a designer now", 'work', 'Works as a designer'],
  ['Lives in Seoul', 'I moved to Suwon', 'other', 'Lives in Suwon'],
  ['Name is Minsu', 'My name is Minsoo', 'other', 'Name is Minsoo'],
  [
    'Likes coffee',
    "I don't like coffee anymore",
    'likes',
    'No longer likes coffee',
  ],
])('"%s" is replaced after "%s"', (storedText, quote, category, text) => {
  const stored = createFact(category, storedText);
  expect(
    mergeProposals([stored], createProposal(quote, category, text)),
  ).toMatchObject({
    created: [{ text }],
    deletedIds: [stored.id],
  });
});

test.each<Case>([
  ['Likes hiking', 'I like jazz', 'likes', 'Likes jazz'],
  ['Likes coffee cake', "I don't like coffee", 'likes', 'Does not like coffee'],
  ['Works at a bank', 'I also work at a cafe', 'work', 'Works at a cafe'],
  [
    'Works at a bank',
    'I work at home on Fridays',
    'work',
    'Works at home on Fridays',
  ],
  ['Works at a bank', 'I work as a teller', 'work', 'Works as a teller'],
  [
    'Works at a bank',
    'My wife works at a school',
    'work',
    'Wife works at a school',
  ],
  ['Lives in Seoul', 'I live in a studio', 'other', 'Lives in a studio'],
])('"%s" stays after "%s"', (storedText, quote, category, text) => {
  expect(
    mergeProposals(
      [createFact(category, storedText)],
      createProposal(quote, category, text),
    ),
  ).toMatchObject({
    ...NO_CHANGES,
    created: [{ text }],
  });
});

test('a fact that changes within one session is created once', () => {
  const { created } = mergeProposals(
    [],
    PROPOSALS.bankJob,
    PROPOSALS.gameJob,
    PROPOSALS.gameJob,
  );
  expect(created).toMatchObject([{ text: 'Works at a game company' }]);
});

describe('plans', () => {
  const createPlan = (quote: string) =>
    createProposal(quote, 'plans', 'Has a presentation');
  const createEvent = (text: string) =>
    createProposal(text, 'plans', text, { isPastEvent: true });

  test('a moved plan has its new date and a new follow-up', () => {
    const stored = createPresentation(8, { followUpAsked: true });
    expect(
      mergeProposals(
        [stored],
        createPlan('My boss moved the presentation to Friday'),
      ),
    ).toMatchObject({
      created: [{ eventDate: '2027-03-12', followUpAsked: false }],
      deletedIds: [stored.id],
    });
  });

  test('a plan that is mentioned without its date keeps the date', () => {
    expect(
      mergeProposals([createPresentation(12)], PROPOSALS.undatedPresentation),
    ).toMatchObject({
      ...NO_CHANGES,
      repeated: [{ eventDate: '2027-03-12' }],
    });
  });

  test('a plan from months ago that is said again gets a new follow-up', () => {
    const stored = createFact('plans', 'Has a presentation', {
      followUpAsked: true,
      updatedAt: Date.parse('2026-12-01'),
    });
    expect(
      mergeProposals([stored], PROPOSALS.undatedPresentation),
    ).toMatchObject({
      created: [{ followUpAsked: false }],
      deletedIds: [stored.id],
    });
  });

  test('a second plan of the same kind leaves the first', () => {
    const stored = createFact('plans', 'Has a presentation on 10 March', {
      eventDate: '2027-03-10',
    });
    expect(
      mergeProposals(
        [stored],
        createPlan('I have another presentation on Friday'),
      ).deletedIds,
    ).toEqual([]);
  });

  test('an outcome replaces its plan and the concern about it', () => {
    const stored = [
      createPresentation(8),
      createFact('concerns', 'Is nervous about the presentation'),
    ];
    expect(
      mergeProposals(stored, createEvent('The presentation went well')),
    ).toMatchObject({
      created: [{ category: 'other', eventDate: null }],
      deletedIds: stored.map(({ id }) => id),
    });
  });

  test('a cancellation replaces an upcoming plan', () => {
    const stored = createPresentation(12);
    expect(
      mergeProposals([stored], createEvent('The presentation was canceled'))
        .deletedIds,
    ).toEqual([stored.id]);
  });

  test.each([9, 12])(
    'preparation does not replace a plan for %d March',
    day => {
      expect(
        mergeProposals(
          [createPresentation(day)],
          createEvent('Practiced the English presentation'),
        ).deletedIds,
      ).toEqual([]);
    },
  );

  test('a concern that has ended gets no follow-up', () => {
    const proposal = createProposal(
      "I don't worry about rent now",
      'concerns',
      'Is no longer worried about rent',
    );
    expect(
      mergeProposals(
        [createFact('concerns', 'Is worried about rent')],
        proposal,
      ).created,
    ).toMatchObject([{ followUpAsked: true }]);
  });
});

describe('a late save changes nothing that is newer', () => {
  const updatedAt = SOURCE_SESSION.startedAt + 60_000;

  test.each([
    [
      'a newer job',
      createFact('work', 'Works at a game company', { updatedAt }),
      PROPOSALS.bankJob,
    ],
    [
      'a newer repetition',
      createFact('likes', 'Likes hiking', { updatedAt }),
      PROPOSALS.hiking,
    ],
    [
      'a plan that has moved since',
      createFact('plans', 'Has a presentation on 19 March', {
        updatedAt,
        eventDate: '2027-03-19',
      }),
      PROPOSALS.presentationTomorrow,
    ],
    [
      'the outcome of its plan',
      createFact('work', 'The presentation went well', {
        updatedAt,
        isPastEvent: true,
      }),
      PROPOSALS.presentationTomorrow,
    ],
  ])('%s', (_, stored, proposal) => {
    expect(mergeProposals([stored], proposal)).toEqual(NO_CHANGES);
  });
});
