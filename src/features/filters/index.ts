export { default as FilterBar } from './components/FilterBar';
export {
  countActiveFilters,
  filtersChanged,
  filtersReducer,
  filtersReset,
  filtersStorage,
  selectFilters,
} from './filtersSlice';
export { filtersStrings } from './strings';
