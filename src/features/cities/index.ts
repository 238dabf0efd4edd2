export {
  citiesReducer,
  citiesStorage,
  cityChosen,
  cityEntered,
  cityOfferDeclined,
  isCitySwitch,
} from './citiesSlice';
export { refreshCities } from './refreshCities';
export * from './selectors';
export { startCities } from './startCities';
