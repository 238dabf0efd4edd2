import {
  boxAround,
  joinBoxes,
  type BoundingBox,
  type LatLng,
} from '@cheap-eats/domain';
import type { Camera } from '@services/mapView';

/** The map's size, and how much of its top and foot other things cover, in points. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

/** Room for a whole pill at each edge, and at the foot for the locate button too. */
const MARGIN = { side: 56, top: 36, bottom: 80 };
const LEAST_ROOM = 44;

const clearHeight = ({ height, top, bottom }: Frame) => height - top - bottom;

/** On a small phone the margins shrink to share what the cards leave. */
function withMargins(frame: Frame): Frame {
  const half = clearHeight(frame) / 2;
  return {
    width: frame.width - 2 * MARGIN.side,
    height: frame.height,
    top: frame.top + Math.min(MARGIN.top, half),
    bottom: frame.bottom + Math.min(MARGIN.bottom, half),
  };
}

/** Degrees to a point. Over one screen the projection is as good as even. */
function scaleOf({ center, zoom }: Camera): LatLng {
  const lng = 360 / (512 * 2 ** zoom);
  return { lng, lat: lng * Math.cos((center.lat * Math.PI) / 180) };
}

/** How far right of and below `from` the map draws `to`, in points. */
export function offsetOf(camera: Camera, to: LatLng, from = camera.center) {
  const scale = scaleOf(camera);
  return {
    x: (to.lng - from.lng) / scale.lng,
    y: (from.lat - to.lat) / scale.lat,
  };
}

/** The part of the map that nothing covers, grown by `padding` points. */
export function clearBox(
  camera: Camera,
  frame: Frame,
  padding = 0,
): BoundingBox {
  const { lat, lng } = camera.center;
  const scale = scaleOf(camera);
  const across = frame.width / 2 + padding;
  const down = frame.height / 2 + padding;
  return [
    lng - across * scale.lng,
    lat - (down - frame.bottom) * scale.lat,
    lng + across * scale.lng,
    lat + (down - frame.top) * scale.lat,
  ];
}

/** Puts a point in the middle of the part that nothing covers. */
export function cameraOn(point: LatLng, zoom: number, frame: Frame): Camera {
  const shift = (frame.top - frame.bottom) / 2;
  const lat = point.lat + shift * scaleOf({ center: point, zoom }).lat;
  return { center: { lat, lng: point.lng }, zoom };
}

/** The shortest pan that brings a place clear of the edges and cards. */
export function cameraRevealing(
  place: LatLng,
  camera: Camera,
  frame: Frame,
): Camera {
  const [west, south, east, north] = clearBox(camera, withMargins(frame));
  const beyond = (value: number, low: number, high: number) =>
    value - Math.max(low, Math.min(high, value));
  const lat = camera.center.lat + beyond(place.lat, south, north);
  const lng = camera.center.lng + beyond(place.lng, west, east);
  return { center: { lat, lng }, zoom: camera.zoom };
}

export function cameraFitting(
  [west, south, east, north]: BoundingBox,
  frame: Frame,
  zooms: { min: number; max: number },
): Camera {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const scale = scaleOf({ center, zoom: 0 });
  const room = withMargins(frame);
  const width = Math.max(room.width, LEAST_ROOM);
  const height = Math.max(clearHeight(room), LEAST_ROOM);
  const zoom = Math.min(
    Math.log2((width * scale.lng) / (east - west)),
    Math.log2((height * scale.lat) / (north - south)),
    zooms.max,
  );
  return cameraOn(center, Math.max(zoom, zooms.min), room);
}

export const boxBetween = (a: LatLng, b: LatLng) =>
  joinBoxes(boxAround(a, 0), boxAround(b, 0));

export function isSameView(a: Camera, b: Camera) {
  const { x, y } = offsetOf(a, b.center);
  return Math.hypot(x, y) < 1 && Math.abs(a.zoom - b.zoom) < 0.01;
}
