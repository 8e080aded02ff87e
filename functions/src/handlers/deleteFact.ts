import type { RequestOf, ResponseOf } from '../../../contract/callables';
import type { ServerDependencies } from '../dependencies';
import { deleteFact } from '../store/memoryDeletion';

export async function handleDeleteFact(
  dependencies: ServerDependencies,
  uid: string,
  { factId }: RequestOf<'deleteFact'>,
): Promise<ResponseOf<'deleteFact'>> {
  await deleteFact(dependencies, uid, factId);
  return {};
}
