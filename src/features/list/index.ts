export { default as ListScreen } from './screens/ListScreen';
export { listStrings } from './strings';
