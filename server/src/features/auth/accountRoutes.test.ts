import { describe, expect, test } from 'vitest';
import { atOnce } from '../../../../test/support/answers.ts';
import { dumpRows } from '../../../../test/support/database.ts';
import { newMeal } from '../../../../test/support/meals.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { serveThisFile } from '../../../../test/support/serveThisFile.ts';
import { DAY_MS } from '../../clock.ts';

const restaurants = Array.from({ length: 10 }, () => makeRestaurant());
const { call, clock, db, requestCode, signIn, verifyCode } =
  await serveThisFile({ restaurants });

const savedAt = '2027-01-05T03:00:00.000Z';
const ENDED = { status: 401, body: { code: 'session_ended' } };

const saveAndLog = (user, { id }) =>
  Promise.all([
    user.call('PUT', `/saved/${id}`, { savedAt }),
    user.call('POST', '/meals', newMeal(id)),
  ]);

const readAll = user =>
  Promise.all(
    ['/saved', '/meals', '/streak', '/badges'].map(
      async path => (await user.call('GET', path)).body,
    ),
  );

describe('a session', () => {
  test('is stored only as a hash', async () => {
    const { token } = await signIn();
    expect(await dumpRows(db)).not.toContain(token);
  });

  test('lasts while it is used, and ends after 90 idle days', async () => {
    const user = await signIn();
    for (const path of ['/saved', '/meals', '/saved']) {
      clock.advance(89 * DAY_MS);
      expect((await user.call('GET', path)).status).toBe(200);
    }
    clock.advance(90 * DAY_MS);
    expect(await user.call('GET', '/saved')).toMatchObject(ENDED);
    expect(await user.call('GET', '/meals')).toMatchObject(ENDED);
  });

  test("ends at sign-out, and leaves the other phone's", async () => {
    const phone = await signIn();
    const other = await signIn(phone.email);
    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect(await phone.call('GET', '/saved')).toMatchObject(ENDED);
    expect((await other.call('GET', '/saved')).status).toBe(200);
  });

  test('is needed by every route but the public ones, before any other fault', async () => {
    const ended = await signIn();
    await ended.call('DELETE', '/auth/session');
    const { paths } = (await call('GET', '/openapi.json')).body;
    const isPublic =
      /^\/(health|cities|reports|auth\/(otp|apple|google|providers))/;
    const guarded = Object.keys(paths).filter(path => !isPublic.test(path));
    expect(guarded).toContain('/account');
    for (const path of guarded) {
      for (const [method, { security }] of Object.entries(paths[path])) {
        expect(security).toEqual([{ session: [] }]);
        for (const token of [undefined, 'nonsense', ended.token]) {
          expect(
            await call(method.toUpperCase(), path, { token }),
          ).toMatchObject(ENDED);
        }
      }
    }
  });
});

test("no call reads or changes another user's data", async () => {
  const [owner, other] = [await signIn(), await signIn()];
  const nothing = await readAll(other);
  const [, { body: meal }] = await saveAndLog(owner, restaurants[0]);
  const before = await readAll(owner);

  expect(await readAll(other)).toEqual(nothing);
  const path = `/meals/${meal.id}`;
  expect((await other.call('PATCH', path, { note: 'mine' })).status).toBe(404);
  expect((await other.call('DELETE', path)).status).toBe(404);
  await other.call(
    'DELETE',
    `/saved/${restaurants[0].id}?at=2030-01-01T00:00:00Z`,
  );
  await other.call('DELETE', '/account');

  const third = await signIn();
  const sameId = newMeal(restaurants[1].id, { id: meal.id, pricePaidYen: 1 });
  expect((await third.call('POST', '/meals', sameId)).body).toMatchObject(
    sameId,
  );
  await third.call('PATCH', path, { note: 'mine' });
  await third.call('DELETE', path);

  expect(await readAll(owner)).toEqual(before);
});

describe('deleting the account', () => {
  test('leaves no row, session or open code, and the address starts afresh', async () => {
    const phone = await signIn();
    const other = await signIn(phone.email);
    const nothing = await readAll(phone);
    await saveAndLog(phone, restaurants[0]);
    const [, { body: meal }] = await saveAndLog(phone, restaurants[1]);
    await phone.call('DELETE', `/meals/${meal.id}`);
    await requestCode(phone.email);

    expect((await phone.call('DELETE', '/account')).status).toBe(204);

    expect(await dumpRows(db)).not.toMatch(
      new RegExp(`${phone.user.id}|${phone.email}`),
    );
    expect(await other.call('GET', '/saved')).toMatchObject(ENDED);
    expect((await verifyCode(phone.email)).status).toBe(422);
    const again = await signIn(phone.email);
    expect(again.user.id).not.toBe(phone.user.id);
    expect(await readAll(again)).toEqual(nothing);
  });

  test('while another phone writes fails no request and leaves nothing', async () => {
    for (let round = 0; round < 10; round += 1) {
      const phone = await signIn();
      const other = await signIn(phone.email);
      clock.advance(DAY_MS);
      const answers = await atOnce(10, index =>
        index === round
          ? phone.call('DELETE', '/account')
          : saveAndLog(other, restaurants[index]),
      );
      for (const { status } of answers.flat()) {
        expect(status).toBeOneOf([201, 204, 401, 422]);
      }
      expect(await dumpRows(db)).not.toContain(phone.user.id);
    }
  });
});
