import type { LatLng } from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resumedAfterLongPause } from '@features/device';
import type { LocationFault } from '@services/device';

/** In memory only. With neither a position nor a fault, the phone is still looking. */
interface LocationState {
  position: LatLng | null;
  fault: LocationFault | null;
  requestCount: number;
}

const initialState: LocationState = {
  position: null,
  fault: null,
  requestCount: 0,
};

const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionRequested(state) {
      state.fault = null;
      state.requestCount += 1;
    },
    positionFound(state, { payload }: PayloadAction<LatLng>) {
      state.position = payload;
      state.fault = null;
    },
    positionFailed(state, { payload }: PayloadAction<LocationFault>) {
      state.fault = payload;
      // Underground, the last fix is still the best guess.
      if (payload === 'denied') {
        state.position = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(resumedAfterLongPause, state => {
      state.position = null;
    }),
  selectors: {
    selectPosition: state => state.position,
    selectLocationFault: state => state.fault,
    selectRequestCount: state => state.requestCount,
  },
});

export const locationReducer = locationSlice.reducer;
export const { positionRequested, positionFound, positionFailed } =
  locationSlice.actions;
export const { selectPosition, selectLocationFault, selectRequestCount } =
  locationSlice.selectors;
