import {aimAtBall} from './aimAtBall';
import type {ClubName} from './clubs';
import {ADDRESS_POSE, type Keyframe, offsetPose, type Pose} from './pose';

/** Times are in seconds from impact. */
export type Stroke = {
  keyframes: Keyframe[];
  eventTimesS: Record<'address' | 'top' | 'impact' | 'finish', number>;
};

const COLUMNS = [
  'pelvisX',
  'pelvisY',
  'pelvisZ',
  'pelvisTurn',
  'spineBend',
  'spineTilt',
  'chestTurn',
  'headTurn',
  'armAngle',
  'armDepth',
  'armReach',
  'shaftAngle',
  'planeTilt',
  'trailHeelLift',
] as const;

/** Each row is the time from impact in seconds, then the values of COLUMNS. */
// prettier-ignore
const PHASES = {
  address:     [-1.1,   0,     0.91,  -0.13,   0, 35,  6,   0,   0,   -8,  17, 0.6,     0, 40,  0],
  takeaway:    [-0.74, -0.02,  0.91,  -0.13, -17, 35,  6, -42,  -5,  -48,   9, 0.61,  -82, 38,  0],
  halfwayBack: [-0.57, -0.03,  0.91,  -0.13, -32, 34,  7, -72, -13,  -95, -18, 0.61, -178, 32,  0],
  top:         [-0.27,  0,     0.9,   -0.13, -44, 33,  9, -96, -22, -143, -33, 0.6,  -260, 38,  0],
  halfwayDown: [-0.145, 0.075, 0.885, -0.13,   0, 35,  9, -54, -10,  -92, -18, 0.61, -208, 40,  3],
  delivery:    [-0.056, 0.1,   0.895, -0.13,  26, 35, 12, -14,  -4,  -42,  13, 0.61,  -98, 43, 10],
  impact:      [ 0,     0.12,  0.915, -0.13,  42, 33, 16,  20,   0,    0,  24, 0.61,    0, 42, 18],
  extension:   [ 0.058, 0.14,  0.925, -0.12,  58, 31, 18,  58,  14,   46,  19, 0.61,   92, 42, 30],
  rehinge:     [ 0.145, 0.16,  0.93,  -0.1,   72, 25, 16,  86,  42,   90,   4, 0.52,  172, 36, 46],
  highHands:   [ 0.32,  0.19,  0.935, -0.07,  84, 15, 10, 110,  72,  146, -10, 0.41,  258, 46, 62],
  finish:      [ 0.7,   0.21,  0.94,  -0.05,  92,  7,  4, 126,  88,  186, -26, 0.31,  314, 62, 72],
};

type Phase = keyof typeof PHASES;

/** Offsets from the model swing. */
const VARIATIONS = {
  model: {},
  sway: {
    takeaway: {pelvisX: -0.07, spineTilt: -2},
    halfwayBack: {pelvisX: -0.13, spineTilt: -3, pelvisTurn: 10},
    top: {pelvisX: -0.19, spineTilt: -5, pelvisTurn: 16, chestTurn: 10},
    halfwayDown: {pelvisX: -0.13, spineTilt: -2},
    delivery: {pelvisX: -0.08},
    impact: {pelvisX: -0.05, spineTilt: -2},
    extension: {pelvisX: -0.04},
  },
  reverseSpine: {
    takeaway: {spineTilt: -5},
    halfwayBack: {spineTilt: -14, pelvisX: -0.03, spineBend: -4},
    top: {spineTilt: -26, pelvisX: -0.07, spineBend: -9, shaftAngle: -16},
    halfwayDown: {spineTilt: -10, pelvisX: -0.05, spineBend: -3},
    delivery: {spineTilt: -2, pelvisX: -0.03},
  },
  overTheTop: {
    takeaway: {armDepth: -8, planeTurn: -16},
    halfwayBack: {armDepth: -10, planeTilt: 10},
    halfwayDown: {armDepth: 28, chestTurn: 20, planeTilt: -20, planeTurn: 14},
    delivery: {armDepth: 9, chestTurn: 16, planeTurn: 14, spineTilt: -4},
    impact: {chestTurn: 8, spineTilt: -4},
    extension: {armDepth: -14, armReach: -0.06, planeTurn: 22},
    rehinge: {armDepth: -12, planeTurn: 10},
  },
} satisfies Record<string, Partial<Record<Phase, Partial<Pose>>>>;

export type Variation = keyof typeof VARIATIONS;

/** An iron swings on a steeper plane, from a narrower stance, and less far. */
function adaptToIron(pose: Pose): Pose {
  return offsetPose(pose, {
    planeTilt: -9,
    shaftAngle: Math.min(pose.shaftAngle, 0) * -0.06,
    spineTilt: -3,
    leadFootX: -0.03,
    trailFootX: 0.03,
  });
}

export function createSwing(clubName: ClubName, variation: Variation): Stroke {
  const offsets: Partial<Record<string, Partial<Pose>>> = VARIATIONS[variation];
  const keyframes = Object.entries(PHASES).map(([phase, [timeS, ...row]]) => {
    const entries = COLUMNS.map((channel, index) => [channel, row[index]]);
    const modelPose = {...ADDRESS_POSE, ...Object.fromEntries(entries)};
    const pose = offsetPose(
      clubName === 'iron' ? adaptToIron(modelPose) : modelPose,
      offsets[phase],
    );
    if (phase === 'address') {
      return {timeS, pose: aimAtBall(pose, clubName, 0.025)};
    }
    if (phase === 'impact') {
      // The factor moves the club head's peak speed to impact.
      return {timeS, pose: aimAtBall(pose, clubName, 0), speedFactor: 1.2};
    }
    return {timeS, pose};
  });
  const {address, top, finish} = PHASES;
  return {
    keyframes,
    eventTimesS: {
      address: address[0],
      top: top[0],
      impact: 0,
      finish: finish[0],
    },
  };
}
