import {
  places,
  twoPhones,
  twoSignedInPhones,
} from '../../../test/app/syncedPhones';
import { savePlace } from './saves';

function watchWrites(phone) {
  const set = jest.spyOn(phone.services.keyValueStore, 'set');
  return () => set.mock.calls.map(([key]) => key);
}

test('a tap writes only the outbox, and a pull with no news writes nothing', async () => {
  const { a } = await twoSignedInPhones();
  await a.save('ramen');
  await a.log();
  const written = watchWrites(a);
  await a.refresh();
  expect(written()).toEqual([]);

  await a.goOffline();
  await a.save('curry');
  await a.log();
  expect(written()).toEqual(['outbox', 'outbox']);
});

test('an accepted change is in the stored copy before it leaves the stored outbox', async () => {
  const { a } = await twoSignedInPhones();
  await a.log();
  const written = watchWrites(a);
  await a.log();

  expect(written()).toEqual(['outbox', 'mealCopy', 'outbox']);
});

test('merging 500 saves does not rewrite storage for each one', async () => {
  const { a, server, onServer } = twoPhones();
  const many = Array.from({ length: 500 }, (_, index) => ({
    ...places.ramen,
    id: `many-${index}`,
  }));
  server.addPlaces(many);
  await a.act(dispatch => many.forEach(place => dispatch(savePlace(place, 1))));
  const written = watchWrites(a);
  await a.signIn();

  expect(onServer.saved()).toHaveLength(500);
  expect(written().length).toBeLessThan(30);
});

test.each(['savedCopy', 'mealCopy', 'badgeCopy'])(
  'a damaged %s costs no waiting change, and is fetched again',
  async key => {
    const { a } = await twoSignedInPhones();
    await a.save('ramen');
    await a.log();
    await a.goOffline();
    await a.save('curry');
    await a.log();
    a.services.keyValueStore.set(
      key,
      '{"version":1,"data":{"meals":[null],"entries":[7]}}',
    );
    await a.restart();
    await a.goOnline();

    expect(a.saved()).toEqual(['curry', 'ramen']);
    expect(a.meals()).toHaveLength(2);
  },
);
