import { readFile } from 'node:fs/promises';
import Encoding from 'encoding-japanese';
import { refuse } from '../problems.ts';

export async function readText(path: string): Promise<string> {
  const text = Encoding.convert(await readFile(path), {
    from: 'AUTO',
    to: 'UNICODE',
    type: 'string',
  });
  // Bytes that the library cannot place come through as these control codes.
  if (/[\x80-\x9f]/.test(text)) {
    refuse(
      'is not clean text in UTF-8, Shift_JIS or UTF-16: remove any control characters, and save it as UTF-8',
    );
  }
  return text;
}
