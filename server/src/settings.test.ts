import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readProviders } from './features/auth/index.ts';
import { readSettings, settingsSchema } from './settings.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/cheap_eats',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Cheap Eats Map <no-reply@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

const read = given => readSettings(settingsSchema, { ...REQUIRED, ...given });

test('.env.example lists every setting, with its default', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(example).sort()).toEqual(
    Object.keys(settingsSchema.shape).sort(),
  );
  expect(read({ ...example, ...REQUIRED })).toEqual(read({}));
});

test('by default it listens on loopback, trusts no proxy and offers no provider', () => {
  expect(read({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: false,
  });
  expect(readProviders(read({}))).toEqual({});
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@host/name', "PostgreSQL's address"],
  ['SMTP_URL', 'user:hunter2@host', "a mail server's address"],
  ['MAIL_FROM', '', 'set to a sender'],
  ['AUTH_SECRET', undefined, 'set to at least 32 random characters'],
  ['AUTH_SECRET', 'hunter2', 'at least 32 random characters'],
  ['PORT', 'http', 'a whole number from 0 to 65535'],
  ['PORT', '70000', 'a whole number from 0 to 65535'],
  ['TRUST_PROXY', '0.0.0.0/0', "your proxies' addresses"],
  ['TRUST_PROXY', 'nginx', "your proxies' addresses"],
])('%s=%s is refused by name, without its value', (name, value, fix) => {
  const attempt = () => read({ [name]: value });
  expect(attempt).toThrow(`${name} must be ${fix}`);
  expect(attempt).not.toThrow('hunter2');
});

test.each([
  ['false', false],
  ['true', ['loopback', 'uniquelocal']],
  ['127.0.0.1, 10.0.0.0/8', ['127.0.0.1', '10.0.0.0/8']],
])('TRUST_PROXY=%s', (TRUST_PROXY, trusted) => {
  expect(read({ TRUST_PROXY }).TRUST_PROXY).toEqual(trusted);
});

test('a command that picks some settings needs no others', () => {
  const { DATABASE_URL } = REQUIRED;
  const picked = settingsSchema.pick({ DATABASE_URL: true });
  expect(readSettings(picked, { DATABASE_URL })).toEqual({ DATABASE_URL });
});

test("client ids set a provider up, and Apple's key must be whole and readable", () => {
  const providers = given => readProviders(read(given));
  expect(providers({ GOOGLE_CLIENT_IDS: 'web, ios' }).google.clientIds).toEqual(
    ['web', 'ios'],
  );
  const ids = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };
  expect(() => providers(ids)).toThrow('Set all of');
  expect(() =>
    providers({ ...ids, APPLE_PRIVATE_KEY_PATH: 'package.json' }),
  ).toThrow('must be the .p8 file');
});
