import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { lunch, pass, twoSignedInPhones } from '../../../test/app/syncedPhones';
import { deleteMeal, discardMealChange, editMeal } from './mealActions';
import { selectBadges, selectMeal, selectStreak } from './mealSelectors';

const january = day => ({ eatenOn: `2027-01-0${day}` });
const shown = (phone, id) => phone.select(state => selectMeal(state, id));
const badge = (phone, code) =>
  phone.select(selectBadges).find(one => one.code === code);

async function setTime(timestamp) {
  jest.setSystemTime(Date.parse(timestamp));
  await pass(MINUTE);
}

/** B fills today while A is offline and cannot know. */
async function withFullDayElsewhere() {
  const world = await twoSignedInPhones();
  await world.a.goOffline();
  for (let count = 0; count < 5; count++) {
    await world.b.log();
  }
  return world;
}

describe('a lost reply', () => {
  test('gives one save and one meal', async () => {
    const { a, onServer } = await twoSignedInPhones();
    a.line.lostReplies = ['save', 'addMeal'];
    await a.save('ramen');
    a.line.lostReplies = ['addMeal'];
    await a.log();
    await pass(MINUTE);
    expect(a.meals()).toMatchObject([{ pending: 'waiting' }]);

    a.line.lostReplies = [];
    await a.refresh();
    expect(onServer.saved()).toEqual(['ramen']);
    expect(onServer.meals()).toHaveLength(1);
    expect(a.meals()).toEqual(onServer.meals());
  });

  test('does not bring back a meal deleted elsewhere meanwhile', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    a.line.lostReplies = ['addMeal'];
    const id = await a.log();
    await b.refresh();
    await b.act(deleteMeal(id));
    a.line.lostReplies = [];
    await a.refresh();

    expect([a.meals(), onServer.meals()]).toEqual([[], []]);
  });

  test('does not swallow an edit made before the retry', async () => {
    const { a, onServer } = await twoSignedInPhones();
    a.line.lostReplies = ['addMeal'];
    const id = await a.log();
    await a.act(editMeal(id, { ...lunch, pricePaidYen: 500 }));
    a.line.lostReplies = [];
    await a.refresh();

    expect(onServer.meals()).toMatchObject([{ pricePaidYen: 500 }]);
  });

  test('does not let a repeated edit undo a later one', async () => {
    const { a, b } = await twoSignedInPhones();
    const id = await a.log();
    a.line.lostReplies = ['editMeal'];
    await a.act(editMeal(id, { ...lunch, pricePaidYen: 500 }));
    await b.refresh();
    await b.act(editMeal(id, { ...lunch, pricePaidYen: 600 }));
    a.line.lostReplies = [];
    await a.refresh();

    expect(a.meals()).toMatchObject([{ pricePaidYen: 600 }]);
  });
});

describe('offline edits', () => {
  test('of different fields on two phones are both kept', async () => {
    const { a, b } = await twoSignedInPhones();
    const id = await a.log();
    await b.refresh();
    await b.goOffline();
    await b.act(editMeal(id, { ...lunch, note: 'Free rice' }));
    await a.act(editMeal(id, { ...lunch, pricePaidYen: 500 }));
    await b.goOnline();

    expect(b.meals()).toMatchObject([{ note: 'Free rice', pricePaidYen: 500 }]);
  });

  test('of a meal deleted elsewhere are dropped (404)', async () => {
    const { a, b } = await twoSignedInPhones();
    const id = await a.log();
    await b.refresh();
    await b.goOffline();
    await b.act(editMeal(id, { ...lunch, note: 'Free rice' }));
    await a.act(deleteMeal(id));
    await b.goOnline();

    expect(b.meals()).toEqual([]);
    expect(b.status()).toMatchObject({ waiting: 0, refused: 0 });
  });

  test('keep the date of a meal logged at 23:55 and sent at 00:10', async () => {
    const { a, onServer } = await twoSignedInPhones();
    await a.goOffline();
    await setTime('2027-01-07T23:54:00+09:00');
    await a.log(january(7));
    await pass(15 * MINUTE);
    await a.goOnline();

    expect(onServer.meals()).toMatchObject([january(7)]);
  });
});

