import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { isFileFault, type Problem, Refusal, refuse } from '../problems.ts';
import { type Layout, planLayout } from '../rows/layout.ts';
import { Row } from '../rows/Row.ts';
import { type RowSink, SheetReader } from '../rows/SheetReader.ts';
import { limitBytes } from './limits.ts';
import { readDelimited } from './readDelimited.ts';
import { isRecord, readJson } from './readJson.ts';
import { readText } from './readText.ts';
import { readWorkbook } from './readWorkbook.ts';

const WORKBOOK_ENDINGS = ['.xlsx', '.xlsm', '.xls', '.ods', '.numbers'];
const NO_HEADINGS =
  'has no row of headings, such as 店名, 緯度, 経度 and 価格: add one, or map yours with --column "heading=field"';

/** Hands each row of a file to `sink`. Throws a refusal of the whole file. */
export async function readRows(path: string, sink: RowSink): Promise<void> {
  try {
    await addFile(path, sink);
  } catch (error) {
    if (!isFileFault(error)) throw error;
    refuse(`cannot be read (${error.message})`);
  }
}

async function addFile(path: string, sink: RowSink): Promise<void> {
  const { size } = await stat(path);
  if (size === 0) refuse('is empty');
  limitBytes(size, 'on disk');

  const ending = extname(path).toLowerCase();
  if (ending === '.json') return addRecords(path, await readJson(path), sink);
  if (WORKBOOK_ENDINGS.includes(ending)) return addWorkbook(path, sink);

  const sheet = new SheetReader(path, sink);
  readDelimited(await readText(path), sheet);
  if (!sheet.finish()) refuse(NO_HEADINGS);
}

async function addWorkbook(path: string, sink: RowSink) {
  const worksheets = (await readWorkbook(await readFile(path))).filter(
    ({ data }) => data.length > 0,
  );
  const skipped: Problem[] = [];
  for (const { sheet: name, data, hidden } of worksheets) {
    const file = worksheets.length > 1 ? `${path} [${name}]` : path;
    if (hidden) {
      skipped.push({ file, cause: 'skipped: it is hidden' });
      continue;
    }
    const sheet = new SheetReader(file, sink);
    try {
      data.forEach(cells => sheet.add(cells));
      if (!sheet.finish()) {
        skipped.push({ file, cause: 'skipped: it has no known headings' });
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refuse(`worksheet ${name}: ${error.message}`);
    }
  }
  if (skipped.length === worksheets.length) refuse(NO_HEADINGS);
  sink.notices.push(...skipped);
}

function addRecords(file: string, records: unknown[], sink: RowSink): void {
  const layouts = new Map<string, Layout>();
  records.forEach((value, index) => {
    const record = isRecord(value) ? value : {};
    const keys = Object.keys(record);
    const shape = JSON.stringify(keys);
    const layout = layouts.get(shape) ?? planLayout(file, keys, sink.overrides);
    layouts.set(shape, layout);
    sink.add(new Row(layout, index + 1, Object.values(record)));
  });
}
