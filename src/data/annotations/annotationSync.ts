import {createRequest, type ApiRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import type {Attempt} from 'data/outbox/createAttempt';
import type {OperationOf} from 'data/outbox/operation';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk} from 'data/store/types';
import {parseAnnotation, type Annotation} from './annotation';
import {annotationsStored} from './annotationsSlice';

function toAnnotation(remote: Schemas['Annotation']): Annotation {
  const {id, videoId, authorId, frameIndex, timestampMs, shapes} = remote;
  return {
    id,
    videoId,
    authorId,
    frameIndex,
    timestampMs,
    shapes,
    updatedAt: remote.updatedAt,
    syncState: 'synced',
  };
}

export function storeRemoteAnnotations(
  remotes: Schemas['Annotation'][],
): AppThunk {
  return dispatch => {
    dispatch(annotationsStored(remotes.map(toAnnotation)));
  };
}

export function createAnnotationRequest(
  {id, videoId, frameIndex, timestampMs, shapes, updatedAt}: Annotation,
  mutationId: string,
): ApiRequest<Schemas['Annotation']> {
  return createRequest('put', '/annotations/{id}', {
    id,
    body: {videoId, frameIndex, timestampMs, shapes, mutationId, updatedAt},
  });
}

export async function sendAnnotation(
  attempt: Attempt,
  {id, videoId}: OperationOf<'saveAnnotation'>,
): Promise<void> {
  await attempt.commit(
    mutationId => {
      const text = attempt.getState().annotations[videoId]?.[id];
      const annotation = requireRecord(parseAnnotation(text), id);
      return createAnnotationRequest(annotation, mutationId);
    },
    remote => attempt.dispatch(storeRemoteAnnotations([remote])),
  );
}
