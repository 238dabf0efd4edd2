import { createReadStream } from 'node:fs';
import Encoding from 'encoding-japanese';
import { errorCode } from '../../../errorCode.ts';
import { refuse } from '../problems.ts';

/** In pieces, because `Encoding.convert` holds every character as a number in an array. */
export async function* decodeText(path: string): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined;
  try {
    for await (const bytes of createReadStream(path)) {
      decoder ??= decoderFor(bytes);
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder?.decode() ?? '';
  } catch (error) {
    if (errorCode(error) !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    refuse('is not text in UTF-8, Shift_JIS or UTF-16: save it as UTF-8');
  }
}

function decoderFor(start: Buffer) {
  // No byte below 0x30 is part of a longer character, so a cut after one splits none.
  const sample = start.subarray(
    0,
    start.findLastIndex(byte => byte < 0x30) + 1,
  );
  const encoding = Encoding.detect(sample, ['UTF8', 'SJIS', 'UTF16']) || 'UTF8';
  return new TextDecoder(encoding.replace('UTF', 'UTF-'), { fatal: true });
}
