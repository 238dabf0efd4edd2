import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export type Expression = ExpressionSpecification;

export const isOneOf = (property: string, values: string[]): Expression => [
  'match',
  ['get', property],
  values,
  true,
  false,
];

export const hasClass = (...classes: string[]) => isOneOf('class', classes);

export const MAIN_ROADS = ['trunk', 'primary'];
export const ROADS = ['secondary', 'tertiary'];
export const STREETS = ['minor', 'pedestrian'];
