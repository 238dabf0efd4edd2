export { browseReducer } from './browseSlice';
export { default as BrowseNotices } from './components/BrowseNotices';
export { default as CityHeader } from './components/CityHeader';
export { default as FilterChips } from './components/FilterChips';
export { useEmptyReason } from './hooks/useEmptyReason';
export { useLoadFailure } from './hooks/useLoadFailure';
export { useMatches } from './hooks/useMatches';
export { default as CityPickerScreen } from './screens/CityPickerScreen';
export { browseStrings } from './strings';
