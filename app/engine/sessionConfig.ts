/** Session lifecycle parameters. */

export const COUNTDOWN_MS = 3_000;
/** How often the session checks its deadlines and publishes the elapsed time. */
export const TICK_INTERVAL_MS = 250;
/** The most session time that a crash can lose. Lines are written as they change. */
export const CHECKPOINT_INTERVAL_MS = 5_000;
/** How long the opener waits for earlier sessions to be saved, so that it knows their facts. */
export const QUEUED_SAVE_TIMEOUT_MS = 2_500;
/** How long an ending session waits for the text of the learner's last words. */
export const FINAL_TRANSCRIPT_TIMEOUT_MS = 2_000;

/** Before the daily goal, this much silence gets an either-or question. */
export const SILENCE_PROMPT_DELAY_MS = 12_000;
export const MAX_CONSECUTIVE_SILENCE_PROMPTS = 2;
/** After the daily goal, this much silence ends the session. */
export const SILENCE_TIMEOUT_MS = 30_000;
export const PAUSE_TIMEOUT_MS = 120_000;

export const NETWORK_LOSS_TIMEOUT_MS = 10_000;
export const NETWORK_RETRY_DELAY_MS = 500;

/** Capture restarts after this long with no samples. */
export const CAPTURE_STALL_TIMEOUT_MS = 1_250;
/** The same for all-zero samples. A noise gate also produces zeros, so each restart doubles it. */
export const CAPTURE_ZEROS_TIMEOUT_MS = 5_000;
export const MAX_CONSECUTIVE_CAPTURE_RESTARTS = 2;
