import { createHash } from 'node:crypto';
import {
  emailSchema,
  type ProviderCredential,
  type SignInProvider,
} from '@cheap-eats/domain';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { HttpError, UnavailableError } from '../../../http/HttpError.ts';
import type { Identity } from '../users.ts';
import { APPLE_ORIGIN, type Provider } from './providers.ts';

const claimsSchema = z.object({
  sub: z.string().regex(/^[!-~]{1,255}$/),
  aud: z.string(),
  nonce: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or a string, "false" included.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});
type Claims = z.output<typeof claimsSchema>;

interface Rules {
  issuers: string[];
  hostsMailbox(email: string, claims: Claims): boolean;
  nonceMatches(nonce: string | undefined, claims: Claims): boolean;
}

const RULES: Record<SignInProvider, Rules> = {
  apple: {
    issuers: [APPLE_ORIGIN],
    hostsMailbox: email =>
      /@(icloud|me|mac|privaterelay\.appleid)\.com$/.test(email),
    nonceMatches: (nonce, claims) =>
      nonce !== undefined &&
      claims.nonce === createHash('sha256').update(nonce).digest('hex'),
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    hostsMailbox: (email, { hd }) => email.endsWith('@gmail.com') || !!hd,
    // Google's sign-in library for phones takes no nonce.
    nonceMatches: () => true,
  },
};

const refused = () =>
  new HttpError(401, 'identity_refused', 'The identity token was refused.');

/** A key that cannot be fetched is the provider's outage, not the token's fault. */
const keysOrOutage =
  ({ keys }: Provider): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      const message = 'The sign-in provider is away. Try again shortly.';
      throw isTokensFault
        ? error
        : new UnavailableError('provider_unavailable', message, error);
    }
  };

export async function verifyIdentity(
  name: SignInProvider,
  provider: Provider,
  { identityToken, nonce }: ProviderCredential,
  now: number,
): Promise<Identity & { clientId: string }> {
  const rules = RULES[name];
  const claims = await jwtVerify(identityToken, keysOrOutage(provider), {
    algorithms: ['RS256'],
    issuer: rules.issuers,
    audience: provider.clientIds,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
  })
    .then(({ payload }) => claimsSchema.parse(payload))
    .catch(error => {
      throw error instanceof UnavailableError ? error : refused();
    });
  if (!rules.nonceMatches(nonce, claims)) {
    throw refused();
  }
  const { sub: subject, aud: clientId, email } = claims;
  const emailProven =
    email !== null &&
    claims.email_verified &&
    rules.hostsMailbox(email, claims);
  return { provider: name, subject, clientId, email, emailProven };
}
