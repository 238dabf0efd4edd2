import { limitRows, MAX_TITLE_ROWS } from '../files/limits.ts';
import { type Problem, refuse } from '../problems.ts';
import { isAboutHours } from './hoursColumns.ts';
import {
  fieldOf,
  isSummary,
  type Layout,
  missingFields,
  planLayout,
} from './layout.ts';
import type { Overrides } from './overrides.ts';
import { checkTaxRemark, isRemarkOrTotal } from './remarks.ts';
import { type Cells, plainText, Row } from './Row.ts';

export interface RowSink {
  overrides: Overrides;
  notices: Problem[];
  add(row: Row): void;
}

const FEWEST_HEADINGS = 2;
const DITTO: Cells = ['〃', '同上'];

/** Takes a sheet line by line, finds its headings, and hands on the rows below. */
export class SheetReader {
  private top: Cells[] = [];
  private layout?: Layout;
  private above: Cells = [];
  private lineNumber = 0;
  private rowCount = 0;

  constructor(
    private readonly file: string,
    private readonly sink: RowSink,
  ) {}

  countHeadings(cells: Cells): number {
    const fields = cells
      .map(plainText)
      .map(
        text =>
          fieldOf(text, this.sink.overrides) ?? (isAboutHours(text) && text),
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
    const headings = this.top[best]?.map(plainText);
    if (!headings) return;

    const layout = planLayout(this.file, headings, this.sink.overrides);
    if (isSummary(layout)) return;

    this.layout = layout;
    this.lineNumber = best + 1;
    const missing = missingFields(layout);
    if (missing.length > 0) {
      refuse(
        `the headings in row ${this.lineNumber} (${headings.filter(Boolean).join(', ')}) lack ${missing.join(', ')}: add the column, or use --column "heading=${missing[0]}" or --set ${missing[0]}=value`,
      );
    }
    this.top.slice(0, best).forEach(cells => checkTaxRemark(cells, layout));
    this.top.slice(best + 1).forEach(cells => this.add(cells));
  }

  private addRow(layout: Layout, cells: Cells): void {
    this.lineNumber += 1;
    const isBlankOrHeadings = cells.every((cell, index) => {
      const text = plainText(cell);
      return text === '' || text === layout.headings[index];
    });
    if (isBlankOrHeadings) return;
    limitRows(++this.rowCount);
    if (isRemarkOrTotal(cells)) {
      checkTaxRemark(cells, layout);
      this.sink.notices.push({
        file: this.file,
        row: this.lineNumber,
        cause: 'skipped: it is a remark or a total',
      });
      return;
    }
    this.above = cells.map((cell, index) =>
      DITTO.includes(cell) ? (this.above[index] ?? cell) : cell,
    );
    this.sink.add(new Row(layout, this.lineNumber, this.above));
  }
}
