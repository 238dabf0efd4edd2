import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SenderState {
  isSending: boolean;
  /** The last round failed, and another is due. */
  isFailing: boolean;
  /** The user asked for a round and waits for it. */
  isRefreshing: boolean;
  /** How far the server's clock is ahead of the phone's, in milliseconds. */
  clockOffset: number;
}

const initialState: SenderState = {
  isSending: false,
  isFailing: false,
  isRefreshing: false,
  clockOffset: 0,
};

const senderSlice = createSlice({
  name: 'sender',
  initialState,
  reducers: {
    refreshRequested(state) {
      state.isRefreshing = true;
    },
    senderStarted(state) {
      state.isSending = true;
    },
    senderRested(state, { payload }: PayloadAction<{ isFailing: boolean }>) {
      state.isSending = false;
      state.isRefreshing = false;
      state.isFailing = payload.isFailing;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
  selectors: {
    selectIsRefreshing: state => state.isRefreshing,
    selectClockOffset: state => state.clockOffset,
  },
});

export const senderReducer = senderSlice.reducer;
export const { refreshRequested, senderStarted, senderRested, clockCompared } =
  senderSlice.actions;
export const { selectIsRefreshing, selectClockOffset } = senderSlice.selectors;
