import { readFileSync, truncateSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  exampleFile,
  readFiles,
  scratchFile,
} from '../../../../test/support/sheets.ts';
import { describeProblem } from './problems.ts';

const CLEAN = exampleFile('survey-clean.csv');
const grid: string[][] = parse(readFileSync(CLEAN));
const { restaurants: survey } = await readFiles([CLEAN]);

const HEADINGS = '店名,緯度,経度,ジャンル,確認日';
const PLACE = '麺処 なぎ,33.5931,130.405,ラーメン,2026/12/6';
const readRow = (headings: string, cells: string, options = {}) =>
  readFiles(
    [scratchFile('a.csv', `${HEADINGS},${headings}\n${PLACE},${cells}`)],
    options,
  );

test('the survey as Japanese Excel saves it equals the clean one', async () => {
  const typed = await readFiles([exampleFile('survey-as-typed.csv')]);
  expect(typed.problems).toEqual([]);
  expect(typed.restaurants).toStrictEqual(survey);
  expect(
    survey.map(place => [place.nameJa, place.priceYen, place.hours.length]),
  ).toEqual([
    ['ひなた食堂', 750, 12],
    ['髙砂うどん', 660, 7],
    ['丼八 大名店', 430, 7],
    ['麺処 なぎ', 1000, 6],
  ]);
});

test.each([
  [
    'UTF-16 with tabs',
    Buffer.from(`\ufeff${stringify(grid, { delimiter: '\t' })}`, 'utf16le'),
  ],
  ['semicolons', `sep=;\n${stringify(grid, { delimiter: ';' })}`],
  ['old Mac line ends', stringify(grid, { record_delimiter: 'mac' })],
  ['columns in reverse', stringify(grid.map(cells => cells.toReversed()))],
  ['details above', `Date,2026-12-06,City,Fukuoka\n\n${stringify(grid)}`],
  ['repeated headings', stringify([...grid, grid[0]])],
  ['decomposed kana', stringify(grid).normalize('NFD')],
])('%s give the same records', async (_, content) => {
  expect(await readFiles([scratchFile('a.csv', content)])).toMatchObject({
    problems: [],
    restaurants: survey,
  });
});

describe('columns', () => {
  test.each([
    ['価格（円）', '600', 600],
    ['価格（税抜）', '600', 660],
    ['最安値（円・税抜）', '600', 660],
    ['価格,税区分', '600,税別', 660],
  ])('%s of %s is ¥%i', async (headings, cells, priceYen) => {
    expect((await readRow(headings, cells)).restaurants).toMatchObject([
      { priceYen },
    ]);
  });

  test('--column maps a heading, and --set fills only a column that is missing', async () => {
    const options = {
      columns: ['お代=price'],
      set: ['dishEn=Ramen', 'category=cafe'],
    };
    const { restaurants } = await readRow('お代', '600', options);
    expect(restaurants).toMatchObject([
      { priceYen: 600, dishEn: 'Ramen', category: 'ramen' },
    ]);
    await expect(
      readRow('価格', '600', { set: ['colour=red'] }),
    ).rejects.toThrow('names no field');
  });

  test('hours may be spread over columns', async () => {
    const spread = await readRow(
      '価格,営業時間（平日）,土日営業時間,ラストオーダー',
      '600,"11:00-14:00\n17:00-22:00",10:00-22:00,21:30',
    );
    const joined = await readRow(
      '価格,営業時間',
      '600,平日11:00-14:00 17:00-22:00(LO21:30) 土日10:00-22:00(LO21:30)',
    );
    expect(spread.problems).toEqual([]);
    expect(spread.restaurants).toEqual(joined.restaurants);
  });

  test.each([
    [
      '営業日,開店時間,閉店時間,L.O.',
      '月～金,11:00,21:00,20:30',
      '月～金 11:00-21:00(LO20:30)',
    ],
    [
      '月,火,水,木,金,土,日',
      '11-20,休,11-20,11-20,11-22,11-15,×',
      '月水木 11-20 金 11-22 土 11-15',
    ],
    [
      'Weekdays,Saturday,Sunday',
      '11-20,11-15,Closed',
      'Mon-Fri 11-20; Sat 11-15',
    ],
    ['ランチ営業時間,ディナー営業時間', '11:00-14:00,なし', '11:00-14:00'],
  ])('%s give the hours', async (headings, cells, hours) => {
    const spread = await readRow(`価格,${headings}`, `600,${cells}`);
    const joined = await readRow('価格,営業時間', `600,${hours}`);
    expect(spread.problems).toEqual([]);
    expect(spread.restaurants).toEqual(joined.restaurants);
  });

  test('a name and an address may come in parts', async () => {
    const { restaurants } = await readRow(
      '価格,支店名,都道府県,市区町村,番地,建物名',
      '600,天神店,福岡県,福岡市中央区,天神1-2,Aビル',
    );
    expect(restaurants).toMatchObject([
      {
        nameJa: '麺処 なぎ 天神店',
        addressText: '福岡県福岡市中央区天神1-2 Aビル',
      },
    ]);
  });

  test('a ward with no city leaves it to the position', async () => {
    expect(
      (await readRow('価格,市区町村', '600,中央区')).restaurants,
    ).toMatchObject([{ cityId: 'fukuoka' }]);
  });

  test('with no English name, the reading is romanised or the operator is told', async () => {
    const read = await readRow('価格,フリガナ', '600,ﾒﾝﾄﾞｺﾛ ﾅｷﾞ');
    expect(read).toMatchObject({
      restaurants: [{ nameEn: 'Mendokoro Nagi' }],
      notices: [],
    });

    const unread = await readRow('価格,電話', '600,092');
    expect(unread.restaurants).toMatchObject([{ nameEn: '麺処 なぎ' }]);
    expect(unread.notices.map(notice => notice.cause)).toEqual([
      'ignored the columns "電話"',
      expect.stringContaining('no English name'),
    ]);
  });
});

