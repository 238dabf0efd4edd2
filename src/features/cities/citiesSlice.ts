import {
  CITY_FACTS,
  cityListSchema,
  unpublishedCity,
  type City,
} from '@cheap-eats/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { resumedAfterLongPause } from '@features/device';
import { defineStorage } from '@utils/sliceStorage';

interface CitiesState {
  /** The server's last answer; before the first, the cities that ship with the app. */
  list: City[];
  /** Whether the server has answered since launch. */
  listStatus: 'loading' | 'fresh' | 'failed';
  chosenCityId: string | null;
  /** Once set, the app stops offering the city that the user stands in. */
  isChoiceSettled: boolean;
}

const initialState: CitiesState = {
  list: CITY_FACTS.map(unpublishedCity),
  listStatus: 'loading',
  chosenCityId: null,
  isChoiceSettled: false,
};

function switchCity(state: CitiesState, { payload }: PayloadAction<string>) {
  state.chosenCityId = payload;
  state.isChoiceSettled = true;
}

const citiesSlice = createSlice({
  name: 'cities',
  initialState,
  reducers: {
    cityChosen: switchCity,
    /** The city followed the user, so the map looks at them and not at its centre. */
    cityEntered: switchCity,
    cityOfferDeclined(state) {
      state.isChoiceSettled = true;
    },
    citiesReceived(state, { payload }: PayloadAction<City[]>) {
      state.list = payload;
      state.listStatus = 'fresh';
    },
    citiesFailed(state) {
      state.listStatus = 'failed';
    },
  },
  extraReducers: builder =>
    builder.addCase(resumedAfterLongPause, state => {
      state.isChoiceSettled = false;
    }),
});

export const citiesReducer = citiesSlice.reducer;
export const {
  cityChosen,
  cityEntered,
  cityOfferDeclined,
  citiesReceived,
  citiesFailed,
} = citiesSlice.actions;

export const isCitySwitch = isAnyOf(cityChosen, cityEntered);

export const citiesStorage = defineStorage({
  version: 1,
  schema: z.object({
    list: cityListSchema,
    chosenCityId: z.string().nullable(),
  }),
  save: ({ list, chosenCityId }: CitiesState) => ({ list, chosenCityId }),
  restore: stored => ({ ...initialState, ...stored }),
});
