import type { Category } from '@cheap-eats/domain';
import type { Name } from './names.ts';

export type Dish = readonly [ja: string, en: string, usualYen: number];

export interface Cuisine {
  category: Category;
  weight: number;
  /** The share of these places that belong to a chain. */
  chainShare: number;
  /** Invented. Each serves the dish at its own index, at the usual price. */
  chains: Name[];
  signboards: Name[];
  dishes: Dish[];
}

// prettier-ignore
export const CUISINES: Cuisine[] = [
  {
    category: 'ramen', weight: 19, chainShare: 0.2,
    chains: [['らーめん湯気丸', 'らーめんゆげまる', 'Ramen Yugemaru'], ['中華そば 夜汽車', 'ちゅうかそば よぎしゃ', 'Chuka Soba Yogisha']],
    signboards: [['麺屋 *', 'めんや *', 'Menya *'], ['ラーメン *', 'らーめん *', 'Ramen *'], ['中華そば *', 'ちゅうかそば *', 'Chuka Soba *'], ['*軒', '*けん', '*-ken']],
    dishes: [['醤油ラーメン', 'Soy sauce ramen', 690], ['中華そば', 'Classic ramen', 490], ['味噌ラーメン', 'Miso ramen', 850], ['塩ラーメン', 'Salt ramen', 780], ['豚骨ラーメン', 'Pork broth ramen', 750], ['つけ麺', 'Dipping noodles', 900]],
  },
  {
    category: 'gyudon', weight: 11, chainShare: 0.85,
    chains: [['丼八郎', 'どんぱちろう', 'Donpachiro'], ['牛めし べこ丸', 'ぎゅうめし べこまる', 'Gyumeshi Bekomaru'], ['どんぶり日和', 'どんぶりびより', 'Donburi Biyori']],
    signboards: [['牛丼 *', 'ぎゅうどん *', 'Gyudon *'], ['丼処 *', 'どんどころ *', 'Dondokoro *']],
    dishes: [['牛丼 並盛', 'Beef bowl, regular', 430], ['牛めし 味噌汁付き', 'Beef rice with miso soup', 460], ['豚丼', 'Pork bowl', 520], ['ねぎ玉牛丼', 'Beef bowl with leek and egg', 600]],
  },
  {
    category: 'curry', weight: 9, chainShare: 0.3,
    chains: [['カレーの灯台', 'かれーのとうだい', 'Curry no Todai'], ['スパイス小僧', 'すぱいすこぞう', 'Spice Kozo']],
    signboards: [['カレー工房 *', 'かれーこうぼう *', 'Curry Kobo *'], ['*カレー', '*かれー', '* Curry'], ['スパイス食堂 *', 'すぱいすしょくどう *', 'Spice Shokudo *']],
    dishes: [['ポークカレー', 'Pork curry', 590], ['チキンカレー', 'Chicken curry', 720], ['カツカレー', 'Cutlet curry', 900], ['キーマカレー', 'Keema curry', 820], ['野菜カレー', 'Vegetable curry', 750]],
  },
  {
    category: 'teishoku', weight: 15, chainShare: 0.2,
    chains: [['おかわり亭', 'おかわりてい', 'Okawari-tei'], ['しゃもじ食堂', 'しゃもじしょくどう', 'Shamoji Shokudo']],
    signboards: [['*食堂', '*しょくどう', '* Shokudo'], ['お食事処 *', 'おしょくじどころ *', 'Oshokujidokoro *'], ['キッチン *', 'きっちん *', 'Kitchen *'], ['*亭', '*てい', '*-tei']],
    dishes: [['生姜焼き定食', 'Ginger pork set', 790], ['焼き鮭定食', 'Grilled salmon set', 680], ['唐揚げ定食', 'Fried chicken set', 820], ['さば味噌定食', 'Miso mackerel set', 850], ['日替わり定食', 'Set of the day', 700]],
  },
  {
    category: 'sushi', weight: 6, chainShare: 0.35,
    chains: [['回転寿司 しおさい丸', 'かいてんずし しおさいまる', 'Kaiten Sushi Shiosaimaru']],
    signboards: [['*寿司', '*ずし', '* Sushi'], ['立ち食い鮨 *', 'たちぐいずし *', 'Tachigui Sushi *']],
    dishes: [['にぎり8貫', 'Eight-piece nigiri', 780], ['ちらし寿司', 'Chirashi bowl', 900], ['鉄火丼', 'Tuna bowl', 850], ['助六寿司', 'Inari and rolled sushi', 580]],
  },
  {
    category: 'udon_soba', weight: 14, chainShare: 0.35,
    chains: [['こむぎ坂うどん', 'こむぎざかうどん', 'Komugizaka Udon'], ['立ち食いそば 早駕籠', 'たちぐいそば はやかご', 'Soba Hayakago']],
    signboards: [['*うどん', '*うどん', '* Udon'], ['そば処 *', 'そばどころ *', 'Sobadokoro *'], ['*庵', '*あん', '*-an']],
    dishes: [['かけうどん', 'Udon in broth', 390], ['かき揚げそば', 'Tempura fritter soba', 480], ['きつねうどん', 'Udon with fried tofu', 520], ['ざるそば', 'Chilled soba', 650], ['ごぼう天うどん', 'Burdock tempura udon', 560]],
  },
  {
    category: 'izakaya', weight: 7, chainShare: 0.2,
    chains: [['大衆酒場 宵まち', 'たいしゅうさかば よいまち', 'Sakaba Yoimachi']],
    signboards: [['居酒屋 *', 'いざかや *', 'Izakaya *'], ['酒場 *', 'さかば *', 'Sakaba *'], ['焼き鳥 *', 'やきとり *', 'Yakitori *']],
    dishes: [['焼き鳥丼', 'Grilled chicken bowl', 750], ['もつ煮定食', 'Offal stew set', 820], ['焼きうどん', 'Fried udon', 680], ['刺身定食', 'Sashimi set', 940]],
  },
  {
    category: 'cafe', weight: 8, chainShare: 0.35,
    chains: [['振り子珈琲', 'ふりここーひー', 'Furiko Coffee'], ['カフェ しおり坂', 'かふぇ しおりざか', 'Café Shiorizaka']],
    signboards: [['喫茶 *', 'きっさ *', 'Kissa *'], ['*珈琲', '*こーひー', '* Coffee'], ['カフェ *', 'かふぇ *', 'Café *']],
    dishes: [['トーストセット', 'Toast, egg and coffee', 500], ['たまごサンドセット', 'Egg sandwich and coffee', 650], ['ナポリタン', 'Napolitan spaghetti', 800], ['オムライス', 'Omelette rice', 880]],
  },
  {
    category: 'conbini', weight: 7, chainShare: 0.95,
    chains: [['まちかどポケット', 'まちかどぽけっと', 'Machikado Pocket'], ['よふかしマート', 'よふかしまーと', 'Yofukashi Mart'], ['こまどりストア', 'こまどりすとあ', 'Komadori Store']],
    signboards: [['*商店', '*しょうてん', '* Shoten']],
    dishes: [['のり弁当', 'Seaweed bento', 420], ['おにぎり2個と味噌汁', 'Two rice balls and miso soup', 380], ['幕の内弁当', 'Makunouchi bento', 550]],
  },
  {
    category: 'other', weight: 4, chainShare: 0.2,
    chains: [['餃子のはねまる', 'ぎょうざのはねまる', 'Gyoza no Hanemaru']],
    signboards: [['鉄板 *', 'てっぱん *', 'Teppan *'], ['屋台 *', 'やたい *', 'Yatai *']],
    dishes: [['餃子定食', 'Gyoza set', 640], ['お好み焼き 豚玉', 'Pork okonomiyaki', 780], ['ソース焼きそば', 'Fried noodles', 600], ['チャーハン', 'Fried rice', 650]],
  },
];
