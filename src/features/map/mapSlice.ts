import { cityCenter, findCityFacts } from '@cheap-eats/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { cityChosen, cityEntered } from '@features/cities';
import { filtersChanged, filtersReset } from '@features/filters';
import type { Camera, CameraTarget } from '@services/mapView';

export const CITY_ZOOM = 14.4;
const GLIDE_MS = 450;

interface Selection {
  /** Several when they share a building. */
  placeIds: string[];
  /** From "Show on map": drawn whatever the filters say, with the way to it. */
  isGuided: boolean;
}

/** In memory only: where the map looks tells where the user stands. */
interface MapState {
  /** The last move that the app asked for. */
  target: CameraTarget | null;
  /** Where the map rests or is heading. Null until anything moves it. */
  camera: Camera | null;
  selection: Selection | null;
}

const initialState: MapState = { target: null, camera: null, selection: null };

const moveTo = (camera: Camera, durationMs: number) => ({
  camera,
  target: { ...camera, durationMs },
});

const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    cameraJumped: (state, { payload }: PayloadAction<Camera>) => ({
      ...state,
      ...moveTo(payload, 0),
    }),
    cameraGlided: (state, { payload }: PayloadAction<Camera>) => ({
      ...state,
      ...moveTo(payload, GLIDE_MS),
    }),
    cameraSettled(state, { payload }: PayloadAction<Camera>) {
      state.camera = payload;
    },
    selectionChanged(state, { payload }: PayloadAction<Selection | null>) {
      state.selection = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cityChosen, (_, { payload }) => {
        const city = findCityFacts(payload);
        const camera = city && { center: cityCenter(city), zoom: CITY_ZOOM };
        return { ...initialState, ...(camera && moveTo(camera, 0)) };
      })
      .addCase(cityEntered, () => initialState)
      .addMatcher(isAnyOf(filtersChanged, filtersReset), state => {
        state.selection = null;
      }),
});

export const mapReducer = mapSlice.reducer;
export const { cameraJumped, cameraGlided, cameraSettled, selectionChanged } =
  mapSlice.actions;
