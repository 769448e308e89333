import type {TaskOptions} from 'features/media/taskOptions';

export type FileEntry = {path: string; sizeBytes: number; modifiedAtMs: number};

export type DownloadOptions = TaskOptions & {headers?: Record<string, string>};

/** Header names are lower case. */
export type DownloadResponse = {
  status: number;
  headers: Record<string, string>;
};

/**
 * The app's private files. Paths are relative, because iOS moves the app's
 * container on each update. A path under `cache/` is in the system's cache
 * directory, which is not backed up and may be purged; any other path is in the
 * documents directory.
 *
 * Writers create parent directories and replace an existing file. Failures are
 * MediaErrors with the code `missingFile` or `diskFull` where that is the cause.
 */
export type FileStore = {
  /** A URI for an Image source or a video source. */
  getUri(path: string): string;
  /** The path for a native library that reads or writes the file itself. */
  getAbsolutePath(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns fewer bytes at the end of the file. The array spans its whole buffer. */
  readBytes(
    path: string,
    offsetBytes: number,
    lengthBytes: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Atomic: a failed write leaves the previous content. */
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Creates the file if it is absent. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends one file to another. Holds the source in memory, so keep it to a few MB. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file that a native library wrote (absolute path or `file://` URI) into the store. */
  adoptFile(externalUri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  remove(path: string): Promise<void>;
  makeDirectory(directoryPath: string): Promise<void>;
  /** The files directly inside `directoryPath`; empty if it is absent. */
  list(directoryPath: string): Promise<FileEntry[]>;
  getFreeSpaceBytes(): Promise<number>;
  /** `path` appears only once a 2xx response is complete. Otherwise rejects with `downloadFailed`. */
  download(
    url: string,
    path: string,
    options?: DownloadOptions,
  ): Promise<DownloadResponse>;
};
