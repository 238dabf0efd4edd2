/** In the world, a unit is one tile at zoom 14. In the lattice, it is one district. */
export type Point = [x: number, y: number];

export const WORLD_ZOOM = 14;

export const DISTRICT_SIZE = 0.22;
const CORNER_JITTER = 0.2;
const RIVER_EVERY = 7;

/* eslint-disable no-bitwise -- A hash is made of bit operations. */
function mix(hash: number, key: number) {
  const once = Math.imul(hash ^ key, 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 15), 0xc2b2ae35);
  return twice ^ (twice >>> 13);
}

/** From 0 to 1, and always the same for one draw in one district. */
export const noise = (column: number, row: number, draw: number) =>
  (mix(mix(mix(0x9e3779b9, column), row), draw) >>> 0) / 2 ** 32;
/* eslint-enable no-bitwise */

// Two shears bend the lattice. Each can be undone exactly, so a tile can find its districts.
const shearX = (y: number) =>
  0.3 * y + 2.4 * Math.sin(y / 11) + 0.3 * Math.sin(y / 2.1);
const shearY = (x: number) =>
  -0.27 * x + 2.2 * Math.sin(x / 13) + 0.42 * Math.sin(x / 1.7);

export function toWorld([column, row]: Point): Point {
  const x = column + shearX(row);
  return [x * DISTRICT_SIZE, (row + shearY(x)) * DISTRICT_SIZE];
}

export function toLattice([worldX, worldY]: Point): Point {
  const x = worldX / DISTRICT_SIZE;
  const row = worldY / DISTRICT_SIZE - shearY(x);
  return [x - shearX(row), row];
}

export const isRiverRow = (row: number) => row % RIVER_EVERY === 0;

/** Where main roads cross: a little off the lattice, except beside a river. */
export function junction(column: number, row: number): Point {
  const jitter = (axis: number) =>
    (noise(column, row, axis) - 0.5) * CORNER_JITTER;
  const onBank = isRiverRow(row) || isRiverRow(row - 1);
  return toWorld([column + jitter(0), row + (onBank ? 0 : jitter(1))]);
}

export type Corners = [Point, Point, Point, Point];

export const cornersOf = (column: number, row: number): Corners => [
  junction(column, row),
  junction(column + 1, row),
  junction(column, row + 1),
  junction(column + 1, row + 1),
];
