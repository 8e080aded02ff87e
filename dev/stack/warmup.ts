import type { CallableName } from '../../contract/callables';
import { getFunctionsUrl, type StackAddress } from '../stackAddress';
import { StartupError } from './startupError';

const SESSION_CALLS: CallableName[] = [
  'ensureUser',
  'startSession',
  'voiceTurn',
  'saveSummary',
];
/** A turn with pauses has up to three calls in flight. */
const OVERLAPPING_TURN_CALLS: CallableName[] = ['voiceTurn', 'voiceTurn'];

/**
 * The emulator starts a process for each overlapping call, which takes seconds. This starts them
 * for `sessionCount` concurrent sessions, with unauthenticated calls that change nothing.
 */
export async function warmFunctions(
  address: StackAddress,
  sessionCount: number,
  logPath: string,
): Promise<void> {
  const calls = Array.from({ length: sessionCount }, () => SESSION_CALLS)
    .flat()
    .concat(OVERLAPPING_TURN_CALLS);
  await Promise.all(
    calls.map(async name => {
      const { status } = await fetch(`${getFunctionsUrl(address)}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      });
      if (status !== 401) {
        throw new StartupError(
          `The function ${name} did not load (HTTP ${status}): see ${logPath} for the cause.`,
        );
      }
    }),
  );
}
