import type { LatLng, Pin } from '@cheap-eats/domain';
import type { Feature } from 'geojson';
import { formatYen } from '@utils/format';

export type ShapeKind = 'pin' | 'selected' | 'user' | 'origin' | 'guide';

const coordinatesOf = ({ lat, lng }: LatLng) => [lng, lat];

export const pointShape = (
  kind: ShapeKind,
  point: LatLng,
  properties?: object,
): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: coordinatesOf(point) },
  properties: { kind, ...properties },
});

export const pinShape = (
  kind: ShapeKind,
  placeId: string,
  pin: Omit<Pin, 'row' | 'rows'>,
) =>
  pointShape(kind, pin, {
    placeId,
    priceYen: pin.priceYen,
    price: formatYen(pin.priceYen),
    mark: pin.hasCondition ? '*' : '',
    others: pin.count > 1 ? ` +${pin.count - 1}` : '',
  });

export const guideShape = (from: LatLng, to: LatLng): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: [from, to].map(coordinatesOf) },
  properties: { kind: 'guide' },
});
