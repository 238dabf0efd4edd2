import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { checkBuild } from './checkBuild.ts';

const HTTPS = 'API_URL=https://api.example.com\n';

let root;
const write = (text, file = '.env.app') =>
  writeFileSync(path.join(root, file), text);
const build = options => () =>
  checkBuild({ root, tool: 'gradle', isRelease: true, ...options });

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'app-settings-'));
  mkdirSync(path.join(root, 'ios'));
});
afterEach(() => rmSync(root, { recursive: true }));

test('the example builds for debugging, but a release needs HTTPS', () => {
  write(readFileSync('.env.app.example'));
  expect(build({ isRelease: false })).not.toThrow();
  expect(build()).toThrow('API_URL must start with https:// in a release');
});

test.each([
  'API_URL="https://example.com/api/"',
  "export API_URL = 'https://example.com:8443'",
  '# Ours\r\nAPI_URL=https://example.com \r\n\r\nMAPBOX_TOKEN=\r\n',
])('accepts %j', text => {
  write(text);
  expect(build()).not.toThrow();
});

test.each([
  ['', 'API_URL is missing'],
  ['API_URL=', 'API_URL is missing'],
  ['API_URL=api.example.com', 'API_URL must be an address'],
  ['API_URL=https://api.example.com # live', 'API_URL must be an address'],
  [`${HTTPS}MAPBOX_TOKEN=sk.secret`, 'must be a public token'],
  [`${HTTPS}GOOGLE_IOS_CLIENT_ID=com.googleusercontent.apps.1`, 'must end in'],
  [`${HTTPS}MAPBOX_TOKEN`, 'line 2 is not NAME=value'],
])('refuses %j', (text, fault) => {
  write(text);
  expect(build()).toThrow(fault);
});

test('the server’s settings have no way into a build', () => {
  const secrets = `${HTTPS}AUTH_SECRET=hunter2`;
  write(secrets, '.env');
  expect(build()).toThrow('.env.app is missing');

  write(HTTPS);
  expect(build({ envFile: '.env' })).toThrow('only from .env.app, not .env.');

  write(secrets);
  expect(build()).toThrow(
    /^.env.app: AUTH_SECRET is not an app setting, and would ship in the app$/,
  );
});

test('Xcode gets the team and Google’s scheme, and never builds with old ones', () => {
  write(HTTPS);
  build({ tool: 'pods' })();
  expect(build({ tool: 'xcode' })).not.toThrow();

  write(
    `${HTTPS}APPLE_TEAM_ID=AB12CD34EF\nGOOGLE_IOS_CLIENT_ID=1-a.apps.googleusercontent.com`,
  );
  expect(build({ tool: 'xcode' })).toThrow('Build again');
  expect(build({ tool: 'xcode' })).not.toThrow();
  expect(
    readFileSync(path.join(root, 'ios/AppSettings.xcconfig'), 'utf8'),
  ).toContain(
    'DEVELOPMENT_TEAM = AB12CD34EF\nGOOGLE_URL_SCHEME = com.googleusercontent.apps.1-a\n',
  );
});
