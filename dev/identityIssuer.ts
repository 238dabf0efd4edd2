import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import type { ProviderCredential, SignInProvider } from '@cheap-eats/domain';
import fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Clock } from '../server/src/clock.ts';
import {
  appleProvider,
  googleProvider,
} from '../server/src/features/auth/providers/providers.ts';

const CLIENT_ID = 'cheap-eats-test';
const TEAM_ID = 'TESTTEAM00';
const KEY_ID = 'test-key';
const TOKEN_LIFE_SECONDS = 600;

const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};

interface Login {
  email?: string;
  /** By default the same for the same address. */
  subject?: string;
  /** Replace the usual claims. */
  claims?: JWTPayload;
  /** As in Apple's web flow, whose code is traded only together with it. */
  redirectUri?: string;
}

/** Stands in for Apple and Google on loopback, and signs in whoever asks. */
export async function startIdentityIssuer(clock: Clock = Date) {
  const signing = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const loginsByCode = new Map<string | null, Login>();
  const subjectsByRefreshToken = new Map<string | null, string>();
  const revokedSubjects: string[] = [];

  async function issueCredential(
    provider: SignInProvider,
    {
      email,
      subject = encodeURI(`${provider}-${email}`),
      claims,
      redirectUri,
    }: Login,
  ): Promise<ProviderCredential> {
    const nonce = randomUUID();
    const identityToken = await new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      sub: subject,
      exp: Math.floor(clock.now() / 1000) + TOKEN_LIFE_SECONDS,
      email,
      email_verified: true,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signing.privateKey);
    if (provider === 'google') {
      return { identityToken };
    }
    const authorizationCode = randomUUID();
    loginsByCode.set(authorizationCode, { subject, redirectUri });
    return { identityToken, nonce, authorizationCode, redirectUri };
  }

  /** Reads a form as Apple does: only with a client secret from the developer's key. */
  async function readAppleForm(_request: unknown, text: string) {
    const form = new URLSearchParams(text);
    await jwtVerify(form.get('client_secret') ?? '', developerKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: form.get('client_id') ?? 'none',
      audience: ISSUERS.apple,
      currentDate: new Date(clock.now()),
    });
    return form;
  }

  const server = fastify({ forceCloseConnections: true });
  const keys = [{ ...(await exportJWK(signing.publicKey)), kid: KEY_ID }];
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    readAppleForm,
  );
  server.get('/auth/keys', () => ({ keys }));
  server.get('/oauth2/v3/certs', () => ({ keys }));
  server.post<{ Params: { provider: SignInProvider }; Body: Login }>(
    '/credentials/:provider',
    ({ params, body }) => issueCredential(params.provider, body),
  );
  server.post<{ Body: URLSearchParams }>('/auth/token', ({ body }, reply) => {
    const { subject, redirectUri = null } =
      loginsByCode.get(body.get('code')) ?? {};
    if (
      !subject ||
      body.get('grant_type') !== 'authorization_code' ||
      body.get('redirect_uri') !== redirectUri
    ) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    const refreshToken = `refresh-${randomUUID()}`;
    loginsByCode.delete(body.get('code'));
    subjectsByRefreshToken.set(refreshToken, subject);
    return { refresh_token: refreshToken };
  });
  server.post<{ Body: URLSearchParams }>('/auth/revoke', ({ body }) => {
    const subject = subjectsByRefreshToken.get(body.get('token'));
    if (subject) {
      revokedSubjects.push(subject);
    }
    return '';
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const { privateKey } = developerKey;
  const appleKey = { teamId: TEAM_ID, keyId: KEY_ID, privateKey };
  return {
    url,
    /** For `buildServer`. */
    providers: {
      apple: appleProvider([CLIENT_ID], appleKey, url),
      google: googleProvider([CLIENT_ID], url),
    },
    issueCredential,
    revokedSubjects,
    close: () => server.close(),
  };
}
