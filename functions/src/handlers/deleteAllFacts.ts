import type { ResponseOf } from '../../../contract/callables';
import type { ServerDependencies } from '../dependencies';
import { deleteAllFacts } from '../store/memoryDeletion';

export async function handleDeleteAllFacts(
  dependencies: ServerDependencies,
  uid: string,
): Promise<ResponseOf<'deleteAllFacts'>> {
  await deleteAllFacts(dependencies, uid);
  return {};
}
