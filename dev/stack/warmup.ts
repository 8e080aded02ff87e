import type { CallableName } from '../../contract/callables';
import { getFunctionsUrl, type StackAddress } from '../stackAddress';
import { StartupError } from './startupError';

/** The emulator starts a process for each overlapping call, and a turn overlaps up to three. */
const SESSION_CALLS: CallableName[] = [
  'ensureUser',
  'startSession',
  'voiceTurn',
  'voiceTurn',
  'voiceTurn',
  'saveSummary',
];

/** Starts the function processes of one session, with unauthenticated calls that change nothing. */
export async function warmFunctions(
  address: StackAddress,
  logPath: string,
): Promise<void> {
  await Promise.all(
    SESSION_CALLS.map(async name => {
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
