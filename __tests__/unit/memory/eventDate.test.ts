import fc from 'fast-check';
import { addDays } from '../../../contract/localDate';
import { findEventDates } from '../../../functions/src/domain/eventDate';

const TUESDAY = '2027-03-09';

const EXPECTED_DATES = [
  ['tomorrow', '2027-03-10', 'on 10 March'],
  ['TOMORROW  morning', '2027-03-10', 'on 10 March'],
  ['tonight', '2027-03-09', 'on 9 March'],
  ['this evening', '2027-03-09', 'on 9 March'],
  ['this morning', '2027-03-09', 'on 9 March'],
  ['the day after tomorrow', '2027-03-11', 'on 11 March'],
  ['on Friday', '2027-03-12', 'on 12 March'],
  ['on Monday', '2027-03-15', 'on 15 March'],
  ['on Tuesday', '2027-03-16', 'on 16 March'],
  ['next Friday', '2027-03-19', 'on 19 March'],
  ['next week Friday', '2027-03-19', 'on 19 March'],
  ['three days later', '2027-03-12', 'on 12 March'],
  ['in 2 weeks', '2027-03-23', 'on 23 March'],
  ['on the 15th', '2027-03-15', 'on 15 March'],
  ['on the 2nd', '2027-04-02', 'on 2 April'],
  ['on the fifteenth', '2027-03-15', 'on 15 March'],
  ['March twenty-first', '2027-03-21', 'on 21 March'],
  ['on January 10th', '2028-01-10', 'on 10 January 2028'],
  ['this weekend', '2027-03-14', 'on the weekend of 13 March'],
  ['next week', '2027-03-21', 'in the week of 15 March'],
  ['next month', '2027-04-30', 'in April'],
  ['in May', '2027-05-31', 'in May'],
  ['next year', '2028-12-31', 'in 2028'],
  ['내일', '2027-03-10', 'on 10 March'],
  ['모레', '2027-03-11', 'on 11 March'],
  ['다음 주 금요일에', '2027-03-19', 'on 19 March'],
  ['이번 주말에', '2027-03-14', 'on the weekend of 13 March'],
  ['15일에', '2027-03-15', 'on 15 March'],
  ['3일 후에', '2027-03-12', 'on 12 March'],
  ['4월에', '2027-04-30', 'in April'],
  ['11월 3일에', '2027-11-03', 'on 3 November'],
];

test.each(EXPECTED_DATES)(
  '"%s" on Tuesday 9 March is %s',
  (phrase, date, label) => {
    expect(findEventDates(`I have exam ${phrase}.`, TUESDAY)).toMatchObject([
      { date, label },
    ]);
  },
);

test.each([
  'I sat in the sun',
  'I have a second interview',
  'I will travel for 3 days',
  'I may meet my friend April',
  'I swim every Friday',
  'We move to the 15th floor',
  'It is on 31 February',
])('"%s" names no date', text => {
  expect(findEventDates(text, TUESDAY)).toEqual([]);
});

test('a label resolves to its own date on any day of the year', () => {
  const phrases = fc.constantFrom(...EXPECTED_DATES.map(([phrase]) => phrase));
  fc.assert(
    fc.property(phrases, fc.nat(730), (phrase, dayCount) => {
      const localDate = addDays(TUESDAY, dayCount);
      const [{ date, label }] = findEventDates(phrase, localDate);
      expect(findEventDates(label, localDate)).toMatchObject([{ date }]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
