import { cityCenter, type LatLng } from '@cheap-eats/domain';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RootState } from '@app/store';
import { isCitySwitch, selectCurrentCity } from '@features/cities';
import { selectPosition } from '@features/location';

/** From further than this, nobody is walking. */
export const FAR_AWAY_METERS = 50_000;

/** Where distances are measured from. */
export interface Origin {
  kind: 'position' | 'center' | 'chosen';
  point: LatLng;
}

/** In memory only: a chosen point can tell as much as a position. */
interface OriginState {
  choice: LatLng | 'center' | null;
}

const initialState: OriginState = { choice: null };

const originSlice = createSlice({
  name: 'origin',
  initialState,
  reducers: {
    originChosen(state, { payload }: PayloadAction<LatLng | 'center'>) {
      state.choice = payload;
    },
    originReset: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isCitySwitch, () => initialState),
});

export const originReducer = originSlice.reducer;
export const { originChosen, originReset } = originSlice.actions;

const selectChoice = (state: RootState) => state.origin.choice;

const selectFollowedPosition = (state: RootState) =>
  selectChoice(state) ? null : selectPosition(state);

export const selectOrigin = createSelector(
  [selectChoice, selectFollowedPosition, selectCurrentCity],
  (choice, position, city): Origin => {
    if (position) {
      return { kind: 'position', point: position };
    }
    return choice && choice !== 'center'
      ? { kind: 'chosen', point: choice }
      : { kind: 'center', point: cityCenter(city) };
  },
);
