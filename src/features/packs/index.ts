export { default as OfflineBadge } from './components/OfflineBadge';
export { default as PackBanner } from './components/PackBanner';
export { formatSize } from './formatSize';
export { useCityTiles } from './hooks/useCityTiles';
export { isPackOnDisk, readPackIndex } from './install/installPack';
export { cityViewed, packLost, packsReducer } from './packsSlice';
export { packsStorage } from './packsStorage';
export { isOutdated, type InstalledPack } from './records';
export { default as OfflineCitiesScreen } from './screens/OfflineCitiesScreen';
export {
  selectBytesUsed,
  selectInstalledPack,
  selectInstalledPacks,
  selectPacksIn,
  selectRetryMoment,
} from './selectors';
export { startPacks } from './startPacks';
export { packsStrings } from './strings';
