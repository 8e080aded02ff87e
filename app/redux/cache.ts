/** The state that the phone stores. Each property of a cache is one storage key. */
import { z, type ZodType } from 'zod';
import { memoryFactSchema, type MemoryFact } from '../../contract/fact';
import { sessionSchema, type Session } from '../../contract/session';
import { userSchema } from '../../contract/user';
import {
  clearLocalStorage,
  createLocalStore,
  DEVICE_OWNER,
} from '../services/localStoreService';
import { preferencesSchema, type Preferences } from '../types/preferences';
import type { KeyValueStorage } from '../types/services';

export const PREFERENCES_KEY = 'preferences';
export const DELETION_KEY = 'deletion';
const UID_KEY = 'uid';

/** `pending` resumes at launch. `completed` defers the next identity until Start. */
const deletionStatusSchema = z.enum(['pending', 'completed']);
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;

const profileSchema = z.object({
  user: userSchema,
  /** Unsaved sessions whose time is already in `user.secondsByDate`. */
  countedSessionIds: z.array(z.string()),
});
export type Profile = z.infer<typeof profileSchema>;

export interface CachedList<Item> {
  items: Item[];
  hasMore: boolean;
}

function createListSchema<Item>(
  itemSchema: ZodType<Item>,
): ZodType<CachedList<Item>> {
  return z.object({ items: z.array(itemSchema), hasMore: z.boolean() });
}

export interface DeviceCache {
  preferences: Preferences | null;
  deletion: DeletionStatus | null;
  /** The owner of the learner cache. Firebase Auth reports its uid only after a network request. */
  uid: string | null;
}

export interface LearnerCache {
  profile: Profile | null;
  facts: CachedList<MemoryFact> | null;
  history: CachedList<Session> | null;
}

export async function readDeviceCache(
  storage: KeyValueStorage,
): Promise<DeviceCache> {
  const store = createLocalStore(storage, DEVICE_OWNER);
  const [preferences, deletion, uid] = await Promise.all([
    store.readValue(PREFERENCES_KEY, preferencesSchema),
    store.readValue(DELETION_KEY, deletionStatusSchema),
    store.readValue(UID_KEY, z.string()),
  ]);
  return { preferences, deletion, uid };
}

export async function readLearnerCache(
  storage: KeyValueStorage,
  uid: string,
): Promise<LearnerCache> {
  const store = createLocalStore(storage, uid);
  const [profile, facts, history] = await Promise.all([
    store.readValue('profile', profileSchema),
    store.readValue('facts', createListSchema(memoryFactSchema)),
    store.readValue('history', createListSchema(sessionSchema)),
  ]);
  return { profile, facts, history };
}

export async function writeDeletionStatus(
  storage: KeyValueStorage,
  status: DeletionStatus | null,
): Promise<void> {
  const store = createLocalStore(storage, DEVICE_OWNER);
  await (status
    ? store.writeValue(DELETION_KEY, status)
    : store.removeValue(DELETION_KEY));
}

export async function writeUid(
  storage: KeyValueStorage,
  uid: string,
): Promise<void> {
  await createLocalStore(storage, DEVICE_OWNER).writeValue(UID_KEY, uid);
}

export function clearLearnerData(storage: KeyValueStorage): Promise<void> {
  return clearLocalStorage(storage, [PREFERENCES_KEY, DELETION_KEY]);
}
