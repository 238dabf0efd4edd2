import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  everyDay,
  makeRestaurant,
} from '../../../../test/support/restaurants.ts';
import { startTestServer } from '../../../../test/support/server.ts';
import { HOUR_MS } from '../../clock.ts';
import {
  importRestaurants,
  listedPlaces,
  removeRestaurants,
} from '../catalog/index.ts';
import { dismissReports, listOpenReports, placesToRecheck } from './index.ts';

const diner = makeRestaurant({ id: 'diner', priceCheckedAt: '2027-01-01' });
const others = [
  makeRestaurant({ id: 'recent', priceCheckedAt: '2026-12-01' }),
  makeRestaurant({ id: 'stale', priceCheckedAt: '2025-01-01', cityId: 'nara' }),
];

let server;
beforeEach(async () => {
  server = await startTestServer({
    restaurants: [diner, ...others],
    now: '2027-01-05T16:00:00Z',
  });
});
afterEach(() => server.close());

const report = fields =>
  server.call('POST', '/reports', {
    body: { id: randomUUID(), restaurantId: 'diner', kind: 'price', ...fields },
  });
const openKinds = async () =>
  (await listOpenReports(server.db)).map(({ kind }) => kind).sort();

describe('POST /reports', () => {
  it('keeps a repeated report once, with the day and nothing of the sender', async () => {
    const fields = { id: randomUUID(), priceYen: 1080, note: '値上げ' };
    expect((await report(fields)).status).toBe(204);
    expect((await report(fields)).status).toBe(204);
    expect(await server.db.selectFrom('reports').selectAll().execute()).toEqual(
      [
        {
          id: fields.id,
          restaurant_id: 'diner',
          kind: 'price',
          price_yen: 1080,
          note: '値上げ',
          disputed: expect.any(String),
          received_on: '2027-01-06',
          dismissed: false,
        },
      ],
    );
    expect((await listedPlaces(server.db))[0].restaurant).toEqual(diner);
  });

  it.each([
    [{ restaurantId: 'nowhere' }, { restaurantId: 'restaurant_unknown' }],
    [{ kind: 'review' }, { kind: 'invalid' }],
    [{ priceYen: 0 }, { priceYen: 'price_invalid' }],
    [{ note: 'あ'.repeat(201) }, { note: 'note_too_long' }],
    [{ note: 'a\0b' }, { note: 'text_invalid' }],
  ])('refuses bad field %#', async (fields, faults) => {
    expect(await report(fields)).toMatchObject({
      status: 422,
      body: { fields: faults },
    });
    expect(await openKinds()).toEqual([]);
  });

  it('takes twenty an hour from one network, not counting repeats', async () => {
    const id = randomUUID();
    for (let sent = 0; sent < 25; sent++) {
      expect((await report(sent < 6 ? { id } : {})).status).toBe(204);
    }
    expect((await report()).status).toBe(429);
    server.clock.advance(HOUR_MS);
    expect((await report()).status).toBe(204);
  });
});

describe('a report', () => {
  beforeEach(() =>
    Promise.all(['price', 'hours', 'closed'].map(kind => report({ kind }))),
  );

  it.each([
    [{ priceYen: 520 }, ['closed', 'hours']],
    [{ priceCheckedAt: '2027-01-06' }, ['closed', 'hours']],
    [{ hours: everyDay('09:00', '15:00') }, ['closed', 'price']],
    [{ addressText: '本町9-9' }, ['closed', 'hours', 'price']],
  ])('closes only when its own facts change (%#)', async (edit, stillOpen) => {
    await importRestaurants(server.db, [{ ...diner, ...edit }]);
    expect(await openKinds()).toEqual(stillOpen);
  });

  it('closes when the place is removed', async () => {
    await removeRestaurants(server.db, ['diner']);
    expect(await openKinds()).toEqual([]);
  });

  it("is dismissed with its place's other reports", async () => {
    await report({ restaurantId: 'stale', kind: 'other' });
    expect(await dismissReports(server.db, ['diner'])).toBe(3);
    expect(await openKinds()).toEqual(['other']);
  });

  it('puts its place ahead of the oldest prices', async () => {
    expect(await placesToRecheck(server.db, { limit: 10 })).toMatchObject([
      { id: 'diner', reports: 3, kinds: 'closed, hours, price' },
      { id: 'stale' },
      { id: 'recent' },
    ]);
    expect(
      await placesToRecheck(server.db, { cityId: 'nara', limit: 10 }),
    ).toHaveLength(1);
  });
});
