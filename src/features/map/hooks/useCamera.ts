import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import type { Camera } from '@services/mapView';
import { isSameView } from '../framing';
import { WALKING_ZOOM } from '../mapActions';
import { cameraJumped, cameraSettled } from '../mapSlice';
import {
  selectCamera,
  selectOpeningPosition,
  selectTarget,
} from '../selectors';

export function useCamera() {
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectTarget);
  const camera = useAppSelector(selectCamera);
  const openingPosition = useAppSelector(selectOpeningPosition);

  useEffect(() => {
    if (openingPosition) {
      dispatch(cameraJumped({ center: openingPosition, zoom: WALKING_ZOOM }));
    }
  }, [dispatch, openingPosition]);

  // A map also falls idle after drawing new pins, which must not draw them again.
  function onCameraIdle(settled: Camera) {
    if (!isSameView(camera, settled)) {
      dispatch(cameraSettled(settled));
    }
  }

  return { target, onCameraIdle };
}
