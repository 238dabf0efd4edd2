import type { Category } from '../records/index.ts';

/** What people type for each kind of food. Romaji finds the kana by itself. */
export const FOOD_WORDS: Record<Category, { ja: string; reading: string }> = {
  ramen: { ja: '拉麺', reading: 'ラーメン らあめん ramen noodles' },
  gyudon: { ja: '牛丼', reading: 'ぎゅうどん gyudon beef rice bowls' },
  curry: { ja: '咖喱', reading: 'カレーライス curry rice' },
  teishoku: { ja: '定食', reading: 'ていしょく teishoku set meals' },
  sushi: { ja: '寿司 鮨', reading: 'おすし sushi' },
  udon_soba: { ja: '饂飩 蕎麦', reading: 'うどん そば udon soba noodles' },
  izakaya: { ja: '居酒屋', reading: 'いざかや izakaya pubs' },
  cafe: { ja: '喫茶店 珈琲', reading: 'カフェ きっさてん cafes coffee' },
  conbini: {
    ja: '',
    reading: 'コンビニエンスストア conbini convenience stores',
  },
  other: { ja: '', reading: '' },
};
