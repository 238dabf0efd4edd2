import { expect, test } from 'vitest';
import { readFiles, scratchFile } from '../../../../../test/support/sheets.ts';

const HEADINGS = '店名,緯度,経度,ジャンル,確認日,住所,価格';
const NAGI = 'Nagi,33.59,130.4,ラーメン,2026/12/6,天神ビル,600';

const readLines = (...lines: string[]) =>
  readFiles([scratchFile('a.csv', lines.join('\n'))]);

test('a ditto mark repeats the cell above', async () => {
  const { restaurants } = await readLines(
    HEADINGS,
    NAGI,
    'Umi,33.59,130.4,〃,〃,同上,700',
  );
  expect(restaurants[1]).toMatchObject({
    category: 'ramen',
    priceCheckedAt: '2026-12-06',
    addressText: '天神ビル',
  });
});

test('skips and names remarks and totals, but not a row that is unfinished', async () => {
  expect(
    await readLines(
      HEADINGS,
      '■天神',
      NAGI,
      'Umi',
      '合計,33.59,130.4,,,,600円',
    ),
  ).toMatchObject({
    restaurants: [{ nameJa: 'Nagi' }],
    problems: [{ row: 4 }],
    notices: [{ row: 2 }, { row: 5 }],
  });
});

test.each([
  ['above', ['ランチ価格表（税抜）', HEADINGS, NAGI]],
  ['below', [HEADINGS, NAGI, '※価格は税別です']],
])(
  'refuses a file that says %s its table that prices are before tax',
  async (_, lines) => {
    expect((await readLines(...lines)).problems).toEqual([
      { file: expect.any(String), cause: expect.stringContaining('税抜価格') },
    ]);
  },
);

test('a heading that names the tax settles such a remark', async () => {
  const { restaurants } = await readLines('税抜', `${HEADINGS}（税抜）`, NAGI);
  expect(restaurants).toMatchObject([{ priceYen: 660 }]);
});
