import fc from 'fast-check';
import { decideNudge } from '../../../functions/src/domain/nudgeSchedule';

const STATE = {
  notifyEnabled: true,
  notifyWindowStart: '19:00',
  notifyWindowEnd: '21:00',
  timezone: 'Asia/Seoul',
  lastSessionStartedAt: null,
  lastNudgeAt: null,
  unopenedNudgeCount: 0,
};

/** `dayAndTime` is `DDTHH:mm` in March 2027. */
function parseSeoulTime(dayAndTime) {
  return Date.parse(`2027-03-${dayAndTime}+09:00`);
}

function decideAt(dayAndTime, state = {}) {
  return decideNudge({ ...STATE, ...state }, parseSeoulTime(dayAndTime));
}

test.each([
  ['09T18:59', false, '09T19:00'],
  ['09T19:00', true, '10T19:00'],
  ['09T20:59', true, '10T19:00'],
  ['09T21:00', false, '10T19:00'],
])(
  'at %s, isDue is %s and the next check is at %s',
  (now, isDue, nextCheck) => {
    expect(decideAt(now)).toEqual({
      isDue,
      nextCheckAtMs: parseSeoulTime(nextCheck),
    });
  },
);

test.each([{ notifyEnabled: false }, { timezone: 'Mars/Olympus' }])(
  'schedules no check with %j',
  state => {
    expect(decideAt('09T19:00', state)).toEqual({
      isDue: false,
      nextCheckAtMs: null,
    });
  },
);

describe.each(['lastSessionStartedAt', 'lastNudgeAt'])('%s', field => {
  test('on the same local date prevents a nudge', () => {
    expect(
      decideAt('09T19:00', { [field]: parseSeoulTime('09T00:00') }).isDue,
    ).toBe(false);
  });

  test('on the previous local date allows a nudge', () => {
    expect(
      decideAt('09T19:00', { [field]: parseSeoulTime('08T23:59') }).isDue,
    ).toBe(true);
  });
});

test('a flight west brings no second nudge on the same date', () => {
  const state = {
    timezone: 'Europe/London',
    lastNudgeAt: parseSeoulTime('09T19:00'),
  };
  expect(decideAt('10T04:00', state).isDue).toBe(false);
});

describe('a window that crosses midnight', () => {
  const window = { notifyWindowStart: '23:00', notifyWindowEnd: '01:00' };

  test.each([
    ['09T22:59', false],
    ['09T23:00', true],
    ['10T00:59', true],
    ['10T01:00', false],
  ])('at %s, isDue is %s', (now, isDue) => {
    expect(decideAt(now, window).isDue).toBe(isDue);
  });

  test.each(['lastSessionStartedAt', 'lastNudgeAt'])(
    'is not due after midnight when %s is before it',
    field => {
      expect(
        decideAt('10T00:05', { ...window, [field]: parseSeoulTime('09T23:00') })
          .isDue,
      ).toBe(false);
    },
  );

  test('is not due twice on one local date', () => {
    expect(
      decideAt('10T23:00', {
        ...window,
        lastNudgeAt: parseSeoulTime('10T00:30'),
      }).isDue,
    ).toBe(false);
  });
});

test('the next check keeps its wall-clock time across a daylight saving change', () => {
  const state = { ...STATE, timezone: 'America/New_York' };
  expect(
    decideNudge(state, Date.parse('2027-03-13T19:00-05:00')).nextCheckAtMs,
  ).toBe(Date.parse('2027-03-14T19:00-04:00'));
});

test('the next check is always within the coming 25 hours', () => {
  const localTime = fc
    .integer({ min: 0, max: 47 })
    .map(index => new Date(index * 1_800_000).toISOString().slice(11, 16));
  const settings = fc.record({
    notifyWindowStart: localTime,
    notifyWindowEnd: localTime,
    timezone: fc.constantFrom(
      'Asia/Seoul',
      'America/New_York',
      'Europe/London',
      'Pacific/Kiritimati',
    ),
  });
  // Each range holds a daylight saving change in New York or London.
  const now = fc
    .tuple(
      fc.constantFrom('2027-03-13', '2027-03-27', '2027-10-30', '2027-11-06'),
      fc.nat(3 * 96),
    )
    .map(
      ([date, quarterHourCount]) =>
        Date.parse(date) + quarterHourCount * 900_000,
    );

  fc.assert(
    fc.property(settings, now, (state, nowMs) => {
      const delayHours =
        (decideNudge({ ...STATE, ...state }, nowMs).nextCheckAtMs - nowMs) /
        3_600_000;
      expect(delayHours).toBeGreaterThan(0);
      expect(delayHours).toBeLessThanOrEqual(25);
    }),
    { seed: 1, numRuns: 500 },
  );
});
