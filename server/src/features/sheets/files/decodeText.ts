import Encoding from 'encoding-japanese';
import { refuse } from '../problems.ts';

const PIECE_BYTES = 2 ** 16;

/** In pieces, because `Encoding.convert` needs over ten times a file's size in memory. */
export function* decodeText(bytes: Uint8Array): Generator<string> {
  const encoding = Encoding.detect(bytes, ['UTF8', 'SJIS', 'UTF16']) || 'UTF8';
  const decoder = new TextDecoder(encoding.replace('UTF', 'UTF-'), {
    fatal: true,
  });
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    let piece: string;
    try {
      piece = decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length,
      });
    } catch {
      refuse('is not text in UTF-8, Shift_JIS or UTF-16: save it as UTF-8');
    }
    yield piece;
  }
}
