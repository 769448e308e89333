/**
 * Axes, in metres: x towards the target, y up, z from the golfer to the ball.
 * The golfer is right-handed, so the lead side is the left. Angles are degrees,
 * positive towards the target.
 */
export const ADDRESS_POSE = {
  pelvisX: 0,
  pelvisY: 0.91,
  pelvisZ: -0.13,
  pelvisTurn: 0,
  /** Forward bend of the spine from vertical. */
  spineBend: 35,
  /** Lean of the spine away from the target. */
  spineTilt: 6,
  chestTurn: 0,
  headTurn: 0,
  /** Lead arm seen face-on; 0 is straight down. */
  armAngle: -8,
  /** Lead arm's angle out of the face-on plane, towards the ball. */
  armDepth: 17,
  /** Distance from the lead shoulder to the hands. */
  armReach: 0.6,
  /** Shaft within the swing plane; 0 points at the ball. */
  shaftAngle: 0,
  /** Swing plane from vertical. */
  planeTilt: 40,
  planeTurn: 0,
  leadFootX: 0.26,
  leadFootY: 0,
  trailFootX: -0.24,
  trailFootY: 0,
  trailHeelLift: 0,
};

export type Pose = typeof ADDRESS_POSE;

export type Keyframe = {
  timeS: number;
  pose: Pose;
  /** Multiplies the interpolated speed at this keyframe; 1 by default. */
  speedFactor?: number;
};

const CHANNELS = Object.keys(ADDRESS_POSE) as (keyof Pose)[];

export function createPose(getValue: (channel: keyof Pose) => number): Pose {
  const pose = {...ADDRESS_POSE};
  for (const channel of CHANNELS) {
    pose[channel] = getValue(channel);
  }
  return pose;
}

export function offsetPose(pose: Pose, offsets: Partial<Pose> = {}): Pose {
  return createPose(channel => pose[channel] + (offsets[channel] ?? 0));
}

/** The harmonic mean of the adjacent slopes keeps the curve monotonic. */
function calculateTangent(
  keyframes: Keyframe[],
  index: number,
  channel: keyof Pose,
): number {
  if (index === 0 || index === keyframes.length - 1) {
    return 0;
  }
  const calculateSlope = (start: Keyframe, end: Keyframe) =>
    (end.pose[channel] - start.pose[channel]) / (end.timeS - start.timeS);
  const before = calculateSlope(keyframes[index - 1], keyframes[index]);
  const after = calculateSlope(keyframes[index], keyframes[index + 1]);
  const {speedFactor = 1} = keyframes[index];
  return before * after > 0
    ? (speedFactor * 2 * before * after) / (before + after)
    : 0;
}

/** Cubic Hermite interpolation; the first and last poses are held. */
export function interpolatePose(keyframes: Keyframe[], timeS: number): Pose {
  const index = keyframes.findLastIndex(keyframe => keyframe.timeS <= timeS);
  if (index === -1 || index === keyframes.length - 1) {
    return keyframes[Math.max(index, 0)].pose;
  }
  const [start, end] = [keyframes[index], keyframes[index + 1]];
  const durationS = end.timeS - start.timeS;
  const t = (timeS - start.timeS) / durationS;
  return createPose(
    channel =>
      start.pose[channel] +
      (end.pose[channel] - start.pose[channel]) * t * t * (3 - 2 * t) +
      durationS *
        t *
        (1 - t) *
        ((1 - t) * calculateTangent(keyframes, index, channel) -
          t * calculateTangent(keyframes, index + 1, channel)),
  );
}
