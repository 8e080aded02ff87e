import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './slices/accountSlice';
import { deviceSlice } from './slices/deviceSlice';
import { factsSlice } from './slices/factsSlice';
import { historySlice } from './slices/historySlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

export const rootReducer = combineSlices(
  accountSlice,
  deviceSlice,
  factsSlice,
  historySlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
