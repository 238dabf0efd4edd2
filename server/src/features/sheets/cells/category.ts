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
    'うどん そば 蕎麦 饂飩 うどんそば そばうどん 立ち食いそば 沖縄そば udon soba',
  izakaya: '居酒屋 いざかや 立ち飲み',
  cafe: 'カフェ 喫茶 café cafes cafés coffee coffeeshop',
  conbini: 'コンビニ コンビニエンスストア konbini convenience conveniencestore',
  other:
    'その他 そのほか 他 others 中華 中華料理 和食 洋食 丼 丼もの 丼物 天丼 かつ丼 カツ丼 とんかつ 餃子 弁当 焼きそば 焼そば お好み焼き たこ焼き ハンバーガー ファストフード ファミレス パスタ パン chinese burger fastfood bento bakery',
});

/** The last word says what a food is: 博多ラーメン is ramen, and カレーうどん is udon. */
const VARIETY = /^.+?(?=(?:ラーメン|カレー|うどん|寿司|定食|居酒屋|カフェ)$)/;

function categoryOfPart(part: string): Category | undefined {
  const food = part.trim().replace(/(?<!酒)屋$|(?:専門)?店$/, '');
  return findCategory(food) ?? findCategory(food.replace(VARIETY, ''));
}

/** Also reads a list, such as うどん・そば or ラーメン、餃子, that names one category besides "other". */
export function parseCategory(text: string): Category {
  const whole = findCategory(text);
  if (whole) return whole;

  const named = new Set(
    usualWidth(text)
      .split(/[・/、,&]| and /)
      .map(categoryOfPart),
  );
  if (named.size > 1) named.delete('other');
  const [category] = named;
  if (category && named.size === 1) return category;
  return refuse(
    `${quote(text)} is not a category: use one of ${CATEGORIES.join(', ')}`,
  );
}
