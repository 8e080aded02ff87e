import { selectFollowUp } from '../../../functions/src/domain/followUp';
import { createFact } from '../../support/factFixtures';

const TODAY = '2027-03-09';

const yesterdayPlan = createFact('plans', 'Has an exam', {
  eventDate: '2027-03-08',
});
const lastWeekPlan = createFact('plans', 'Has a trip', {
  eventDate: '2027-03-02',
});
const todayPlan = createFact('plans', 'Has a dinner', { eventDate: TODAY });
const tomorrowPlan = createFact('plans', 'Has a presentation', {
  eventDate: '2027-03-10',
});
const distantPlan = createFact('plans', 'Runs a marathon', {
  eventDate: '2027-05-01',
});
const concern = createFact('concerns', 'Is worried about rent', {
  updatedAt: 2,
});
const olderPlan = createFact('plans', 'Wants to learn guitar', {
  updatedAt: 1,
});

test('follow-ups are ordered: just passed, undated, upcoming', () => {
  const expectedOrder = [
    yesterdayPlan,
    lastWeekPlan,
    concern,
    olderPlan,
    todayPlan,
    tomorrowPlan,
    distantPlan,
  ];
  const selectedFacts = expectedOrder.map(
    (_, index) =>
      selectFollowUp(expectedOrder.slice(index).reverse(), TODAY)?.fact,
  );
  expect(selectedFacts).toEqual(expectedOrder);
});

test.each([
  ['yesterday', 'past', yesterdayPlan],
  ['no date', 'past', olderPlan],
  ['today', 'upcoming', todayPlan],
  [
    'tomorrow that was raised before',
    'upcoming',
    { ...tomorrowPlan, lookAheadAsked: true },
  ],
])('a plan for %s has the timing %s', (_, timing, fact) => {
  expect(selectFollowUp([fact], TODAY)).toEqual({ fact, timing });
});

test.each([
  ['a like', createFact('likes', 'Likes hiking')],
  ['a plan that was asked about', { ...yesterdayPlan, followUpAsked: true }],
  ['a plan from months ago', { ...yesterdayPlan, eventDate: '2026-12-01' }],
  [
    'a distant plan that was raised before',
    { ...distantPlan, lookAheadAsked: true },
  ],
])('%s is no follow-up, even as the preferred topic', (_, fact) => {
  expect(selectFollowUp([fact], TODAY, fact.id)).toBeNull();
});

test('a concern about an upcoming plan is not asked about in the past tense', () => {
  const planConcern = createFact(
    'concerns',
    'Is nervous about the presentation',
  );
  expect(selectFollowUp([planConcern, tomorrowPlan], TODAY)).toEqual({
    fact: tomorrowPlan,
    timing: 'upcoming',
  });
});

test('the preferred topic comes first', () => {
  expect(
    selectFollowUp([yesterdayPlan, concern], TODAY, concern.id)?.fact,
  ).toBe(concern);
});
