/** Size and duration limits that both the app and the server apply. */

/** Longest audio in one `voiceTurn` call. The engine sends longer speech in segments. */
export const MAX_AUDIO_SEC = 60;
export const MAX_SESSION_SEC = 60 * 60;
/** A shorter session adds its seconds, sends no transcript and is not listed in History. */
export const MIN_SUMMARIZED_SESSION_SEC = 20;
export const DAILY_GOAL_SEC = 300;
/** Daily total at which a local date counts towards the streak. */
export const STREAK_THRESHOLD_SEC = 60;

/** Counted in code points by `countCharacters`. */
export const MAX_FACT_CHARACTERS = 200;
export const MAX_PROMPT_FACT_COUNT = 150;

/** The server stores no lines, so each turn carries this much recent transcript. */
export const MAX_CONTEXT_LENGTH = 12_000;
export const MAX_LINE_LENGTH = 4_000;
/** About three times the text of a 60-minute session. */
export const MAX_TRANSCRIPT_LENGTH = 200_000;
export const MAX_TRANSCRIPT_LINE_COUNT = 5_000;
export const MAX_CORRECTION_FIELD_LENGTH = 300;
export const MAX_GLOSS_LENGTH = 500;

/** A gloss that takes longer than this after its transcript is dropped. */
export const GLOSS_TIMEOUT_MS = 3_000;
