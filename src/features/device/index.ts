export { default as StorageWarning } from './components/StorageWarning';
export {
  clockTicked,
  deviceReducer,
  foregroundChanged,
  resumedAfterLongPause,
  selectConnection,
  selectIsInForeground,
  selectIsOnline,
  selectIsStorageFailing,
  selectNow,
  selectPhoneLanguage,
  selectToday,
  storageFailed,
  storageRecovered,
} from './deviceSlice';
export { startDevice } from './startDevice';
export { deviceStrings } from './strings';
