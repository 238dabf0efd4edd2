import { createHash } from 'node:crypto';
import type { Files, RangeRequest } from '@services/files';
import { unzipSync } from 'fflate';

type Serve = (
  request: RangeRequest,
) => Promise<{ status: number; body?: Uint8Array }>;

interface MemoryFiles extends Files {
  /** Every file by its path, for a test to read, plant or purge. */
  disk: Map<string, Uint8Array>;
  capacityBytes: number;
  /** Answers downloads. */
  serve: Serve;
}

export function createMemoryFiles(
  serve: Serve = async () => ({ status: 404 }),
): MemoryFiles {
  const disk = new Map<string, Uint8Array>();

  const pathsIn = (folder: string) =>
    [...disk.keys()].filter(path => path.startsWith(`${folder}/`));

  const totalSize = (contents: Iterable<Uint8Array>) =>
    [...contents].reduce((total, bytes) => total + bytes.length, 0);

  const freeBytes = () => files.capacityBytes - totalSize(disk.values());

  function read(path: string) {
    const bytes = disk.get(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }

  function write(path: string, bytes: Uint8Array) {
    if (bytes.length - (disk.get(path)?.length ?? 0) > freeBytes()) {
      throw new Error('No space left on device');
    }
    disk.set(path, bytes);
  }

  const files: MemoryFiles = {
    disk,
    capacityBytes: 2 ** 30,
    serve,
    urlOf: path => `file:///${path}`,
    list: async folder => [
      ...new Set(
        pathsIn(folder).map(path =>
          path.slice(folder.length + 1).replace(/\/.*/, ''),
        ),
      ),
    ],
    sizeOf: async file => disk.get(file)?.length ?? 0,
    readJson: async file => JSON.parse(Buffer.from(read(file)).toString()),
    sha256: async file => createHash('sha256').update(read(file)).digest('hex'),
    freeBytes: async () => freeBytes(),
    makeFolder: async () => {},
    remove: async path =>
      [path, ...pathsIn(path)].forEach(file => disk.delete(file)),
    append: async (file, onto) =>
      write(onto, Buffer.concat([disk.get(onto) ?? Buffer.of(), read(file)])),
    async download(request) {
      const aborted = new Promise<never>((_, reject) =>
        request.signal.addEventListener('abort', () =>
          reject(new Error('Aborted')),
        ),
      );
      const answer = await Promise.race([files.serve(request), aborted]);
      if (answer.body && answer.status < 300) {
        write(request.to, answer.body);
      }
      return answer.status;
    },
    unzippedSize: async archive =>
      totalSize(Object.values(unzipSync(read(archive)))),
    unzip: async (archive, folder) =>
      Object.entries(unzipSync(read(archive))).forEach(([name, bytes]) =>
        write(`${folder}/${name}`, bytes),
      ),
  };
  return files;
}
