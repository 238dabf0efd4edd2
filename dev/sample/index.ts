export { sampleCatalog } from './sampleCatalog.ts';
export { sampleCity } from './sampleCity.ts';
