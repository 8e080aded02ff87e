export const UID = 'uid-1';
/** Tuesday, 19:40 in Seoul. */
export const NOW_MS = Date.parse('2027-03-09T19:40:00+09:00');
export const TODAY = '2027-03-09';
export const YESTERDAY = '2027-03-08';
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const CORRECTION = {
  original: 'I go to office yesterday.',
  suggestion: 'I went to the office yesterday.',
  note: 'It already happened, so “went”.',
};

let idCount = 0;

export function generateId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildUser(overrides = {}) {
  return {
    id: UID,
    createdAt: NOW_MS,
    level: 'beginner',
    autoLevel: 'beginner',
    levelMode: 'auto',
    timezone: 'Asia/Seoul',
    notifyEnabled: false,
    notifyWindowStart: '19:00',
    notifyWindowEnd: '21:00',
    subtitlesDefault: true,
    glossEnabled: true,
    pushToken: null,
    dailyGoalSec: 300,
    streakDays: 0,
    lastStreakDate: null,
    lastSessionDate: null,
    secondsByDate: {},
    lastTopic: null,
    pendingNudge: null,
    ...overrides,
  };
}

export function buildFact(text, overrides = {}) {
  return {
    id: generateId(),
    userId: UID,
    category: 'work',
    text,
    sourceSessionId: generateId(),
    updatedAt: NOW_MS - DAY_MS,
    followUpAsked: false,
    eventDate: null,
    ...overrides,
  };
}

export function buildSession(summary, { corrections = [], ...overrides } = {}) {
  const { id = generateId(), startedAt = NOW_MS - DAY_MS } = overrides;
  return {
    id,
    userId: UID,
    startedAt,
    localDate: new Date(startedAt + 9 * HOUR_MS).toISOString().slice(0, 10),
    endedAt: startedAt + 185_000,
    durationSec: 185,
    state: 'summarized',
    levelAtStart: 'beginner',
    summary,
    openerTopic: null,
    corrections: corrections.map(content => ({
      ...content,
      id: generateId(),
      sessionId: id,
    })),
    listedInHistory: true,
    ...overrides,
  };
}
