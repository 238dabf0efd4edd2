import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  addDays,
  MAX_MEALS_A_DAY,
  stampChange,
  type MealLog,
  type NewMeal,
  type SavedPlace,
} from '@cheap-eats/domain';
import fc from 'fast-check';
import { freshEmail } from '../support/apiClient.ts';
import { newMeal } from '../support/meals.ts';
import type { Send } from './retryingClient.ts';
import { CITY_PATH, PLACES, type Rig } from './rig.ts';

const MAX_STEPS = 1000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'save',
    'unsave',
    'log',
    'log',
    'edit',
    'erase',
    'browse',
    'askForCode',
    'compare',
  ),
  place: fc.constantFrom(...PLACES.map(place => place.id)),
  eatenOn: fc.nat(4).map(day => addDays('2025-01-01', day)),
  pricePaidYen: fc.integer({ min: 1, max: 1000 }),
  pauseMs: fc.nat(200),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** One user's calls, checked against what the server has acknowledged to that user. */
function actionsOf(rig: Rig, send: Send) {
  const saves = new Set<string>();
  const meals: NewMeal[] = [];
  let lastStamp: string | undefined;
  const stamp = () => (lastStamp = stampChange(Date.now(), lastStamp));

  async function write(method: string, path: string, body?: unknown) {
    const { status } = await send(method, path, body);
    assert.ok(status < 300, `${method} ${path} gave ${status}`);
  }

  const summarize = (logs: NewMeal[]) =>
    logs.map(log => `${log.id} ${log.eatenOn} ${log.pricePaidYen}`).sort();

  return {
    async save({ place }: Step) {
      await write('PUT', `/saved/${place}`, { savedAt: stamp() });
      saves.add(place);
    },
    async unsave({ place }: Step) {
      await write('DELETE', `/saved/${place}?at=${stamp()}`);
      saves.delete(place);
    },
    async log({ place, eatenOn, pricePaidYen }: Step) {
      const meal = newMeal(place, { eatenOn, pricePaidYen });
      if (
        meals.filter(log => log.eatenOn === eatenOn).length < MAX_MEALS_A_DAY
      ) {
        await write('POST', '/meals', meal);
        meals.push(meal);
      } else {
        assert.equal((await send('POST', '/meals', meal)).status, 422);
      }
    },
    async edit({ pricePaidYen }: Step) {
      const meal = meals.at(-1);
      if (meal) {
        await write('PATCH', `/meals/${meal.id}`, {
          editId: randomUUID(),
          pricePaidYen,
        });
        meal.pricePaidYen = pricePaidYen;
      }
    },
    async erase() {
      const meal = meals.shift();
      if (meal) {
        await write('DELETE', `/meals/${meal.id}`);
      }
    },
    async browse() {
      assert.equal((await send('GET', CITY_PATH)).body.length, PLACES.length);
    },
    async askForCode() {
      const email = freshEmail();
      const { status } = await send('POST', '/auth/otp/request', { email });
      assert.ok(
        status === 429 || rig.mail.lastCodeFor(email),
        'A code was not mailed',
      );
    },
    async compare() {
      const saved: SavedPlace[] = (await send('GET', '/saved')).body;
      const logged: MealLog[] = (await send('GET', '/meals')).body;
      assert.deepEqual(
        saved.map(place => place.restaurantId).sort(),
        [...saves].sort(),
      );
      assert.deepEqual(summarize(logged), summarize(meals));
    },
  };
}

export async function runWorkload(
  rig: Rig,
  send: Send,
  seed: number,
  stop: AbortSignal,
) {
  const actions = actionsOf(rig, send);
  const options = { seed, numRuns: MAX_STEPS, unbiased: true };
  for (const step of fc.sample(stepArbitrary, options)) {
    await sleep(step.pauseMs);
    if (stop.aborted) {
      break;
    }
    await actions[step.action](step);
  }
  await actions.compare();
}
