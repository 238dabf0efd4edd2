export { useNames } from './hooks/useNames';
export * from './preferencesSlice';
