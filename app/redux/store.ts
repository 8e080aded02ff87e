import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import { createCacheMiddleware } from './cacheMiddleware';
import { rootReducer, type RootState } from './rootReducer';
import { launchApp } from './thunks/launchThunks';
import type { ThunkContext } from './types';

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

/**
 * iOS ends a background app that uses much CPU. Subscribers hear that the app has left the
 * foreground, which stops the animations, and then nothing until it returns.
 */
function suspendSubscribersInBackground(
  store: Store<RootState>,
): Store<RootState> {
  return {
    ...store,
    subscribe: listener => {
      let wasForeground = store.getState().device.isForeground;
      return store.subscribe(() => {
        const { isForeground } = store.getState().device;
        if (isForeground || wasForeground) {
          wasForeground = isForeground;
          listener();
        }
      });
    },
  };
}

function createAppStore(services: Services): Store<RootState> {
  const context: ThunkContext = {
    services,
    outbox: null,
    sessionController: null,
    pendingConnection: null,
    pendingDeletion: null,
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // In a debug build these walk the whole state for each subtitle, which delays the audio.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createCacheMiddleware(services.storage)),
  });
  void store.dispatch(launchApp());
  return suspendSubscribersInBackground(store);
}

const storeByServices = new WeakMap<Services, Store<RootState>>();

/** Android can unmount and remount the root during a session, so the store outlives React. */
export function getAppStore(services: Services): Store<RootState> {
  const store = storeByServices.get(services) ?? createAppStore(services);
  storeByServices.set(services, store);
  return store;
}
