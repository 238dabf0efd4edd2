import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { freshEmail } from '../../../test/support/apiClient.ts';
import { serveThisFile } from '../../../test/support/serveThisFile.ts';

const lines = [];
const { call, db, issuer, mail, requestCode, signIn, verifyCode } =
  await serveThisFile({
    trustProxy: ['loopback'],
    log: { level: 'info', stream: { write: line => lines.push(line) } },
  });

test('the log holds no code, token, address, IP address or place, even from a failure', async () => {
  lines.length = 0;
  const user = await signIn();
  const credential = await issuer.issueCredential('google', {
    email: user.email,
  });
  await call('POST', '/auth/google', { body: credential });
  await call('GET', '/cities/fukuoka/pack', {
    headers: { 'x-forwarded-for': '192.0.2.7' },
  });
  await call('GET', `/${user.email}?token=${user.token}`);
  await call('GET', `/%zz/${user.email}`);

  // PostgreSQL's error then quotes the whole row, address included.
  await sql`alter table users add check (email is null) not valid`.execute(db);
  const unlucky = freshEmail();
  await requestCode(unlucky);
  const { status, body } = await verifyCode(unlucky);
  expect([status, body]).toEqual([
    500,
    { code: 'internal_error', message: 'The server failed.' },
  ]);

  const log = lines.join('');
  for (const secret of [
    user.token,
    credential.identityToken,
    '@example',
    '192.0.2.7',
    '127.0.0.1',
    'fukuoka',
  ]) {
    expect(log).not.toContain(secret);
  }
  for (const { code } of mail.inbox) {
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  }
  const entries = lines.map(line => JSON.parse(line));
  expect(entries.find(entry => entry.err).err).toMatchObject({
    type: 'DatabaseError',
    message: '23514',
    stack: expect.stringContaining('preparingPool.ts'),
  });
  expect(entries[0]).toMatchObject({
    req: { method: 'POST', route: '/auth/otp/request' },
    res: { statusCode: 204 },
  });
});
