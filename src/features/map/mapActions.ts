import {
  pinGroup,
  type CityIndex,
  type LatLng,
  type Pin,
} from '@cheap-eats/domain';
import type { PlaceRef } from '@app/navigation/routes';
import type { AppThunk } from '@app/store';
import { cityChosen, selectCurrentCityId } from '@features/cities';
import { originReset } from '@features/places';
import { MAX_ZOOM } from '@services/mapView';
import { cameraFitting, type Frame } from './framing';
import { cameraGlided, cameraJumped, selectionChanged } from './mapSlice';
import { selectCamera } from './selectors';

/** About five minutes on foot from the middle to the side of the screen. */
export const WALKING_ZOOM = 15.4;
export const STREET_ZOOM = 17;

export const goToUser =
  (center: LatLng, cityId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(originReset());
    if (cityId === selectCurrentCityId(getState())) {
      const zoom = Math.max(selectCamera(getState()).zoom, WALKING_ZOOM);
      dispatch(cameraGlided({ center, zoom }));
    } else {
      dispatch(cityChosen(cityId));
      dispatch(cameraJumped({ center, zoom: WALKING_ZOOM }));
    }
  };

export const switchCityInPlace =
  (cityId: string): AppThunk =>
  (dispatch, getState) => {
    const camera = selectCamera(getState());
    dispatch(cityChosen(cityId));
    dispatch(cameraJumped(camera));
  };

export const guideToPlace =
  ({ cityId, restaurantId }: PlaceRef): AppThunk =>
  (dispatch, getState) => {
    if (cityId !== selectCurrentCityId(getState())) {
      dispatch(cityChosen(cityId));
    }
    dispatch(selectionChanged({ placeIds: [restaurantId], isGuided: true }));
  };

/** Zooms in on a group for as long as that can part it, and else previews its places. */
export const openPin =
  (index: CityIndex, pin: Pin, frame: Frame): AppThunk =>
  (dispatch, getState) => {
    const group = pinGroup(index, pin);
    const nextZoom = Math.floor(selectCamera(getState()).zoom) + 1;
    if (group.sharesBuilding || nextZoom > MAX_ZOOM) {
      const placeIds = group.rows.map(row => index.idAt(row));
      dispatch(selectionChanged({ placeIds, isGuided: false }));
    } else {
      const zooms = { min: nextZoom, max: STREET_ZOOM };
      dispatch(selectionChanged(null));
      dispatch(cameraGlided(cameraFitting(group.bbox, frame, zooms)));
    }
  };
