import {toByteArray} from 'base64-js';

import {MediaError, throwIfAborted} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';
import {getDirectoryPath} from 'services/file-store/paths';

import {fetchBlob} from './fetchBlob';

export type StoredFile = {blob: Blob; modifiedAtMs: number};

export type BlobFileStore = FileStore & {
  readBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
};

type Options = {
  files?: Map<string, StoredFile>;
  /** `file` is undefined for a removal. */
  persist?: (path: string, file: StoredFile | undefined) => Promise<void>;
  isDiskFull?: () => boolean;
  /** Runs before each download, and may delay or reject it. */
  beforeDownload?: (url: string) => Promise<void>;
};

const FREE_SPACE_BYTES = 32_000_000_000;

/** A FileStore that holds each file as a Blob, in a browser or in Node. */
export function createBlobFileStore({
  files = new Map(),
  persist = async () => {},
  isDiskFull = () => false,
  beforeDownload = async () => {},
}: Options = {}): BlobFileStore {
  const objectUrls = new WeakMap<Blob, string>();

  function readBlob(path: string) {
    const file = files.get(path);
    if (!file) {
      throw new MediaError('missingFile', `${path} does not exist`);
    }
    return file.blob;
  }

  async function storeBlob(path: string, blob: Blob) {
    const file = {blob, modifiedAtMs: Date.now()};
    files.set(path, file);
    await persist(path, file);
  }

  async function writeBlob(path: string, blob: Blob) {
    if (isDiskFull()) {
      throw new MediaError('diskFull', `no space to write ${path}`);
    }
    await storeBlob(path, blob);
  }

  const append = (path: string, part: BlobPart) =>
    writeBlob(path, new Blob([files.get(path)?.blob ?? '', part]));

  async function remove(path: string) {
    for (const filePath of [...files.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        files.delete(filePath);
        await persist(filePath, undefined);
      }
    }
  }

  function getUri(path: string) {
    const blob = files.get(path)?.blob;
    if (!blob) {
      return 'data:,';
    }
    const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
    objectUrls.set(blob, url);
    return url;
  }

  return {
    readBlob,
    writeBlob,
    remove,
    getUri,
    getAbsolutePath: path => path,
    exists: async path => files.has(path),
    getSizeBytes: async path => readBlob(path).size,
    readBytes: async (path, offset, length) =>
      new Uint8Array(
        await readBlob(path)
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    readText: async path => readBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBase64: (path, base64) =>
      writeBlob(path, new Blob([toByteArray(base64).slice()])),
    appendBytes: (path, bytes) => append(path, bytes.slice()),
    appendFile: async (source, destination) =>
      append(destination, readBlob(source)),
    copy: async (source, destination) =>
      writeBlob(destination, readBlob(source)),
    move: async (source, destination) => {
      await storeBlob(destination, readBlob(source));
      await remove(source);
    },
    adoptFile: async (uri, path) =>
      writeBlob(path, await (await fetch(uri)).blob()),
    makeDirectory: async () => {},
    list: async directoryPath =>
      [...files]
        .filter(([path]) => getDirectoryPath(path) === directoryPath)
        .map(([path, {blob, modifiedAtMs}]) => ({
          path,
          sizeBytes: blob.size,
          modifiedAtMs,
        })),
    getFreeSpaceBytes: async () => (isDiskFull() ? 0 : FREE_SPACE_BYTES),
    download: async (url, path, options = {}) => {
      await beforeDownload(url);
      const {blob, ...response} = await fetchBlob(url, options);
      throwIfAborted(options.signal);
      await writeBlob(path, blob);
      return response;
    },
  };
}
