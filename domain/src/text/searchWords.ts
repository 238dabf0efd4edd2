import { toHiragana, toRomaji } from 'wanakana';
import { foldText, markWordStarts, shortenVowels } from './fold.ts';

/** A search field has no limit, and wanakana overflows the stack on a pasted page. */
const MAX_QUERY_LENGTH = 100;

const KANA = /^[ぁ-ゖ]+$/;
const HALF_TYPED = /^[ぁ-ゖ]+[a-z]{1,2}$/;
/** Japanese is typed without spaces, and 新宿ラーメン is two words. */
const KANJI_BEFORE_KANA_WORD = /[一-鿿](?=[ぁ-ゖ]{2})/g;
const VOWELS = ['a', 'i', 'u', 'e', 'o'];

const toKana = (word: string) =>
  foldText(toHiragana(word.replace(/m(?=[bmp])/g, 'n')));

/** Both Shinbashi and Shimbashi are in use. */
function romanize(kana: string): string[] {
  const romaji = foldText(toRomaji(kana));
  return [romaji, romaji.replace(/n(?=[bmp])/g, 'm')];
}

function inOtherScripts(word: string): string[] {
  const kana = toKana(word);
  if (HALF_TYPED.test(kana)) {
    // The last syllable stands for every one that it could become.
    const endings = VOWELS.map(vowel => toKana(word + vowel));
    return [...endings.filter(text => KANA.test(text)), ...romanize(kana)];
  }
  return KANA.test(kana) ? [kana, ...romanize(kana)] : [];
}

function spellingsOf(word: string): string[] {
  const written = [word, ...inOtherScripts(word)];
  const spellings = new Set([...written, ...written.map(shortenVowels)]);
  // A lone っ has no romaji, and an empty spelling would match everything.
  return [...spellings].filter(Boolean).map(markWordStarts);
}

/**
 * For each word of a query, the spellings that count as a match. Converting
 * the query is far cheaper than romanising every name in a city.
 */
export const searchWords = (query: string): string[][] =>
  foldText(query)
    .slice(0, MAX_QUERY_LENGTH)
    .replace(KANJI_BEFORE_KANA_WORD, '$& ')
    .split(' ')
    .filter(Boolean)
    .map(spellingsOf);
