import type { Restaurant } from '../records/index.ts';
import { decodeRestaurant } from './columns/decode.ts';
import { parseCityColumns, type CityTables } from './columns/parse.ts';
import { countLeading } from './countLeading.ts';

/** One version of one city. Rows count from 0, in the order of their ids. */
export interface CityIndex {
  readonly cityId: string;
  readonly version: number;
  readonly size: number;
  readonly columns: CityTables;
  idAt(row: number): string;
  /** Builds a new record on each call. */
  restaurantAt(row: number): Restaurant;
  rowOf(id: string): number | undefined;
}

/** @throws CityDataError when the data is damaged or in a newer format. */
export function openCity(parsedJson: unknown): CityIndex {
  const columns = parseCityColumns(parsedJson);
  const { cityId, version, size } = columns;
  const ids = columns.places.id;

  function existing(row: number): number {
    if (ids[row] === undefined) {
      throw new RangeError(`${cityId} has ${size} places, so no row ${row}`);
    }
    return row;
  }

  return {
    cityId,
    version,
    size,
    columns,
    idAt: row => ids[existing(row)]!,
    restaurantAt: row => decodeRestaurant(columns, existing(row)),
    rowOf(id) {
      const row = countLeading(size, i => ids[i]! < id);
      return ids[row] === id ? row : undefined;
    },
  };
}
