import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { atOnce } from '../../../../../test/support/answers.ts';
import { freshEmail } from '../../../../../test/support/apiClient.ts';
import { dumpRows } from '../../../../../test/support/database.ts';
import { startTestServer } from '../../../../../test/support/server.ts';
import {
  NOON,
  serveThisFile,
} from '../../../../../test/support/serveThisFile.ts';

const server = await serveThisFile();
const { call, issuer, signIn } = server;

async function signInWith(provider, login, on = server) {
  const body = await on.issuer.issueCredential(provider, login);
  return on.call('POST', `/auth/${provider}`, { body });
}

const REFUSED = { status: 401, body: { code: 'identity_refused' } };

describe.each(['apple', 'google'])('%s', provider => {
  test('keys the account on the subject, not the address', async () => {
    const subject = crypto.randomUUID();
    const first = await signInWith(provider, { subject, email: freshEmail() });
    const again = await signInWith(provider, { subject, email: freshEmail() });
    expect(again.body.user).toEqual(first.body.user);
    expect((await call('GET', '/meals', again.body)).status).toBe(200);
  });

  test('makes one account from racing first sign-ins with no address', async () => {
    const subject = crypto.randomUUID();
    const answers = await atOnce(8, () => signInWith(provider, { subject }));
    const { id } = answers[0].body.user;
    expect(answers.map(({ body }) => body.user)).toEqual(
      Array(8).fill({ id, email: null }),
    );
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['an expiry that has come', { exp: NOON / 1000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['NUL in its subject', { sub: 'a\0' }],
  ])('refuses a token with %s', async (_, claims) => {
    expect(await signInWith(provider, { claims })).toMatchObject(REFUSED);
  });

  test('refuses a token that the provider did not sign', async () => {
    const credential = await issuer.issueCredential(provider, {});
    const claims = decodeJwt(credential.identityToken);
    const sign = (alg, kid, key) =>
      new SignJWT(claims).setProtectedHeader({ alg, kid }).sign(key);
    const { privateKey } = await generateKeyPair('RS256');
    for (const identityToken of [
      await sign('RS256', 'test-key', privateKey),
      await sign('RS256', 'unknown-key', privateKey),
      await sign('HS256', 'test-key', new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      'not a token',
    ]) {
      const body = { ...credential, identityToken };
      expect(await call('POST', `/auth/${provider}`, { body })).toMatchObject(
        REFUSED,
      );
    }
  });
});

test("Apple's token needs the nonce that it was made for", async () => {
  const credential = await issuer.issueCredential('apple', {});
  const body = {
    ...credential,
    nonce: decodeJwt(credential.identityToken).nonce,
  };
  expect(await call('POST', '/auth/apple', { body })).toMatchObject(REFUSED);
  expect(
    await signInWith('apple', { claims: { nonce: undefined } }),
  ).toMatchObject(REFUSED);
});

describe.each([
  ['google', 'gmail.com', {}, true],
  ['google', 'example.com', { hd: 'example.com' }, true],
  [
    'google',
    'example.com',
    { hd: 'example.com', email_verified: false },
    false,
  ],
  ['google', 'example.com', {}, false],
  ['google', 'gmail.com.example', {}, false],
  ['apple', 'icloud.com', { email_verified: 'true' }, true],
  ['apple', 'privaterelay.appleid.com', {}, true],
  ['apple', 'icloud.com', { email_verified: 'false' }, false],
  ['apple', 'gmail.com', {}, false],
])(
  '%s with an address at %s and claims %j',
  (provider, host, claims, linked) => {
    const viaProvider = async email => {
      const login = { email: email.toUpperCase(), claims };
      return (await signInWith(provider, login)).body.user.id;
    };
    const viaMail = async email => (await signIn(email)).user.id;

    test(`${linked ? 'shares' : 'does not share'} the e-mail account, in either order`, async () => {
      const [one, two] = [freshEmail(host), freshEmail(host)];
      expect((await viaMail(one)) === (await viaProvider(one))).toBe(linked);
      expect((await viaProvider(two)) === (await viaMail(two))).toBe(linked);
    });
  },
);

test.each([
  ['iOS', undefined],
  ['Android', 'https://example.com/apple'],
])(
  "deleting the account revokes Apple's token from %s, which was stored sealed",
  async (_, redirectUri) => {
    const subject = crypto.randomUUID();
    await signInWith('apple', { subject, redirectUri });
    const credential = await issuer.issueCredential('apple', { subject });
    const { body } = await call('POST', '/auth/apple', {
      body: { ...credential, authorizationCode: 'one that Apple refuses' },
    });
    expect(await dumpRows(server.db)).not.toContain('refresh-');
    expect((await call('DELETE', '/account', body)).status).toBe(204);
    expect(issuer.revokedSubjects.splice(0)).toEqual([subject]);
  },
);

test('a provider that is away gives 503, and does not stop a deletion', async () => {
  const own = await startTestServer();
  onTestFinished(own.close);
  const { body } = await signInWith('apple', {}, own);
  await own.issuer.close();
  expect(await signInWith('google', {}, own)).toMatchObject({
    status: 503,
    body: { code: 'provider_unavailable' },
  });
  expect((await own.call('DELETE', '/account', body)).status).toBe(204);
  expect(await dumpRows(own.db)).not.toContain(body.user.id);
});

test('a provider that is not set up is not offered and signs nobody in', async () => {
  const own = await startTestServer({
    providers: { google: issuer.providers.google },
  });
  onTestFinished(own.close);
  expect((await own.call('GET', '/auth/providers')).body).toEqual({
    apple: false,
    google: true,
  });
  expect((await signInWith('apple', {}, own)).status).toBe(404);
});
