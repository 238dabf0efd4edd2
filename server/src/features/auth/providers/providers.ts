import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const GOOGLE_ORIGIN = 'https://www.googleapis.com';

export interface Provider {
  clientIds: string[];
  keys: JWTVerifyGetKey;
}

/** The Sign in with Apple key from the developer account. */
export interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleProvider extends Provider {
  origin: string;
  /** Without it, deleting an account cannot revoke its sign-in. */
  key?: AppleKey;
}

/** The providers that are set up. */
export interface Providers {
  apple?: AppleProvider;
  google?: Provider;
}

export const appleProvider = (
  clientIds: string[],
  key?: AppleKey,
  origin = APPLE_ORIGIN,
): AppleProvider => ({
  clientIds,
  keys: createRemoteJWKSet(new URL('/auth/keys', origin)),
  origin,
  key,
});

export const googleProvider = (
  clientIds: string[],
  origin = GOOGLE_ORIGIN,
): Provider => ({
  clientIds,
  keys: createRemoteJWKSet(new URL('/oauth2/v3/certs', origin)),
});
