import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  parseAppSettings,
  SettingsError,
  type AppSettings,
} from './parseAppSettings.ts';

const SETTINGS_FILE = '.env.app';
const XCCONFIG_FILE = 'ios/AppSettings.xcconfig';

interface Build {
  root: string;
  tool: 'gradle' | 'pods' | 'xcode';
  isRelease: boolean;
  /** The file that react-native-config has been told to read, if any. */
  envFile?: string;
}

const readIfThere = (file: string) =>
  existsSync(file) ? readFileSync(file, 'utf8') : undefined;

function toXcconfig({ APPLE_TEAM_ID, GOOGLE_IOS_CLIENT_ID }: AppSettings) {
  const googleScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [
    `// Written from ${SETTINGS_FILE}. Edit that file instead.`,
    `DEVELOPMENT_TEAM = ${APPLE_TEAM_ID}`,
    // Info.plist needs some scheme even in a build without Google.
    `GOOGLE_URL_SCHEME = ${googleScheme || '$(PRODUCT_BUNDLE_IDENTIFIER)'}`,
    '',
  ].join('\n');
}

/**
 * Stops a build whose settings are wrong, or that would take them from another
 * file: react-native-config's own choice is `.env`, with the server's secrets.
 */
export function checkBuild({ root, tool, isRelease, envFile }: Build) {
  if (envFile && envFile !== SETTINGS_FILE) {
    throw new SettingsError(
      `The app is built only from ${SETTINGS_FILE}, not ${envFile}. Unset ENVFILE, and delete /tmp/envfile if it exists.`,
    );
  }
  const text = readIfThere(path.join(root, SETTINGS_FILE));
  if (text === undefined) {
    throw new SettingsError(
      `${SETTINGS_FILE} is missing. Copy ${SETTINGS_FILE}.example to it and set API_URL.`,
    );
  }
  const settings = parseAppSettings(text, isRelease);

  const xcconfig = path.join(root, XCCONFIG_FILE);
  if (tool === 'gradle' || readIfThere(xcconfig) === toXcconfig(settings)) {
    return;
  }
  writeFileSync(xcconfig, toXcconfig(settings));
  // Xcode read the old file before this build began.
  if (tool === 'xcode') {
    throw new SettingsError(
      `The team or Google client in ${SETTINGS_FILE} has changed. Build again to use it.`,
    );
  }
}
