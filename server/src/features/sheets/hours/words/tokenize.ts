import { quote, refuse } from '../../problems.ts';
import { DAY_WORDS } from './dayWords.ts';
import { KEY_WORDS } from './keywords.ts';
import { NOTE_WORDS } from './noteWords.ts';
import { SHIFT_WORDS } from './shiftWords.ts';
import { TIME_WORDS } from './timeWords.ts';
import type { Token, Word } from './tokens.ts';

export const HOURS_WORDS = [
  ...KEY_WORDS,
  ...TIME_WORDS,
  ...DAY_WORDS,
  ...SHIFT_WORDS,
  ...NOTE_WORDS,
];

export function notUnderstood(part: string): never {
  refuse(`${quote(part.trim())} is not understood`);
}

/** Every character must belong to a word. */
export function tokenize(cell: string, words: readonly Word[]): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < cell.length;) {
    const token =
      longestWord(cell, start, words) ?? notUnderstood(cell.slice(start));
    if (token.kind !== 'filler') tokens.push(token);
    start += token.text.length;
  }
  // One between days narrows them (祝日の月曜, 夏季は月曜). It stays, and no rule accepts it.
  return tokens.filter(
    ({ kind }, index) =>
      kind !== 'particle' ||
      (namesDays(tokens[index - 1]) && namesDays(tokens[index + 1])),
  );
}

const namesDays = (token?: Token) =>
  ['days', 'nthWeekday', 'season'].includes(token?.kind ?? '');

function longestWord(
  cell: string,
  start: number,
  words: readonly Word[],
): Token | undefined {
  let longest: Word | undefined;
  let end = start;
  for (const word of words) {
    word.pattern.lastIndex = start;
    if (word.pattern.test(cell) && word.pattern.lastIndex > end) {
      longest = word;
      end = word.pattern.lastIndex;
    }
  }
  if (!longest) return undefined;

  longest.pattern.lastIndex = start;
  const meaning = longest.read(longest.pattern.exec(cell)?.groups ?? {}, cell);
  return { start, text: cell.slice(start, end), ...meaning };
}
