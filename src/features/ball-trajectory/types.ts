import type {Point} from 'features/geometry/types';

/** A position from 0 to 1 in the upright picture, on one frame. */
export type FramePoint = Point & {frameIndex: number};

/** A struck ball. Coordinates are from 0 to 1 in the upright picture. */
export type Ball = Point & {
  /** As a fraction of the picture's width. */
  radius: number;
  /** The first frame on which the ball has left its resting position. */
  departureFrameIndex: number;
  /** Detected positions from the departure on; empty if none was visible. */
  flightPoints: FramePoint[];
};

export type Trajectory = {
  /** The resting position, then the detected positions. */
  detectedPoints: Point[];
  /** From the last detected position to `landingPoint`. */
  fittedPoints: Point[];
  landingPoint: Point;
};
