import {existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';

import type {FileSystemLibrary} from 'services/file-store/FileSystemLibrary';

import {createNodeDownloader} from './nodeDownloader';

function toEncoding(encoding: unknown) {
  return encoding === 'base64' ? 'base64' : 'utf8';
}

async function readStat(filePath: string) {
  const stats = await fs.stat(filePath);
  return {
    name: path.basename(filePath),
    path: filePath,
    originalFilepath: filePath,
    size: stats.size,
    mode: stats.mode,
    ctime: stats.ctime,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

/** react-native-fs on Node's fs. Where iOS and Android differ, it is as strict as the stricter one. */
export function createNodeFileSystem(rootDirectory: string): FileSystemLibrary {
  return {
    ...createNodeDownloader(),
    CachesDirectoryPath: path.join(rootDirectory, 'Caches'),
    DocumentDirectoryPath: path.join(rootDirectory, 'Documents'),
    exists: async filePath => existsSync(filePath),
    stat: readStat,
    mkdir: async directory => {
      await fs.mkdir(directory, {recursive: true});
    },
    readDir: async directory => {
      const names = await fs.readdir(directory);
      return Promise.all(
        names.map(name => readStat(path.join(directory, name))),
      );
    },
    readFile: (filePath, encoding) =>
      fs.readFile(filePath, toEncoding(encoding)),
    writeFile: (filePath, content, encoding) =>
      fs.writeFile(filePath, content, toEncoding(encoding)),
    appendFile: (filePath, content, encoding) =>
      fs.appendFile(filePath, content, toEncoding(encoding)),
    unlink: filePath => fs.rm(filePath, {recursive: true}),
    copyFile: (source, destination) =>
      fs.copyFile(source, destination, fs.constants.COPYFILE_EXCL),
    moveFile: async (source, destination) => {
      if (existsSync(destination)) {
        throw new Error(`destination ${destination} already exists`);
      }
      await fs.rename(source, destination);
    },
    read: async (filePath, length = 0, position = 0, encoding) => {
      const file = await fs.open(filePath);
      const {buffer, bytesRead} = await file
        .read(Buffer.alloc(length), 0, length, position)
        .finally(() => file.close());
      if (bytesRead === 0) {
        throw new Error(`nothing to read at position ${position}`);
      }
      return buffer.toString(toEncoding(encoding), 0, bytesRead);
    },
    getFSInfo: async () => {
      const {bavail, blocks, bsize} = await fs.statfs(rootDirectory);
      return {
        freeSpace: bavail * bsize,
        freeSpaceEx: 0,
        totalSpace: blocks * bsize,
        totalSpaceEx: 0,
      };
    },
  };
}
