import { clearLocalStorage } from '../../services/localStoreService';
import type { Services } from '../../types/services';
import { accountDeleted } from '../actions';
import { DELETION_KEY, writeDeletionStatus } from '../cache';
import { deletionChanged } from '../slices/accountSlice';
import type { AsyncAppThunk } from '../types';
import { assertOnline } from './apiGuards';

async function deleteServerData({ api, identity }: Services): Promise<void> {
  try {
    await api.deleteAccount();
  } catch (error) {
    // Firebase signs a user out once their auth record is gone, so an earlier call succeeded.
    if (await identity.restoreUid()) {
      throw error;
    }
  }
}

/** Every step is idempotent, and the stored flag makes an interrupted deletion run again. */
function runDeletionSteps(): AsyncAppThunk {
  return async (dispatch, _getState, context) => {
    const { services } = context;
    assertOnline(services);
    dispatch(deletionChanged('pending'));
    await writeDeletionStatus(services.storage, 'pending');
    await deleteServerData(services);
    context.outbox = null;
    context.sessionController = null;
    await clearLocalStorage(services.storage, [DELETION_KEY]);
    await services.identity.signOut();
    await writeDeletionStatus(services.storage, 'completed');
    dispatch(accountDeleted());
  };
}

/** Concurrent callers share one run, so that a late one cannot sign out the next learner. */
export function deleteAccount(): AsyncAppThunk {
  return (dispatch, _getState, context) => {
    context.pendingDeletion ??= dispatch(runDeletionSteps()).finally(() => {
      context.pendingDeletion = null;
    });
    return context.pendingDeletion;
  };
}

/** A failure leaves the deletion pending, and Home offers Retry. */
export function resumeAccountDeletion(): AsyncAppThunk {
  return dispatch => dispatch(deleteAccount()).catch(() => undefined);
}
