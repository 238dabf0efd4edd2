import { foldLines, shortenVowels } from './fold.ts';

/** Many texts folded as one string, which is far cheaper to make, hold and scan. */
export interface TextList {
  /** One line for each text. Every word has a space before it. */
  lines: string;
  lineEnds: Uint32Array;
}

type Texts = readonly (string | null)[];

function toTextList(texts: Texts, fold: (lines: string) => string): TextList {
  const joined = texts.map(text => text?.replaceAll('\n', ' ')).join('\n ');
  const lines = fold(` ${joined}\n`);
  const lineEnds = new Uint32Array(texts.length);
  for (let line = 0, end = -1; line < texts.length; line++) {
    end = lines.indexOf('\n', end + 1);
    lineEnds[line] = end;
  }
  return { lines, lineEnds };
}

/** For written Japanese, where the う of まるとうどん starts a word. */
export const writtenList = (texts: Texts) => toTextList(texts, foldLines);

/** "Nishi-Ginza" is found both as one word and from its second. */
const joinHyphens = (text: string) => text.replace(/-([^\s-]+)/g, '$1 $1');

/** For readings and English, where long vowels and hyphens come and go. */
export const spokenList = (texts: Texts) =>
  toTextList(texts, lines => shortenVowels(foldLines(joinHyphens(lines))));

/** For each text, 1 if it holds any of the spellings. */
export function textsHolding(
  { lines, lineEnds }: TextList,
  spellings: string[],
): Uint8Array {
  const holds = new Uint8Array(lineEnds.length);
  for (const spelling of spellings) {
    let line = 0;
    let found = lines.indexOf(spelling);
    while (found !== -1) {
      while (lineEnds[line]! < found) {
        line++;
      }
      holds[line] = 1;
      found = lines.indexOf(spelling, lineEnds[line]);
    }
  }
  return holds;
}
