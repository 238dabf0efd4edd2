import { CATEGORIES, type Category } from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';
import { keywordFinder } from '../rows/fields.ts';
import { usualWidth } from './text.ts';

const findCategory = keywordFinder<Category>({
  ramen: 'ラーメン らーめん らぁめん 拉麺 中華そば つけ麺 油そば まぜそば',
  gyudon: '牛丼 ぎゅうどん 牛めし gyūdon beefbowl',
  curry: 'カレー カレーライス',
  teishoku: '定食 ていしょく 食堂 大衆食堂 setmeal setmeals',
  sushi: '寿司 すし スシ 鮨 鮓 お寿司 回転寿司 回転ずし',
  udon_soba:
    'うどん そば 蕎麦 饂飩 うどんそば そばうどん 立ち食いそば udon soba',
  izakaya: '居酒屋 いざかや 立ち飲み',
  cafe: 'カフェ 喫茶 café cafes cafés coffee coffeeshop',
  conbini: 'コンビニ コンビニエンスストア konbini convenience conveniencestore',
  other: 'その他 そのほか 他 others',
});

/** Also reads ラーメン屋, and うどん・そば, whose parts agree. */
export function parseCategory(text: string): Category {
  const whole = findCategory(text);
  if (whole) return whole;

  const [first, ...others] = usualWidth(text)
    .split(/[・/、,&]| and /)
    .map(
      part => findCategory(part) ?? findCategory(part.replace(/[屋店]$/, '')),
    );
  if (first && others.every(other => other === first)) return first;
  return refuse(
    `${quote(text)} is not a category: use one of ${CATEGORIES.join(', ')}`,
  );
}
