import {v4 as createUuid} from 'uuid';

export const CACHE_DIRECTORY = 'cache';
/** Holds files only, and is emptied at each launch. */
export const TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;
/** Copies that were handed to other apps. Emptied at each launch. */
export const SHARED_DIRECTORY = `${CACHE_DIRECTORY}/shared`;

export function createTemporaryPath(extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}.${extension}`;
}

export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Lower case, without the dot; empty if the file name has none. */
export function getExtension(path: string): string {
  return /\.([a-z0-9]+)$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}
