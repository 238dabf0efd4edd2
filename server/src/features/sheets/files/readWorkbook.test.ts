import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {
  exampleFile,
  readFiles,
  scratchFile,
} from '../../../../../test/support/sheets.ts';
import { describeProblem } from '../problems.ts';

const HEADINGS = ['チェーン', '店名', '緯度', '経度', '価格'];
const branch = (name: string) => ['丼八', name, 33.59, 130.4, 500];
const PRICE_CELL = /<c r="E2".*?<\/c>/;

/** `edit` puts into the workbook's XML what the writer cannot. */
async function readBook(sheets, edit: [string | RegExp, string] = ['', '']) {
  const book = await writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
  const parts = Object.entries(unzipSync(book)).map(([path, xml]) => [
    path,
    strToU8(strFromU8(xml).replace(...edit)),
  ]);
  return readFiles([
    scratchFile('a.xlsx', zipSync(Object.fromEntries(parts))),
    exampleFile('chain-menu.csv'),
  ]);
}

test('skips and names worksheets that are hidden or list no places', async () => {
  const { restaurants, notices } = await readBook(
    {
      メモ: [['12月の調査']],
      去年: [HEADINGS, branch('旧店')],
      天神: [HEADINGS, branch('天神店')],
      集計: [
        ['ジャンル', '価格'],
        ['牛丼', 500],
      ],
    },
    ['name="去年"', '$& state="hidden"'],
  );
  expect(restaurants).toMatchObject([{ nameJa: '天神店' }]);
  expect(notices.map(describeProblem)).toEqual([
    expect.stringContaining('a.xlsx [メモ]: skipped'),
    expect.stringContaining('a.xlsx [去年]: skipped: it is hidden'),
    expect.stringContaining('a.xlsx [集計]: skipped'),
  ]);
});

test.each([
  ['#N/A', '<c r="E2" t="e"><f>NA()</f><v>#N/A</v></c>'],
  ['#CALC!', '<c r="E2"><f>F2*1.1</f><v></v></c>'],
])(
  "a branch's price of %s does not become its chain's",
  async (error, cell) => {
    const read = await readBook({ 店舗: [HEADINGS, branch('天神店')] }, [
      PRICE_CELL,
      cell,
    ]);
    expect(read).toMatchObject({
      restaurants: [],
      problems: [
        { row: 2, column: '価格', cause: expect.stringContaining(error) },
      ],
    });
  },
);

test('reads computed prices and times as they show', async () => {
  const time = (hours: number) => ({ value: hours / 24, format: 'h:mm' });
  const { restaurants } = await readBook(
    {
      店舗: [
        [...HEADINGS, '開店', '閉店'],
        [...branch('天神店'), time(11), time(26)],
      ],
    },
    [PRICE_CELL, '<c r="E2"><f>500*1.1</f><v>550.0000000000001</v></c>'],
  );
  expect(restaurants[0].priceYen).toBe(550);
  expect(restaurants[0].hours[0]).toEqual({
    day: 0,
    open: '11:00',
    close: '02:00',
  });
});

test('a merged cell speaks for each row that it covers', async () => {
  const { restaurants } = await readBook({
    店舗: [
      [...HEADINGS, '営業時間', '定休日'],
      [...branch('天神店'), '11-20', { value: '日', rowSpan: 2 }],
      [...branch('博多店'), '11-20', null],
      [...branch('西新店'), '11-20', null],
    ],
  });
  expect(restaurants.map(place => place.hours.length)).toEqual([6, 6, 7]);
});

test('refuses a stray value in the far corner', async () => {
  const { problems } = await readBook({ 店舗: [HEADINGS, branch('天神店')] }, [
    '</sheetData>',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
  ]);
  expect(problems.map(describeProblem)).toEqual([
    expect.stringContaining('row 1048576 and column 16384'),
  ]);
});
