import {v4 as createUuid} from 'uuid';

import {getFileName} from 'services/file-store/paths';

import type {CaptureSource} from './Recorder';

/** Holds recordings until they are imported. What is left at launch is recovered. */
export const RECORDINGS_DIRECTORY = 'recordings';

export function createRecordingPath(
  source: CaptureSource,
  extension: string,
): string {
  return `${RECORDINGS_DIRECTORY}/${source}-${createUuid()}.${extension}`;
}

export function getRecordingSource(path: string): CaptureSource {
  return getFileName(path).startsWith('camera-') ? 'camera' : 'phone';
}
