import type {Size} from 'features/geometry/types';
import type {FrameTable} from 'features/timeline/frameTable';

export type RotationDeg = 0 | 90 | 180 | 270;

/** A video in the FileStore, with the facts that `openVideoFile` read from it. */
export type VideoFile = {
  /** FileStore path. */
  path: string;
  /** Display size in pixels, after rotation. */
  size: Size;
  frameTable: FrameTable;
  /** Where the first frame starts on the container's timeline, which players and decoders seek on. */
  startOffsetMs: number;
  /** Frames per second, from the typical frame interval. Not rounded. */
  frameRate: number;
  /** Clockwise rotation that a player applies to the coded picture. */
  rotationDeg: RotationDeg;
  /** Such as `avc` or `hevc`. */
  codec: string;
  hasAudio: boolean;
};
