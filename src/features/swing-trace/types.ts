import type {Point} from 'features/geometry/types';

import type {ClubFeatures} from './weights';

/*
 * Stages work in pixels of the decoded frames, which show the golfer about
 * 140 px tall. Positions are stabilised: they are relative to the first frame.
 * A `sampleIndex` counts the decoded frames from 0.
 */

/** A point that the user placed, as it appears in that sample: not stabilised. */
export type SampleMarker = Point & {sampleIndex: number};

export type PathPoint = Point & {confidence: number};

/** The straight line of ridge pixels that starts at a club head. */
export type Shaft = {
  origin: Point;
  /** A unit vector towards the hands. */
  direction: Point;
  length: number;
  /** The evidence for the line, in pixels of perfect ridge. */
  support: number;
};

export type ClubCandidate = Point & {
  shaft: Shaft;
  /** How far `shaft` can be trusted, from 0 to 1. */
  reliability: number;
  luma: number;
  /** Null for a marker, which needs no evidence. */
  features: ClubFeatures | null;
};

/** The club in one keyframe. `candidate` is null when none is likely. */
export type ClubEstimate = PathPoint & {candidate: ClubCandidate | null};
