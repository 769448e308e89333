import {DataError} from 'data/api/apiError';
import {createRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import type {Attempt} from 'data/outbox/createAttempt';
import {
  dequeue,
  selectIsDeletionQueued,
  selectIsQueued,
} from 'data/outbox/enqueue';
import type {Operation} from 'data/outbox/operation';
import {removeFiles} from 'data/records/removeFiles';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk, RootState} from 'data/store/types';
import type {FileStore} from 'services/file-store/FileStore';
import {
  analysisFileStored,
  selectAnalysisFile,
  type AnalysisFile,
} from './analysisFilesSlice';
import {writeAnalysisFile} from './analysisFileThunks';

/** Writes a server's analysis to a new file. `storeRemoteAnalysis` then puts it to use. */
export async function downloadAnalysis(
  fileStore: FileStore,
  {videoId, document, updatedAt}: Schemas['VideoAnalysis'],
): Promise<AnalysisFile> {
  const path = await writeAnalysisFile(fileStore, document).catch(error => {
    throw new DataError('saveFailed', `Analysis of ${videoId}: ${error}`);
  });
  return {videoId, path, updatedAt};
}

function isSuperseded(state: RootState, userId: string, id: string): boolean {
  return (
    selectIsQueued(state, userId, {kind: 'saveAnalysis', id}) ||
    selectIsDeletionQueued(state, userId, id)
  );
}

export function storeRemoteAnalysis(
  userId: string,
  file: AnalysisFile,
): AppThunk {
  return (dispatch, getState) => {
    if (isSuperseded(getState(), userId, file.videoId)) {
      dispatch(removeFiles([file.path]));
      return;
    }
    const previous = selectAnalysisFile(getState(), file.videoId);
    dispatch(analysisFileStored(file));
    dispatch(removeFiles([previous?.path]));
  };
}

export function sendAnalysis(
  attempt: Attempt,
  operation: Operation,
): Promise<void> {
  const {id} = operation;
  const {dispatch, getState, userId} = attempt;
  const {fileStore} = attempt.services;
  // Unlike `attempt.commit`, this writes the response to a file before the item is removed.
  return attempt.runSyncExclusive(async () => {
    const {mutationId} = attempt.getItem();
    const {path, updatedAt} = requireRecord(
      selectAnalysisFile(getState(), id),
      id,
    );
    const document = JSON.parse(await fileStore.readText(path));
    const {data} = await attempt.send(
      createRequest('put', '/video-analyses/{id}', {
        id,
        body: {document, mutationId, updatedAt},
      }),
    );
    const file = await downloadAnalysis(fileStore, data);
    if (attempt.getItem().mutationId === mutationId) {
      dispatch(dequeue(userId, operation));
    }
    dispatch(storeRemoteAnalysis(userId, file));
  });
}
