import { generateOpener } from '../../../functions/src/ai/opener';
import { setUpAiHarness } from '../../support/aiHarness';
import { respondWithText } from '../../support/scriptedAiServer';

const harness = setUpAiHarness();

test.each([
  [
    'Hi! How are you? How did the presentation go?',
    'Hi! How did the presentation go?',
  ],
  [
    'Hi! How did the presentation go? Were you nervous?',
    'Hi! How did the presentation go?',
  ],
  ['Hi! How are you? How was your big talk?', 'Hi! How was your big talk?'],
])('the opener %j keeps its follow-up question', async (output, expected) => {
  harness.server.setResponders({ opener: respondWithText(output) });
  const clips = await generateOpener(harness.createClient(), {
    level: 'beginner',
    localDate: '2027-03-09',
    localTime: '19:00',
    isFirstSession: false,
    sessionCount: 1,
    facts: [],
    followUp: {
      timing: 'past',
      fact: {
        category: 'plans',
        text: 'Is preparing a presentation',
        eventDate: null,
        learnedOn: '2027-03-08',
      },
    },
  });

  expect(clips.map(({ text }) => text).join(' ')).toBe(expected);
});
