/** The system neither purges nor backs up `kept`. It may purge `cache`. */
export const FILE_ROOTS = ['kept', 'cache'] as const;
export type FileRoot = (typeof FILE_ROOTS)[number];

/** Relative, because an iOS app's folder moves with each update. */
export type FilePath = FileRoot | `${FileRoot}/${string}`;

export interface RangeRequest {
  url: string;
  /** An HTTP `Range` value, such as `bytes=0-1023`. */
  range: string;
  to: FilePath;
  signal: AbortSignal;
}

export interface Files {
  /** The address at which the map can read a path. */
  urlOf(path: FilePath): string;
  /** The names in a folder. None when it is missing. */
  list(folder: FilePath): Promise<string[]>;
  /** 0 when the file is missing. */
  sizeOf(file: FilePath): Promise<number>;
  readJson(file: FilePath): Promise<unknown>;
  /** In lower-case hex. */
  sha256(file: FilePath): Promise<string>;
  freeBytes(): Promise<number>;
  makeFolder(folder: FilePath): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: FilePath): Promise<void>;
  /** Copies a small file onto the end of another, which it creates if need be. */
  append(file: FilePath, onto: FilePath): Promise<void>;
  /**
   * Gives the HTTP status; only a 2xx writes the file. Rejects, perhaps leaving
   * part of the file, when the connection fails or the signal aborts.
   */
  download(request: RangeRequest): Promise<number>;
  unzippedSize(archive: FilePath): Promise<number>;
  unzip(archive: FilePath, folder: FilePath): Promise<void>;
}
