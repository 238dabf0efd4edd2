import { randomUUID } from 'node:crypto';
import { summarizePlace } from '@cheap-eats/domain';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { freshEmail } from '../support/apiClient.ts';
import { backends, delisted, NOW, ramen } from './backends.ts';

const at = seconds => new Date(Date.parse(NOW) + seconds * 1000).toISOString();

const newMeal = (fields = {}) => ({
  id: randomUUID(),
  restaurantId: ramen.id,
  eatenOn: '2027-01-07',
  pricePaidYen: 780,
  note: '',
  ...fields,
});

const expectRefusal = (request, status, fields = {}) =>
  expect(request).rejects.toMatchObject({ status, fields });

describe.each(backends)('the account API through $name', ({ start }) => {
  let backend, api, me;

  async function signIn(email = freshEmail()) {
    await api.requestCode(email, 'en');
    const code = backend.codeFor(email.trim().toLowerCase());
    const { token, user } = await api.verifyCode(email, code);
    return { user, code, ...api.withToken(token) };
  }

  beforeAll(async () => {
    backend = await start();
    api = backend.api;
  });
  beforeEach(async () => {
    me = await signIn();
  });
  afterAll(() => backend.close());

  test('letter case and outer spaces make no second account', async () => {
    const again = await signIn(` ${me.user.email.toUpperCase()} `);
    expect(again.user).toEqual(me.user);
  });

  test('a bad address, a used code and a wrong code are faults of a field', async () => {
    const { email } = me.user;
    await expectRefusal(api.requestCode('aiko', 'en'), 422, {
      email: 'email_invalid',
    });
    await expectRefusal(api.verifyCode(email, me.code), 422, {
      code: 'code_expired',
    });
    await api.requestCode(email, 'ja');
    const wrong = backend.codeFor(email) === '999999' ? '999998' : '999999';
    await expectRefusal(api.verifyCode(email, wrong), 422, {
      code: 'code_wrong',
    });
  });

  test.each([
    ['google', 'gmail.com'],
    ['apple', 'icloud.com'],
  ])(
    '%s opens the account of an address that it vouches for',
    async (provider, host) => {
      const { user } = await signIn(freshEmail(host));
      const credential = await backend.credentialFor(provider, user.email);
      expect(await api.listProviders()).toMatchObject({ [provider]: true });
      expect(await api.signInWith(provider, credential)).toMatchObject({
        user,
      });
      await expectRefusal(
        api.signInWith(provider, { ...credential, identityToken: 'a.b.c' }),
        401,
      );
    },
  );

  test('a save comes back once, with what a row needs and the server’s time', async () => {
    await me.save(ramen.id, at(1));
    await me.save(ramen.id, at(1));
    expect(await me.readSaved()).toEqual({
      saves: [
        {
          ...summarizePlace(ramen),
          restaurantId: ramen.id,
          savedAt: at(1),
          datasetVersion: 1,
        },
      ],
      removals: [],
      serverTime: NOW,
    });
  });

  test('the later of a save and a removal wins, in whichever order they arrive', async () => {
    await me.unsave(ramen.id, at(2));
    await me.save(ramen.id, at(1));
    await me.save(ramen.id, at(2));
    expect(await me.readSaved()).toMatchObject({
      saves: [],
      removals: [{ restaurantId: ramen.id, removedAt: at(2) }],
    });

    await me.save(ramen.id, at(86_400));
    await me.unsave(ramen.id, at(3));
    expect(await me.readSaved()).toMatchObject({
      saves: [{ savedAt: at(86_400) }],
      removals: [],
    });
  });

  test('a delisted restaurant still takes saves and meals, and an unknown one none', async () => {
    const names = { nameEn: 'Closed Down' };
    await me.save(delisted.id, NOW);
    expect((await me.readSaved()).saves).toMatchObject([names]);
    expect(
      await me.addMeal(newMeal({ restaurantId: delisted.id })),
    ).toMatchObject(names);

    await expectRefusal(me.save('a/b?c', NOW), 404);
    await expectRefusal(me.addMeal(newMeal({ restaurantId: 'none' })), 422, {
      restaurantId: 'restaurant_unknown',
    });
  });

  test('meals are listed newest first, and a repeat adds and changes nothing', async () => {
    const meal = newMeal();
    const log = await me.addMeal(meal);
    const older = await me.addMeal(newMeal({ eatenOn: '2027-01-02' }));
    const { cityId, nameJa, nameEn, sample } = ramen;
    expect(log).toEqual({
      ...meal,
      cityId,
      nameJa,
      nameEn,
      sample,
      userId: me.user.id,
      createdAt: NOW,
    });
    expect(await me.addMeal({ ...meal, note: 'Again' })).toEqual(log);
    expect(await me.listMeals()).toEqual([log, older]);
  });

  test.each([
    ['pricePaidYen', 0, 'price_invalid'],
    ['eatenOn', '2027-01-08', 'date_future'],
    ['note', '🍜'.repeat(201), 'note_too_long'],
  ])('a bad %s is refused by name', async (field, value, fault) => {
    await expectRefusal(me.addMeal(newMeal({ [field]: value })), 422, {
      [field]: fault,
    });
  });

  test('a full day takes no new or moved meal, but does take a repeat and an edit', async () => {
    const five = Array.from({ length: 5 }, () => newMeal());
    await Promise.all(five.map(me.addMeal));
    const other = await me.addMeal(newMeal({ eatenOn: '2027-01-06' }));
    const full = { eatenOn: 'day_full' };
    await expectRefusal(me.addMeal(newMeal()), 422, full);
    await expectRefusal(
      me.editMeal(other.id, { eatenOn: '2027-01-07' }),
      422,
      full,
    );
    await me.addMeal(five[0]);
    await me.editMeal(five[0].id, { note: 'Good' });
    expect(await me.listMeals()).toHaveLength(6);
  });

  test('an edit touches only its fields, and its repeat undoes no later edit', async () => {
    const { id } = await me.addMeal(newMeal({ note: 'Good' }));
    const edits = [100, 200, 300].map(pricePaidYen => ({
      pricePaidYen,
      editId: randomUUID(),
    }));
    for (const edit of [...edits, edits[0], edits[1]]) {
      await me.editMeal(id, edit);
    }
    expect(await me.listMeals()).toMatchObject([
      { note: 'Good', pricePaidYen: 300 },
    ]);
  });

  test('a deleted meal never returns, even if its deletion arrives first', async () => {
    const [logged, late] = [newMeal(), newMeal()];
    await me.addMeal(logged);
    await me.deleteMeal(logged.id);
    await me.deleteMeal(logged.id);
    await expectRefusal(me.deleteMeal(late.id), 404);
    await expectRefusal(me.addMeal(logged), 410);
    await expectRefusal(me.addMeal(late), 410);
    await expectRefusal(me.editMeal(logged.id, { note: 'Good' }), 404);
  });

  test('a badge outlasts the meal that earned it', async () => {
    const { id } = await me.addMeal(newMeal());
    await me.deleteMeal(id);
    expect(await me.listBadges()).toMatchObject([
      { code: 'first_meal', earnedAt: NOW },
      { code: 'streak_7', earnedAt: null },
      { code: 'under_500', earnedAt: null },
      { code: 'five_cities', earnedAt: null },
    ]);
  });

  test('signing out ends that session alone', async () => {
    const otherPhone = await signIn(me.user.email);
    await me.signOut();
    await expectRefusal(me.listMeals(), 401);
    expect(await otherPhone.listMeals()).toEqual([]);
  });

  test('after deletion, the address opens a new and empty account', async () => {
    const otherPhone = await signIn(me.user.email);
    await me.save(ramen.id, NOW);
    await me.addMeal(newMeal());
    await me.deleteAccount();
    await expectRefusal(otherPhone.readSaved(), 401);

    const anew = await signIn(me.user.email);
    expect(anew.user.id).not.toBe(me.user.id);
    expect((await anew.readSaved()).saves).toEqual([]);
    expect(await anew.listMeals()).toEqual([]);
  });
});
