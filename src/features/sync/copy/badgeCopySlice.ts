import type { Badge, EarnedBadges } from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isChangeOfUser } from './copyRules';

const initialState: EarnedBadges = {};

const badgeCopySlice = createSlice({
  name: 'badgeCopy',
  initialState,
  reducers: {
    badgesPulled(state, { payload: badges }: PayloadAction<Badge[]>) {
      for (const { code, earnedAt } of badges) {
        if (earnedAt) {
          state[code] = earnedAt;
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isChangeOfUser, () => initialState),
});

export const badgeCopyReducer = badgeCopySlice.reducer;
export const { badgesPulled } = badgeCopySlice.actions;
