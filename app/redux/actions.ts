/** Actions that several slices handle. */
import { createAction } from '@reduxjs/toolkit';
import type { ResponseOf } from '../../contract/callables';
import type { DeviceCache, LearnerCache } from './cache';

export const deviceCacheLoaded = createAction<DeviceCache>('deviceCacheLoaded');
export const learnerLoaded = createAction<LearnerCache & { uid: string }>(
  'learnerLoaded',
);
export const sessionSaved =
  createAction<ResponseOf<'saveSummary'>>('sessionSaved');
export const accountDeleted = createAction('accountDeleted');
