import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Random } from './random.ts';

// Lengths are fractions of a zoom 14 tile, which is about 2 km wide in Japan.
const CELL = 1 / 16;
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
  `${Math.floor(x / CELL)}/${Math.floor(y / CELL)}`;

const lengthOf = ([from, to]: Stretch) =>
  Math.hypot(to.x - from.x, to.y - from.y);

const along = ([from, to]: Stretch, share: number): TilePoint => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

const stretchesOf = (line: TilePoint[]) =>
  line.slice(1).map((to, index): Stretch => [line[index]!, to]);

const featuresOf = (layer?: VectorTileLayer) =>
  Array.from({ length: layer?.length ?? 0 }, (_, index) => {
    const feature = layer!.feature(index);
    const lines = feature
      .loadGeometry()
      .map(line => line.map(point => point.div(feature.extent)));
    return { tags: feature.properties, stretches: lines.flatMap(stretchesOf) };
  });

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
  const cells = new Map<string, Stretch[]>();
  for (const street of streets) {
    const count = Math.round(lengthOf(street) / FRONTAGE);
    for (let index = 0; index < count; index++) {
      const from = along(street, index / count);
      const frontages = cells.get(cellOf(from)) ?? [];
      frontages.push([from, along(street, (index + 1) / count)]);
      cells.set(cellOf(from), frontages);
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
  const waters = featuresOf(layers.water);
  const cells = frontagesByCell(
    featuresOf(layers.transportation)
      .filter(
        ({ tags }) => SHOPPING_STREETS.has(String(tags.class)) && !tags.brunnel,
      )
      .flatMap(street => street.stretches),
  );
  // Beyond its own edges the tile cannot tell land from water.
  const isDry = (point: TilePoint) =>
    [point.x, point.y].every(value => value > 0 && value < 1) &&
    !waters.some(water => encloses(water.stretches, point));

  return (near, random) => {
    const frontages = cells.get(cellOf(near));
    const door = frontages && doorOn(random.pick(frontages), random);
    return door && isDry(door) ? door : undefined;
  };
}
