import type { City } from '@cheap-eats/domain';

export type PackListItem =
  | { kind: 'intro'; key: string }
  | { kind: 'title'; key: string; title: string }
  | { kind: 'city'; key: string; city: City; first: boolean; last: boolean };

export const cityRows = (sectionKey: string, cities: readonly City[]) =>
  cities.map((city, position): PackListItem => ({
    kind: 'city',
    key: `${sectionKey}/${city.id}`,
    city,
    first: position === 0,
    last: position === cities.length - 1,
  }));

export const section = (
  key: string,
  title: string,
  cities: readonly City[],
): PackListItem[] =>
  cities.length > 0
    ? [{ kind: 'title', key, title }, ...cityRows(key, cities)]
    : [];

/** Downloaded cities are here too, so that a row stays under the thumb that tapped it. */
export const prefectureSections = (
  cities: readonly City[],
  prefectureOf: (city: City) => string,
) =>
  [...new Set(cities.map(prefectureOf))].flatMap(name =>
    section(
      name,
      name,
      cities.filter(city => prefectureOf(city) === name),
    ),
  );