describe('a sixth meal in a day (422)', () => {
  test('stays visible with its reason, blocks nothing and is not sent again', async () => {
    const { a, onServer } = await withFullDayElsewhere();
    const sixth = await a.log();
    await a.log(january(6));
    await a.save('ramen');
    await a.goOnline();
    await a.restart();

    expect(shown(a, sixth)).toMatchObject({
      pending: 'refused',
      refusal: 'day_full',
    });
    expect(onServer.meals()).toHaveLength(6);
    expect(onServer.saved()).toEqual(['ramen']);
    expect(a.line.calls.filter(call => call === 'addMeal')).toHaveLength(2);

    await a.act(discardMealChange(sixth));
    expect(a.meals()).toEqual(onServer.meals());
  });

  test.each(['before', 'after'])(
    'goes through if moved to another day %s the refusal',
    async when => {
      const { a, onServer } = await withFullDayElsewhere();
      const id = await a.log({ note: 'Sixth' });
      if (when === 'after') {
        await a.goOnline();
      }
      await a.act(editMeal(id, { ...lunch, ...january(6), note: 'Sixth' }));
      await a.goOnline();

      expect(onServer.meals().at(-1)).toMatchObject({
        id,
        ...january(6),
        note: 'Sixth',
      });
      expect(a.meals()).toEqual(onServer.meals());
    },
  );

  test('by an edit is refused too, counts for nothing, and can be taken back', async () => {
    const { a } = await withFullDayElsewhere();
    const id = await a.log(january(6));
    await a.act(editMeal(id, lunch));
    await a.goOnline();
    expect(shown(a, id)).toMatchObject({ ...january(7), refusal: 'day_full' });
    expect(a.select(selectStreak).current).toBe(2);

    await a.act(discardMealChange(id));
    expect(shown(a, id)).toMatchObject(january(6));
  });

  test('is forgotten once the edited meal is deleted elsewhere', async () => {
    const { a, b } = await withFullDayElsewhere();
    const id = await a.log(january(6));
    await a.act(editMeal(id, lunch));
    await a.goOnline();
    await b.refresh();
    await b.act(deleteMeal(id));
    await a.refresh();

    expect(a.status().refused).toBe(0);
  });
});

describe('streak and badges', () => {
  test('the streak follows the distinct dates, offline too', async () => {
    const { a } = await twoSignedInPhones();
    await a.goOffline();
    await setTime('2027-01-05T20:00:00+09:00');
    const third = await a.log(january(3));
    for (const day of [1, 2, 5, 5, 4]) {
      await a.log(january(day));
    }
    expect(a.select(selectStreak).current).toBe(5);
    expect(a.meals()).toMatchObject([5, 5, 4, 3, 2, 1].map(january));

    await a.act(deleteMeal(third));
    expect(a.select(selectStreak).current).toBe(2);
    await setTime('2027-01-06T23:00:00+09:00');
    expect(a.select(selectStreak).current).toBe(2);
    await setTime('2027-01-07T00:00:00+09:00');
    expect(a.select(selectStreak).current).toBe(0);
  });

  test('a badge comes from the server, and is never taken back', async () => {
    const { a } = await twoSignedInPhones();
    await a.goOffline();
    const id = await a.log();
    expect(badge(a, 'first_meal')).toMatchObject({
      progress: 1,
      earnedAt: null,
    });

    await a.goOnline();
    await a.act(deleteMeal(id));
    await a.goOffline();
    await a.restart();
    expect(badge(a, 'first_meal').earnedAt).toMatch(/^2027-01-07/);
  });

  test('progress goes by the price paid and the restaurant’s city', async () => {
    const { a } = await twoSignedInPhones();
    await a.log({ pricePaidYen: 501 }, 'ramen');
    await a.log({ pricePaidYen: 500 }, 'curry');
    await a.log({ pricePaidYen: 900 }, 'udon');

    expect(badge(a, 'under_500').progress).toBe(1);
    expect(badge(a, 'five_cities').progress).toBe(2);
  });
});
