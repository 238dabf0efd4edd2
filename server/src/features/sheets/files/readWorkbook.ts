import { unzipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { Refusal, refuse } from '../problems.ts';
import { limitBytes, limitExtent } from './limits.ts';

/**
 * The library's universal reader never unpacks more than the zip declares, so
 * the declared sizes bound the work. Its Node reader has no such bound.
 */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    limitBytes(declaredSize(bytes), 'unpacked');
    limitWorksheets(bytes);
    return await readXlsxFile(new Blob([bytes]));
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

/** The reader fills the whole rectangle, so one value far out would exhaust memory. */
function limitWorksheets(zip: Uint8Array): void {
  const worksheets = unzipSync(zip, {
    filter: entry => /worksheets\/[^/]+\.xml$/.test(entry.name),
  });
  for (const bytes of Object.values(worksheets)) {
    const xml = new TextDecoder().decode(bytes);
    let [rows, columns] = [0, 0];
    for (const [, letters = '', row] of xml.matchAll(
      /c r="([A-Z]+)(\d+)"[^/>]*>/g,
    )) {
      rows = Number(row);
      columns = Math.max(columns, columnNumber(letters));
    }
    limitExtent(rows, columns);
  }
}

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
