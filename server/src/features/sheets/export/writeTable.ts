import { createWriteStream } from 'node:fs';
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import writeXlsxFile from 'write-excel-file/node';
import { OperatorError } from '../../../OperatorError.ts';
import { guardText } from '../files/textGuard.ts';
import { isFileFault } from '../problems.ts';
import type { Field } from '../rows/fields.ts';

/** Fields that have a column hold text, a number or a date. */
export type Line = Partial<Record<Field, unknown>>;

/** Each column's width in characters, in the order in which they are written. */
export type Columns = [Field, number][];

const WRITERS: Partial<Record<string, typeof writeCsv>> = {
  '.csv': writeCsv,
  '.xlsx': writeXlsx,
};

export async function writeTable(
  path: string,
  columns: Columns,
  lines: Line[],
): Promise<void> {
  const write = WRITERS[extname(path).toLowerCase()];
  if (!write) {
    throw new OperatorError(
      `Cannot write ${path}: end its name in .xlsx or .csv.`,
    );
  }
  try {
    await write(path, columns, lines);
  } catch (error) {
    if (!isFileFault(error)) throw error;
    throw new OperatorError(`Cannot write ${path} (${error.message}).`);
  }
}

function writeCsv(
  path: string,
  columns: Columns,
  lines: Line[],
): Promise<void> {
  const csv = stringify({
    // Without the mark, Japanese Excel takes the file for Shift_JIS.
    bom: true,
    header: true,
    columns: columns.map(([field]) => field),
    record_delimiter: 'windows',
    // Excel splits at semicolons in some regions.
    quoted_match: ';',
    cast: { string: guardText, date: date => date.toISOString().slice(0, 10) },
  });
  return pipeline(Readable.from(lines), csv, createWriteStream(path));
}

async function writeXlsx(
  path: string,
  columns: Columns,
  lines: Line[],
): Promise<void> {
  const headings = columns.map(([value]) => ({
    value,
    fontWeight: 'bold' as const,
  }));
  const rows = lines.map(line => columns.map(([field]) => toCell(line[field])));
  await writeXlsxFile([headings, ...rows], {
    columns: columns.map(([, width]) => ({ width })),
    dateFormat: 'yyyy-mm-dd',
    stickyRowsCount: 1,
  }).toFile(path);
}

/** The text format keeps 0012 and =A1 as they are, also once they are edited. */
function toCell(value: unknown) {
  if (typeof value === 'number' || value instanceof Date) return value;
  return value
    ? { value: String(value), type: String, format: '@' }
    : undefined;
}
