import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createNativeFileStore} from 'services/file-store/createNativeFileStore';
import {createFfmpegFrameReader} from 'services/frame-reader/createFfmpegFrameReader';
import type {MediaServices} from 'services/mediaServices';
import {createFfmpegVideoEditor} from 'services/video-editor/createFfmpegVideoEditor';

import {decodeBitmap} from './decodeBitmap';
import {createNodeFileSystem} from './nodeFileSystem';
import {createSystemFfmpeg, SYSTEM_ENCODER} from './systemFfmpeg';

export type NodeMediaServices = Pick<
  MediaServices,
  'fileStore' | 'videoEditor' | 'frameReader'
>;

/** The phone's media code, with Node's fs and the system's FFmpeg handed in. */
export function createNodeMediaServices(
  rootDirectory: string,
  library = createSystemFfmpeg(),
): NodeMediaServices {
  const fileStore = createNativeFileStore(createNodeFileSystem(rootDirectory));
  const context = {library, fileStore};
  return {
    fileStore,
    videoEditor: createFfmpegVideoEditor(context, [SYSTEM_ENCODER]),
    frameReader: createFfmpegFrameReader(context, decodeBitmap),
  };
}

/** Runs `task` with services in a temporary directory, which is removed afterwards. */
export async function withNodeMediaServices<Result>(
  task: (services: NodeMediaServices) => Promise<Result>,
  library = createSystemFfmpeg(),
): Promise<Result> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'throughline-'));
  try {
    return await task(createNodeMediaServices(rootDirectory, library));
  } finally {
    await rm(rootDirectory, {recursive: true, force: true});
  }
}
