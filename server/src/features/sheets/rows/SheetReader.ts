import { limitRows, MAX_TITLE_ROWS } from '../files/limits.ts';
import { type Problem, refuse } from '../problems.ts';
import { fieldOf, type Layout, missingFields, planLayout } from './layout.ts';
import type { Overrides } from './overrides.ts';
import { Row } from './Row.ts';

export interface RowSink {
  overrides: Overrides;
  notices: Problem[];
  add(row: Row): void;
}

type Cells = readonly unknown[];

const FEWEST_HEADINGS = 2;

const asHeading = (cell: unknown) => String(cell ?? '').trim();

/** Takes a sheet line by line, finds its headings, and hands on the rows below. */
export class SheetReader {
  private top: Cells[] = [];
  private layout?: Layout;
  private lineNumber = 0;
  private rowCount = 0;

  constructor(
    private readonly file: string,
    private readonly sink: RowSink,
  ) {}

  countHeadings(cells: Cells): number {
    const fields = cells.map(cell =>
      fieldOf(asHeading(cell), this.sink.overrides),
    );
    return new Set(fields.filter(Boolean)).size;
  }

  add(cells: Cells): void {
    if (this.layout) this.addRow(this.layout, cells);
    else if (this.top.length < MAX_TITLE_ROWS) {
      this.top.push(cells);
      if (this.top.length === MAX_TITLE_ROWS) this.findHeadings();
    }
  }

  /** Whether the sheet had headings. */
  finish(): boolean {
    if (!this.layout) this.findHeadings();
    return this.layout !== undefined;
  }

  /** The best line wins, as a title may hold a word or two that look like headings. */
  private findHeadings(): void {
    const counts = this.top.map(cells => this.countHeadings(cells));
    const best = counts.indexOf(Math.max(FEWEST_HEADINGS, ...counts));
    const headings = this.top[best]?.map(asHeading);
    if (!headings) return;

    this.layout = planLayout(this.file, headings, this.sink.overrides);
    this.lineNumber = best + 1;
    const missing = missingFields(this.layout);
    if (missing.length > 0) {
      refuse(
        `the headings in row ${this.lineNumber} (${headings.filter(Boolean).join(', ')}) lack ${missing.join(', ')}: add the column, or use --column "heading=${missing[0]}" or --set ${missing[0]}=value`,
      );
    }
    this.top.slice(best + 1).forEach(cells => this.add(cells));
  }

  private addRow(layout: Layout, cells: Cells): void {
    this.lineNumber += 1;
    const isBlankOrHeadings = cells.every((cell, index) => {
      const text = asHeading(cell);
      return text === '' || text === layout.headings[index];
    });
    if (isBlankOrHeadings) return;
    limitRows(++this.rowCount);
    this.sink.add(new Row(layout, this.lineNumber, cells));
  }
}
