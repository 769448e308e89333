import {createFieldGuard} from 'data/persistence/createFieldGuard';
import type {SyncState} from 'data/records/types';
import type {FrameDrawing} from 'features/drawing/types';

export type Annotation = FrameDrawing & {
  id: string;
  videoId: string;
  /** Null for a visitor's annotation, until an account adopts it. */
  authorId: string | null;
  updatedAt: string;
  syncState: SyncState;
};

const hasAnnotationFields = createFieldGuard({
  id: 'string',
  videoId: 'string',
  frameIndex: 'number',
  timestampMs: 'number',
  shapes: 'object',
  updatedAt: 'string',
});

/** Returns undefined if `text` is absent or corrupt. */
export function parseAnnotation(text = ''): Annotation | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return hasAnnotationFields(value) ? (value as Annotation) : undefined;
  } catch {
    return undefined;
  }
}
