/** The log-odds of a club head candidate is the weighted sum of its features. */
export const CLUB_WEIGHTS = {
  bias: 0.2,
  /** Moving pixels at the candidate. */
  blob: 4.11,
  /** Pixels at the candidate that differ from both adjacent keyframes. */
  fastBlob: 3.38,
  /** Moving pixels around it: a club head is isolated. */
  movingSurround: -2.71,
  /** Foreground around it. */
  foregroundSurround: -1.22,
  /** How often this exact position moves. */
  localActivity: -1.76,
  /** Evidence for a shaft that starts here. */
  support: 2.01,
  /** The shaft's line goes on past the candidate. */
  continuation: -2.39,
  supportedContinuation: -3.37,
  /** The shaft points at the body. */
  inwardShaft: 0.47,
  /** It lies on the shaft of a candidate further out. */
  coverage: -1.09,
  /** Unusually near to the body's centre, or far from it. */
  nearness: -0.78,
  farness: -1.38,
  /** Dark, near the ground, and just under a larger blob. */
  shadowLikeness: -1.49,
  /** Bright, with no shaft. */
  ballLikeness: -0.67,
};

/** The log-likelihood of the hands at a position, weighted in the same way. */
export const HANDS_WEIGHTS = {
  /** Mean motion over a small and a large square. */
  fastBlob: 1.99,
  fastArea: 3.16,
  movingBlob: 2.66,
  movingArea: 2.41,
  foregroundBlob: 1.41,
  foregroundArea: -1.73,
  /** Motion further from the body: the hands are the end of the arms. */
  movingBeyond: -1.9,
  /** Distance from the body's centre. */
  radius: 1.79,
  /** Difference from the luma at the marker. */
  lumaChange: -0.81,
  /** On the shaft's line, and where on it. */
  onShaft: 1.16,
  onShaftMoving: 1.27,
  onBareShaft: -3.0,
  atShaftEnd: 2.3,
  atThickening: 1.01,
  /** Distance from the club head, against the club's length. */
  atClubHead: -1.71,
  atClubLength: 2.02,
};

export type ClubFeatures = typeof CLUB_WEIGHTS;
export type HandsFeatures = typeof HANDS_WEIGHTS;
