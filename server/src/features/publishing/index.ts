export { openPmtiles } from './pmtiles.ts';
export { publishCatalog, type PublishProgress } from './publishCatalog.ts';
export type { TileSource } from './tileSource.ts';
export { rollBackCity } from './rollBackCity.ts';
