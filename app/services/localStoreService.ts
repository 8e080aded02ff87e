import { z } from 'zod';
import type { LocalStore } from '../engine/ports';
import type { KeyValueStorage } from '../types/services';

/** Owns the values that belong to the phone rather than to a learner. */
export const DEVICE_OWNER = 'device';

/** A release that increments this must migrate older values in `readValue`. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'doran/';

/** Stores each value as `{version, ownerId, value}` under `doran/{ownerId}/{key}`. */
export function createLocalStore(
  storage: KeyValueStorage,
  ownerId: string,
): LocalStore {
  const ownerPrefix = `${KEY_PREFIX}${ownerId}/`;
  const envelopeSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    ownerId: z.literal(ownerId),
    value: z.unknown(),
  });

  async function removeValue(key: string): Promise<boolean> {
    try {
      await storage.removeItem(ownerPrefix + key);
      return true;
    } catch {
      return false;
    }
  }

  return {
    readValue: async (key, schema) => {
      const json = await storage.getItem(ownerPrefix + key).catch(() => null);
      try {
        return json === null
          ? null
          : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch (error) {
        // No release can read invalid JSON, and it may hold part of a transcript.
        if (error instanceof SyntaxError) {
          await removeValue(key);
        }
        return null;
      }
    },
    writeValue: async (key, value) => {
      const envelope = { version: FORMAT_VERSION, ownerId, value };
      try {
        await storage.setItem(ownerPrefix + key, JSON.stringify(envelope));
        return true;
      } catch {
        return false;
      }
    },
    removeValue,
    listKeys: async prefix => {
      const keys = await storage.getAllKeys().catch(() => []);
      return keys
        .filter(key => key.startsWith(ownerPrefix + prefix))
        .map(key => key.slice(ownerPrefix.length));
    },
  };
}

/** Removes every value of every owner. `keptDeviceKeys` are keys of `DEVICE_OWNER` to keep. */
export async function clearLocalStorage(
  storage: KeyValueStorage,
  keptDeviceKeys: readonly string[] = [],
): Promise<void> {
  const keptKeys = keptDeviceKeys.map(
    key => `${KEY_PREFIX}${DEVICE_OWNER}/${key}`,
  );
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(KEY_PREFIX) && !keptKeys.includes(key))
      .map(key => storage.removeItem(key)),
  );
}
