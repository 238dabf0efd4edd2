export { findCity } from './cells/city.ts';
export { writeCatalogFile, writeMenuFile } from './export/writeCatalog.ts';
export {
  applyMenus,
  type ChainMenu,
  type Listing,
  type MenuPart,
} from './menus.ts';
export { describeProblem, type Problem, terminalSafe } from './problems.ts';
export { readCatalogFiles, type ReadOptions } from './readCatalogFiles.ts';
