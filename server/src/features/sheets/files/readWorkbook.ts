import { unzipSync, type Unzipped, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { Refusal, refuse } from '../problems.ts';
import { limitBytes, limitExtent } from './limits.ts';
import { columnNumber, fillMerges, findMerges } from './mergedCells.ts';

type Worksheet = Sheet & { hidden: boolean };

const ERROR_TYPE = / t="e"(?=[^<>]*>)/g;
const FORMULA_WITH_NO_RESULT =
  /<c (r="\w+")(?![^>]*t="str")[^>]*><f(?:[^>]*\/>|[^>]*>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    // No part unpacks to more than the zip declares.
    limitBytes(declaredSize(bytes), 'unpacked');
    return await readWorksheets(unzipSync(bytes));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuse(
      'is not a readable xlsx workbook: save it again as .xlsx, with no password',
    );
  }
}

function declaredSize(zip: Uint8Array): number {
  let total = 0;
  unzipSync(zip, {
    filter: entry => {
      total += entry.originalSize;
      return false;
    },
  });
  return total;
}

/** The library tells nothing of hidden sheets, merged cells or failed formulas. */
async function readWorksheets(parts: Unzipped): Promise<Worksheet[]> {
  const outlines = listWorksheets(parts).map(({ path, hidden }) => {
    const xml = markupOf(parts, path);
    limitWorksheet(xml);
    parts[path] = Buffer.from(spellOutErrors(xml), 'latin1');
    return { hidden, merges: findMerges(xml) };
  });
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
  return sheets.map((sheet, index) => {
    const { hidden = false, merges = [] } = outlines[index] ?? {};
    fillMerges(sheet.data, merges);
    return { ...sheet, hidden };
  });
}

/** Markup is ASCII, and Latin-1 carries all other bytes through untouched. */
const markupOf = (parts: Unzipped, path: string) =>
  Buffer.from(parts[path] ?? []).toString('latin1');

function listWorksheets(parts: Unzipped) {
  const links = markupOf(parts, 'xl/_rels/workbook.xml.rels').split('<');
  const tags = markupOf(parts, 'xl/workbook.xml').matchAll(
    /<(?:\w+:)?sheet\s[^<]*:id=("[^"]*")[^<]*/g,
  );
  return Array.from(tags, ([tag, id]) => {
    const link = links.find(each => each.includes(`Id=${id}`));
    return {
      path: `xl/${link?.match(/Target="(?:\/xl\/)?([^"]*)"/)?.[1]}`,
      hidden: /state="(?:hidden|veryHidden)"/.test(tag),
    };
  });
}

/** Read as empty, a failed price would pass for the chain's. As text, it is refused. */
const spellOutErrors = (xml: string) =>
  xml
    .replace(FORMULA_WITH_NO_RESULT, '<c $1 t="str"><v>#CALC!</v></c>')
    .replace(ERROR_TYPE, ' t="str"');

/** The reader fills the whole rectangle, so one value far out would exhaust memory. */
function limitWorksheet(xml: string): void {
  let [rows, columns] = [0, 0];
  for (const [, letters, row] of xml.matchAll(/c r="([A-Z]+)(\d+)"[^/>]*>/g)) {
    rows = Number(row);
    columns = Math.max(columns, columnNumber(letters));
  }
  limitExtent(rows, columns);
}
