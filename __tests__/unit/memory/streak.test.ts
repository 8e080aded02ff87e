import fc from 'fast-check';
import { addDays } from '../../../contract/localDate';
import {
  addTalkTime,
  type TalkTime,
} from '../../../functions/src/domain/streak';

type SessionTime = [dayIndex: number, durationSec: number];

function addSessions(sessions: SessionTime[]) {
  return sessions.reduce<TalkTime>(
    (talkTime, [dayIndex, durationSec]) =>
      addTalkTime(talkTime, addDays('2027-03-01', dayIndex), durationSec),
    {
      secondsByDate: {},
      streakDays: 0,
      lastStreakDate: null,
      lastSessionDate: null,
      earlierStreaks: [],
    },
  );
}

function createDailySessions(dayIndexes: number[]) {
  return dayIndexes.map((dayIndex): SessionTime => [dayIndex, 60]);
}

test.each([
  [[59], 0],
  [[45, 15], 1],
  [[60, 300], 1],
])(
  'sessions of %j seconds on one date give a streak of %d',
  (durations, expectedDays) => {
    expect(
      addSessions(durations.map(durationSec => [0, durationSec])).streakDays,
    ).toBe(expectedDays);
  },
);

test('a missed day restarts the streak', () => {
  expect(addSessions(createDailySessions([0, 1, 3]))).toMatchObject({
    streakDays: 1,
    lastStreakDate: '2027-03-04',
  });
});

test('a late save joins the streaks around it, however long they are', () => {
  const dayIndexes = [...Array(100).keys(), 101, 102, 100];
  expect(addSessions(createDailySessions(dayIndexes)).streakDays).toBe(103);
});

test('only the 30 newest daily totals are kept', () => {
  const { secondsByDate } = addSessions(
    createDailySessions([...Array(31).keys()]),
  );
  expect(Object.keys(secondsByDate)).toHaveLength(30);
  expect(secondsByDate).not.toHaveProperty('2027-03-01');
});

test('the order of saves does not matter', () => {
  const sessionTimes = fc.array(
    fc.tuple(fc.nat(9), fc.integer({ min: 1, max: 90 })),
    { maxLength: 30, size: 'max' },
  );
  fc.assert(
    fc.property(sessionTimes, sessions => {
      expect(addSessions(sessions)).toEqual(
        addSessions(sessions.toSorted(([first], [second]) => first - second)),
      );
    }),
    { seed: 1 },
  );
});
