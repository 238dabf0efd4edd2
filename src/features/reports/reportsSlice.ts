import { reportSchema, type Report } from '@cheap-eats/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineStorage } from '@utils/sliceStorage';

/** Kept apart from the account's outbox, so that a report never travels with a session. */
interface ReportsState {
  unsent: Report[];
}

const initialState: ReportsState = { unsent: [] };

const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportQueued(state, { payload }: PayloadAction<Report>) {
      state.unsent.push(payload);
    },
    reportAnswered(state, { payload: id }: PayloadAction<string>) {
      state.unsent = state.unsent.filter(report => report.id !== id);
    },
  },
  selectors: { selectNextReport: state => state.unsent[0] },
});

export const reportsReducer = reportsSlice.reducer;
export const { reportQueued, reportAnswered } = reportsSlice.actions;
export const { selectNextReport } = reportsSlice.selectors;

export const reportsStorage = defineStorage({
  version: 1,
  schema: z.object({ unsent: z.array(reportSchema) }),
  save: (state: ReportsState) => state,
  restore: stored => stored,
});
