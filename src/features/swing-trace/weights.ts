/** The log-odds of a club head candidate is the weighted sum of its features. */
export const CLUB_WEIGHTS = {
  bias: -0.3,
  /** Moving pixels at the candidate. */
  blob: 4.04,
  /** Pixels at the candidate that differ from both adjacent keyframes. */
  fastBlob: 3.26,
  /** Moving pixels around it: a club head is isolated. */
  movingSurround: -3.11,
  /** Foreground around it. */
  foregroundSurround: -1.24,
  /** How often this exact position moves. */
  localActivity: -1.45,
  /** Evidence for a shaft that starts here. */
  support: 2.68,
  /** The shaft's line goes on past the candidate. */
  continuation: -2.3,
  supportedContinuation: -3.3,
  /** The shaft points at the body. */
  inwardShaft: 0.15,
  /** It lies on the shaft of a candidate further out. */
  coverage: -1.27,
  /** Unusually near to the body's centre, or far from it. */
  nearness: -0.77,
  farness: -1.54,
  /** Dark, near the ground, and just under a larger blob. */
  shadowLikeness: -1.86,
  /** Bright, with no shaft. */
  ballLikeness: -0.74,
};

/** The log-likelihood of the hands at a position, weighted in the same way. */
export const HANDS_WEIGHTS = {
  /** No foreground nearby. No other feature is measured there. */
  empty: 1.88,
  /** Mean motion over a small and a large square. */
  fastBlob: 2.3,
  fastArea: 4.6,
  movingBlob: 3.26,
  movingArea: 3.27,
  foregroundBlob: 2.24,
  foregroundArea: -4.5,
  /** Motion further from the body: the hands are the end of the arms. */
  movingBeyond: -3.13,
  /** Distance from the body's centre, within an arm's reach and beyond it. */
  reach: 2.72,
  overreach: -2.21,
  /** Difference from the luma at the marker. */
  lumaChange: -0.88,
  /** On the shaft's line, and where on it. */
  onShaft: 1.97,
  onShaftMoving: 1.89,
  onBareShaft: -4.47,
  atShaftEnd: 1.99,
  atThickening: 1.24,
  /** Distance from the club head, which counts for more in a fast phase. */
  clubHeadDistance: 1.12,
  atClubLength: 1.72,
  /** A high club can point at the camera, with its head over the hands. */
  atHighClubHead: -0.68,
  atLowClubHead: -2.02,
  /** Height, while the club is at the top. */
  riseAtTop: 1,
  /** Near the position at address, while the club head is low. */
  atAddress: 4.8,
};

export type ClubFeatures = typeof CLUB_WEIGHTS;
export type HandsFeatures = typeof HANDS_WEIGHTS;
