const KATAKANA_SHIFT = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const PUNCTUATION =
  '\t\n\r!"#$%&()*+,-./:;<=>?@[\\]^_`{|}‐–—―−“”、。「」『』【】・';
const SILENT = "'‘’ー〜~";

/** Each pair is a rarer form, such as shop signs keep, then the everyday one. */
const VARIANTS = (
  '𠮷吉 髙高 﨑崎 嵜崎 邊辺 邉辺 齋斎 齊斉 澤沢 濱浜 濵浜 廣広 國国 櫻桜 龍竜 壽寿 ' +
  '麵麺 嶋島 德徳 萬万 榮栄 藏蔵 燒焼 鐵鉄 圓円 來来 樂楽 寶宝 龜亀 黑黒 醬醤 舘館 ' +
  '眞真 惠恵 瀧滝 冨富 條条 與与 驛駅 鷄鶏 靜静 會会 橫横 兒児 繩縄 ' +
  'ぁあ ヶけ ヵか ぢじ づず'
)
  .split(' ')
  .map(pair => ({ rare: pair.slice(0, -1), everyday: pair.slice(-1) }));

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, i) =>
    String.fromCodePoint(first + i),
  );

const ACCENTED_LATIN = range(0xe0, 0x17e);
const KATAKANA = range(0x30a1, 0x30f4);
const GLYPH_SELECTORS = range(0xfe00, 0xfe0f);
/** U+E0100 onwards, in halves: the `u` flag makes a pattern much slower. */
const KANJI_GLYPH_SELECTORS = /\udb40[\udd00-\uddef]/g;

const each = (characters: Iterable<string>, fold: (one: string) => string) =>
  Array.from(characters, one => [one, fold(one)] as const);

const replacements = new Map([
  ...each(ACCENTED_LATIN, letter => letter.normalize('NFD').charAt(0)),
  ...each(KATAKANA, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_SHIFT),
  ),
  ...each(PUNCTUATION, () => ' '),
  ...each([...SILENT, ...GLYPH_SELECTORS], () => ''),
]);

const REPLACED = new RegExp(
  `[${[...replacements.keys()].join('').replace(/[-\\\]]/g, '\\$&')}]`,
  'g',
);

/** Vowels stay, because the う of まるとうどん starts a word. */
export function foldWritten(text: string): string {
  const folded = text
    .normalize('NFKC')
    .toLowerCase()
    // In a house number it is a dash.
    .replace(/ー(?=\d)/g, ' ')
    .replace(KANJI_GLYPH_SELECTORS, '')
    .replace(REPLACED, character => replacements.get(character)!)
    // Always a long vowel, so that うどん is no part of ぎゅうどん.
    .replaceAll('ゅう', 'ゅ');
  // Scattered characters would slow that pattern more than these searches cost.
  return VARIANTS.reduce(
    (result, { rare, everyday }) => result.replaceAll(rare, everyday),
    folded,
  );
}

const LONG_VOWELS =
  /([おこごそぞとどのほぼぽもよょろ])[うお]|([くぐすずつぬふぶぷむゆる])う|(o)[ou]|(u)u/g;

/** Kyouto and きょうと lose the long vowel that English spelling leaves out. */
export const shortenVowels = (folded: string) =>
  folded.replace(LONG_VOWELS, '$1$2$3$4');

/** For readings and English. "Nishi-Ginza" is both one word and its second. */
export const foldSpoken = (text: string) =>
  shortenVowels(foldWritten(text.replace(/-([a-z]+)/gi, '$1 $1')));

/**
 * Capitalises each Latin word. Done to both sides of a search, it lets a query
 * match only from a word's start: otherwise "udon" would find every gyudon.
 */
export const markWordStarts = (folded: string) =>
  folded.replace(/\b[a-z]/g, letter => letter.toUpperCase());

/**
 * One form for texts that differ only in width, case, accents, kana script,
 * variant kanji or punctuation. For comparing, never for showing.
 */
export const foldText = (text: string) =>
  foldWritten(text).replace(/\s+/g, ' ').trim();
