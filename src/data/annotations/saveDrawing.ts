import {enqueue} from 'data/outbox/enqueue';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {selectVideo} from 'data/videos/videoSelectors';
import type {FrameDrawing} from 'features/drawing/types';
import {getEditTime} from 'features/sync/editTime';
import {v4 as createUuid} from 'uuid';
import type {Annotation} from './annotation';
import {selectVisibleAnnotations} from './annotationSelectors';
import {annotationsStored} from './annotationsSlice';

export function saveAnnotation(annotation: Annotation): AppThunk {
  return dispatch => {
    const {id, videoId, authorId} = annotation;
    dispatch(annotationsStored([{...annotation, syncState: 'local'}]));
    dispatch(enqueue(authorId, {kind: 'saveAnnotation', id, videoId}));
  };
}

/**
 * Replaces the shapes on one frame of an own video or a library video.
 * Clearing a frame saves an empty annotation. A deletion would be final, and
 * would also discard a later edit from another phone.
 */
export function saveDrawing(
  videoId: string,
  {frameIndex, timestampMs, shapes}: FrameDrawing,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const [existing, ...duplicates] = selectVisibleAnnotations(
      state,
      videoId,
    ).filter(annotation => annotation.frameIndex === frameIndex);
    if (!existing && shapes.length === 0) {
      return;
    }
    const identity = existing ?? {
      id: createUuid(),
      authorId: selectVideo(state, videoId)?.ownerId ?? selectUserId(state),
    };
    dispatch(
      saveAnnotation({
        id: identity.id,
        authorId: identity.authorId,
        videoId,
        frameIndex,
        timestampMs,
        shapes,
        updatedAt: getEditTime(existing?.updatedAt),
        syncState: 'local',
      }),
    );
    for (const duplicate of duplicates) {
      if (duplicate.shapes.length > 0) {
        const updatedAt = getEditTime(duplicate.updatedAt);
        dispatch(saveAnnotation({...duplicate, shapes: [], updatedAt}));
      }
    }
  };
}
