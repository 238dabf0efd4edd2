import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** A reader sees the whole file or none, even after a power cut. */
export async function writeAtomically(path: string, data: Uint8Array | string) {
  const draft = `${path}.draft`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, data, { flush: true });
  await rename(draft, path);
}

export const unlessMissing = <T>(reading: Promise<T>) =>
  reading.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return undefined;
  });
