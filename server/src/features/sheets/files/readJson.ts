import { refuse } from '../problems.ts';
import { limitRows } from './limits.ts';
import { readText } from './readText.ts';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A list of records, a single record, or `{"restaurants": [...]}`. */
export async function readJson(path: string): Promise<unknown[]> {
  const json = parseJson(await readText(path));
  const content = isRecord(json) ? (json.restaurants ?? json) : json;
  const records: unknown[] = Array.isArray(content) ? content : [content];
  limitRows(records.length);
  return records;
}

function parseJson(text: string): unknown {
  try {
    // Trimming also takes off a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return refuse(`is not valid JSON: ${error.message}`);
  }
}
