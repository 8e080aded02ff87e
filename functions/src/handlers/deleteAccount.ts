import type { ResponseOf } from '../../../contract/callables';
import type { ServerDependencies } from '../dependencies';
import { deleteAccount, listMarkedUids } from '../store/accountDeletion';

/** Longer than the timeout of `deleteAccount`, so the job leaves running deletions alone. */
const ABANDONED_AFTER_MS = 10 * 60 * 1000;

export async function handleDeleteAccount(
  dependencies: ServerDependencies,
  uid: string,
): Promise<ResponseOf<'deleteAccount'>> {
  await deleteAccount(dependencies, uid);
  return {};
}

/** Completes interrupted deletions. A phone cannot retry once its auth record is gone. */
export async function finishAccountDeletions(
  dependencies: ServerDependencies,
): Promise<{ accountCount: number }> {
  const { firestore, clock } = dependencies;
  const uids = await listMarkedUids(
    firestore,
    clock.getEpochMs() - ABANDONED_AFTER_MS,
  );
  for (const uid of uids) {
    await deleteAccount(dependencies, uid);
  }
  return { accountCount: uids.length };
}
