/* eslint-disable no-bitwise -- Whole numbers and shifts keep this loop cheap with no JIT. */
import { RADIANS_PER_DEGREE } from '../../geo/distance.ts';
import type { BoundingBox } from '../../records/index.ts';
import type { CityTables } from '../columns/parse.ts';
import { rememberLast } from '../rememberLast.ts';

/** Positions are Web Mercator, in screen points at the deepest zoom. */
const DEEPEST_ZOOM = 21;
const WORLD_SIZE = 512 * 2 ** DEEPEST_ZOOM;

/** A cell is 128 by 64 screen points. */
const CELL_WIDTH_BITS = 7;
const CELL_HEIGHT_BITS = 6;

export interface Viewport {
  bbox: BoundingBox;
  zoom: number;
}

const clamp = (value: number, max: number) =>
  Math.floor(Math.min(Math.max(value, 0), max));

const onWorld = (turns: number) =>
  clamp((turns + 0.5) * WORLD_SIZE, WORLD_SIZE);
const worldX = (lng: number) => onWorld(lng / 360);
const worldY = (lat: number) =>
  onWorld(-Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI));

export const worldPositions = rememberLast(({ places }: CityTables) => ({
  x: new Int32Array(places.lng.map(worldX)),
  y: new Int32Array(places.lat.map(worldY)),
}));

/** Whole levels only, so that pins hold still during a pinch. */
export const levelsOut = (zoom: number) =>
  DEEPEST_ZOOM - clamp(zoom, DEEPEST_ZOOM);

/** The rows of each cell that the viewport touches. Cells are whole, so a pan changes none. */
export function cellsInView(
  city: CityTables,
  rows: Uint32Array,
  { bbox: [west, south, east, north], zoom }: Viewport,
): number[][] {
  const { x, y } = worldPositions(city);
  const toColumn = levelsOut(zoom) + CELL_WIDTH_BITS;
  const toLine = levelsOut(zoom) + CELL_HEIGHT_BITS;
  const left = worldX(west) >> toColumn;
  const right = worldX(east) >> toColumn;
  const top = worldY(Math.min(north, 90)) >> toLine;
  const bottom = worldY(Math.max(south, -90)) >> toLine;
  const width = right - left + 1;

  const cells = new Map<number, number[]>();
  for (let i = 0, size = rows.length; i < size; i++) {
    const row = rows[i]!;
    const column = x[row]! >> toColumn;
    if (column < left || column > right) {
      continue;
    }
    const line = y[row]! >> toLine;
    if (line < top || line > bottom) {
      continue;
    }
    const key = line * width + column;
    const cell = cells.get(key);
    if (cell) {
      cell.push(row);
    } else {
      cells.set(key, [row]);
    }
  }
  return [...cells.values()];
}
