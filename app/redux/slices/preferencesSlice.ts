import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../types/preferences';
import { accountDeleted, deviceCacheLoaded } from '../actions';

const initialState: Preferences = { language: 'system', appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      preferences,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(preferences, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(
        deviceCacheLoaded,
        (_, { payload }) => payload.preferences ?? initialState,
      )
      .addCase(accountDeleted, () => initialState);
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
