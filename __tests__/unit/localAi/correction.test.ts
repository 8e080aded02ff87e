import { isValidCorrection } from '../../../functions/src/domain/correction';
import { requestCorrection, requestReply } from '../../support/fakeModel';

describe.each([
  ['I go to office yesterday.', 'I went to the office yesterday'],
  [
    'Yesterday, I meet my friend and eat pizza.',
    'Yesterday, I met my friend and ate pizza',
  ],
  ["Last night I'm very tired.", 'Last night I was very tired'],
  ["I don't sleep last night.", "I didn't sleep last night"],
  ['I goed home early.', 'I went home early'],
  ["I didn't ate breakfast.", "I didn't eat breakfast"],
  ['I have went to Japan.', 'I have been to Japan'],
  ["I'm work at trading company.", 'I work at a trading company'],
  ['I am agree with you.', 'I agree with you'],
  ['My sister live in Busan.', 'My sister lives in Busan'],
  ["He don't like coffee.", "He doesn't like coffee"],
  ['They was very kind.', 'They were very kind'],
  ['I very tired.', "I'm very tired"],
  ['I want go to Japan.', 'I want to go to Japan'],
  ['I am office worker.', 'I am an office worker'],
  ['I have two cat.', 'I have two cats'],
  ['I am so boring today.', 'I am so bored today'],
  ['I listen music every day.', 'I listen to music every day'],
  ['I will go to home.', 'I will go home'],
  ['I very like kimchi.', 'I really like kimchi'],
  [
    'Um, I, I buy, uh, new phone last week 😊',
    'I bought a new phone last week',
  ],
  ['SHE HAVE A DOG', 'she has a dog'],
  ['I go to 회식 yesterday.', 'I went to 회식 yesterday'],
])('%s', (learnerText, expectedSuggestion) => {
  test(`is corrected to "${expectedSuggestion}"`, () => {
    expect(requestCorrection(learnerText).suggestion).toBe(expectedSuggestion);
  });

  test('gets a correction that the server accepts with the reply', () => {
    expect(
      isValidCorrection(
        requestCorrection(learnerText),
        learnerText,
        requestReply(learnerText),
      ),
    ).toBe(true);
  });
});

test.each([
  'I feel better than yesterday.',
  'I think I left it at the office yesterday.',
  'I still have the pizza we ordered yesterday.',
  "I don't remember last night.",
  'It is the last week of the term.',
  'I have been busy since last week.',
  'Does she like coffee?',
  'My brother and my sister live in Seoul.',
  'He and she work together.',
  'I made my brother clean his room.',
  'I went to the cafe to relax and have coffee.',
  'I bought food and drink for the party.',
  "I'm going to park near the office.",
  'I go to school by bus.',
  'I have meeting notes to write.',
  'I like dog videos.',
  "I'm like my father.",
  'I am married with two kids.',
  'I am boring my friends with this story.',
])('leaves "%s" uncorrected', learnerText => {
  expect(requestCorrection(learnerText)).toBeNull();
});

test('leaves an unfinished sentence uncorrected', () => {
  expect(requestCorrection('Yesterday I go to the')).toBeNull();
});

test('recasts the mistake in the second person', () => {
  expect(requestReply('Yesterday I meet my boss.')).toMatch(
    /^Oh, yesterday you met your boss!/,
  );
});

test('quotes only the clause that holds the mistake', () => {
  expect(
    requestCorrection('It was sunny. So we go hiking last Sunday.').original,
  ).toBe('we go hiking last Sunday');
});

test.each([
  ['en', /past form: visit → visited$/],
  ['ko', /과거형.*: visit → visited$/],
])('writes the note in %s', (language, expectedNote) => {
  expect(
    requestCorrection('I visit my aunt yesterday.', language).note,
  ).toMatch(expectedNote);
});
