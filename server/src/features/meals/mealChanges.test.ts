import { beforeEach, describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../../test/support/answers.ts';
import { newMeal } from '../../../../test/support/meals.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { serveThisFile } from '../../../../test/support/serveThisFile.ts';

const place = makeRestaurant({ sample: true });
const { clock, signIn } = await serveThisFile({ restaurants: [place] });

let user;
beforeEach(async () => {
  user = await signIn();
});

const log = fields => user.call('POST', '/meals', newMeal(place.id, fields));
const logged = async fields => (await log(fields)).body;
const edit = ({ id }, fields) => user.call('PATCH', `/meals/${id}`, fields);
const remove = ({ id }) => user.call('DELETE', `/meals/${id}`);
const meals = async () => (await user.call('GET', '/meals')).body;

test("a log comes back with its place's names and its note as typed", async () => {
  const note = `'); drop table users; -- ${'🍜'.repeat(175)}`;
  const meal = newMeal(place.id, { note });
  const { status, body } = await log(meal);
  expect(status).toBe(201);
  expect(body).toEqual({
    ...meal,
    userId: user.user.id,
    createdAt: '2027-01-20T03:00:00.000Z',
    cityId: place.cityId,
    nameJa: place.nameJa,
    nameEn: place.nameEn,
    sample: true,
  });
  expect(await meals()).toEqual([body]);
});

test('logs come by day, then by when they were made, newest first', async () => {
  const first = await logged({ eatenOn: '2027-01-19', note: undefined });
  clock.advance(1);
  const backdated = await logged({ eatenOn: '2027-01-02' });
  const second = await logged({ eatenOn: '2027-01-19' });
  expect(await meals()).toEqual([second, first, backdated]);
});

test.each([
  ['pricePaidYen', 0, 'price_invalid'],
  ['pricePaidYen', 100_000, 'price_invalid'],
  ['pricePaidYen', 7.5, 'price_invalid'],
  ['eatenOn', '2027-01-21', 'date_future'],
  ['eatenOn', '2026-02-30', 'date_invalid'],
  ['note', '🍜'.repeat(201), 'note_too_long'],
  ['note', 'a\0b', 'text_invalid'],
  ['note', '\ud83c', 'text_invalid'],
])(
  'a bad %s is refused in a log and in an edit (%#)',
  async (field, value, fault) => {
    const meal = await logged();
    const refusal = {
      status: 422,
      body: { code: 'invalid_input', fields: { [field]: fault } },
    };
    expect(await log({ [field]: value })).toMatchObject(refusal);
    expect(await edit(meal, { [field]: value })).toMatchObject(refusal);
    expect(await meals()).toEqual([meal]);
  },
);

test('a log of a place that never existed is refused', async () => {
  const { fields } = await logged({ restaurantId: 'nowhere' });
  expect(fields).toEqual({ restaurantId: 'restaurant_unknown' });
});

test('a meal logged at 23:55 and sent at 00:10 keeps its date', async () => {
  clock.set('2027-01-21T00:10:00+09:00');
  expect((await logged({ eatenOn: '2027-01-20' })).eatenOn).toBe('2027-01-20');
  expect((await logged({ eatenOn: '2027-01-21' })).eatenOn).toBe('2027-01-21');
});

describe('five a day', () => {
  test('twenty simultaneous logs give exactly five', async () => {
    expect(tally(await atOnce(20, () => log()))).toEqual({ 201: 5, 422: 15 });
    expect(await meals()).toHaveLength(5);
    expect((await logged()).fields).toEqual({ eatenOn: 'day_full' });
    expect((await log({ eatenOn: '2027-01-06' })).status).toBe(201);
  });

  test('racing edits move no more than five logs to one day', async () => {
    const logs = await atOnce(9, day =>
      logged({ eatenOn: `2027-01-0${day + 1}` }),
    );
    const moves = logs.map(meal => edit(meal, { eatenOn: '2027-01-15' }));
    expect(tally(await Promise.all(moves))).toEqual({ 200: 5, 422: 4 });
  });

  test('a full day still takes repeats and edits, and a deletion makes room', async () => {
    const [meal] = await atOnce(5, () => logged());
    expect((await log(meal)).status).toBe(200);
    expect((await edit(meal, { ...meal, note: 'again' })).status).toBe(200);
    await remove(meal);
    expect((await log()).status).toBe(201);
  });
});

describe('when a reply is lost and the request repeated', () => {
  test('there is one meal, and an edit made meanwhile stands', async () => {
    const meal = newMeal(place.id);
    expect(tally(await atOnce(8, () => log(meal)))).toEqual({ 201: 1, 200: 7 });
    await edit(meal, { pricePaidYen: 500 });
    await log({ ...meal, id: meal.id.toUpperCase() });
    expect(await meals()).toMatchObject([{ ...meal, pricePaidYen: 500 }]);
  });

  test('a meal deleted meanwhile stays deleted', async () => {
    const meal = await logged();
    expect(tally(await atOnce(3, () => remove(meal)))).toEqual({ 204: 3 });
    expect(await log(meal)).toMatchObject({
      status: 410,
      body: { code: 'meal_deleted' },
    });
    expect((await edit(meal, { note: 'back' })).status).toBe(404);
    expect(await meals()).toEqual([]);
  });

  test('a deletion that overtakes its log still holds', async () => {
    const meal = newMeal(place.id);
    expect((await remove(meal)).status).toBe(404);
    expect((await log(meal)).status).toBe(410);
  });

  test('an edit does not undo a later one', async () => {
    const meal = await logged();
    const first = { editId: crypto.randomUUID().toUpperCase(), note: 'first' };
    await edit(meal, first);
    await edit(meal, { editId: crypto.randomUUID(), note: 'second' });
    expect((await edit(meal, first)).body).toEqual({ ...meal, note: 'second' });
  });
});
