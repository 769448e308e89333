import type {Point} from 'features/geometry/types';

export const SHAPE_TYPES = [
  'line',
  'circle',
  'rect',
  'protractor',
  'dial',
] as const;

export type ShapeType = (typeof SHAPE_TYPES)[number];

export type Shape = {
  /** A UUID that identifies the shape across edits. */
  id: string;
  type: ShapeType;
  /**
   * Normalised to 0..1 of the picture, after rotation and without letterbox.
   * line: [start, end]. circle: [center, rim]. rect: [corner, opposite corner].
   * protractor: [vertex, first ray end, second ray end].
   * dial: [center, needle tip].
   */
  points: Point[];
  /** `#RRGGBB`. */
  color: string;
  /** In points, on a picture whose shorter side is 390 points. */
  strokeWidth: number;
  /** Protractor: 0..180. Dial: -180..180, clockwise from vertical. */
  angleDeg?: number;
};

/** The shapes that were drawn on one frame. An annotation extends this type. */
export type FrameDrawing = {
  frameIndex: number;
  timestampMs: number;
  shapes: Shape[];
};
