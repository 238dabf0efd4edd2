export {
  citiesReducer,
  citiesStorage,
  cityChosen,
  cityOfferDeclined,
} from './citiesSlice';
export { refreshCities } from './refreshCities';
export * from './selectors';
export { startCities } from './startCities';
