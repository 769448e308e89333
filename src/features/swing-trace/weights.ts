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
  empty: 2,
  /** Mean motion over a small and a large square. */
  fastBlob: 2,
  fastArea: 3.66,
  movingBlob: 2.82,
  movingArea: 2.82,
  foregroundBlob: 1.93,
  foregroundArea: -2.74,
  /** Motion further from the body: the hands are the end of the arms. */
  movingBeyond: -2.12,
  /** Distance from the body's centre, within an arm's reach and beyond it. */
  reach: 2.3,
  overreach: -2,
  /** Difference from the luma at the marker. */
  lumaChange: -0.89,
  /** On the shaft's line, and where on it. */
  onShaft: 1.33,
  onShaftMoving: 1.38,
  onBareShaft: -4.04,
  atShaftEnd: 2.47,
  atThickening: 1.13,
  /** Distance from the club head, which counts for more in a fast phase. */
  clubHeadDistance: 1,
  atClubLength: 2,
  /** A high club can point at the camera, with its head over the hands. */
  atHighClubHead: -0.9,
  atLowClubHead: -1.9,
  /** Height, while the club is at the top. */
  riseAtTop: 0.7,
  /** Near the position at address, while the club head is low. */
  atAddress: 2.69,
};

export type ClubFeatures = typeof CLUB_WEIGHTS;
export type HandsFeatures = typeof HANDS_WEIGHTS;
