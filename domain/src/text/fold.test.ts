import { expect, it } from 'vitest';
import { foldText } from './fold.ts';

it.each([
  ['ＦＵＫＵＯＫＡ', 'fukuoka'],
  ['Kyōto', 'kyoto'],
  ['ｷﾞｭｳﾄﾞﾝ', 'ぎゅどん'],
  ['ぎふ'.normalize('NFD'), 'ぎふ'],
  ['𠮷田 髙﨑 麵', '吉田 高崎 麺'],
  ['葛\u{e0100}飾', '葛飾'],
  ['ヂ ヅ ァ ヶ', 'じ ず あ け'],
  ['ラーメン', 'らめん'],
  ['ら〜めん', 'らめん'],
  ['ら～めん', 'らめん'],
  ['　Joe’s\nCafé（Nishi-Ku）', 'joes cafe nishi ku'],
  ['１−２－３', '1 2 3'],
])('folds %s to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
