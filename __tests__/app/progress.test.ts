import { computeProgress } from '../../app/utils/progress';
import { buildUser, TODAY, YESTERDAY } from './support/builders';

test.each([
  ['ended yesterday', YESTERDAY, {}, 6],
  ['ended two days ago', '2027-03-07', {}, 0],
  ['is ahead after a flight west', '2027-03-10', {}, 6],
  ['already counts today', TODAY, { [TODAY]: 60 }, 6],
  ['has 59 unsaved seconds today', YESTERDAY, { [TODAY]: 59 }, 6],
  ['has 60 unsaved seconds today', YESTERDAY, { [TODAY]: 60 }, 7],
  [
    "continues in yesterday's unsaved session",
    '2027-03-07',
    { [YESTERDAY]: 90 },
    7,
  ],
  ['broke before an unsaved session', '2027-03-07', { [TODAY]: 90 }, 1],
])(
  'a streak of 6 that %s',
  (_name, lastStreakDate, unsavedSecByDate, expectedDays) => {
    const sessions = Object.entries(unsavedSecByDate).map(
      ([localDate, durationSec]) => ({ localDate, durationSec }),
    );

    const { streakDays } = computeProgress(
      buildUser({ streakDays: 6, lastStreakDate }),
      sessions,
      TODAY,
    );

    expect(streakDays).toBe(expectedDays);
  },
);
