import type {Point} from 'features/geometry/types';

/** A `left` buffer becomes upright when it is turned 90° clockwise. */
export type FrameOrientation = 'up' | 'right' | 'down' | 'left';

/** Plane 0 of a camera frame, as the sensor delivers it. */
export type CameraLumaPlane = {
  pixels: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  /** 1 if omitted; 4 reads one channel of an RGBA picture. */
  bytesPerPixel?: number;
  orientation: FrameOrientation;
  /** Whether the picture is flipped left to right after it is made upright. */
  isMirrored: boolean;
  /** In the unit that was given to `createBallDetector`. */
  timestamp: number;
};

/** iOS reports seconds and Android nanoseconds. */
export type TimestampUnit = 'seconds' | 'milliseconds' | 'nanoseconds';

/** A square of the upright picture. */
export type BallRegion = {
  /** From 0 to 1 on both axes. */
  center: Point;
  /** The side, as a fraction of the picture's shorter side. */
  size: number;
};

export type BallState = 'looking' | 'present' | 'covered' | 'absent';

/** Times are on the frames' own clock. */
export type BallDeparture = {
  /** The first frame without the ball. */
  departureTimestampMs: number;
  /** How long before the current frame the ball left. */
  delayMs: number;
};

/** A bright spot of about a ball's size. Positions are in picture pixels. */
export type Blob = Point & {
  radiusPx: number;
  luma: number;
  /** The mean luma of the ring around the spot. */
  groundLuma: number;
  /** `luma` minus the ring's second brightest cell, so a tee is tolerated. */
  contrast: number;
  /** The variance along the long axis over that along the short one. */
  elongation: number;
};
