import type { Files } from '@services/files';
import { strFromU8, unzipSync } from 'fflate';

/** The scheme of `urlOf`. The preview's map reads it with `readBrowserFile`. */
export const BROWSER_FILE_PROTOCOL = 'phone-file';
const URL_PREFIX = `${BROWSER_FILE_PROTOCOL}://`;
const STORE = 'files';

type Bytes = Uint8Array<ArrayBuffer>;

const database = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('phone-files', 1);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function transact<Result>(
  mode: IDBTransactionMode,
  work: (store: IDBObjectStore) => Result,
): Promise<Result> {
  const transaction = (await database).transaction(STORE, mode);
  const result = work(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error);
  });
}

const inside = (folder: string) =>
  IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const find = async (path: string): Promise<Bytes | undefined> =>
  (await transact('readonly', store => store.get(path))).result;

async function read(path: string) {
  const bytes = await find(path);
  if (!bytes) {
    throw new Error(`No such file: ${path}`);
  }
  return bytes;
}

const write = (entries: [path: string, bytes: Uint8Array][]) =>
  transact('readwrite', store =>
    entries.forEach(([path, bytes]) => store.put(bytes, path)),
  );

const entriesOf = async (archive: string) =>
  Object.entries(unzipSync(await read(archive)));

export const readBrowserFile = async (url: string) =>
  (await find(url.slice(URL_PREFIX.length)))?.slice().buffer;

/** The phone's files, in IndexedDB under their paths, so that they outlive a reload. */
export const createBrowserFiles = (): Files => ({
  urlOf: path => URL_PREFIX + path,
  async list(folder) {
    const { result: paths } = await transact('readonly', store =>
      store.getAllKeys(inside(folder)),
    );
    const names = paths.map(path =>
      String(path)
        .slice(folder.length + 1)
        .replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  },
  sizeOf: async file => (await find(file))?.length ?? 0,
  readJson: async file => JSON.parse(strFromU8(await read(file))),
  async sha256(file) {
    const digest = await crypto.subtle.digest('SHA-256', await read(file));
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // A folder is only the start of its files' paths.
  makeFolder: async () => {},
  remove: path =>
    transact('readwrite', store => {
      store.delete(path);
      store.delete(inside(path));
    }),
  async append(file, onto) {
    const joined = new Blob([(await find(onto)) ?? '', await read(file)]);
    await write([[onto, new Uint8Array(await joined.arrayBuffer())]]);
  },
  async download({ url, range, to, signal }) {
    const response = await fetch(url, {
      headers: { range },
      cache: 'no-store',
      signal,
    });
    if (response.ok) {
      await write([[to, new Uint8Array(await response.arrayBuffer())]]);
    }
    return response.status;
  },
  unzippedSize: async archive =>
    (await entriesOf(archive)).reduce(
      (total, [, bytes]) => total + bytes.length,
      0,
    ),
  async unzip(archive, folder) {
    const entries = await entriesOf(archive);
    await write(entries.map(([name, bytes]) => [`${folder}/${name}`, bytes]));
  },
});
