export { foldText } from './fold.ts';
export * from './searchCities.ts';
