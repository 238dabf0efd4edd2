import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import {
  pass,
  places,
  twoPhones,
  twoSignedInPhones,
} from '../../../test/app/syncedPhones';
import { savePlace, selectSaves } from './saves';

describe('signed out', () => {
  test('saves stay on the phone, through a restart, and nothing is sent', async () => {
    const { a } = twoPhones();
    await a.save('ramen');
    await a.save('udon');
    await a.save('curry');
    await a.remove('curry');
    await a.restart();

    expect(a.saved()).toEqual(['ramen', 'udon']);
    expect(a.select(selectSaves).get('udon')).toMatchObject({
      nameEn: 'Udon San',
      cityId: 'osaka',
      lat: places.udon.lat,
      priceYen: 480,
    });
    expect(a.storedText()).not.toContain('curry');
    expect(a.line.calls).toEqual([]);
  });

  test('signing in merges them with the account’s by restaurant', async () => {
    const { a, b, onServer } = twoPhones();
    await a.signIn();
    await a.save('ramen');
    await a.save('curry');
    await b.save('ramen');
    await b.save('udon');
    await b.signIn();

    expect(b.saved()).toEqual(['curry', 'ramen', 'udon']);
    expect(onServer.saved()).toEqual(['curry', 'ramen', 'udon']);
  });

  test('an anonymous save of a place that the account removed counts as saved now', async () => {
    const { a, b, onServer } = twoPhones();
    await b.save('ramen');
    await pass(MINUTE);
    await a.signIn();
    await a.save('ramen');
    await a.remove('ramen');
    await b.signIn();

    expect(b.saved()).toEqual(['ramen']);
    expect(onServer.saved()).toEqual(['ramen']);
  });

  test('it does so even if a jumping clock dated the removal tomorrow', async () => {
    const { a, b, onServer } = twoPhones();
    await a.signIn();
    await a.save('ramen');
    a.clock.skew = DAY;
    await a.remove('ramen');
    await b.save('ramen');
    await b.signIn();

    expect(onServer.saved()).toEqual(['ramen']);
  });

  test('a merge held up by an outage revives nothing removed after the sign-in', async () => {
    const { a, b, onServer } = twoPhones();
    await b.save('ramen');
    b.line.lostReplies = ['readSaved'];
    await b.signIn();
    await pass(MINUTE);
    await a.signIn();
    await a.save('ramen');
    await a.remove('ramen');
    b.line.lostReplies = [];
    await b.refresh();

    expect([b.saved(), onServer.saved()]).toEqual([[], []]);
  });
});

describe('on two phones', () => {
  test('a removal reaches a phone that reconnects a week later', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    await b.save('ramen');
    await b.goOffline();
    await a.refresh();
    await a.remove('ramen');
    jest.setSystemTime(Date.now() + 7 * DAY);
    await b.goOnline();

    expect([a.saved(), b.saved(), onServer.saved()]).toEqual([[], [], []]);
  });

  test('a save that waited offline loses to a later removal', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    await b.goOffline();
    await b.save('ramen');
    await pass(MINUTE);
    await a.save('ramen');
    await a.remove('ramen');
    await pass(MINUTE);
    await b.goOnline();

    expect([b.saved(), onServer.saved()]).toEqual([[], []]);
  });

  test('a removal made offline hides the place at once, and is sent later', async () => {
    const { a, onServer } = await twoSignedInPhones();
    await a.save('ramen');
    await a.goOffline();
    await a.remove('ramen');
    await a.restart();
    expect([a.saved(), onServer.saved()]).toEqual([[], ['ramen']]);

    await a.goOnline();
    expect([a.saved(), onServer.saved()]).toEqual([[], []]);
  });

  test('a removal made while the save is still on its way wins', async () => {
    const { a, onServer } = await twoSignedInPhones();
    a.line.delay = () => new Promise(done => setTimeout(done, 5000));
    await a.save('ramen');
    await a.remove('ramen');
    await pass(5000);
    expect(a.saved()).toEqual([]);

    await pass(5000);
    expect([a.saved(), onServer.saved()]).toEqual([[], []]);
  });

  test('a save that the server does not know stays on the phone and blocks nothing', async () => {
    const { a, onServer } = await twoSignedInPhones();
    await a.goOffline();
    await a.act(savePlace({ ...places.curry, id: 'unheard-of' }, 1));
    await a.save('ramen');
    await a.goOnline();

    expect(a.saved()).toEqual(['ramen', 'unheard-of']);
    expect(onServer.saved()).toEqual(['ramen']);
    expect(a.status()).toMatchObject({ phase: 'idle', waiting: 0, refused: 1 });
  });
});

describe.each([
  ['slow', -DAY],
  ['fast', DAY],
])('a phone whose clock is a day %s', (_name, skew) => {
  test('beats the save and the removal that it had seen, even if the clock has just jumped', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    await b.save('ramen');
    await b.save('curry');
    await b.remove('curry');
    await a.refresh();
    a.clock.skew = skew;
    await a.remove('ramen');
    await a.save('curry');

    expect([a.saved(), onServer.saved()]).toEqual([['curry'], ['curry']]);
  });

  test('never beats a later action elsewhere with a retry', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    a.clock.skew = skew;
    a.line.lostReplies = ['save'];
    await a.save('ramen');
    await a.goOffline();
    await b.refresh();
    await b.remove('ramen');
    await pass(MINUTE);
    a.line.lostReplies = [];
    await a.restart();
    await a.goOnline();

    expect(a.line.calls.filter(call => call === 'save')).toHaveLength(2);
    expect([a.saved(), onServer.saved()]).toEqual([[], []]);
  });

  test('takes its true place among actions that it never saw', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    await a.goOffline();
    a.clock.skew = skew;
    await b.save('ramen');
    await b.save('curry');
    await b.remove('curry');
    await pass(MINUTE);
    await a.save('ramen');
    await a.save('curry');
    await pass(MINUTE);
    await b.remove('ramen');
    await a.goOnline();

    expect([a.saved(), onServer.saved()]).toEqual([['curry'], ['curry']]);
  });
});
