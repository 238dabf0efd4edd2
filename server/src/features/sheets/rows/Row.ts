import type { z } from 'zod';
import { parseStructure } from '../cells/structured.ts';
import { cellText, oneLine } from '../cells/text.ts';
import { blame, refuse } from '../problems.ts';
import type { Field } from './fields.ts';
import type { Layout } from './layout.ts';

export type Cells = readonly unknown[];

/** Unchecked, for headings and remarks. */
export const plainText = (cell: unknown) => String(cell ?? '').trim();

/** A line of a sheet or a record of a JSON file, read by field. */
export class Row {
  constructor(
    readonly layout: Layout,
    readonly number: number,
    readonly cells: Cells,
  ) {}

  raw(field: Field): unknown {
    const index = this.layout.columns.get(field);
    return index === undefined
      ? this.layout.fixedValues.get(field)
      : (this.cells[index] ?? undefined);
  }

  /** The cell with its line breaks, or '' where it is empty. */
  lines(field: Field): string {
    const value = this.raw(field);
    return value === undefined || value === ''
      ? ''
      : blame(field, () => cellText(value));
  }

  optional<T>(field: Field, parse: (text: string) => T): T | undefined {
    const text = this.lines(field);
    return text === '' ? undefined : blame(field, () => parse(oneLine(text)));
  }

  required<T>(field: Field, parse: (text: string) => T): T {
    return this.optional(field, parse) ?? refuse('has no value', field);
  }

  structure<T>(field: Field, schema: z.ZodType<T>): T | undefined {
    const value = this.raw(field);
    return value === undefined
      ? undefined
      : blame(field, () => parseStructure(schema, value));
  }

  /** An unquoted comma, as in 1,000, moves every later cell under the wrong heading. */
  checkWidth(): void {
    const { headings, columns } = this.layout;
    const extra = this.cells.slice(headings.length);
    const afterPrice =
      this.cells[
        (columns.get('priceYen') ?? columns.get('priceBeforeTax') ?? Infinity) +
          1
      ];
    if (
      extra.some(Boolean) ||
      (extra.length > 0 && /^\d{3}/.test(String(afterPrice)))
    ) {
      refuse(
        'has more cells than there are headings: put quotation marks round a cell that holds a comma',
      );
    }
  }
}
