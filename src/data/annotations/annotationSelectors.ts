import {createSelector} from '@reduxjs/toolkit';
import type {SyncState} from 'data/records/types';
import {selectVisibleOwnerIds} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import type {FrameDrawing} from 'features/drawing/types';
import {parseAnnotation, type Annotation} from './annotation';

export type SavedDrawing = FrameDrawing & {syncState: SyncState};

function parseGroup(group: Record<string, string> = {}): Annotation[] {
  return Object.keys(group)
    .sort()
    .flatMap(id => parseAnnotation(group[id]) ?? []);
}

/** A video's annotations by every author on this phone, in ID order. */
export const selectAnnotations = createSelector(
  [(state: RootState, videoId: string) => state.annotations[videoId]],
  parseGroup,
);

/** Parses every annotation on the phone. Not for rendering. */
export function listAllAnnotations(state: RootState): Annotation[] {
  return Object.values(state.annotations).flatMap(group => parseGroup(group));
}

export const selectVisibleAnnotations = createSelector(
  [selectAnnotations, selectVisibleOwnerIds],
  (annotations, ownerIds) =>
    annotations.filter(annotation => ownerIds.includes(annotation.authorId)),
);

function combineSyncStates(annotations: Annotation[]): SyncState {
  const syncStates = annotations.map(annotation => annotation.syncState);
  if (syncStates.includes('failed')) {
    return 'failed';
  }
  return syncStates.includes('local') ? 'local' : 'synced';
}

/** Two phones can each create an annotation on one frame. Both are shown. */
function mergeFrame(annotations: Annotation[]): SavedDrawing {
  const shapes = annotations.flatMap(annotation => annotation.shapes);
  return {
    frameIndex: annotations[0].frameIndex,
    timestampMs: annotations[0].timestampMs,
    shapes: [...new Map(shapes.map(shape => [shape.id, shape])).values()],
    syncState: combineSyncStates(annotations),
  };
}

/** One drawing per frame that has shapes, in frame order. */
export const selectDrawings = createSelector(
  [selectVisibleAnnotations],
  annotations => {
    const annotationsByFrame = new Map<number, Annotation[]>();
    for (const annotation of annotations) {
      const others = annotationsByFrame.get(annotation.frameIndex) ?? [];
      annotationsByFrame.set(annotation.frameIndex, [...others, annotation]);
    }
    return [...annotationsByFrame.values()]
      .map(mergeFrame)
      .filter(drawing => drawing.shapes.length > 0)
      .sort((a, b) => a.frameIndex - b.frameIndex);
  },
);

/** The combined state of a video's drawings. Null if it never had any. */
export function selectDrawingSyncState(
  state: RootState,
  videoId: string,
): SyncState | null {
  const annotations = selectVisibleAnnotations(state, videoId);
  return annotations.length > 0 ? combineSyncStates(annotations) : null;
}
