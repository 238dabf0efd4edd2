import { toHiragana, toRomaji } from 'wanakana';
import { foldText, shortenVowels } from './fold.ts';

const KANA = /^[ぁ-ゖ]+$/;
const VOWELS = ['a', 'i', 'u', 'e', 'o'];

/** A half-typed syllable stands for every one that it could become. */
function readingsOf(word: string): string[] {
  const typed = word.replace(/m(?=[bmp])/g, 'n');
  const endings = /[b-df-hj-mp-tv-z]$/.test(typed) ? VOWELS : [''];
  return endings
    .map(ending => foldText(toHiragana(typed + ending)))
    .filter(reading => KANA.test(reading));
}

/** Both Shinbashi and Shimbashi are in use. */
function romanize(reading: string): string[] {
  const romaji = foldText(toRomaji(reading));
  return [romaji, romaji.replace(/n(?=[bmp])/g, 'm')];
}

/** Latin matches only from a word's start, or "udon" would find every gyudon. */
const anchor = (text: string) => (/^[a-z]/.test(text) ? ` ${text}` : text);

function spellingsOf(word: string): string[] {
  const readings = readingsOf(word);
  const written = [word, ...readings, ...readings.flatMap(romanize)];
  const spellings = new Set([...written, ...written.map(shortenVowels)]);
  // A lone っ has no romaji, and an empty spelling would match everything.
  return [...spellings].filter(Boolean).map(anchor);
}

/**
 * For each word of a query, the spellings that count as a match. Converting
 * the query is far cheaper than romanising every name in a city.
 */
export const searchWords = (query: string): string[][] =>
  foldText(query).split(' ').filter(Boolean).map(spellingsOf);
