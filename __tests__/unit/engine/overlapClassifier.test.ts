import { classifyOverlap } from '../../../app/engine/turns/overlapClassifier';

const REPLY =
  'Oh, you went to the office on Sunday? Did you have coffee or green tea?';

test('one word that also starts the reply is an answer, not an echo', () => {
  expect(classifyOverlap('Coffee', 'Coffee or tea?', true)).toBe(
    'interruption',
  );
});

test.each([
  ['', 'noise'],
  ['Mm-hmm.', 'backchannel'],
  ['OKAY, yeah', 'backchannel'],
  ['Him.', 'backchannel'],
  ['Oh you went to', 'echo'],
  ['You want to the office on Sunday.', 'echo'],
  ['Green tea.', 'interruption'],
  ['I went to the office on Friday', 'interruption'],
  ['Yeah, but only briefly', 'interruption'],
  ['No', 'interruption'],
  ['Tea', 'interruption'],
  ['Friday!', 'interruption'],
  ['잠깐만', 'interruption'],
])('"%s" is classified as %s', (text, expectedKind) => {
  expect(classifyOverlap(text, REPLY, true)).toBe(expectedKind);
});
