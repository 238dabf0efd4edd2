import { unzipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { Refusal, refuse } from '../problems.ts';
import { limitBytes } from './limits.ts';

/**
 * The library's universal reader never unpacks more than the zip declares, so
 * the declared sizes bound the work. Its Node reader has no such bound.
 */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    limitBytes(declaredSize(bytes), 'unpacked');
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
