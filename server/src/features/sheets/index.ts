export { writeCatalogFile, writeMenuFile } from './export/writeCatalog.ts';
export type { ChainMenu, Listing } from './menus.ts';
export { describeProblem, type Problem } from './problems.ts';
export { readCatalogFiles, type ReadOptions } from './readCatalogFiles.ts';
