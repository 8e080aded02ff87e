import dayjs from 'dayjs';
import { addDays } from '../../../contract/localDate';
import type { UserSettings } from '../../../contract/user';
import { getLocalDate, isValidTimeZone } from './localDate';

const MAX_UNOPENED_NUDGE_COUNT = 3;
const PAUSE_DAY_COUNT = 7;

type NotifySettings = Pick<
  UserSettings,
  'notifyEnabled' | 'notifyWindowStart' | 'notifyWindowEnd' | 'timezone'
>;

export interface NudgeState extends NotifySettings {
  lastSessionStartedAt: number | null;
  lastNudgeAt: number | null;
  unopenedNudgeCount: number;
}

export interface NudgeDecision {
  isDue: boolean;
  /** The start of the next window, or null until the settings change. */
  nextCheckAtMs: number | null;
}

function toEpochMs(
  localDate: string,
  localTime: string,
  timezone: string,
): number {
  return dayjs.tz(`${localDate} ${localTime}`, timezone).valueOf();
}

export function decideNudge(state: NudgeState, nowMs: number): NudgeDecision {
  const { timezone, notifyWindowStart, notifyWindowEnd } = state;
  // The rules check only the format of a time zone.
  if (!state.notifyEnabled || !isValidTimeZone(timezone)) {
    return { isDue: false, nextCheckAtMs: null };
  }

  // A window that crosses midnight belongs to the date on which it starts.
  const today = getLocalDate(nowMs, timezone);
  const hasStartedToday =
    toEpochMs(today, notifyWindowStart, timezone) <= nowMs;
  const startDate = hasStartedToday ? today : addDays(today, -1);
  const nextDate = addDays(startDate, 1);
  const endDate = notifyWindowEnd > notifyWindowStart ? startDate : nextDate;

  const isOnOrAfter = (epochMs: number | null, date: string): boolean =>
    epochMs !== null && getLocalDate(epochMs, timezone) >= date;
  const isPaused =
    state.unopenedNudgeCount >= MAX_UNOPENED_NUDGE_COUNT &&
    isOnOrAfter(state.lastNudgeAt, addDays(startDate, -PAUSE_DAY_COUNT));

  return {
    isDue:
      nowMs < toEpochMs(endDate, notifyWindowEnd, timezone) &&
      !isOnOrAfter(state.lastSessionStartedAt, startDate) &&
      !isOnOrAfter(state.lastNudgeAt, startDate) &&
      !isPaused,
    nextCheckAtMs: toEpochMs(nextDate, notifyWindowStart, timezone),
  };
}

/** Counts one more sent nudge. The first one after a pause starts a new run. */
export function incrementUnopenedCount(unopenedNudgeCount: number): number {
  return unopenedNudgeCount >= MAX_UNOPENED_NUDGE_COUNT
    ? 1
    : unopenedNudgeCount + 1;
}