describe('refusals', () => {
  test('name the row as a spreadsheet numbers it, and the heading as typed', async () => {
    const file = scratchFile(
      'a.csv',
      `調査\n\n${HEADINGS},値段,住所\n${PLACE},600,"福岡市\n中央区"\n\n${PLACE},約700円,`,
    );
    const { restaurants, problems } = await readFiles([file]);
    expect(restaurants).toMatchObject([{ addressText: '福岡市 中央区' }]);
    expect(problems).toMatchObject([{ file, row: 6, column: '値段' }]);
  });

  test.each([
    ['価格', '1,000', 'more cells than there are headings'],
    ['価格,備考', '1,000,', 'more cells than there are headings'],
    ['価格', '910円（税別）', '¥1,001 with tax is over the limit'],
    ['価格,英語名', '600,\u001b[31mNagi', 'control characters'],
    ['価格,英語名', '600,#REF!', 'spreadsheet error'],
    ['価格,値段', '600,700', '"価格" and "値段" both mean priceYen'],
    ['お代', '600', 'lack priceYen'],
    ['価格', '"600', 'quotation mark that is not closed'],
    ['価格', `600\n${PLACE},700`, 'repeats the name and position'],
  ])('%s of %j', async (headings, cells, cause) => {
    const { problems } = await readRow(headings, cells);
    expect(problems.map(describeProblem)).toEqual([
      expect.stringContaining(cause),
    ]);
  });

  test.each([
    ['a.csv', 'is empty', () => ''],
    ['a.csv', 'has no rows of data', () => `${HEADINGS},価格`],
    ['a.csv', 'has no row of headings', () => PLACE],
    [
      'a.csv',
      'is not clean text',
      () => Buffer.from([...Buffer.from('name,lat\n店,1'), 0xff]),
    ],
    ['a.json', 'is not valid JSON', () => '[{'],
    ['a.xlsx', 'is not a readable xlsx', () => PLACE],
    [
      'a.csv',
      'over 500,000 rows',
      () => `${HEADINGS},価格\n${'a,1\n'.repeat(510_000)}`,
    ],
    [
      'a.xlsx',
      'over 200 MB unpacked',
      () => zipSync({ 'a.xml': new Uint8Array(201 * 2 ** 20) }, { level: 1 }),
    ],
  ])('%s that %s', async (name, cause, content) => {
    const file = scratchFile(name, content());
    expect((await readFiles([file])).problems).toEqual([
      { file, cause: expect.stringContaining(cause) },
    ]);
  });

  test('a file that is too large or missing', async () => {
    const file = scratchFile('a.csv');
    truncateSync(file, 201 * 2 ** 20);
    expect(
      (await readFiles([file, `${file}.gone`])).problems.map(describeProblem),
    ).toEqual([
      expect.stringContaining('over 200 MB on disk'),
      expect.stringContaining('no such file'),
    ]);
  });
});
