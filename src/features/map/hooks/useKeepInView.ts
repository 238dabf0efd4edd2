import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { MIN_ZOOM } from '@services/mapView';
import {
  boxBetween,
  cameraFitting,
  cameraRevealing,
  type Frame,
} from '../framing';
import { STREET_ZOOM } from '../mapActions';
import { cameraGlided } from '../mapSlice';
import { selectCamera, selectSelection } from '../selectors';
import type { Preview } from './usePreview';

/** Moves the map so that the card covers neither the selected pin nor the way to it. */
export function useKeepInView(preview: Preview | null, frame: Frame) {
  const dispatch = useAppDispatch();
  const camera = useAppSelector(selectCamera);
  const selection = useAppSelector(selectSelection);

  const reveal = useEffectEvent(() => {
    if (!preview) {
      return;
    }
    const { lead, isGuided, guideFrom } = preview;
    if (isGuided) {
      const way = boxBetween(guideFrom?.point ?? lead, lead);
      const zooms = { min: MIN_ZOOM, max: STREET_ZOOM };
      dispatch(cameraGlided(cameraFitting(way, frame, zooms)));
    } else {
      dispatch(cameraGlided(cameraRevealing(lead, camera, frame)));
    }
  });

  const isShown = preview !== null;
  useEffect(() => reveal(), [selection, isShown, frame.bottom]);
}
