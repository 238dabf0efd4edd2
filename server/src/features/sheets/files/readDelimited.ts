import { CsvError, parse } from 'csv-parse/sync';
import { refuse } from '../problems.ts';
import type { SheetReader } from '../rows/SheetReader.ts';
import { limitRows, MAX_TITLE_ROWS } from './limits.ts';
import { unguardText } from './textGuard.ts';

const DELIMITERS = [',', '\t', ';'];
const MAX_ROW_LENGTH = 1_000_000;

/** Reads CSV or TSV, whatever the file's ending says. */
export function readDelimited(text: string, sheet: SheetReader): void {
  refuseTooManyRows(text);
  try {
    parse(text, {
      bom: true,
      delimiter: findDelimiter(text, sheet),
      record_delimiter: ['\r\n', '\n', '\r'],
      max_record_size: MAX_ROW_LENGTH,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: cells => {
        sheet.add(cells.map(unguardText));
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    refuse(
      `row ${Number(error.records) + 1} never ends: look for a quotation mark that is not closed`,
    );
  }
}

/** The one that splits some early line into the most known headings. */
function findDelimiter(text: string, sheet: SheetReader): string {
  const lines = text.split(/[\r\n]+/, MAX_TITLE_ROWS);
  const score = (delimiter: string) =>
    Math.max(...lines.map(line => sheet.countHeadings(line.split(delimiter))));
  return DELIMITERS.reduce((best, other) =>
    score(other) > score(best) ? other : best,
  );
}

/** A rough count, many times faster than parsing up to the limit. */
function refuseTooManyRows(text: string): void {
  let rows = 0;
  let quoted = false;
  let filled = false;
  for (const [run] of text.matchAll(/["\r\n]|[^\s",;][^"\r\n]*/g)) {
    if (run === '"') quoted = !quoted;
    else if (run !== '\r' && run !== '\n') filled = true;
    else if (filled && !quoted) {
      limitRows(++rows - MAX_TITLE_ROWS);
      filled = false;
    }
  }
}
