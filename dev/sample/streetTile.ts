import {
  VectorTile,
  type VectorTileFeature,
  type VectorTileLayer,
} from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Random } from './random.ts';

const CELLS_ACROSS = 16;

// Lengths are fractions of a zoom 14 tile, which is about 2 km wide in Japan.
const FRONTAGE = 1 / 64;
const SETBACK = 1 / 200;

const SHOPPING_STREETS = new Set([
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
]);

/** From 0 to 1 across the tile. */
export interface TilePoint {
  x: number;
  y: number;
}

type Stretch = [from: TilePoint, to: TilePoint];

/** A spot on dry land beside a street close to the point, if there is one. */
export type StreetTile = (
  near: TilePoint,
  random: Random,
) => TilePoint | undefined;

const cellOf = ({ x, y }: TilePoint) =>
  Math.floor(x * CELLS_ACROSS) * CELLS_ACROSS + Math.floor(y * CELLS_ACROSS);

const isOnTile = ({ x, y }: TilePoint) => x > 0 && x < 1 && y > 0 && y < 1;

const lengthOf = ([from, to]: Stretch) =>
  Math.hypot(to.x - from.x, to.y - from.y);

const along = ([from, to]: Stretch, share: number): TilePoint => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

const stretchesOf = (line: TilePoint[]) =>
  line.slice(1).map((to, index): Stretch => [line[index]!, to]);

const featuresOf = (layer?: VectorTileLayer) =>
  layer
    ? Array.from({ length: layer.length }, (_, index) => layer.feature(index))
    : [];

const outlineOf = (feature: VectorTileFeature) =>
  feature
    .loadGeometry()
    .flatMap(line => stretchesOf(line.map(point => point.div(feature.extent))));

const isShoppingStreet = ({ properties }: VectorTileFeature) =>
  SHOPPING_STREETS.has(String(properties.class)) && !properties.brunnel;

/** A point is inside when a ray from it crosses the outline an odd number of times. */
function encloses(outline: Stretch[], { x, y }: TilePoint) {
  const crossings = outline.filter(
    ([from, to]) =>
      from.y > y !== to.y > y &&
      x < along([from, to], (y - from.y) / (to.y - from.y)).x,
  );
  return crossings.length % 2 === 1;
}

function frontagesByCell(streets: Stretch[]) {
  const cells = new Map<number, Stretch[]>();
  for (const street of streets) {
    const count = Math.round(lengthOf(street) / FRONTAGE);
    for (let index = 0; index < count; index++) {
      const from = along(street, index / count);
      if (isOnTile(from)) {
        const frontages = cells.get(cellOf(from)) ?? [];
        frontages.push([from, along(street, (index + 1) / count)]);
        cells.set(cellOf(from), frontages);
      }
    }
  }
  return cells;
}

function doorOn(frontage: Stretch, random: Random): TilePoint {
  const [from, to] = frontage;
  const { x, y } = along(frontage, random.next());
  const aside = random.pick([SETBACK, -SETBACK]) / lengthOf(frontage);
  return { x: x + (to.y - from.y) * aside, y: y - (to.x - from.x) * aside };
}

export function parseStreetTile(bytes: Uint8Array): StreetTile {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const waters = featuresOf(layers.water).map(outlineOf);
  const cells = frontagesByCell(
    featuresOf(layers.transportation)
      .filter(isShoppingStreet)
      .flatMap(outlineOf),
  );
  // Beyond its own edges the tile cannot tell land from water.
  const isDry = (point: TilePoint) =>
    isOnTile(point) && !waters.some(water => encloses(water, point));

  return (near, random) => {
    const frontages = cells.get(cellOf(near));
    const door = frontages && doorOn(random.pick(frontages), random);
    return door && isDry(door) ? door : undefined;
  };
}
