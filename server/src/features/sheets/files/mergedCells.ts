import type { Sheet } from 'read-excel-file/universal';
import { refuse } from '../problems.ts';

/** Rows and columns count from 0, with both ends included. */
type Merge = Record<'top' | 'left' | 'bottom' | 'right', number>;

/** A is 1, and AA is 27. */
export const columnNumber = (letters = '') =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

export const findMerges = (xml: string): Merge[] =>
  Array.from(
    xml.matchAll(/mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g),
    ([, left, top, right, bottom]) => ({
      top: Number(top) - 1,
      left: columnNumber(left) - 1,
      bottom: Number(bottom) - 1,
      right: columnNumber(right) - 1,
    }),
  );

/**
 * A file keeps a merged cell's value in its first cell only, but it speaks for all
 * that it covers. A column with no value of its own only widens its neighbour.
 */
export function fillMerges(rows: Sheet['data'], merges: Merge[]): void {
  const [first = []] = rows;
  const isUsed = first.map((_, column) =>
    rows.some(row => row[column] !== null),
  );
  let room = rows.length * first.length;
  for (const { top, left, bottom, right } of merges) {
    const value = rows[top]?.[left] ?? null;
    for (const row of rows.slice(top, bottom + 1)) {
      for (
        let column = left;
        column <= right && column < row.length;
        column++
      ) {
        if (--room < 0) refuse('has merged cells that overlap');
        if (isUsed[column]) row[column] = value;
      }
    }
  }
}
