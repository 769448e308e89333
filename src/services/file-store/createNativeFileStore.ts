import {fromByteArray, toByteArray} from 'base64-js';

import {downloadFile} from './downloadFile';
import type {FileStore} from './FileStore';
import type {FileSystemLibrary} from './FileSystemLibrary';
import {CACHE_DIRECTORY, createTemporaryPath, getDirectoryPath} from './paths';
import {toMediaError} from './toMediaError';

const FILE_SCHEME = 'file://';

function classifyErrors<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
) {
  return (...args: Arguments) =>
    operation(...args).catch(error => {
      throw toMediaError(error);
    });
}

export function createNativeFileStore(library: FileSystemLibrary): FileStore {
  const getAbsolutePath = (path: string) =>
    path.split('/')[0] === CACHE_DIRECTORY
      ? `${library.CachesDirectoryPath}/${path}`
      : `${library.DocumentDirectoryPath}/${path}`;

  const exists = (path: string) => library.exists(getAbsolutePath(path));

  const getSizeBytes = async (path: string) =>
    (await library.stat(getAbsolutePath(path))).size;

  const makeDirectory = (path: string) => library.mkdir(getAbsolutePath(path));

  async function remove(path: string) {
    if (await exists(path)) {
      await library.unlink(getAbsolutePath(path));
    }
  }

  async function moveInto(absoluteSourcePath: string, path: string) {
    await makeDirectory(getDirectoryPath(path));
    try {
      await library.moveFile(absoluteSourcePath, getAbsolutePath(path));
    } catch (error) {
      // iOS does not replace an existing destination.
      if (
        !(await exists(path)) ||
        !(await library.exists(absoluteSourcePath))
      ) {
        throw error;
      }
      await remove(path);
      await library.moveFile(absoluteSourcePath, getAbsolutePath(path));
    }
  }

  /** Writes to a temporary file first, so that `path` never holds a partial one. */
  async function writeAtomically<Result>(
    path: string,
    write: (absolutePath: string) => Promise<Result>,
  ) {
    const temporaryPath = createTemporaryPath('part');
    await makeDirectory(getDirectoryPath(temporaryPath));
    try {
      const result = await write(getAbsolutePath(temporaryPath));
      await moveInto(getAbsolutePath(temporaryPath), path);
      return result;
    } finally {
      await remove(temporaryPath);
    }
  }

  async function appendBase64(path: string, base64: string) {
    await makeDirectory(getDirectoryPath(path));
    await library.appendFile(getAbsolutePath(path), base64, 'base64');
  }

  async function readBytes(path: string, offset: number, length: number) {
    // Android rejects a read at the end of the file, and iOS reads everything for length 0.
    const count = Math.min(length, (await getSizeBytes(path)) - offset);
    const base64 =
      count > 0
        ? await library.read(getAbsolutePath(path), count, offset, 'base64')
        : '';
    return toByteArray(base64) as Uint8Array<ArrayBuffer>;
  }

  async function list(directoryPath: string) {
    const items = (await exists(directoryPath))
      ? await library.readDir(getAbsolutePath(directoryPath))
      : [];
    return items
      .filter(item => item.isFile())
      .map(item => ({
        path: `${directoryPath}/${item.name}`,
        sizeBytes: item.size,
        modifiedAtMs: item.mtime?.getTime() ?? 0,
      }));
  }

  return {
    getAbsolutePath,
    getUri: path => FILE_SCHEME + encodeURI(getAbsolutePath(path)),
    exists,
    getSizeBytes: classifyErrors(getSizeBytes),
    readBytes: classifyErrors(readBytes),
    readText: classifyErrors(path => library.readFile(getAbsolutePath(path))),
    writeText: classifyErrors((path, text) =>
      writeAtomically(path, target => library.writeFile(target, text)),
    ),
    writeBase64: classifyErrors((path, base64) =>
      writeAtomically(path, target =>
        library.writeFile(target, base64, 'base64'),
      ),
    ),
    appendBytes: classifyErrors((path, bytes) =>
      appendBase64(path, fromByteArray(bytes)),
    ),
    appendFile: classifyErrors(async (sourcePath, destinationPath) =>
      appendBase64(
        destinationPath,
        await library.readFile(getAbsolutePath(sourcePath), 'base64'),
      ),
    ),
    copy: classifyErrors((sourcePath, destinationPath) =>
      writeAtomically(destinationPath, target =>
        library.copyFile(getAbsolutePath(sourcePath), target),
      ),
    ),
    move: classifyErrors((sourcePath, destinationPath) =>
      moveInto(getAbsolutePath(sourcePath), destinationPath),
    ),
    adoptFile: classifyErrors((uri, destinationPath) =>
      moveInto(
        uri.startsWith(FILE_SCHEME)
          ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
          : uri,
        destinationPath,
      ),
    ),
    remove: classifyErrors(remove),
    makeDirectory: classifyErrors(makeDirectory),
    list: classifyErrors(list),
    getFreeSpaceBytes: async () => (await library.getFSInfo()).freeSpace,
    download: classifyErrors((url, path, options = {}) =>
      writeAtomically(path, target =>
        downloadFile(library, url, target, options),
      ),
    ),
  };
}
