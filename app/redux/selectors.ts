import { createSelector } from '@reduxjs/toolkit';
import { FACT_CATEGORIES } from '../../contract/fact';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../contract/limits';
import type { Topic } from '../../contract/nudge';
import type { InterfaceLanguage } from '../../contract/primitives';
import type { User } from '../../contract/user';
import type { HistoryEntry } from '../types/history';
import { toLocalDateTime } from '../utils/localTime';
import { computeProgress } from '../utils/progress';
import type { RootState } from './rootReducer';

export function selectUser(state: RootState): User | null {
  return state.account.profile?.user ?? null;
}

export function selectLanguage({
  preferences,
  device,
}: RootState): InterfaceLanguage {
  return preferences.language === 'system'
    ? device.systemLanguage
    : preferences.language;
}

export type StartBlocker =
  'deletionPending' | 'offline' | 'connectionFailed' | 'microphoneDenied';

export function selectStartBlocker({
  account,
  device,
}: RootState): StartBlocker | null {
  if (account.deletion === 'pending') {
    return 'deletionPending';
  }
  if (!device.isOnline) {
    return 'offline';
  }
  if (account.hasConnectionFailed && !account.profile) {
    return 'connectionFailed';
  }
  return device.isMicrophoneDenied ? 'microphoneDenied' : null;
}

/** The screen that the latest session needs on top of the tabs. */
export function selectSessionScreen({
  session,
}: RootState): 'Session' | 'Summary' | null {
  const { snapshot, closedSessionId } = session;
  if (!snapshot || snapshot.sessionId === closedSessionId) {
    return null;
  }
  return snapshot.endReason ? 'Summary' : 'Session';
}

const selectUnsavedEntries = createSelector(
  [
    (state: RootState) => state.account.unsavedSessions,
    (state: RootState) => state.device.timeZone,
  ],
  (sessions, timeZone): HistoryEntry[] =>
    sessions.map(({ sessionId, ...session }) => ({
      ...session,
      id: sessionId,
      localDate: toLocalDateTime(session.startedAt, timeZone).date,
      summary: null,
    })),
);

export const selectProgress = createSelector(
  [
    (state: RootState) => state.account.profile,
    selectUnsavedEntries,
    (state: RootState) => state.device.today,
  ],
  (profile, unsavedEntries, today) =>
    computeProgress(
      profile?.user ?? null,
      unsavedEntries.filter(
        entry => !profile?.countedSessionIds.includes(entry.id),
      ),
      today,
    ),
);

/** The topic of today's nudge, until the learner has talked. */
export function selectNudgeTopic(state: RootState): Topic | null {
  const user = selectUser(state);
  const nudge = user?.notifyEnabled ? user.pendingNudge : null;
  return nudge?.localDate === state.device.today &&
    selectProgress(state).todaySec === 0
    ? nudge.topic
    : null;
}

/** Saved and unsaved sessions, newest first. */
const selectHistoryEntries = createSelector(
  [(state: RootState) => state.history.items, selectUnsavedEntries],
  (sessions, unsavedEntries) => {
    const entryById = new Map<string, HistoryEntry>(
      sessions.map(session => [session.id, session]),
    );
    for (const entry of unsavedEntries) {
      if (
        entry.durationSec >= MIN_SUMMARIZED_SESSION_SEC &&
        !entryById.get(entry.id)?.summary
      ) {
        entryById.set(entry.id, entry);
      }
    }
    return [...entryById.values()].sort(
      (left, right) => right.startedAt - left.startedAt,
    );
  },
);

export function selectHistoryEntry(
  state: RootState,
  sessionId: string,
): HistoryEntry | undefined {
  return selectHistoryEntries(state).find(entry => entry.id === sessionId);
}

export const selectHistorySections = createSelector(
  [selectHistoryEntries],
  entries => {
    const entriesByDate = new Map<string, HistoryEntry[]>();
    for (const entry of entries) {
      entriesByDate.set(entry.localDate, [
        ...(entriesByDate.get(entry.localDate) ?? []),
        entry,
      ]);
    }
    return [...entriesByDate].map(([key, data]) => ({ key, data }));
  },
);

export const selectFactSections = createSelector(
  [(state: RootState) => state.facts.items],
  facts =>
    FACT_CATEGORIES.map(key => ({
      key,
      data: facts.filter(fact => fact.category === key),
    })).filter(section => section.data.length > 0),
);
