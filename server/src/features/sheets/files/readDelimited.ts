import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { refuse } from '../problems.ts';
import type { SheetReader } from '../rows/SheetReader.ts';
import { decodeText } from './decodeText.ts';
import { limitRows, MAX_TITLE_ROWS } from './limits.ts';
import { unguardText } from './textGuard.ts';

const DELIMITERS = [',', '\t', ';'];
const MAX_ROW_LENGTH = 1_000_000;

/** Reads CSV or TSV, whatever the file's ending says. */
export async function readDelimited(path: string, sheet: SheetReader) {
  await refuseTooManyRows(path);
  const parser = parse({
    delimiter: await findDelimiter(path, sheet),
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  try {
    await pipeline(
      Readable.from(decodeText(path)),
      parser,
      async (lines: AsyncIterable<string[]>) => {
        for await (const cells of lines) sheet.add(cells.map(unguardText));
      },
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    refuse(
      `row ${parser.info.records + 1} never ends: look for a quotation mark that is not closed`,
    );
  }
}

/** The one that splits some early line into the most known headings. */
async function findDelimiter(path: string, sheet: SheetReader) {
  const [start = '']: string[] = await Readable.from(decodeText(path))
    .take(1)
    .toArray();
  const lines = start.split(/[\r\n]+/, MAX_TITLE_ROWS);
  const score = (delimiter: string) =>
    Math.max(...lines.map(line => sheet.countHeadings(line.split(delimiter))));
  return DELIMITERS.reduce((best, other) =>
    score(other) > score(best) ? other : best,
  );
}

/** A rough count, many times faster than parsing up to the limit. */
async function refuseTooManyRows(path: string): Promise<void> {
  let rows = 0;
  let quoted = false;
  let filled = false;
  for await (const piece of decodeText(path)) {
    for (const [run] of piece.matchAll(/["\r\n]|[^\s",;][^"\r\n]*/g)) {
      if (run === '"') quoted = !quoted;
      else if (run !== '\r' && run !== '\n') filled = true;
      else if (filled && !quoted) [rows, filled] = [rows + 1, false];
    }
    limitRows(rows - MAX_TITLE_ROWS);
  }
}
