import { quote, refuse } from '../problems.ts';
import { type Field, findField, foldHeading } from './fields.ts';
import { isAboutHours } from './hoursColumns.ts';
import type { Overrides } from './overrides.ts';

/** Where a table keeps each field. */
export interface Layout {
  file: string;
  kind: 'places' | 'menus';
  headings: string[];
  columns: Map<Field, number>;
  fixedValues: Map<Field, string>;
  /** Columns such as 土日営業時間, whose heading is read as part of the hours. */
  moreHours: number[];
  ignored: string[];
}

const PLACE_FIELDS: Field[] = [
  'id',
  'nameJa',
  'addressText',
  'lat',
  'lng',
  'position',
];

export const fieldOf = (heading: string, overrides: Overrides) =>
  overrides.columns.get(foldHeading(heading)) ?? findField(heading);

export const headingOf = ({ headings, columns }: Layout, field: Field) =>
  headings[columns.get(field) ?? -1] ?? field;

export function planLayout(
  file: string,
  headings: string[],
  overrides: Overrides,
): Layout {
  const chosen = headings.map(text => overrides.columns.get(foldHeading(text)));
  const columns = new Map<Field, number>();
  const moreHours: number[] = [];
  const ignored: string[] = [];

  headings.forEach((heading, index) => {
    const field = fieldOf(heading, overrides);
    if (field === 'ignore' || heading === '') return;
    if (!field && isAboutHours(heading)) moreHours.push(index);
    else if (!field || (!chosen[index] && chosen.includes(field))) {
      ignored.push(heading);
    } else if (columns.has(field)) refuseTwin(field, headings, overrides);
    else columns.set(field, index);
  });

  const fixedValues = overrides.values;
  const isMenu =
    (columns.has('chain') || fixedValues.has('chain')) &&
    !PLACE_FIELDS.some(field => columns.has(field));
  const kind = isMenu ? 'menus' : 'places';
  return { file, kind, headings, columns, fixedValues, moreHours, ignored };
}

function refuseTwin(
  field: Field,
  headings: string[],
  overrides: Overrides,
): never {
  const twins = headings.filter(
    heading => fieldOf(heading, overrides) === field,
  );
  refuse(
    `${twins.map(quote).join(' and ')} both mean ${field}: rename one, or drop it with --column "heading=ignore"`,
  );
}

/** Totals by category, say, have known headings too. */
export const isSummary = ({ kind, columns }: Layout) =>
  kind === 'places' &&
  !PLACE_FIELDS.some(field => columns.has(field)) &&
  !columns.has('priceCheckedAt');

/** The fields without which no row of the table could be accepted. */
export function missingFields({ kind, columns, fixedValues }: Layout): Field[] {
  const has = (field: Field) => columns.has(field) || fixedValues.has(field);
  const price: Field[] = [
    has('priceBeforeTax') ? 'priceBeforeTax' : 'priceYen',
    'priceCheckedAt',
  ];
  const place: Field[] = has('chain') && has('branch') ? [] : ['nameJa'];
  if (!has('position')) place.push('lat', 'lng');
  if (!has('chain')) place.push('category', ...price);
  return (kind === 'menus' ? price : place).filter(field => !has(field));
}
