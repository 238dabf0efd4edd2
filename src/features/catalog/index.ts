export { useCityData, type CityData } from './hooks/useCityData';
export { useCityIndexes } from './hooks/useCityIndexes';
