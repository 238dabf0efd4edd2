import { boxAround, type LatLng } from '@cheap-eats/domain';
import {
  tileCover,
  worldX,
  worldY,
} from '../../server/src/features/publishing/tileCover.ts';
import type { TileSource } from '../../server/src/features/publishing/tileSource.ts';
import type { District } from './districts.ts';
import type { Random } from './random.ts';
import {
  parseStreetTile,
  type StreetTile,
  type TilePoint,
} from './streetTile.ts';

const ZOOM = 14;
const TILES_ACROSS = 2 ** ZOOM;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A spot on dry land beside a street close to the point, if there is one. */
export type Streets = (near: LatLng, random: Random) => LatLng | undefined;

const project = ({ lat, lng }: LatLng): TilePoint => ({
  x: worldX(lng) * TILES_ACROSS,
  y: worldY(lat) * TILES_ACROSS,
});

const unproject = ({ x, y }: TilePoint): LatLng => ({
  lat:
    Math.atan(Math.sinh((0.5 - y / TILES_ACROSS) * 2 * Math.PI)) /
    RADIANS_PER_DEGREE,
  lng: (x / TILES_ACROSS - 0.5) * 360,
});

export async function readStreets(
  tileSource: TileSource,
  districts: District[],
): Promise<Streets> {
  const areas = districts.map(({ center, radiusMeters }) =>
    boxAround(center, radiusMeters),
  );
  const tiles = new Map<string, StreetTile>();
  for (const [z, x, y] of tileCover(areas, { minZoom: ZOOM, maxZoom: ZOOM })) {
    const bytes = await tileSource.read(z, x, y);
    if (bytes) {
      tiles.set(`${x}/${y}`, parseStreetTile(bytes));
    }
  }

  return (near, random) => {
    const { x, y } = project(near);
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const tile = tiles.get(`${column}/${row}`);
    const door = tile?.({ x: x - column, y: y - row }, random);
    return door && unproject({ x: column + door.x, y: row + door.y });
  };
}
