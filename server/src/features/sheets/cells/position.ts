import { type BoundingBox, boxHolds, type LatLng } from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';
import { usualWidth } from './text.ts';

const JAPAN: BoundingBox = [122, 20, 154, 46];
const HEMISPHERE = /^(?:[NE]|北緯|東経)\s*|\s*[NE]$/gi;
const DECIMAL = /^([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?)\s*[°度]?$/i;
const WITH_MINUTES =
  /^(\d+)[°度]\s*([0-5]?\d)['′分]\s*([0-5]?\d(?:\.\d+)?)(?:"|′′|秒)$/;

export function parseDegrees(typed: string): number {
  const text = usualWidth(typed).replace(HEMISPHERE, '');
  const [, degrees, minutes = 0, seconds = 0] =
    DECIMAL.exec(text) ?? WITH_MINUTES.exec(text) ?? [];
  if (!degrees) {
    refuse(`${quote(typed)} is not a number of degrees, such as 35.6895`);
  }
  return (
    Number(degrees.replace(',', '.')) +
    Number(minutes) / 60 +
    Number(seconds) / 3600
  );
}

/** Both numbers in one cell, as map sites copy them. */
export function parsePosition(typed: string): LatLng {
  const [lat, lng, extra] = usualWidth(typed).match(/[^\s,、()]+/g) ?? [];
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
