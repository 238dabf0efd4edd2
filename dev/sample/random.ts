import { createHash } from 'node:crypto';

// Park and Miller's "minimal standard" generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same draws on every machine. */
export function createRandom(seed: number | string) {
  const digest = createHash('sha256').update(String(seed)).digest();
  let state = 1 + (digest.readUInt32BE() % (MODULUS - 1));

  /** Between 0 and 1, both left out. */
  function next() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both ends included. */
  const integer = (min: number, max: number) =>
    min + Math.floor(next() * (max - min + 1));

  function weighted<Item extends { weight: number }>(items: readonly Item[]) {
    let left = next() * items.reduce((sum, item) => sum + item.weight, 0);
    return items.find(item => (left -= item.weight) <= 0)!;
  }

  return {
    next,
    integer,
    weighted,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) =>
      items[integer(0, items.length - 1)]!,
  };
}
