import { refuse } from '../problems.ts';

const MAX_ROWS = 500_000;
const MAX_CELLS = 20_000_000;
const MAX_MEGABYTES = 200;

/** How far down a sheet its headings may stand. */
export const MAX_TITLE_ROWS = 30;

export function limitRows(rows: number): void {
  if (rows > MAX_ROWS) {
    refuse(`has over ${MAX_ROWS.toLocaleString('en')} rows: split the file`);
  }
}

export function limitExtent(rows: number, columns: number): void {
  if (rows * columns > MAX_CELLS) {
    refuse(
      `has values as far as row ${rows} and column ${columns}: delete the stray cells`,
    );
  }
  limitRows(rows - MAX_TITLE_ROWS);
}

export function limitBytes(bytes: number, state: 'on disk' | 'unpacked'): void {
  if (bytes > MAX_MEGABYTES * 2 ** 20) {
    refuse(`is over ${MAX_MEGABYTES} MB ${state}: split the file`);
  }
}
