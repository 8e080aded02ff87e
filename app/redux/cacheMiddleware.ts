import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { createLocalStore, DEVICE_OWNER } from '../services/localStoreService';
import type { KeyValueStorage } from '../types/services';
import { accountDeleted, deviceCacheLoaded, learnerLoaded } from './actions';
import { PREFERENCES_KEY, type CachedList, type LearnerCache } from './cache';
import type { RootState } from './rootReducer';

/** These bound the launch time, and keep a value under Android's 2 MB row limit. */
const MAX_CACHED_FACT_COUNT = 300;
const MAX_CACHED_SESSION_COUNT = 100;

const isStorageUpToDate = isAnyOf(
  deviceCacheLoaded,
  learnerLoaded,
  accountDeleted,
);

function truncateList<Item>(
  { items, hasMore }: CachedList<Item>,
  maxCount: number,
): CachedList<Item> {
  return {
    items: items.slice(0, maxCount),
    hasMore: hasMore || items.length > maxCount,
  };
}

/** Writes each cached part of the state when it changes. */
export function createCacheMiddleware(
  storage: KeyValueStorage,
): Middleware<object, RootState> {
  async function writeLearnerValue(
    uid: string,
    key: keyof LearnerCache,
    value: unknown,
  ): Promise<void> {
    const store = createLocalStore(storage, uid);
    // An outdated value could show a deleted fact again.
    if (!(await store.writeValue(key, value))) {
      await store.removeValue(key);
    }
  }

  function writeChanges(previous: RootState, current: RootState): void {
    const { preferences, account, facts, history } = current;
    if (preferences !== previous.preferences) {
      void createLocalStore(storage, DEVICE_OWNER).writeValue(
        PREFERENCES_KEY,
        preferences,
      );
    }
    if (!account.uid || account.deletion) {
      return;
    }
    if (account.profile !== previous.account.profile) {
      void writeLearnerValue(account.uid, 'profile', account.profile);
    }
    if (facts.items !== previous.facts.items) {
      void writeLearnerValue(
        account.uid,
        'facts',
        truncateList(facts, MAX_CACHED_FACT_COUNT),
      );
    }
    if (history.items !== previous.history.items) {
      void writeLearnerValue(
        account.uid,
        'history',
        truncateList(history, MAX_CACHED_SESSION_COUNT),
      );
    }
  }

  return store => next => action => {
    const previous = store.getState();
    const result = next(action);
    if (!isStorageUpToDate(action)) {
      writeChanges(previous, store.getState());
    }
    return result;
  };
}
