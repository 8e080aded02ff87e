import type { RequestOf, ResponseOf } from '../../../contract/callables';
import type { ServerDependencies } from '../dependencies';
import { deleteSession } from '../store/memoryDeletion';

export async function handleDeleteSession(
  dependencies: ServerDependencies,
  uid: string,
  { sessionId }: RequestOf<'deleteSession'>,
): Promise<ResponseOf<'deleteSession'>> {
  await deleteSession(dependencies, uid, sessionId);
  return {};
}
