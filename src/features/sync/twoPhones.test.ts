import { millisecondsInDay as DAY } from 'date-fns/constants';
import fc from 'fast-check';
import { selectAccountUser, selectIsSignedIn } from '@features/account';
import { ApiError } from '@services/api/ApiError';
import { pass, twoPhones } from '../../../test/app/syncedPhones';
import { deleteMeal, discardMealChange, editMeal } from './mealActions';

const SEED = Number(process.env.SYNC_SEED ?? 20270107);
const RUNS = Number(process.env.SYNC_RUNS ?? 150);

// A phone knows the server's clock only to within one reply, so two phones' taps lie further apart.
const SLOW_REPLY_MS = 400;
const CHANGE_OF_HANDS_MS = 1000;

const refusal = (status, retryAfter?) =>
  new ApiError(status, { code: 'no', message: 'No' }, retryAfter);
const slowly = () => new Promise(done => setTimeout(done, SLOW_REPLY_MS));
const WRITES = ['save', 'unsave', 'addMeal', 'editMeal', 'deleteMeal'];

const GOOD_LINE = { failure: null, lostReplies: [], delay: null };
const LINES = {
  good: {},
  slow: { delay: slowly },
  unreachable: { failure: refusal(0) },
  down: { failure: refusal(503) },
  busy: { failure: refusal(429, 3) },
  losesWrites: { lostReplies: WRITES },
  losesEdits: { lostReplies: ['editMeal', 'unsave'], delay: slowly },
  losesLists: { lostReplies: ['listMeals'] },
};

/** What the person meant, kept with no knowledge of stamps, copies or the outbox. */
function play({ a, b, server }) {
  const saved = new Set();
  const anonymous = new Map([
    [a, new Set()],
    [b, new Set()],
  ]);
  const lastHand = new Map();
  const meals = new Map();
  let price = 100;

  async function touch(phone, placeIds) {
    if (placeIds.some(id => (lastHand.get(id) ?? phone) !== phone)) {
      await pass(CHANGE_OF_HANDS_MS);
    }
    placeIds.forEach(id => lastHand.set(id, phone));
  }
  const mealAt = (phone, pick) => phone.meals()[pick % phone.meals().length];

  const steps = {
    async tapHeart(phone, { place }) {
      await touch(phone, [place]);
      const local = anonymous.get(phone);
      if (phone.saved().includes(place)) {
        (local.has(place) ? local : saved).delete(place);
        await phone.remove(place);
      } else {
        (phone.select(selectIsSignedIn) ? saved : local).add(place);
        await phone.save(place);
      }
    },
    async log(phone, { place, eatenOn }) {
      if (phone.select(selectAccountUser)) {
        const id = await phone.log({ eatenOn, pricePaidYen: ++price }, place);
        meals.set(id, { loggedPrice: price, lastEdits: new Map() });
      }
    },
    async reprice(phone, { pick }) {
      const meal = mealAt(phone, pick);
      if (meal) {
        meals.get(meal.id)?.lastEdits.set(phone, ++price);
        await phone.act(editMeal(meal.id, { ...meal, pricePaidYen: price }));
      }
    },
    async move(phone, { pick, eatenOn }) {
      const meal = mealAt(phone, pick);
      await (meal && phone.act(editMeal(meal.id, { ...meal, eatenOn })));
    },
    async erase(phone, { pick }) {
      const meal = mealAt(phone, pick);
      meals.delete(meal?.id);
      await (meal && phone.act(deleteMeal(meal.id)));
    },
    async signIn(phone) {
      if (!phone.select(selectIsSignedIn)) {
        const local = anonymous.get(phone);
        await touch(phone, [...local]);
        local.forEach(place => saved.add(place));
        local.clear();
        Object.assign(phone.line, GOOD_LINE);
        await phone.signIn();
      }
    },
    async endSession(phone) {
      server.sessions.delete(await phone.services.secretStore.read());
    },
    restart(phone, { skew }) {
      // Nothing could tell the age of a change that was made before its clock jumped.
      if (phone.status().waiting === 0) {
        phone.clock.skew = skew;
      }
      return phone.restart();
    },
    changeLine: (phone, { line }) =>
      Object.assign(phone.line, GOOD_LINE, LINES[line]),
    goOffline: phone => phone.goOffline(),
    goOnline: phone => phone.goOnline(),
    refresh: phone => phone.refresh(),
    wait: () => pass(5000),
  };
  return { steps, saved, meals };
}

const WEIGHTS = {
  tapHeart: 9,
  log: 6,
  reprice: 3,
  move: 2,
  erase: 2,
  signIn: 4,
  endSession: 1,
  restart: 2,
  changeLine: 4,
  goOffline: 1,
  goOnline: 2,
  refresh: 3,
  wait: 1,
};

const skews = fc.constantFrom(0, -DAY, DAY);
const anyStep = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phone: fc.constantFrom('a', 'b'),
  place: fc.constantFrom('ramen', 'curry', 'udon'),
  eatenOn: fc.constantFrom('2027-01-05', '2027-01-06'),
  pick: fc.nat(20),
  line: fc.constantFrom(...Object.keys(LINES)),
  skew: skews,
});

async function check(skewOfA, skewOfB, story) {
  const world = twoPhones();
  const { a, b, onServer } = world;
  const { steps, saved, meals } = play(world);
  a.clock.skew = skewOfA;
  b.clock.skew = skewOfB;

  for (const step of story) {
    await steps[step.name](world[step.phone], step);
    await pass(100);
    const ids = world[step.phone].meals().map(meal => meal.id);
    expect(new Set(ids).size).toBe(ids.length);
  }

  for (const phone of [a, b, a]) {
    Object.assign(phone.line, GOOD_LINE);
    await phone.goOnline();
    await phone.refresh();
    await pass(20_000);
    await steps.signIn(phone);
  }

  const refused = [a, b].flatMap(phone =>
    phone.meals().filter(meal => meal.refusal),
  );
  const kept = [...onServer.meals(), ...refused];
  expect(new Set(kept.map(meal => meal.id))).toEqual(new Set(meals.keys()));
  for (const [id, { loggedPrice, lastEdits }] of meals) {
    const meant = lastEdits.size > 0 ? [...lastEdits.values()] : [loggedPrice];
    const prices = kept
      .filter(meal => meal.id === id)
      .map(meal => meal.pricePaidYen);
    expect(prices.some(price => meant.includes(price))).toBe(true);
  }
  expect(onServer.saved()).toEqual([...saved].sort());

  for (const phone of [a, b]) {
    for (const meal of refused) {
      expect(meal.refusal).toBe('day_full');
      await phone.act(discardMealChange(meal.id));
    }
    expect(phone.status()).toMatchObject({
      phase: 'idle',
      waiting: 0,
      refused: 0,
    });
    expect(phone.saved()).toEqual(onServer.saved());
    expect(phone.meals()).toEqual(onServer.meals());
  }
}

test('whatever befalls two phones, both end equal to the server and to what was meant', async () => {
  const stories = fc.array(anyStep, { maxLength: 150, size: 'max' });
  await fc.assert(fc.asyncProperty(skews, skews, stories, check), {
    seed: SEED,
    numRuns: RUNS,
  });
}, 600_000);
