/** The log-odds of a club head candidate is the weighted sum of its features. */
export const CLUB_WEIGHTS = {
  bias: 0.03,
  /** The peak detector's response. */
  response: 1.03,
  /** Moving pixels at the candidate. */
  blob: 4.16,
  /** Pixels at the candidate that differ from both adjacent keyframes. */
  fastBlob: 3.38,
  /** Moving pixels around it: a club head is isolated. */
  movingSurround: -2.3,
  /** Foreground around it. */
  foregroundSurround: -1.36,
  /** How often this exact position moves. */
  localActivity: -1.56,
  /** How often the area around it moves. */
  activity: -0.81,
  /** Evidence for a shaft that starts here. */
  support: 2.1,
  /** The shaft's line goes on past the candidate. */
  continuation: -1.87,
  supportedContinuation: -2.86,
  /** The shaft points at the body. */
  inwardShaft: 0.7,
  /** It lies on the shaft of a candidate further out. */
  coverage: -1.52,
  /** Its distance from the body's centre, and the two extremes of that. */
  radius: 1.1,
  nearness: -0.82,
  farness: -1.62,
  /** Bright, with no shaft. */
  ballLikeness: -0.42,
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
  pastClubLength: -0.04,
};

export type ClubFeatures = typeof CLUB_WEIGHTS;
export type HandsFeatures = typeof HANDS_WEIGHTS;
