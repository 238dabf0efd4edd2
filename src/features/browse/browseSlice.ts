import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isCitySwitch } from '@features/cities';

interface BrowseState {
  /** Null while the search field is closed. */
  search: string | null;
  isMapNoticeDismissed: boolean;
}

const initialState: BrowseState = { search: null, isMapNoticeDismissed: false };

const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    searchChanged(state, { payload }: PayloadAction<string | null>) {
      state.search = payload;
    },
    mapNoticeDismissed(state) {
      state.isMapNoticeDismissed = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isCitySwitch, () => initialState),
  selectors: {
    selectSearch: state => state.search,
    selectSearchText: state => state.search?.trim() ?? '',
    selectIsMapNoticeDismissed: state => state.isMapNoticeDismissed,
  },
});

export const browseReducer = browseSlice.reducer;
export const { searchChanged, mapNoticeDismissed } = browseSlice.actions;
export const { selectSearch, selectSearchText, selectIsMapNoticeDismissed } =
  browseSlice.selectors;
