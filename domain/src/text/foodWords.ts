import type { Category } from '../records/index.ts';

/** What people type for each kind of food. */
export const FOOD_WORDS: Record<Category, string> = {
  ramen: '拉麺 ラーメン らあめん ramen noodles',
  gyudon: '牛丼 ぎゅうどん gyudon beef rice bowls',
  curry: 'カレーライス curry rice',
  teishoku: '定食 ていしょく teishoku set meals',
  sushi: 'お寿司 鮨 おすし sushi',
  udon_soba: '饂飩 お蕎麦 うどん おそば udon soba noodles',
  izakaya: '居酒屋 いざかや izakaya pubs',
  cafe: '喫茶店 きっさてん カフェ cafes coffee',
  conbini: 'コンビニエンスストア conbini convenience stores',
  other: '',
};
