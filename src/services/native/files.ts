import * as fs from '@dr.pogodin/react-native-fs';
import { getUncompressedSize, unzip } from 'react-native-zip-archive';
import type { FilePath, Files, RangeRequest } from '../files';

const absolute = (path: FilePath) =>
  path.startsWith('kept')
    ? `${fs.DocumentDirectoryPath}/${path}`
    : `${fs.CachesDirectoryPath}/${path}`;

const urlOf = (path: FilePath) => `file://${encodeURI(absolute(path))}`;

const exists = (path: FilePath) => fs.exists(absolute(path));

const download = ({ url, range, to, signal }: RangeRequest) =>
  new Promise<number>((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: absolute(to),
      headers: { Range: range },
      cacheable: false,
      // On iOS a dropped connection may call this and never settle the promise.
      resumable: () => reject(new Error('The connection dropped')),
    });
    promise.then(result => resolve(result.statusCode), reject);
    signal.addEventListener('abort', () => {
      fs.stopDownload(jobId);
      // Android notices a stop only when more bytes arrive.
      reject(new Error('The download was stopped'));
    });
  });

export const nativeFiles: Files = {
  urlOf,
  download,
  list: async folder =>
    (await exists(folder)) ? fs.readdir(absolute(folder)) : [],
  sizeOf: async file =>
    (await exists(file)) ? (await fs.stat(absolute(file))).size : 0,
  // The library's readFile decodes UTF-8 in JavaScript: seconds for a large city.
  readJson: async file => (await fetch(urlOf(file))).json(),
  sha256: file => fs.hash(absolute(file), 'sha256'),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  // Android's backups are off in the manifest.
  makeFolder: folder =>
    fs.mkdir(absolute(folder), { NSURLIsExcludedFromBackupKey: true }),
  async remove(path) {
    if (await exists(path)) {
      await fs.unlink(absolute(path));
    }
  },
  async append(file, onto) {
    // Base64 is the one encoding that the library passes through untouched.
    const contents = await fs.readFile(absolute(file), 'base64');
    await fs.appendFile(absolute(onto), contents, 'base64');
  },
  unzippedSize: archive => getUncompressedSize(absolute(archive)),
  async unzip(archive, folder) {
    await unzip(absolute(archive), absolute(folder));
  },
};
