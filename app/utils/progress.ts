import { addDays } from '../../contract/localDate';
import { DAILY_GOAL_SEC, STREAK_THRESHOLD_SEC } from '../../contract/limits';
import type { User } from '../../contract/user';

export interface Progress {
  todaySec: number;
  goalSec: number;
  streakDays: number;
}

interface SessionTime {
  localDate: string;
  durationSec: number;
}

/** Extends the server's streak over the later dates that reach the threshold. */
function countStreakDays(
  user: User,
  secondsByDate: User['secondsByDate'],
  today: string,
): number {
  let { streakDays } = user;
  let lastDate = user.lastStreakDate ?? '';
  for (const [date, seconds] of Object.entries(secondsByDate).sort()) {
    if (date > lastDate && seconds >= STREAK_THRESHOLD_SEC) {
      streakDays = lastDate === addDays(date, -1) ? streakDays + 1 : 1;
      lastDate = date;
    }
  }
  return lastDate >= addDays(today, -1) ? streakDays : 0;
}

/** `uncountedSessions` are on the phone and not yet in `user.secondsByDate`. */
export function computeProgress(
  user: User | null,
  uncountedSessions: SessionTime[],
  today: string,
): Progress {
  if (!user) {
    return { todaySec: 0, goalSec: DAILY_GOAL_SEC, streakDays: 0 };
  }
  const secondsByDate = { ...user.secondsByDate };
  for (const { localDate, durationSec } of uncountedSessions) {
    secondsByDate[localDate] = (secondsByDate[localDate] ?? 0) + durationSec;
  }
  return {
    todaySec: secondsByDate[today] ?? 0,
    goalSec: user.dailyGoalSec,
    streakDays: countStreakDays(user, secondsByDate, today),
  };
}
