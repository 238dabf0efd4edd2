import { NativeModules } from 'react-native';

// iOS keeps the spaces at the end of a line.
const config = { API_URL: 'https://api.test ', MAPBOX_TOKEN: ' ' };
NativeModules.RNCConfigModule = { getConfig: () => ({ config }) };
const { readBuildSettings } = require('./buildSettings');

test('values are trimmed, and one left out is blank', () => {
  expect(readBuildSettings()).toMatchObject({
    apiUrl: 'https://api.test',
    mapboxToken: '',
    googleWebClientId: '',
  });
});
