import { afterAll, expect, test } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher.ts';
import { connectDatabase } from '../../server/src/database/connect.ts';
import { createSmtpMailer } from '../../server/src/mailer.ts';
import { atOnce, tally } from '../support/answers.ts';
import { apiClient, freshEmail } from '../support/apiClient.ts';
import { createTestDatabase } from '../support/database.ts';
import { newMeal } from '../support/meals.ts';
import { startTestServer } from '../support/server.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';

const database = await createTestDatabase();
const mail = await startMailCatcher();
const databaseLink = await startTcpProxy(database.url);
const mailLink = await startTcpProxy(mail.url);
const db = connectDatabase(databaseLink.url, {
  query_timeout: 3000,
  connectionTimeoutMillis: 3000,
});
const server = await startTestServer({
  db,
  mailer: createSmtpMailer(mailLink.url, 'no-reply@example.com'),
});
const { call, requestCode, signIn } = apiClient(server.url, mail);

afterAll(async () => {
  await server.close();
  await db.destroy();
  await Promise.all([
    databaseLink.close(),
    mailLink.close(),
    mail.close(),
    database.drop(),
  ]);
});

test.each(['cut', 'silence'])(
  'when we %s the database, calls give 503, cities are served, and it recovers',
  async fault => {
    const user = await signIn();
    databaseLink[fault]();
    const answers = await Promise.all([
      user.call('POST', '/meals', newMeal('ramen')),
      user.call('GET', '/saved'),
      requestCode(user.email),
      call('GET', '/health'),
    ]);
    expect(answers).toMatchObject(
      Array(4).fill({ status: 503, body: { code: 'database_unavailable' } }),
    );
    expect((await call('GET', '/cities')).status).toBe(200);

    databaseLink.restore();
    await expect
      .poll(() => call('GET', '/health'))
      .toMatchObject({ status: 200 });
    expect((await user.call('GET', '/saved')).status).toBe(200);
  },
);

test.each(['cut', 'silence'])(
  "when we %s the mail server, codes give 503 and use up none of the address's five",
  async fault => {
    const email = freshEmail();
    mailLink[fault]();
    const answers = await atOnce(5, () => requestCode(email));
    expect(tally(answers)).toEqual({ 503: 5 });
    expect(answers[0].body.code).toBe('mail_unavailable');

    mailLink.restore();
    expect((await signIn(email)).user.email).toBe(email);
  },
);
