import {symlink} from 'node:fs/promises';
import path from 'node:path';

import type {VideoFile} from 'features/media/videoFile';
import {createTemporaryPath, getDirectoryPath} from 'services/file-store/paths';
import {openVideoFile} from 'services/video-file/openVideoFile';

import type {NodeMediaServices} from './createNodeMediaServices';

/** Links a file into the FileStore and opens it. The file itself is never changed. */
export async function openExternalVideo(
  {fileStore}: Pick<NodeMediaServices, 'fileStore'>,
  filePath: string,
): Promise<VideoFile> {
  const storePath = createTemporaryPath('mp4');
  await fileStore.makeDirectory(getDirectoryPath(storePath));
  await symlink(path.resolve(filePath), fileStore.getAbsolutePath(storePath));
  return openVideoFile(fileStore, storePath);
}
