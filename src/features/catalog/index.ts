export { useCityData, type CityData } from './hooks/useCityData';
export { useCityIndexes } from './hooks/useCityIndexes';
export { startCatalog } from './startCatalog';
