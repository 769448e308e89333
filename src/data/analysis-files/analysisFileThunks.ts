import {enqueue} from 'data/outbox/enqueue';
import {removeFiles} from 'data/records/removeFiles';
import type {AppThunk} from 'data/store/types';
import {
  parseVideoAnalysis,
  type VideoAnalysis,
} from 'features/analysis/videoAnalysis';
import {getEditTime} from 'features/sync/editTime';
import type {FileStore} from 'services/file-store/FileStore';
import {v4 as createUuid} from 'uuid';
import {analysisFileStored, selectAnalysisFile} from './analysisFilesSlice';

/** Returns the path of the new file. */
export async function writeAnalysisFile(
  fileStore: FileStore,
  document: object,
): Promise<string> {
  const path = `analysis/${createUuid()}.json`;
  await fileStore.writeText(path, JSON.stringify(document));
  return path;
}

/** For an own video or a library video. It syncs only with a backed-up video. */
export function saveVideoAnalysis(
  videoId: string,
  analysis: VideoAnalysis,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const path = await writeAnalysisFile(services.fileStore, analysis);
    const previous = selectAnalysisFile(getState(), videoId);
    const updatedAt = getEditTime(previous?.updatedAt);
    dispatch(analysisFileStored({videoId, path, updatedAt}));
    const video = getState().videos[videoId];
    if (video?.isBackedUp) {
      dispatch(enqueue(video.ownerId, {kind: 'saveAnalysis', id: videoId}));
    }
    await dispatch(removeFiles([previous?.path]));
  };
}

/** Resolves to null if the video has no readable analysis. */
export function loadVideoAnalysis(
  videoId: string,
): AppThunk<Promise<VideoAnalysis | null>> {
  return async (dispatch, getState, {services}) => {
    const file = selectAnalysisFile(getState(), videoId);
    if (!file) {
      return null;
    }
    try {
      const text = await services.fileStore.readText(file.path);
      return parseVideoAnalysis(JSON.parse(text));
    } catch {
      const isReplaced = selectAnalysisFile(getState(), videoId) !== file;
      return isReplaced ? dispatch(loadVideoAnalysis(videoId)) : null;
    }
  };
}
