import { LANGUAGES } from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@app/store';
import { selectPhoneLanguage } from '@features/device';
import { defineStorage } from '@utils/sliceStorage';

const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(LANGUAGES).nullable(),
  /** Null follows the interface language. */
  primaryNameLang: z.enum(LANGUAGES).nullable(),
  /** Only iOS has the choice. */
  mapsApp: z.enum(['apple', 'google']),
  hasAskedForLocation: z.boolean(),
  hasSeenWelcome: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  language: null,
  primaryNameLang: null,
  mapsApp: 'apple',
  hasAskedForLocation: false,
  hasSeenWelcome: false,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;

export const preferencesStorage = defineStorage({
  version: 1,
  schema: preferencesSchema,
  save: (state: Preferences) => state,
  restore: stored => stored,
});

export const selectPreferences = (state: RootState) => state.preferences;

export const selectLanguage = (state: RootState) =>
  state.preferences.language ?? selectPhoneLanguage(state);

export const selectPrimaryNameLang = (state: RootState) =>
  state.preferences.primaryNameLang ?? selectLanguage(state);
