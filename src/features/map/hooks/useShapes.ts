import type { CityIndex, LatLng, Pin } from '@cheap-eats/domain';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { selectPosition } from '@features/location';
import { selectOrigin } from '@features/places';
import { useAppSelector } from '@hooks/useStore';
import type { Camera } from '@services/mapView';
import { offsetOf } from '../framing';
import { selectCamera } from '../selectors';
import { guideShape, pinShape, pointShape } from '../shapes';
import type { Preview } from './usePreview';

/** A pin this near the selected one, in points, would stick out from under it. */
const SELECTED_REACH = { x: 72, y: 32 };

function isUnder(camera: Camera, pin: Pin, selected: LatLng) {
  const { x, y } = offsetOf(camera, pin, selected);
  return Math.abs(x) < SELECTED_REACH.x && Math.abs(y) < SELECTED_REACH.y;
}

function previewShapes({ lead, places, guideFrom }: Preview) {
  const selected = pinShape('selected', lead.id, {
    ...lead,
    hasCondition: lead.priceCondition !== undefined,
    count: places.length,
  });
  return guideFrom ? [selected, guideShape(guideFrom.point, lead)] : [selected];
}

/** All that the map draws over the streets. */
export function useShapes(
  index: CityIndex | undefined,
  pins: Pin[],
  preview: Preview | null,
) {
  // Each new collection makes the map lay out its pins again, so depend on little.
  const camera = useAppSelector(state => preview && selectCamera(state));
  const position = useAppSelector(selectPosition);
  const origin = useAppSelector(selectOrigin);
  const chosenPoint = origin.kind === 'chosen' ? origin.point : null;

  return useMemo((): FeatureCollection => {
    const features = pins
      .filter(pin => !(preview && camera && isUnder(camera, pin, preview.lead)))
      .flatMap(pin => (index ? pinShape('pin', index.idAt(pin.row), pin) : []));
    if (preview) {
      features.push(...previewShapes(preview));
    }
    if (position) {
      features.push(pointShape('user', position));
    }
    if (chosenPoint) {
      features.push(pointShape('origin', chosenPoint));
    }
    return { type: 'FeatureCollection', features };
  }, [index, pins, preview, camera, position, chosenPoint]);
}
