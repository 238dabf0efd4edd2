export { hasEdits, readCityDrafts, type CityDraft } from './cityDrafts.ts';
export { restorableVersions } from './cityVersions.ts';
export { openPmtiles } from './pmtiles.ts';
export { publishCatalog, type PublishProgress } from './publishCatalog.ts';
export { rollBackCity } from './rollBackCity.ts';
export { readServedIndex, type ServedIndex } from './servedIndex.ts';
