import { describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../../../test/support/answers.ts';
import { freshEmail } from '../../../../../test/support/apiClient.ts';
import { dumpRows } from '../../../../../test/support/database.ts';
import { serveThisFile } from '../../../../../test/support/serveThisFile.ts';
import { DAY_MS, MINUTE_MS } from '../../../clock.ts';

const { call, clock, db, mail, requestCode, signIn, verifyCode } =
  await serveThisFile();

async function newCode(email) {
  expect((await requestCode(email)).status).toBe(204);
  return mail.lastCodeFor(email);
}

function guessWrong(email, times) {
  const sent = mail.inbox.map(({ code }) => code);
  const wrong = ['000000', '000001'].find(code => !sent.includes(code));
  return atOnce(times, () => verifyCode(email, wrong));
}

describe('the mail', () => {
  test.each([
    [undefined, 'within 10 minutes'],
    ['ja', '10分以内'],
  ])('in language %s carries a code that signs in', async (language, words) => {
    const email = freshEmail();
    await call('POST', '/auth/otp/request', { body: { email, language } });
    const { to, subject, text, code } = mail.inbox.at(-1);
    expect(to).toBe(email);
    expect(subject).toContain(code);
    expect(text).toContain(words);
    expect((await verifyCode(email, code)).body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: { id: expect.any(String), email },
    });
  });

  test('and the answer are the same whether or not the account exists', async () => {
    const seen = async email => {
      const { status, body } = await requestCode(email);
      const { text, code } = mail.inbox.at(-1);
      return { status, body, text: text.replace(code, '') };
    };
    expect(await seen((await signIn()).email)).toEqual(
      await seen(freshEmail()),
    );
  });

  test('is not sent to text that hides a second address', async () => {
    const before = mail.inbox.length;
    const { status, body } = await requestCode(
      'a@example.com\nBcc: b@example.com',
    );
    expect([status, body.fields]).toEqual([422, { email: 'email_invalid' }]);
    expect(mail.inbox).toHaveLength(before);
  });
});

describe('a code', () => {
  test('may be pasted with spaces and in full width', async () => {
    const email = freshEmail();
    const wide = (await newCode(email)).replace(
      /\d/g,
      digit => '０１２３４５６７８９'[digit],
    );
    const pasted = ` ${wide.slice(0, 3)} ${wide.slice(3)} `;
    expect((await verifyCode(email, pasted)).status).toBe(200);
  });

  test('lasts ten minutes', async () => {
    const [prompt, late] = [freshEmail(), freshEmail()];
    await Promise.all([newCode(prompt), newCode(late)]);
    clock.advance(10 * MINUTE_MS - 1);
    expect((await verifyCode(prompt)).status).toBe(200);
    clock.advance(1);
    expect((await verifyCode(late)).body.fields).toEqual({
      code: 'code_expired',
    });
  });

  test('works once, even in a race', async () => {
    const email = freshEmail();
    await newCode(email);
    expect(tally(await atOnce(12, () => verifyCode(email)))).toEqual({
      200: 1,
      422: 11,
    });
  });

  test('works for no other address', async () => {
    const [mine, theirs] = [freshEmail(), freshEmail()];
    await newCode(theirs);
    const { body } = await verifyCode(theirs, await newCode(mine));
    expect(body.fields).toEqual({ code: 'code_wrong' });
  });

  test('outlives a resend, and using it ends the resent one', async () => {
    const email = freshEmail();
    const [first, second] = [await newCode(email), await newCode(email)];
    expect((await verifyCode(email, first)).status).toBe(200);
    expect((await verifyCode(email, second)).status).toBe(422);
  });

  test('outlives four wrong tries', async () => {
    const email = freshEmail();
    await newCode(email);
    await guessWrong(email, 4);
    expect((await verifyCode(email)).status).toBe(200);
  });

  test('ends at the fifth wrong try, which no resend puts off', async () => {
    const email = freshEmail();
    await newCode(email);
    await guessWrong(email, 4);
    clock.advance(9 * MINUTE_MS);
    await newCode(email);
    clock.advance(2 * MINUTE_MS);
    await guessWrong(email, 1);
    expect((await verifyCode(email)).body.fields).toEqual({
      code: 'code_expired',
    });
    await newCode(email);
    expect((await verifyCode(email)).status).toBe(200);
  });

  test('is stored nowhere, nor is the address or the IP address', async () => {
    const email = freshEmail();
    const code = await newCode(email);
    const rows = await dumpRows(db);
    expect(rows).toContain('sign_in_codes');
    expect(rows).not.toMatch(
      new RegExp(`\\b${code}\\b|${email}|127\\.0\\.0\\.1`),
    );
  });
});

test('letter case and outer spaces make no second account', async () => {
  const { email, user } = await signIn();
  const typed = ` ${email.toUpperCase()} `;
  await requestCode(typed);
  const { body } = await verifyCode(typed, mail.lastCodeFor(email));
  expect(body.user).toEqual(user);
});

describe('limits', () => {
  test('an address gets five codes an hour', async () => {
    const email = freshEmail();
    expect(tally(await atOnce(12, () => requestCode(email)))).toEqual({
      204: 5,
      429: 7,
    });
    clock.advance(59 * MINUTE_MS);
    const { headers, body } = await requestCode(email);
    expect([body.code, headers.get('retry-after')]).toEqual([
      'too_many_requests',
      '60',
    ]);
    clock.advance(MINUTE_MS);
    expect((await requestCode(email)).status).toBe(204);
  });

  test('an address gets twenty wrong tries a day, whatever happens between', async () => {
    const email = freshEmail();
    await guessWrong(email, 10);
    await signIn(email);
    await newCode(email);
    expect(tally(await guessWrong(email, 15))).toEqual({ 422: 10, 429: 5 });
    await newCode(email);
    expect((await verifyCode(email)).status).toBe(429);
    clock.advance(DAY_MS);
    await newCode(email);
    expect((await verifyCode(email)).status).toBe(200);
  });

  test("a hostel's Wi-Fi gets 100 codes an hour, whatever its headers claim", async () => {
    const answers = await atOnce(103, guest =>
      call('POST', '/auth/otp/request', {
        body: { email: freshEmail() },
        headers: { 'x-forwarded-for': `192.0.2.${guest}` },
      }),
    );
    expect(tally(answers)).toEqual({ 204: 100, 429: 3 });
  });
});
