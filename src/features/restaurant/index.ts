export { default as LargeCardScreen } from './screens/LargeCardScreen';
export { default as RestaurantScreen } from './screens/RestaurantScreen';
export { restaurantStrings } from './strings';
