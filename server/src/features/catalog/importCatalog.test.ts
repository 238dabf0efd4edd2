import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database.ts';
import { makeRestaurant } from '../../../../test/support/restaurants.ts';
import { importRestaurants, listedPlaces, removeRestaurants } from './index.ts';

const { db, drop } = await createTestDatabase();
afterAll(drop);
beforeEach(() => sql`truncate restaurants cascade`.execute(db));

const diner = makeRestaurant({ id: 'diner' });
const listed = async () =>
  (await listedPlaces(db)).map(place => place.restaurant);
const brief = changes =>
  changes.map(({ kind, cityId, id }) => `${kind} ${cityId} ${id}`);

describe('importing', () => {
  it('adds, then updates by id', async () => {
    const dearer = { ...diner, priceYen: 520 };
    const stall = makeRestaurant({ id: 'stall', cityId: 'fukuoka' });
    expect(brief(await importRestaurants(db, [diner]))).toEqual([
      'added tokyo diner',
    ]);
    expect(await importRestaurants(db, [dearer, stall])).toMatchObject([
      { kind: 'changed', earlierPriceYen: 480, priceYen: 520 },
      { kind: 'added', cityId: 'fukuoka' },
    ]);
    expect(await listed()).toEqual([dearer, stall]);
  });

  it('does not rewrite a row that differs only in updatedAt', async () => {
    const rowVersion = async () =>
      (await sql`select xmin from restaurants`.execute(db)).rows;
    await importRestaurants(db, [diner]);
    const before = await rowVersion();
    const touched = { ...diner, updatedAt: '2027-01-02T00:00:00Z' };
    expect(await importRestaurants(db, [touched])).toEqual([]);
    expect(await rowVersion()).toEqual(before);
  });

  it('keeps text as text', async () => {
    const odd = {
      ...diner,
      nameJa: `𠮷'); drop table restaurants; -- "\\{a,b}`,
    };
    await importRestaurants(db, [odd], { credits: ['{"a", b}\\'] });
    expect(await listedPlaces(db)).toMatchObject([
      { restaurant: odd, credits: ['{"a", b}\\'] },
    ]);
  });

  it('stores nothing when a late row is refused', async () => {
    const many = Array.from({ length: 2500 }, () => makeRestaurant());
    const dear = makeRestaurant({ priceYen: 1001 });
    await expect(importRestaurants(db, [...many, dear])).rejects.toThrow(
      'check constraint',
    );
    expect(await listed()).toEqual([]);
  });

  it('gives the same changes in a dry run, and stores none', async () => {
    const foreseen = await importRestaurants(db, [diner], { dryRun: true });
    expect(await listed()).toEqual([]);
    expect(foreseen).toEqual(await importRestaurants(db, [diner]));
  });

  it('counts a move for both cities', async () => {
    await importRestaurants(db, [diner]);
    const changes = await importRestaurants(db, [
      { ...diner, cityId: 'kawasaki' },
    ]);
    expect(brief(changes)).toEqual([
      'delisted tokyo diner',
      'added kawasaki diner',
    ]);
  });

  it('keeps credits until others are given', async () => {
    await importRestaurants(db, [diner], { credits: ['City survey'] });
    await importRestaurants(db, [{ ...diner, priceYen: 500 }]);
    expect(await listedPlaces(db)).toMatchObject([
      { credits: ['City survey'] },
    ]);
    await importRestaurants(db, [diner], { credits: ['Own visit'] });
    expect(await listedPlaces(db)).toMatchObject([{ credits: ['Own visit'] }]);
  });

  it('never mixes samples and real places', async () => {
    const sample = makeRestaurant({ sample: true });
    await expect(importRestaurants(db, [diner, sample])).rejects.toThrow(
      'is a sample',
    );
    await importRestaurants(db, [sample]);
    await removeRestaurants(db, [sample.id]);
    await expect(importRestaurants(db, [diner])).rejects.toThrow(
      'this catalogue holds samples',
    );
  });
});

describe('removing', () => {
  beforeEach(() => importRestaurants(db, [diner]));

  it('delists once and keeps the row', async () => {
    expect(brief(await removeRestaurants(db, ['diner']))).toEqual([
      'delisted tokyo diner',
    ]);
    expect(await removeRestaurants(db, ['diner'])).toEqual([]);
    expect(await listed()).toEqual([]);
    expect(
      await db.selectFrom('restaurants').select('name_en').execute(),
    ).toEqual([{ name_en: diner.nameEn }]);
  });

  it('removes nothing when one id is unknown', async () => {
    await expect(removeRestaurants(db, ['diner', 'dinner'])).rejects.toThrow(
      'the id dinner',
    );
    expect(await listed()).toEqual([diner]);
  });

  it('lets the same place come back', async () => {
    await removeRestaurants(db, ['diner']);
    expect(brief(await importRestaurants(db, [diner]))).toEqual([
      'relisted tokyo diner',
    ]);
  });
});

describe('an id', () => {
  const renamed = { nameJa: 'カレーの月' };
  const moved = { lat: diner.lat + 0.01 };
  beforeEach(() => importRestaurants(db, [diner]));

  it.each([renamed, moved])('follows a correction of %o', async edit => {
    await importRestaurants(db, [{ ...diner, ...edit }]);
    expect(await listed()).toMatchObject([edit]);
  });

  it('does not pass to another name in another street', async () => {
    await expect(
      importRestaurants(db, [{ ...diner, ...renamed, ...moved }]),
    ).rejects.toThrow('The id diner belongs to ひなた食堂');
    expect(await listed()).toEqual([diner]);
  });

  it.each([renamed, moved])(
    'of a removed place does not pass to %o',
    async edit => {
      await removeRestaurants(db, ['diner']);
      await expect(
        importRestaurants(db, [{ ...diner, ...edit }]),
      ).rejects.toThrow('Give it a new id');
    },
  );
});
