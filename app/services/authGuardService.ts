/**
 * At launch Firebase Auth reloads its stored user and stores it again, and deletes it if either
 * step fails with anything but a network error. An anonymous account could never be recovered.
 */
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** The Auth REST API's endpoints that reload a user and refresh an ID token. */
const RELOAD_URL_PATTERN =
  /(identitytoolkit\.googleapis\.com\/v1\/accounts:lookup|securetoken\.googleapis\.com\/v1\/token)\?/;
/** The Auth REST API's error codes for credentials that will never work again. */
const PERMANENT_ERROR_PATTERN =
  /\b(USER_NOT_FOUND|USER_DISABLED|TOKEN_EXPIRED|INVALID_REFRESH_TOKEN)\b/;

/**
 * Makes an outage or a quota error of those endpoints reject like a network error.
 * Wraps the global `fetch`, because the SDK has no option for its HTTP client.
 */
export function installAuthOutageGuard(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = async (input, init): Promise<Response> => {
    const response = await originalFetch(input, init);
    const isOutage =
      !response.ok &&
      RELOAD_URL_PATTERN.test(String(input)) &&
      !PERMANENT_ERROR_PATTERN.test(await response.clone().text());
    if (isOutage) {
      throw new TypeError(`Firebase Auth returned HTTP ${response.status}`);
    }
    return response;
  };
}

/** Ignores a failed write, so that a full disk keeps the user that is already stored. */
export function createAuthStorage(
  storage: ReactNativeAsyncStorage,
): ReactNativeAsyncStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
    removeItem: key => storage.removeItem(key),
  };
}
