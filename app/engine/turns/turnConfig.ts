/** Turn-taking parameters. The end-of-turn timeouts are in `contract/endOfTurn.ts`. */

/**
 * Each call resends the open utterance for context. Past this, older speech travels as text.
 * Half this length gave a fifth more word errors on Korean-accented speech.
 */
export const MAX_RESENT_AUDIO_MS = 12_000;
/** Less audio than this is resent anyway: it saves little, and it may end inside a word. */
export const MIN_COMMITTED_AUDIO_MS = 2_000;

/** A discarded reply is still billed, so a turn stops speculating after this many. */
export const MAX_DISCARDED_REPLY_COUNT = 1;
/** After that, a learner who has paused this long inside the turn is likely to do so again. */
export const LONG_PAUSE_MS = 500;
/** The shortest end-of-turn timeout for such a learner. */
export const LONG_PAUSE_TIMEOUT_MS = 1_000;
/** A text-only call starts this long before its reply is due: about one chat and speech delay. */
export const REPLY_LEAD_TIME_MS = 500;
/** The end-of-turn timeout of a turn whose text is unknown or empty. */
export const DEFAULT_END_OF_TURN_TIMEOUT_MS = 500;
/** A monologue continues on a new line from this length, to stay under `MAX_LINE_LENGTH`. */
export const LINE_SPLIT_LENGTH = 3_000;

/** The companion's volume while overlapping speech is being classified. */
export const DUCKED_VOLUME = 0.15;
/** Overlapping speech is transcribed in segments of this length. */
export const OVERLAP_SEGMENT_MS = 700;
/** Speech that starts this early in a reply continues the learner's previous line. */
export const CONTINUATION_WINDOW_MS = 700;
/** A "yeah" that starts this close to the end of a question is its answer. */
export const EARLY_ANSWER_WINDOW_MS = 800;

/** Input stays blocked this long after a reply on a loudspeaker or in a car. */
export const LOUDSPEAKER_TAIL_MS = 250;
/** The same on a headset that echoed, where Bluetooth buffering delays the echo. */
export const ECHO_TAIL_MS = 700;

export const STILL_THINKING_DELAY_MS = 4_000;
