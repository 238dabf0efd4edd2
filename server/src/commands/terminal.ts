import { terminalSafe } from '../features/sheets/problems.ts';
import { OperatorError } from '../OperatorError.ts';

// Names and notes come from files and strangers, so every line passes here.

export const print = (line: string) => console.log(terminalSafe(line));

export const warn = (line: string) => console.error(terminalSafe(line));

/** A reader that leaves early, as `head` does, must not interrupt a publish. */
export function ignoreClosedPipe(error: NodeJS.ErrnoException) {
  if (error.code !== 'EPIPE') {
    throw error;
  }
}

/** A full disk or a forbidden folder is the operator's to fix too. */
export function explainFailure(error: Error): never {
  throw error instanceof OperatorError || 'syscall' in error
    ? new OperatorError(terminalSafe(error.message))
    : error;
}

export const grouped = (value: number) => value.toLocaleString('en');

export const count = (value: number, one: string, many = `${one}s`) =>
  `${grouped(value)} ${value === 1 ? one : many}`;

export const yen = (value: number) => `¥${grouped(value)}`;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

type Cell = string | number;

/** Japanese belongs in the last column, where its width upsets nothing. */
export function printTable(headings: string[], rows: Cell[][]) {
  const lines = [headings, ...rows].map(row =>
    row.map(cell => (typeof cell === 'number' ? grouped(cell) : cell)),
  );
  const widths = headings.map((_, column) =>
    lines.reduce(
      (widest, line) => Math.max(widest, line[column]?.length ?? 0),
      0,
    ),
  );
  for (const line of lines) {
    const cells = line.map((text, column) =>
      typeof rows[0]?.[column] === 'number'
        ? text.padStart(widths[column] ?? 0)
        : text.padEnd(widths[column] ?? 0),
    );
    print(cells.join('  ').trimEnd());
  }
}
