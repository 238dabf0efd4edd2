// Long columns are checked in place: zod on each cell would dwarf the parse.
import { z } from 'zod';

const column = <T>(isSound: (cell: unknown) => boolean) =>
  z.custom<T[]>(cells => Array.isArray(cells) && cells.every(isSound));

export const texts = column<string>(cell => typeof cell === 'string');

export const optionalTexts = column<string | null>(
  cell => typeof cell === 'string' || cell === null,
);

export const textsLike = (pattern: RegExp) =>
  column<string>(cell => typeof cell === 'string' && pattern.test(cell));

export const integers = column<number>(Number.isInteger);

export const optionalIntegerLists = column<number[] | null>(
  cell =>
    cell === null || (Array.isArray(cell) && cell.every(Number.isInteger)),
);

/** Small enough to pass as arguments. */
const CHUNK = 4096;

/** With no JIT, Math.min and Math.max are several times faster than a loop. */
function areBetween(cells: number[], min: number, max: number): boolean {
  for (let start = 0; start < cells.length; start += CHUNK) {
    const chunk = cells.slice(start, start + CHUNK);
    if (Math.min(...chunk) < min || Math.max(...chunk) > max) {
      return false;
    }
  }
  return true;
}

export const degreesUpTo = (max: number) =>
  column<number>(Number.isFinite).refine(cells => areBetween(cells, -max, max));

export type Integers = Uint8Array | Uint16Array | Uint32Array;

/** Whole numbers below a limit, in the narrowest array that holds them; else null. */
export function packIntegers(cells: number[], limit: number): Integers | null {
  const Narrowest =
    [Uint8Array, Uint16Array].find(
      type => limit <= 256 ** type.BYTES_PER_ELEMENT,
    ) ?? Uint32Array;
  return areBetween(cells, 0, limit - 1) ? new Narrowest(cells) : null;
}

export const shared = <T>(values: z.ZodType<T[], T[]>) =>
  z.object({ values, codes: integers }).transform((table, context) => {
    const codes = packIntegers(table.codes, table.values.length);
    if (!codes) {
      context.addIssue('A code has no value');
      return z.NEVER;
    }
    return { values: table.values, codes };
  });
