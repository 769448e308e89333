import type {SyncState} from 'data/records/types';
import {isFrameDrawing} from 'features/drawing/drawingGuards';
import type {FrameDrawing} from 'features/drawing/types';
import {createFieldGuard, isString} from 'features/validation/guards';

export type Annotation = FrameDrawing & {
  id: string;
  videoId: string;
  /** Null for a visitor's annotation, until an account adopts it. */
  authorId: string | null;
  updatedAt: string;
  syncState: SyncState;
};

const hasAnnotationFields = createFieldGuard({
  id: isString,
  videoId: isString,
  updatedAt: isString,
});

/** Returns undefined if `text` is absent or corrupt. */
export function parseAnnotation(text = ''): Annotation | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return hasAnnotationFields(value) && isFrameDrawing(value)
      ? (value as Annotation)
      : undefined;
  } catch {
    return undefined;
  }
}
