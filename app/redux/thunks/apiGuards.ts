import { ApiError, getErrorReason } from '../../../contract/errors';
import type { Services } from '../../types/services';

/** Refuses a change at once, where the request would wait for its timeout. */
export function assertOnline({ connectivity }: Services): void {
  if (!connectivity.isOnline()) {
    throw new ApiError('network', 'connectivity.isOnline() is false');
  }
}

export function ignoreNotFound(error: unknown): null {
  if (getErrorReason(error) !== 'notFound') {
    throw error;
  }
  return null;
}
