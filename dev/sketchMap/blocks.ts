import {
  cornersOf,
  isRiverRow,
  noise,
  type Corners,
  type Point,
} from './lattice.ts';
import { area, KINDS, NEIGHBOURHOODS, type Shape } from './shapes.ts';

/** Part of a district, whose whole is 0 to 1 each way. */
type Plot = [left: number, top: number, right: number, bottom: number];

const BANK_DEPTH = 0.3;

/** Places a point of the unit square among four corners, listed row by row. */
function spanning([a, b, c, d]: Corners) {
  const blend = (axis: 0 | 1, x: number, y: number) =>
    (a[axis] * (1 - x) + b[axis] * x) * (1 - y) +
    (c[axis] * (1 - x) + d[axis] * x) * y;
  return (x: number, y: number): Point => [blend(0, x, y), blend(1, x, y)];
}

/** Cuts a district by side streets until only blocks are left. */
export function blocksOf(column: number, row: number): Shape[] {
  const at = spanning(cornersOf(column, row));
  const shapes: Shape[] = [];
  let draws = 2;
  const random = () => noise(column, row, draws++);

  function divide([left, top, right, bottom]: Plot) {
    const width = right - left;
    const height = bottom - top;
    const isPark = random() < 0.022;
    const isBlock = width * height < 0.03 + random() * 0.04;
    if (isPark || isBlock) {
      if (isPark || random() < 0.4) {
        const outline = [
          at(left, top),
          at(right, top),
          at(right, bottom),
          at(left, bottom),
        ];
        shapes.push(area(isPark ? KINDS.park : KINDS.shops, outline));
      }
      return;
    }
    const share = 0.36 + random() * 0.28;
    if (width > height) {
      const x = left + width * share;
      shapes.push({ kind: KINDS.street, points: [at(x, top), at(x, bottom)] });
      divide([left, top, x, bottom]);
      divide([x, top, right, bottom]);
    } else {
      const y = top + height * share;
      shapes.push({ kind: KINDS.street, points: [at(left, y), at(right, y)] });
      divide([left, top, right, y]);
      divide([left, y, right, bottom]);
    }
  }

  if (isRiverRow(row)) {
    divide([0, 0, 1, BANK_DEPTH]);
    divide([0, 1 - BANK_DEPTH, 1, 1]);
    const quays = [BANK_DEPTH, 1 - BANK_DEPTH].map(y => ({
      kind: KINDS.street,
      points: [at(0, y), at(1, y)],
    }));
    return [...shapes, ...quays];
  }

  divide([0, 0, 1, 1]);
  const name = NEIGHBOURHOODS.at((column + row * 5) % NEIGHBOURHOODS.length);
  if (name && random() < 0.6) {
    shapes.push({ kind: name, points: [at(0.5, 0.5)] });
  }
  return shapes;
}
