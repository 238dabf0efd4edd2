import { NativeModules } from 'react-native';

// The libraries' own JavaScript runs here, over native modules that answer as their source does.
let onResumable;
const native = {
  getConstants: () => ({
    DocumentDirectoryPath: '/app data/Documents',
    CachesDirectoryPath: '/app data/Caches',
  }),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  readFile: jest.fn(),
  appendFile: jest.fn(),
  hash: jest.fn(),
  getFSInfo: jest.fn(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  onDownloadResumable(listener) {
    onResumable = listener;
    return { remove() {} };
  },
};
const zip = {
  unzip: jest.fn(),
  getUncompressedSize: jest.fn(),
  addListener() {},
  removeListeners() {},
};
Object.assign(NativeModules, { ReactNativeFs: native, RNZipArchive: zip });
const { nativeFiles: files } = require('./files');

const neverSettles = () => new Promise(() => {});
const lastJob = () => native.downloadFile.mock.lastCall[0];
const download = (signal = new AbortController().signal) =>
  files.download({
    url: 'https://api.test/pack',
    range: 'bytes=5-9',
    to: 'cache/piece',
    signal,
  });

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('a kept folder lies outside the caches and is left out of backups', async () => {
  await files.makeFolder('kept/packs');
  expect(native.mkdir).toHaveBeenCalledWith('/app data/Documents/kept/packs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a missing path is empty, though the library would reject', async () => {
  native.exists.mockResolvedValue(false);
  for (const call of [native.unlink, native.readDir, native.stat]) {
    call.mockRejectedValue(new Error('File does not exist'));
  }
  expect(await files.list('cache/packs')).toEqual([]);
  expect(await files.sizeOf('cache/piece')).toBe(0);
  await expect(files.remove('cache/piece')).resolves.toBeUndefined();
});

test('reports names, sizes, hashes and free space', async () => {
  native.exists.mockResolvedValue(true);
  native.readDir.mockResolvedValue([{ name: 'naha-1' }]);
  native.stat.mockResolvedValue({ size: 42 });
  native.hash.mockImplementation(async (_, algorithm) => `${algorithm}:ab`);
  native.getFSInfo.mockResolvedValue({ freeSpace: 7, freeSpaceEx: 900 });
  expect(await files.list('kept/packs')).toEqual(['naha-1']);
  expect(await files.sizeOf('cache/piece')).toBe(42);
  expect(await files.sha256('cache/piece')).toBe('sha256:ab');
  expect(await files.freeBytes()).toBe(7);
});

test('asks for a range past the URL cache, and gives an HTTP error as its status', async () => {
  native.downloadFile.mockResolvedValue({ statusCode: 404 });
  expect(await download()).toBe(404);
  expect(lastJob()).toMatchObject({
    toFile: '/app data/Caches/cache/piece',
    headers: { Range: 'bytes=5-9' },
    cacheable: false,
  });
});

test('a connection that drops on iOS rejects, though the library stays pending', async () => {
  native.downloadFile.mockImplementation(neverSettles);
  const result = download();
  onResumable({ jobId: lastJob().jobId });
  await expect(result).rejects.toThrow('dropped');
});

test('an abort stops the job and rejects without waiting for more bytes', async () => {
  native.downloadFile.mockImplementation(neverSettles);
  const controller = new AbortController();
  const result = download(controller.signal);
  controller.abort();
  await expect(result).rejects.toThrow('stopped');
  expect(native.stopDownload).toHaveBeenCalledWith(lastJob().jobId);
});

test('appends bytes that are not text unchanged', async () => {
  native.readFile.mockResolvedValue('/wD+gA==');
  await files.append('cache/piece', 'cache/naha.zip');
  expect(native.appendFile).toHaveBeenCalledWith(
    '/app data/Caches/cache/naha.zip',
    '/wD+gA==',
  );
});

test('reads JSON through an encoded file address, whatever its status', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 0, json: async () => ({ name: '那覇' }) });
  expect(await files.readJson('kept/a.json')).toEqual({ name: '那覇' });
  expect(fetch).toHaveBeenCalledWith(
    'file:///app%20data/Documents/kept/a.json',
  );
});

test('measures and unzips an archive across the two roots', async () => {
  zip.getUncompressedSize.mockResolvedValue(900);
  expect(await files.unzippedSize('cache/naha.zip')).toBe(900);
  await files.unzip('cache/naha.zip', 'kept/naha');
  expect(zip.unzip.mock.lastCall.slice(0, 2)).toEqual([
    '/app data/Caches/cache/naha.zip',
    '/app data/Documents/kept/naha',
  ]);
});
