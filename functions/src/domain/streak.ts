import { z } from 'zod';
import { addDays } from '../../../contract/localDate';
import { STREAK_THRESHOLD_SEC } from '../../../contract/limits';
import { localDateSchema } from '../../../contract/primitives';
import type { User } from '../../../contract/user';

/** Bounds the user document. A session can be saved this many active days late and still count. */
const RETAINED_DATE_COUNT = 30;

export const streakSchema = z.object({
  lastDate: localDateSchema,
  dayCount: z.int(),
});
type Streak = z.infer<typeof streakSchema>;

export interface TalkTime extends Pick<
  User,
  'secondsByDate' | 'streakDays' | 'lastStreakDate' | 'lastSessionDate'
> {
  /** Newest first. A late save can fill the gap between two streaks and join them. */
  earlierStreaks: Streak[];
}

function getFirstDate({ lastDate, dayCount }: Streak): string {
  return addDays(lastDate, 1 - dayCount);
}

/** Returns `streaks` with `date` counted, newest first. */
function addStreakDate(streaks: Streak[], date: string): Streak[] {
  if (
    streaks.some(
      streak => getFirstDate(streak) <= date && date <= streak.lastDate,
    )
  ) {
    return streaks;
  }
  const previous = streaks.find(
    ({ lastDate }) => lastDate === addDays(date, -1),
  );
  const next = streaks.find(
    streak => getFirstDate(streak) === addDays(date, 1),
  );
  const joined = {
    lastDate: next?.lastDate ?? date,
    dayCount: (previous?.dayCount ?? 0) + 1 + (next?.dayCount ?? 0),
  };
  return [
    ...streaks.filter(streak => streak !== previous && streak !== next),
    joined,
  ].toSorted((first, second) => second.lastDate.localeCompare(first.lastDate));
}

/** The result does not depend on the order in which sessions are added. */
export function addTalkTime(
  talkTime: TalkTime,
  localDate: string,
  durationSec: number,
): TalkTime {
  const { secondsByDate, streakDays, lastStreakDate, lastSessionDate } =
    talkTime;
  const totalSec = (secondsByDate[localDate] ?? 0) + durationSec;
  const streaks = lastStreakDate
    ? [
        { lastDate: lastStreakDate, dayCount: streakDays },
        ...talkTime.earlierStreaks,
      ]
    : [];
  const [latestStreak, ...earlierStreaks] =
    totalSec >= STREAK_THRESHOLD_SEC
      ? addStreakDate(streaks, localDate)
      : streaks;
  const recentTotals = Object.entries({
    ...secondsByDate,
    [localDate]: totalSec,
  })
    .toSorted(([first], [second]) => first.localeCompare(second))
    .slice(-RETAINED_DATE_COUNT);
  return {
    secondsByDate: Object.fromEntries(recentTotals),
    streakDays: latestStreak?.dayCount ?? 0,
    lastStreakDate: latestStreak?.lastDate ?? null,
    lastSessionDate:
      lastSessionDate && lastSessionDate > localDate
        ? lastSessionDate
        : localDate,
    earlierStreaks: earlierStreaks.slice(0, RETAINED_DATE_COUNT),
  };
}
