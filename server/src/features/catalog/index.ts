export { editCatalog, withCatalogLock } from './catalogLock.ts';
export { followMenus, readMenus } from './chainMenus.ts';
export { CHANGE_KINDS, changesOf, type Change } from './changes.ts';
export { importCatalog, importRestaurants } from './importCatalog.ts';
export { listedPlaces, writePlaces, type StoredPlace } from './places.ts';
export { removeRestaurants } from './removeRestaurants.ts';
export { priceAgesByCity } from './priceAges.ts';
