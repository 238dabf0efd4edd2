import { japanDate, type Language } from '@cheap-eats/domain';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ConnectionState } from '@services/device';

interface DeviceState {
  /** Advances once a minute. Use the clock service to stamp an action. */
  now: number;
  connection: ConnectionState;
  isInForeground: boolean;
  isStorageFailing: boolean;
  language: Language;
}

const initialState: DeviceState = {
  now: 0,
  // Until the phone says otherwise, requests may go but large downloads wait.
  connection: 'metered',
  isInForeground: true,
  isStorageFailing: false,
  language: 'en',
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<ConnectionState>) {
      state.connection = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    phoneLanguageRead(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    storageFailed(state) {
      state.isStorageFailing = true;
    },
    storageRecovered(state) {
      state.isStorageFailing = false;
    },
  },
  selectors: {
    selectNow: state => state.now,
    selectToday: state => japanDate(state.now),
    selectConnection: state => state.connection,
    selectIsOnline: state => state.connection !== 'offline',
    selectIsInForeground: state => state.isInForeground,
    selectIsStorageFailing: state => state.isStorageFailing,
    selectPhoneLanguage: state => state.language,
  },
});

/** Phones resume far more often than they launch, and the user may be somewhere else by now. */
export const resumedAfterLongPause = createAction(
  'device/resumedAfterLongPause',
);

export const deviceReducer = deviceSlice.reducer;
export const {
  clockTicked,
  connectionChanged,
  foregroundChanged,
  phoneLanguageRead,
  storageFailed,
  storageRecovered,
} = deviceSlice.actions;
export const {
  selectNow,
  selectToday,
  selectConnection,
  selectIsOnline,
  selectIsInForeground,
  selectIsStorageFailing,
  selectPhoneLanguage,
} = deviceSlice.selectors;
