/** In the world, a unit is one tile at zoom 14. In the lattice, it is one district. */
export type Point = [x: number, y: number];

export const WORLD_ZOOM = 14;

const DISTRICT_SIZE = 0.22;
const CORNER_JITTER = 0.2;
const RIVER_EVERY = 7;

/** From 0 to 1, and always the same for the same whole numbers. */
export function noise(...keys: number[]) {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = Math.imul(hash ^ key, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
    hash ^= hash >>> 13;
  }
  return (hash >>> 0) / 2 ** 32;
}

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
