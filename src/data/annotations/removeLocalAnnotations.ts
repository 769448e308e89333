import {dequeue} from 'data/outbox/enqueue';
import type {AppThunk} from 'data/store/types';
import type {Annotation} from './annotation';
import {annotationsRemoved} from './annotationsSlice';

/** Removes annotations from this phone, with their queued operations. */
export function removeLocalAnnotations(
  authorId: string | null,
  annotations: Pick<Annotation, 'id' | 'videoId'>[],
): AppThunk {
  return dispatch => {
    for (const {id} of annotations) {
      dispatch(dequeue(authorId, {kind: 'saveAnnotation', id}));
    }
    dispatch(annotationsRemoved(annotations));
  };
}
