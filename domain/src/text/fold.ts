/** Old and variant kanji that shop signs keep, each followed by its everyday form. */
const VARIANT_PAIRS =
  '𠮷吉 髙高 﨑崎 嵜崎 邊辺 邉辺 齋斎 齊斉 澤沢 濱浜 濵浜 廣広 國国 櫻桜 龍竜 壽寿 ' +
  '麵麺 嶋島 德徳 萬万 榮栄 藏蔵 燒焼 鐵鉄 圓円 來来 樂楽 寶宝 龜亀 黑黒 醬醤 舘館 ' +
  '眞真 惠恵 瀧滝 冨富 條条 與与 驛駅 鷄鶏 靜静 會会 橫横 兒児 繩縄';

const plainForms = new Map(
  `${VARIANT_PAIRS} ぁあ ゖけ ゕか ぢじ づず`
    .split(' ')
    .map(pair => [pair.slice(0, -1), pair.slice(-1)]),
);

const VARIANTS = new RegExp([...plainForms.keys()].join('|'), 'g');
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_SHIFT = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// Accents, glyph selectors, apostrophes and long-vowel dashes, but not the dash
// of a house number. Kana's voicing marks stay: ぎふ is not きふ.
const MARKS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]|['’]|[ー〜~](?!\d)/g;
const SEPARATORS = /[\t\r!-/:-@[-`{-~‐-‧−、。〈-〟・ー]/g;
const JAPANESE_BEFORE_LATIN = /[ぁ-鿿](?=[a-z])/g;

/** Folds each line of a text. Punctuation becomes a space. */
export const foldLines = (text: string) =>
  text
    .normalize('NFKD')
    .replace(MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_SHIFT),
    )
    .replace(VARIANTS, variant => plainForms.get(variant) ?? variant)
    // Always a long vowel, so that うどん is no part of ぎゅうどん.
    .replaceAll('ゅう', 'ゅ')
    .replace(JAPANESE_BEFORE_LATIN, '$& ')
    .replace(SEPARATORS, ' ');

/**
 * One form for texts that differ only in width, case, accents, kana script,
 * variant kanji or punctuation. For comparing, never for showing.
 */
export const foldText = (text: string) =>
  foldLines(text).replace(/\s+/g, ' ').trim();

const LONG_VOWELS =
  /([おこごそぞとどのほぼぽもよょろ])[うお]|([くぐすずつぬふぶぷむゆゅる])う|(o)[ou]|(u)u/g;

/** Kyouto and きょうと lose the long vowel that English spelling leaves out. */
export const shortenVowels = (folded: string) =>
  folded.replace(LONG_VOWELS, '$1$2$3$4');
