export { default as SaveButton } from './components/SaveButton';
export { default as SavedScreen } from './screens/SavedScreen';
export { savedStrings } from './strings';
