import type { Category } from '../records/index.ts';

/** What people type for each kind of food. */
export const FOOD_WORDS: Record<Category, string> = {
  ramen: '拉麺 ラーメン屋 らあめん ramen noodles',
  gyudon: '牛丼屋 ぎゅうどん gyudon beef rice bowls',
  curry: 'カレーライス カレー屋 curry rice',
  teishoku: '定食屋 ていしょく teishoku set meals',
  sushi: 'お寿司屋 鮨 おすし sushi',
  udon_soba: '饂飩 お蕎麦屋 うどん屋 おそば屋 udon soba noodles',
  izakaya: '居酒屋 いざかや izakaya pubs',
  cafe: '喫茶店 きっさてん カフェ コーヒー cafes coffee',
  conbini: 'コンビニエンスストア conbini convenience stores',
  other: '',
};
