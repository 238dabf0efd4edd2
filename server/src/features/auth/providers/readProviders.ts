import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { errorCode } from '../../../errorCode.ts';
import { OperatorError } from '../../../OperatorError.ts';
import type { Settings } from '../../../settings.ts';
import {
  appleProvider,
  googleProvider,
  type AppleKey,
  type Providers,
} from './providers.ts';

function readAppleKey(settings: Settings): AppleKey | undefined {
  const {
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY_PATH: path,
  } = settings;
  if (!teamId && !keyId && !path) {
    return undefined;
  }
  if (!teamId || !keyId || !path) {
    throw new OperatorError(
      'Set all of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_PATH, or none.',
    );
  }
  try {
    return { teamId, keyId, privateKey: createPrivateKey(readFileSync(path)) };
  } catch (error) {
    throw new OperatorError(
      `APPLE_PRIVATE_KEY_PATH must be the .p8 file from Apple, but ${path} gives ${errorCode(error)}.`,
    );
  }
}

export function readProviders(settings: Settings): Providers {
  const { APPLE_CLIENT_IDS: apple, GOOGLE_CLIENT_IDS: google } = settings;
  const appleKey = readAppleKey(settings);
  return {
    apple: apple.length > 0 ? appleProvider(apple, appleKey) : undefined,
    google: google.length > 0 ? googleProvider(google) : undefined,
  };
}
