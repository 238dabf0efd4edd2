import { EncryptJWT, jwtDecrypt, SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../../clock.ts';
import type { AuthOptions } from '../AuthOptions.ts';
import { APPLE_ORIGIN } from './providers.ts';

const TIMEOUT_MS = 5 * SECOND_MS;
const CLIENT_SECRET_LIFE_MS = 5 * MINUTE_MS;

const tokenAnswerSchema = z.object({ refresh_token: z.string() });

interface Grant {
  clientId: string;
  refreshToken: string;
}

class AppleRefusal extends Error {
  constructor(readonly code: number) {
    super(`Apple answered ${code}`);
  }
}

/**
 * Apple requires that deleting an account revokes its sign-in, which takes a
 * refresh token. Undefined where Apple's key is not set.
 */
export function appleGrants({ providers, clock, hash }: AuthOptions) {
  if (!providers.apple?.key) {
    return undefined;
  }
  const { origin, key } = providers.apple;
  const sealingKey = hash('apple grant');

  async function post(path: string, clientId: string, fields: object) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
      .setIssuer(key.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(clock.now() + CLIENT_SECRET_LIFE_MS))
      .sign(key.privateKey);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new AppleRefusal(response.status);
    }
    return text;
  }

  /** Trades the sign-in's one-time code for a refresh token, sealed for storage. */
  async function obtain(
    clientId: string,
    code: string,
    redirectUri?: string,
  ): Promise<string> {
    const fields = {
      grant_type: 'authorization_code',
      code,
      ...(redirectUri && { redirect_uri: redirectUri }),
    };
    const answer = JSON.parse(await post('/auth/token', clientId, fields));
    const refreshToken = tokenAnswerSchema.parse(answer).refresh_token;
    return new EncryptJWT({ clientId, refreshToken } satisfies Grant)
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(sealingKey);
  }

  async function revoke(sealedGrant: string): Promise<void> {
    const { payload } = await jwtDecrypt<Grant>(sealedGrant, sealingKey);
    await post('/auth/revoke', payload.clientId, {
      token: payload.refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  return { obtain, revoke };
}
