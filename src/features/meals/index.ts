export { default as BadgeAnnouncer } from './components/BadgeAnnouncer';
export { default as BadgesScreen } from './screens/BadgesScreen';
export { default as MealFormScreen } from './screens/MealFormScreen';
export { default as MealLogScreen } from './screens/MealLogScreen';
export { default as MealPlacePickerScreen } from './screens/MealPlacePickerScreen';
export { mealsStrings } from './strings';
