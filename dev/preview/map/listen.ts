import { placeIdsOf, type MapViewProps } from '@services/mapView';
import type {
  LngLat,
  Map as MapLibre,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';

const LONG_PRESS_MS = 500;
const FINGERTIP_RADIUS = 22;

type Handlers = Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onCameraIdle'>;

const toLatLng = ({ lat, lng }: LngLat) => ({ lat, lng });

const featuresNear = (map: MapLibre, { x, y }: { x: number; y: number }) =>
  map.queryRenderedFeatures([
    [x - FINGERTIP_RADIUS, y - FINGERTIP_RADIUS],
    [x + FINGERTIP_RADIUS, y + FINGERTIP_RADIUS],
  ]);

/** Turns MapLibre's events into the ones that a phone's map gives. */
export function listen(map: MapLibre, handlers: () => Handlers) {
  let holdTimer: number | undefined;
  let wasHeld = false;

  const cancelHold = () => window.clearTimeout(holdTimer);
  const startHold = ({ lngLat }: MapMouseEvent | MapTouchEvent) => {
    cancelHold();
    wasHeld = false;
    holdTimer = window.setTimeout(() => {
      wasHeld = true;
      handlers().onLongPress(toLatLng(lngLat));
    }, LONG_PRESS_MS);
  };

  map.on('mousedown', startHold);
  map.on('touchstart', startHold);
  for (const end of ['mouseup', 'touchend', 'movestart', 'remove'] as const) {
    map.on(end, cancelHold);
  }
  map.on('click', ({ lngLat, point }) => {
    if (!wasHeld) {
      handlers().onPress(
        toLatLng(lngLat),
        placeIdsOf(featuresNear(map, point)),
      );
    }
  });
  map.on('moveend', () =>
    handlers().onCameraIdle({
      center: toLatLng(map.getCenter()),
      zoom: map.getZoom(),
    }),
  );
  // As on a phone, a tile that cannot be read leaves a gap and no more.
  map.on('error', ({ error }) => console.warn(error.message));
}
