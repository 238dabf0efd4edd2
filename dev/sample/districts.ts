import { cityCenter, type CityFacts, type LatLng } from '@cheap-eats/domain';
import { districtTable } from './districtTable.ts';
import type { Name } from './names.ts';
import type { Random } from './random.ts';

const METERS_PER_DEGREE = 111_320;

/** Names that almost every Japanese town has. */
const COMMON_NAMES: Name[] = [
  ['中央', 'ちゅうおう', 'Chuo'],
  ['本町', 'ほんまち', 'Hommachi'],
  ['栄町', 'さかえまち', 'Sakaemachi'],
  ['旭町', 'あさひまち', 'Asahimachi'],
];

/** A centre round which restaurants bunch. */
export interface District {
  name: Name;
  /** The address, down to this district. */
  address: string;
  center: LatLng;
  radiusMeters: number;
  weight: number;
}

/** The point at a distance, with the angle counted anticlockwise from east. */
function travel(from: LatLng, meters: number, radians: number): LatLng {
  const degrees = meters / METERS_PER_DEGREE;
  const squeeze = Math.cos((from.lat * Math.PI) / 180);
  return {
    lat: from.lat + degrees * Math.sin(radians),
    lng: from.lng + (degrees * Math.cos(radians)) / squeeze,
  };
}

export function districtsOf(city: CityFacts): District[] {
  const radiusMeters = 700 + Math.sqrt(city.population) / 3;
  const known = districtTable[city.id];
  if (known) {
    return known.map(([ja, kana, en, ward, lat, lng, weight]) => ({
      name: [ja, kana, en],
      address: ward + ja,
      center: { lat, lng },
      radiusMeters,
      weight,
    }));
  }
  return COMMON_NAMES.map((name, rank) => ({
    name,
    address: city.nameJa.replace(/市?$/, '市') + name[0],
    center: travel(cityCenter(city), rank * 400, city.population + rank * 2),
    radiusMeters,
    weight: COMMON_NAMES.length - rank,
  }));
}

/** Thickest at the centre, thinning out towards the edge. */
export const scatter = ({ center, radiusMeters }: District, random: Random) =>
  travel(
    center,
    (radiusMeters * (random.next() + random.next() ** 2)) / 2,
    2 * Math.PI * random.next(),
  );

export function inventAddress(district: District, random: Random) {
  const block = `${random.integer(1, 5)}丁目${random.integer(1, 24)}-${random.integer(1, 18)}`;
  return (
    district.address + block + random.pick(['', '', '', ' 1F', ' 2F', ' B1F'])
  );
}
