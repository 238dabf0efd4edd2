import { quote, refuse } from '../../problems.ts';
import { DAY_WORDS } from './dayWords.ts';
import { KEY_WORDS } from './keywords.ts';
import { NOTE_WORDS } from './noteWords.ts';
import { SHIFT_WORDS } from './shiftWords.ts';
import { TIME_WORDS } from './timeWords.ts';
import type { Token, Word } from './tokens.ts';

interface Vocabulary {
  words: readonly Word[];
  /** Tries every word in one pass, with a capture for each. */
  survey: RegExp;
}

export function vocabularyOf(words: readonly Word[]): Vocabulary {
  const tries = words.map(
    ({ pattern }) => `(?=(${pattern.source.replace(/\(\?<\w+>/g, '(?:')})|)`,
  );
  return { words, survey: new RegExp(tries.join(''), 'iy') };
}

export const HOURS_VOCABULARY = vocabularyOf([
  ...KEY_WORDS,
  ...TIME_WORDS,
  ...DAY_WORDS,
  ...SHIFT_WORDS,
  ...NOTE_WORDS,
]);

export function notUnderstood(part: string): never {
  refuse(`${quote(part.trim())} is not understood`);
}

/** Every character must belong to a word. */
export function tokenize(cell: string, vocabulary: Vocabulary): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < cell.length;) {
    const token =
      longestWord(cell, start, vocabulary) ?? notUnderstood(cell.slice(start));
    if (token.kind !== 'filler') tokens.push(token);
    start += token.text.length;
    while (cell[start] === ' ') start += 1;
  }
  // A particle between days narrows them (祝日の月曜). It stays, and no rule accepts it.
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
  { words, survey }: Vocabulary,
): Token | undefined {
  survey.lastIndex = start;
  const matches = survey.exec(cell) ?? [];
  let text = '';
  let word: Word | undefined;
  for (let index = 1; index < matches.length; index++) {
    const match = matches[index];
    if (match !== undefined && match.length > text.length) {
      text = match;
      word = words[index - 1];
    }
  }
  if (!word) return undefined;

  word.pattern.lastIndex = start;
  return {
    start,
    text,
    ...word.read(word.pattern.exec(cell)?.groups ?? {}, cell),
  };
}
