import { toHiragana, toRomaji } from 'wanakana';
import { foldText, shortenVowels } from './fold.ts';

const LATIN = /^[a-z]+$/;
const KANA = /^[ぁ-ゖ]+$/;
const VOWELS = ['a', 'i', 'u', 'e', 'o'];

/** Half-typed romaji stands for every syllable that it could become. */
function kanaFor(romaji: string): string[] {
  const endings = /[aiueon]$/.test(romaji) ? [''] : VOWELS;
  return endings
    .map(ending => toHiragana(romaji.replace(/m(?=[bmp])/g, 'n') + ending))
    .filter(kana => KANA.test(kana));
}

function spellingsOf(word: string): string[] {
  const readings = LATIN.test(word)
    ? kanaFor(word)
    : [word].filter(text => KANA.test(text));
  const written = [word, ...readings, ...readings.map(kana => toRomaji(kana))];
  const spellings = new Set([...written, ...written.map(shortenVowels)]);
  // Latin matches only from a word's start, or "udon" would find every gyudon.
  return [...spellings].map(text => (/^[a-z]/.test(text) ? ` ${text}` : text));
}

/**
 * For each word of a query, the spellings that count as a match. Converting
 * the query is far cheaper than romanising every name in a city.
 */
export const searchWords = (query: string): string[][] =>
  foldText(query).split(' ').filter(Boolean).map(spellingsOf);
