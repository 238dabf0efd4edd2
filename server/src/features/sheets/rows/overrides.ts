import { OperatorError } from '../../../OperatorError.ts';
import { quote } from '../problems.ts';
import { type Field, findField, foldHeading } from './fields.ts';

export interface Overrides {
  /** Values for columns that a file lacks. */
  values: Map<Field, string>;
  /** By folded heading. */
  columns: Map<string, Field | 'ignore'>;
}

/** Reads the `--set field=value` and `--column heading=field` options. */
export function parseOverrides(set: string[], columns: string[]): Overrides {
  return {
    values: new Map(set.map(parseValue)),
    columns: new Map(columns.map(parseColumn)),
  };
}

function parseValue(option: string): [Field, string] {
  const [, name = '', value = ''] = /^(.*?)=(.*)$/s.exec(option) ?? [];
  const field = findField(name);
  if (field) return [field, value];
  throw new OperatorError(
    `--set ${quote(option)} names no field. Write it like --set category=ramen.`,
  );
}

function parseColumn(option: string): [string, Field | 'ignore'] {
  const [, left = '', right = ''] = /^(.*)=(.*)$/s.exec(option) ?? [];
  const field = right === 'ignore' ? right : findField(right);
  if (field) return [foldHeading(left), field];

  const fieldFirst = findField(left);
  if (fieldFirst) return [foldHeading(right), fieldFirst];
  throw new OperatorError(
    `--column ${quote(option)} names no field. Write it like --column お代=priceYen.`,
  );
}
