export { default as DataSourcesScreen } from './screens/DataSourcesScreen';
export { default as PrivacyScreen } from './screens/PrivacyScreen';
export { default as SettingsScreen } from './screens/SettingsScreen';
export { settingsStrings } from './strings';
