import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { localDatabaseUrl } from '../../../dev/postgres.ts';
import { createTestCatalog } from '../../../test/support/catalog.ts';
import { makeRestaurant } from '../../../test/support/restaurants.ts';
import { listedPlaces } from '../features/catalog/index.ts';

const diner = makeRestaurant({ id: 'diner' });
const BRANCHES = `id,nameJa,chain,lat,lng,cityId
ueno,まる丼 上野店,まる丼,35.7138,139.777,tokyo
umeda,まる丼 梅田店,まる丼,34.7024,135.4952,osaka`;
const menu = priceYen => `chain,nameEn,category,priceYen,priceCheckedAt
まる丼,Marudon,gyudon,${priceYen},2025-06-01`;

let catalog;
beforeEach(async () => {
  catalog = await createTestCatalog({ migrated: false });
  await catalog.write('good.json', JSON.stringify([diner]));
});
afterEach(() => catalog.close());

const stored = async () =>
  (await listedPlaces(catalog.db)).map(place => place.restaurant);

async function importChain(priceYen) {
  await catalog.write('menu.csv', menu(priceYen));
  await catalog.write('branches.csv', BRANCHES);
  expect(
    await catalog.run(['import', 'menu.csv', 'branches.csv']),
  ).toMatchObject({ code: 0 });
}

describe('check', () => {
  it('prints the records without a database', async () => {
    const { code, stdout } = await catalog.run(
      ['check', 'good.json', '--json'],
      { DATABASE_URL: '' },
    );
    expect([code, JSON.parse(stdout)]).toEqual([0, [diner]]);
  });

  it('takes a missing column and an odd heading', async () => {
    await catalog.write(
      'odd.csv',
      'nameJa,lat,lng,おいくら\nひなた,35.68,139.76,500',
    );
    const { stdout } = await catalog.run(
      'check odd.csv --json --column おいくら=priceYen --set category=cafe --set priceCheckedAt=2025-06-01'.split(
        ' ',
      ),
    );
    expect(JSON.parse(stdout)).toMatchObject([
      { priceYen: 500, category: 'cafe' },
    ]);
  });

  it('without a database, refuses only the branches that need a menu', async () => {
    await catalog.write(
      'mixed.csv',
      `nameJa,chain,lat,lng,category,priceYen,priceCheckedAt
まる丼 上野店,まる丼,35.7138,139.777,gyudon,450,2025-06-01
まる丼 神田店,まる丼,35.6917,139.7709,,,`,
    );
    const { stdout, stderr } = await catalog.run(
      ['check', 'mixed.csv', '--json', '--skip-invalid'],
      { DATABASE_URL: '' },
    );
    expect(JSON.parse(stdout)).toMatchObject([{ priceYen: 450 }]);
    expect(stderr).toMatch(/without the stored chain menus.*row 3/s);
  });

  it('finds a stored menu for a branch that needs one', async () => {
    await importChain(400);
    const { stdout } = await catalog.run(['check', 'branches.csv', '--json']);
    expect(JSON.parse(stdout)).toMatchObject([
      { priceYen: 400 },
      { priceYen: 400 },
    ]);
  });
});

describe('import', () => {
  it('refuses bad rows by file, row and field, unless told to skip them', async () => {
    const rows = [
      diner,
      makeRestaurant({ priceYen: 1001 }),
      makeRestaurant({ lat: diner.lng, lng: diner.lat }),
      makeRestaurant({ cityId: 'atlantis' }),
    ];
    await catalog.write('bad.json', JSON.stringify(rows));
    const { code, stderr } = await catalog.run(['import', 'bad.json']);
    expect(code).toBe(1);
    expect(stderr).toContain('bad.json, row 2, column priceYen');
    expect(stderr).toContain('bad.json, row 3, column lat');
    expect(stderr).toContain('bad.json, row 4, column cityId');
    expect(await stored()).toEqual([]);

    expect(
      await catalog.run(['import', 'bad.json', '--skip-invalid']),
    ).toMatchObject({ code: 0 });
    expect(await stored()).toEqual([diner]);
  });

  it('never skips a whole file', async () => {
    const { code, stderr } = await catalog.run([
      'import',
      'good.json',
      'absent.csv',
      '--skip-invalid',
    ]);
    expect([code, await stored()]).toEqual([1, []]);
    expect(stderr).toContain('absent.csv');
  });

  it('shows for each city what a menu would delist, and then reprices by one line', async () => {
    await importChain(400);
    await catalog.write('menu.csv', menu(1100));
    const { stdout } = await catalog.run([
      'import',
      'menu.csv',
      'good.json',
      '--dry-run',
    ]);
    expect(stdout).toMatch(
      /^city +added +changed +delisted +relisted\ntokyo +1 +0 +1 +0\nosaka +0 +0 +1 +0$/m,
    );

    await catalog.write('menu.csv', menu(430));
    expect((await catalog.run(['import', 'menu.csv'])).stdout).toContain(
      '¥400 → ¥430',
    );
    expect(await stored()).toMatchObject([
      { priceYen: 430 },
      { priceYen: 430 },
    ]);
  });

  it.each([
    ['unset', '', /^DATABASE_URL must be .*\n$/],
    [
      'absent',
      localDatabaseUrl('cheap_eats_absent'),
      /^Cannot use PostgreSQL .*createdb.*\n$/,
    ],
  ])(
    'says in one line that the database is %s',
    async (_, DATABASE_URL, line) => {
      const { code, stderr } = await catalog.run(['import', 'good.json'], {
        DATABASE_URL,
      });
      expect([code, stderr]).toEqual([1, expect.stringMatching(line)]);
    },
  );
});

describe('export', () => {
  it.each(['csv', 'xlsx'])(
    'writes %s that imports back unchanged',
    async ending => {
      const files = [`places.${ending}`, `menus.${ending}`];
      await importChain(400);
      await catalog.run(['import', 'good.json', '--credit', 'Own survey']);
      expect((await catalog.run(['export', files[0]])).stdout).toContain(
        '3 places',
      );
      await catalog.run(['export', files[1], '--menus']);
      const { stdout } = await catalog.run(['import', ...files]);
      expect(stdout).toContain(
        'No place changes.\nImported 3 places and 1 menu line.',
      );
    },
  );

  it('does not overwrite a sheet unasked', async () => {
    await catalog.write('master.csv', 'a year of work');
    const { code, stderr } = await catalog.run(['export', 'master.csv']);
    expect([code, stderr]).toEqual([1, expect.stringContaining('--overwrite')]);
  });
});
