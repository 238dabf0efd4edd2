import { RADIANS_PER_DEGREE } from '../../geo/distance.ts';
import type { BoundingBox } from '../../records/index.ts';
import type { CityColumns } from '../columns/schema.ts';
import { rememberLast } from '../rememberLast.ts';

/** Sizes are in screen points. At zoom 0 the world is one tile wide. */
const TILE_SIZE = 512;
const CELL_WIDTH = 112;
const CELL_HEIGHT = 72;

const MERCATOR_MAX_LAT = 85.06;

export interface Viewport {
  bbox: BoundingBox;
  zoom: number;
}

export interface Cell {
  column: number;
  line: number;
  rows: number[];
}

const worldX = (lng: number) => lng / 360 + 0.5;
const worldY = (lat: number) =>
  0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);

/** Web Mercator, from 0 to 1. */
export const worldPositions = rememberLast(({ places }: CityColumns) => ({
  x: places.lng.map(worldX),
  y: places.lat.map(worldY),
}));

/** Whole zoom levels only, so that pins hold still during a pinch. */
export const worldSizeAt = (zoom: number) => TILE_SIZE * 2 ** Math.floor(zoom);

/** The cells that the viewport touches, each whole, so that a pan changes no count. */
export function cellsInView(
  city: CityColumns,
  rows: Uint32Array,
  { bbox: [west, south, east, north], zoom }: Viewport,
): Cell[] {
  const { floor, max, min } = Math;
  const { x, y } = worldPositions(city);
  const columns = worldSizeAt(zoom) / CELL_WIDTH;
  const lines = worldSizeAt(zoom) / CELL_HEIGHT;
  const left = floor(worldX(west) * columns);
  const top = floor(worldY(min(north, MERCATOR_MAX_LAT)) * lines);
  const width = floor(worldX(east) * columns) + 1 - left;
  const height = floor(worldY(max(south, -MERCATOR_MAX_LAT)) * lines) + 1 - top;

  const cells = new Map<number, Cell>();
  for (let i = 0, size = rows.length; i < size; i++) {
    const row = rows[i]!;
    const column = floor(x[row]! * columns) - left;
    if (column < 0 || column >= width) {
      continue;
    }
    const line = floor(y[row]! * lines) - top;
    if (line < 0 || line >= height) {
      continue;
    }
    const key = line * width + column;
    const cell = cells.get(key);
    if (cell) {
      cell.rows.push(row);
    } else {
      cells.set(key, { column, line, rows: [row] });
    }
  }
  return [...cells.values()];
}
