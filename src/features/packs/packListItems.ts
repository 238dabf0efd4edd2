import type { City } from '@cheap-eats/domain';

export type PackListItem =
  | { kind: 'intro'; key: string }
  | { kind: 'title'; key: string; title: string }
  | { kind: 'city'; key: string; city: City; first: boolean; last: boolean };

/** A city on the phone is in two sections, so that its row stays under the thumb that tapped it. */
export const cityRows = (section: string, cities: readonly City[]) =>
  cities.map((city, position): PackListItem => ({
    kind: 'city',
    key: `${section}/${city.id}`,
    city,
    first: position === 0,
    last: position === cities.length - 1,
  }));

export function prefectureSections(
  cities: readonly City[],
  prefectureOf: (city: City) => string,
): PackListItem[] {
  return [...new Set(cities.map(prefectureOf))].flatMap(title => [
    { kind: 'title', key: title, title },
    ...cityRows(
      title,
      cities.filter(city => prefectureOf(city) === title),
    ),
  ]);
}
