import {
  DEFAULT_FILTERS,
  encodeCityColumns,
  findMeals,
  openCity,
} from '../src/index.ts';

export const at = japanTime => Date.parse(`${japanTime}+09:00`);

/** The columns as a phone receives them. */
export const columnsOf = restaurants =>
  JSON.parse(
    JSON.stringify(
      encodeCityColumns({ cityId: 'tokyo', version: 1, restaurants }),
    ),
  );

export const cityOf = restaurants => openCity(columnsOf(restaurants));

export const rowsFound = (city, { filters, ...query } = {}) =>
  findMeals(city, {
    filters: { ...DEFAULT_FILTERS, ...filters },
    origin: { lat: 35.6814, lng: 139.7661 },
    now: at('2027-01-07T12:00'),
    ...query,
  });

export const idsFound = (city, query) =>
  Array.from(rowsFound(city, query), row => city.idAt(row));
