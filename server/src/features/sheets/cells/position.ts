import { type BoundingBox, boxHolds, type LatLng } from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';
import { usualWidth } from './text.ts';

const JAPAN: BoundingBox = [122, 20, 154, 46];
const DECIMAL =
  /^[NE]?\s*([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?)\s*[°度]?\s*[NE]?$/i;

export function parseDegrees(typed: string): number {
  const decimal = DECIMAL.exec(usualWidth(typed))?.[1];
  if (!decimal) {
    refuse(`${quote(typed)} is not a number of degrees, such as 35.6895`);
  }
  return Number(decimal.replace(',', '.'));
}

/** Both numbers in one cell, as map sites copy them. */
export function parsePosition(typed: string): LatLng {
  const [lat, lng, extra] = usualWidth(typed).split(/[\s,、]+/);
  if (!lat || !lng || extra) {
    refuse(`${quote(typed)} is not a position, such as 35.6895, 139.7004`);
  }
  return { lat: parseDegrees(lat), lng: parseDegrees(lng) };
}

export function checkInJapan({ lat, lng }: LatLng): void {
  if (boxHolds(JAPAN, { lat, lng })) return;
  if (boxHolds(JAPAN, { lat: lng, lng: lat })) {
    refuse(`latitude ${lat} and longitude ${lng} are swapped`, 'lat');
  }
  const [, south, , north] = JAPAN;
  refuse(
    `${lat}, ${lng} is outside Japan`,
    lat < south || lat > north ? 'lat' : 'lng',
  );
}
