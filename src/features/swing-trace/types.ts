import type {Point} from 'features/geometry/types';

import type {ClubFeatures, HandsFeatures} from './weights';

/*
 * Stages work in pixels of the decoded frames, which show the golfer about
 * 125 px tall. Positions are stabilised: they are relative to the first frame.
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

/** What holds for the hands in every keyframe. */
export type HandsModel = {
  bodyCenter: Point;
  clubLengthPx: number;
  /** The first marker, if it is low enough to show the hands at address. */
  addressPoint: Point | null;
  markerLuma: number;
  gain: number;
  weights: HandsFeatures;
};
