import type { Field } from './rows/fields.ts';

export interface Origin {
  /** With the worksheet's name, where a workbook has several. */
  file: string;
  /** As a spreadsheet numbers it. In JSON, the record's position from 1. */
  row?: number;
}

export interface Problem extends Origin {
  /** The heading as the file spells it. */
  column?: string;
  cause: string;
}

/** Input that is not accepted. Whoever catches it knows the file and row. */
export class Refusal extends Error {
  field?: Field;
}

/** Puts any refusal that `read` throws down to `field`. */
export function blame<T>(field: Field, read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) error.field ??= field;
    throw error;
  }
}

export function refuse(cause: string, field?: Field): never {
  throw Object.assign(new Refusal(cause), { field });
}

export const isFileFault = (error: unknown): error is Error =>
  error instanceof Error && 'syscall' in error;

const LONGEST_QUOTE = 60;

export const quote = (text: string) =>
  `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;

export const describeOrigin = ({ file, row }: Origin) =>
  row === undefined ? file : `${file}, row ${row}`;

/** One line, with nothing in it that a terminal would act on. */
export const terminalSafe = (text: string) =>
  text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');

export function describeProblem(problem: Problem): string {
  const column = problem.column ? `, column ${problem.column}` : '';
  return terminalSafe(`${describeOrigin(problem)}${column}: ${problem.cause}`);
}
