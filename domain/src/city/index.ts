export * from './CityDataError.ts';
export { encodeCityColumns } from './columns/encode.ts';
export type { CityColumns } from './columns/schema.ts';
export * from './findMeals.ts';
export * from './openCity.ts';
export type { Viewport } from './pins/grid.ts';
export * from './pins/pinGroup.ts';
export * from './pins/pinsInView.ts';
