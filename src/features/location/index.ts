export { useLocate } from './hooks/useLocate';
export {
  locationReducer,
  selectLocationFault,
  selectPosition,
} from './locationSlice';
export { startLocation } from './startLocation';
export { locationStrings } from './strings';
