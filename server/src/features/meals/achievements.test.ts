import { beforeEach, describe, expect, test } from 'vitest';
import { atOnce } from '../../../../test/support/answers.ts';
import { newMeal } from '../../../../test/support/meals.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { serveThisFile } from '../../../../test/support/serveThisFile.ts';

const CITY_IDS = ['tokyo', 'osaka', 'kyoto', 'fukuoka', 'sapporo'];
const restaurants = CITY_IDS.map(id => makeRestaurant({ id, cityId: id }));
const { clock, signIn } = await serveThisFile({
  restaurants: [...restaurants, makeRestaurant({ id: 'tokyo-too' })],
});

let user;
beforeEach(async () => {
  user = await signIn();
});

async function logOn(day, fields) {
  const eatenOn = `2027-01-${String(day).padStart(2, '0')}`;
  const meal = newMeal('tokyo', { eatenOn, ...fields });
  return (await user.call('POST', '/meals', meal)).body;
}

const streak = async () => (await user.call('GET', '/streak')).body;
const badges = async () => (await user.call('GET', '/badges')).body;
const badge = async code => (await badges()).find(one => one.code === code);

const EARNED = { earnedAt: '2027-01-20T03:00:00.000Z' };

describe('the streak', () => {
  test('rises with the first log of a day and not with the second', async () => {
    await logOn(19);
    await logOn(20);
    expect(await streak()).toEqual({
      current: 2,
      longest: 2,
      lastDate: '2027-01-20',
    });
    await logOn(20);
    expect((await streak()).current).toBe(2);
  });

  test('follows a filled gap and a deleted day', async () => {
    clock.set('2027-01-05T12:00:00+09:00');
    const [, , third] = await Promise.all([1, 2, 3, 5].map(day => logOn(day)));
    await logOn(4);
    expect((await streak()).current).toBe(5);
    await user.call('DELETE', `/meals/${third.id}`);
    expect(await streak()).toMatchObject({ current: 2, longest: 2 });
  });

  test('lives through the next day in Japan, and no longer', async () => {
    await logOn(5);
    clock.set('2027-01-06T23:59:59+09:00');
    expect((await streak()).current).toBe(1);
    clock.advance(1000);
    expect(await streak()).toEqual({
      current: 0,
      longest: 1,
      lastDate: '2027-01-05',
    });
  });
});

describe('badges', () => {
  test('all four start locked', async () => {
    const codes = ['first_meal', 'streak_7', 'under_500', 'five_cities'];
    expect(await badges()).toMatchObject(
      codes.map(code => ({ code, earnedAt: null, progress: 0 })),
    );
  });

  test('first_meal is never taken back, and keeps its first date', async () => {
    await user.call('DELETE', `/meals/${(await logOn(1)).id}`);
    expect(await badge('first_meal')).toMatchObject({ ...EARNED, progress: 1 });
    clock.advance(1000);
    await logOn(2);
    expect(await badge('first_meal')).toMatchObject(EARNED);
  });

  test('streak_7 needs seven days in a row', async () => {
    await Promise.all([1, 2, 3, 4, 5, 6, 8].map(day => logOn(day)));
    expect(await badge('streak_7')).toMatchObject({
      earnedAt: null,
      progress: 6,
    });
    await logOn(7);
    expect(await badge('streak_7')).toMatchObject(EARNED);
  });

  test("under_500 counts the price paid, not the menu's, and an edit can earn it", async () => {
    await atOnce(9, day => logOn(day + 1, { pricePaidYen: 500 }));
    const { id } = await logOn(10, { pricePaidYen: 501 });
    expect(await badge('under_500')).toMatchObject({
      earnedAt: null,
      progress: 9,
      goal: 10,
    });
    await user.call('PATCH', `/meals/${id}`, { pricePaidYen: 500 });
    expect(await badge('under_500')).toMatchObject(EARNED);
  });

  test("five_cities counts the restaurants' cities", async () => {
    const ids = [...CITY_IDS.slice(0, 4), 'tokyo-too'];
    await Promise.all(ids.map(restaurantId => logOn(1, { restaurantId })));
    expect(await badge('five_cities')).toMatchObject({
      earnedAt: null,
      progress: 4,
    });
    await logOn(2, { restaurantId: 'sapporo' });
    expect(await badge('five_cities')).toMatchObject(EARNED);
  });
});
