import { markWordStarts } from './fold.ts';

/** Many texts folded as one string, which is far cheaper to make, hold and scan. */
interface TextList {
  joined: string;
  ends: Uint32Array;
}

// PostgreSQL cannot store this character, so no published text holds it.
const END = '\0';

export function toTextList(
  texts: readonly (string | null)[],
  fold: (text: string) => string,
): TextList {
  const joined = markWordStarts(fold(texts.join(END) + END));
  const ends = new Uint32Array(texts.length);
  for (let i = 0, end = -1; i < texts.length; i++) {
    end = joined.indexOf(END, end + 1);
    ends[i] = end;
  }
  return { joined, ends };
}

/** Sets `marks` to 1 for each text that holds any of the spellings. */
export function markTexts(
  { joined, ends }: TextList,
  spellings: string[],
  marks: Uint8Array,
) {
  for (const spelling of spellings) {
    let i = 0;
    let found = joined.indexOf(spelling);
    while (found !== -1) {
      while (ends[i]! < found) {
        i++;
      }
      marks[i] = 1;
      found = joined.indexOf(spelling, ends[i]! + 1);
    }
  }
}
