export { mapReducer } from './mapSlice';
export { default as MapScreen } from './screens/MapScreen';
export { mapStrings } from './strings';
