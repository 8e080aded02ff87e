import type { ClipPlayer, Cue, EnginePorts } from '../ports';
import { waitWithTimeout } from '../timing';

export type PlaybackPorts = Pick<EnginePorts, 'clock' | 'speaker'>;

/** A phone does not always report that a clip has ended, so playback times out this much later. */
const COMPLETION_MARGIN_MS = 1_000;
const MAX_CUE_DURATION_MS = 1_000;

/** Plays and releases `player`. Resolves with false if playback failed. */
export async function playToCompletion(
  { clock }: PlaybackPorts,
  player: ClipPlayer,
  durationMs: number,
): Promise<boolean> {
  try {
    await waitWithTimeout(
      clock,
      durationMs + COMPLETION_MARGIN_MS,
      player.play(),
    );
    return true;
  } catch {
    return false;
  } finally {
    player.release();
  }
}

/** Never rejects: a cue cannot play during a call, and the screen shows the same state. */
export async function playCue(ports: PlaybackPorts, cue: Cue): Promise<void> {
  const player = await ports.speaker.loadCue(cue).catch(() => null);
  if (player) {
    await playToCompletion(ports, player, MAX_CUE_DURATION_MS);
  }
}
