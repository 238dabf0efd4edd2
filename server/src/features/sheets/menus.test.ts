import { expect, test, vi } from 'vitest';
import {
  exampleFile,
  readFiles,
  scratchFile,
} from '../../../../test/support/sheets.ts';
import { applyMenus } from './menus.ts';

const BRANCHES = exampleFile('chain-branches.csv');
const MENU = exampleFile('chain-menu.csv');
const { listings, menus, restaurants } = await readFiles([BRANCHES, MENU]);

const menuFile = (...lines: string[]) =>
  scratchFile(
    'menu.csv',
    ['chain,prefecture,category,dish,price,date', ...lines].join('\n'),
  );

test("branches take their prefecture's line, and keep what is their own", () => {
  const shared = {
    nameEn: 'Donpachi',
    category: 'gyudon',
    dishEn: 'Beef bowl',
  };
  expect(restaurants).toMatchObject([
    {
      ...shared,
      cityId: 'fukuoka',
      priceYen: 430,
      priceCheckedAt: '2026-12-05',
    },
    { ...shared, cityId: 'naha', priceYen: 480, priceCheckedAt: '2026-12-05' },
    {
      ...shared,
      cityId: 'fukuoka',
      priceYen: 550,
      priceCheckedAt: '2026-12-08',
    },
  ]);
});

test('an edited line reprices only the branches that inherit its price', () => {
  const edited = menus.map(menu =>
    menu.prefecture
      ? menu
      : {
          ...menu,
          priceYen: 450,
          priceCheckedAt: '2027-01-04',
          priceCondition: undefined,
        },
  );
  const repriced = listings.map(listing => applyMenus(listing, edited));
  expect(repriced.map(place => [place.priceYen, place.updatedAt])).toEqual([
    [450, '2027-01-04T00:00:00Z'],
    [480, '2026-12-05T00:00:00Z'],
    [550, '2026-12-08T00:00:00Z'],
  ]);
  expect(repriced[0]).not.toHaveProperty('priceCondition');
});

test("a prefecture's own dish takes neither the translation nor the condition of another", async () => {
  const local = menuFile('丼八,Okinawa,,タコライス,500,2027-01-04');
  const {
    restaurants: [, naha],
  } = await readFiles([BRANCHES, local], { storedMenus: menus });
  expect(naha).toMatchObject({
    dishJa: 'タコライス',
    priceYen: 500,
    nameEn: 'Donpachi',
  });
  expect(naha).not.toHaveProperty('dishEn');
  expect(naha).not.toHaveProperty('priceCondition');
});

test('a price past ¥1,000 sets its branches aside', async () => {
  const read = await readFiles([
    BRANCHES,
    menuFile('丼八,,gyudon,,1050,2027-01-04'),
  ]);
  expect(read.problems).toEqual([]);
  expect(read.restaurants.map(place => place.id)).toEqual(['don-003']);
  expect(read.overBudget.map(listing => listing.restaurant.id)).toEqual([
    'don-001',
    'don-002',
  ]);
});

test('stored menus are loaded only when the files lack one', async () => {
  const storedMenus = vi.fn(async () => menus);
  await readFiles([BRANCHES, MENU, exampleFile('survey-clean.csv')], {
    storedMenus,
  });
  expect(storedMenus).not.toHaveBeenCalled();

  expect((await readFiles([BRANCHES], { storedMenus })).restaurants).toEqual(
    restaurants,
  );
  expect(storedMenus).toHaveBeenCalledOnce();
});

test('a branch with no menu, a repeated line and an unknown prefecture are refused', async () => {
  const { problems } = await readFiles([
    BRANCHES,
    menuFile(
      '他,東京・大阪,cafe,,500,2027-01-04',
      '他,Osaka,cafe,,600,2027-01-04',
      '他,関東,cafe,,600,2027-01-04',
    ),
  ]);
  const causes = problems.map(problem => problem.cause).join('\n');
  expect(causes).toContain('no menu of "丼八"');
  expect(causes).toContain('repeats the menu for 他 (大阪府)');
  expect(causes).toContain('"関東" is not a prefecture');
});
