import { blocksOf } from './blocks.ts';
import { isRiverRow, junction, toWorld, WORLD_ZOOM } from './lattice.ts';
import { area, KINDS, type Shape } from './shapes.ts';

const AVENUE_EVERY = 3;
const RAIL_EVERY = 6;
const ROADS_FROM_ZOOM = 12;
const BLOCKS_FROM_ZOOM = 13;

const steps = (count: number) =>
  Array.from({ length: count + 1 }, (_, step) => step / count);

function river(column: number, row: number, detail: number): Shape[] {
  const edge = (offset: number) =>
    steps(detail).map(step => {
      const x = column + step;
      const width = 1 + 0.18 * Math.sin(x * 1.3);
      return toWorld([
        x,
        row + 0.5 + 0.04 * Math.sin(x * 2.6) + offset * width,
      ]);
    });
  const band = (reach: number) => [...edge(-reach), ...edge(reach).reverse()];
  return [area(KINDS.park, band(0.12)), area(KINDS.river, band(0.075))];
}

const railway = (column: number, row: number, detail: number): Shape => ({
  kind: KINDS.rail,
  points: steps(detail).map(step => {
    const y = row + step;
    return toWorld([column + 0.5 + 0.36 * Math.sin(y * 0.9 + column), y]);
  }),
});

/** The roads along a district's top and left, and all that lies inside it. */
export function districtShapes(column: number, row: number, zoom: number) {
  const shapes: Shape[] = [];
  const detail = zoom >= BLOCKS_FROM_ZOOM ? 10 : 2;

  const sides = [
    { line: row, to: [column + 1, row] },
    { line: column, to: [column, row + 1] },
  ] as const;
  for (const { line, to } of sides) {
    const isAvenue = line % AVENUE_EVERY === 0;
    if (isAvenue || zoom >= ROADS_FROM_ZOOM) {
      shapes.push({
        kind: isAvenue ? KINDS.avenue : KINDS.road,
        points: [junction(column, row), junction(...to)],
      });
    }
  }
  if (isRiverRow(row)) {
    shapes.push(...river(column, row, detail));
  }
  if (column % RAIL_EVERY === 0) {
    shapes.push(railway(column, row, detail));
  }
  if (zoom >= BLOCKS_FROM_ZOOM) {
    const isDrawn = ({ kind }: Shape) =>
      kind !== KINDS.shops || zoom === WORLD_ZOOM;
    shapes.push(...blocksOf(column, row).filter(isDrawn));
  }
  return shapes;
}
