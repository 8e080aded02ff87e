import type { RequestOf, ResponseOf } from '../../../contract/callables';
import { ApiError } from '../../../contract/errors';
import type { ServerDependencies } from '../dependencies';
import { isValidTimeZone } from '../domain/localDate';
import { upsertUser } from '../store/userStore';

export async function handleEnsureUser(
  dependencies: ServerDependencies,
  uid: string,
  request: RequestOf<'ensureUser'>,
): Promise<ResponseOf<'ensureUser'>> {
  if (!isValidTimeZone(request.timezone)) {
    throw new ApiError('invalidRequest', 'timezone is not an IANA time zone.');
  }
  return upsertUser(dependencies, uid, request);
}
