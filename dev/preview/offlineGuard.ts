import type { Connectivity } from '../../app/engine/ports';
import { ApiError } from '../../contract/errors';

/** Loopback stays reachable in the preview's airplane mode, so this fails each call instead. */
export function rejectWhileOffline<Methods extends object>(
  methods: Methods,
  connectivity: Connectivity,
): Methods {
  const guardedEntries = Object.entries(methods).map(([name, method]) => [
    name,
    async (...args: unknown[]): Promise<unknown> => {
      if (!connectivity.isOnline()) {
        throw new ApiError('network', `${name} was called while offline`);
      }
      return method(...args);
    },
  ]);
  return Object.fromEntries(guardedEntries);
}
