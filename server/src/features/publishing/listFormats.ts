import { encodeCityColumns, type Restaurant } from '@cheap-eats/domain';

export const LIST_FORMATS = ['records', 'columns'] as const;
export type ListFormat = (typeof LIST_FORMATS)[number];

interface CityList {
  cityId: string;
  version: number;
  restaurants: Restaurant[];
}

export function formatList(list: CityList, format: ListFormat): Buffer {
  const json =
    format === 'columns' ? encodeCityColumns(list) : list.restaurants;
  return Buffer.from(JSON.stringify(json));
}
