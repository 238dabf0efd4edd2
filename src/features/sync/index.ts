export { default as AccountSection } from './components/AccountSection';
export { default as RefreshButton } from './components/RefreshButton';
export { default as SyncBanner } from './components/SyncBanner';
export { useRefreshControl } from './hooks/useRefreshControl';
export {
  addMeal,
  deleteMeal,
  discardMealChange,
  editMeal,
} from './mealActions';
export {
  selectBadges,
  selectHasMealCopy,
  selectMeal,
  selectMeals,
  selectStreak,
  type ShownMeal,
} from './mealSelectors';
export { removeSave, savePlace, selectSaves } from './saves';
export { refreshRequested } from './sender/senderSlice';
export { startSync } from './sender/startSync';
export { syncStrings } from './strings';
export { syncReducers } from './syncReducers';
export { selectIsFirstPull, selectSyncStatus } from './syncStatus';
export { syncStorages } from './syncStorages';
