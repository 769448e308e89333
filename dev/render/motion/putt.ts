import {aimAtBall} from './aimAtBall';
import {ADDRESS_POSE, offsetPose, type Pose} from './pose';
import type {Stroke} from './swing';

const PUTTING_POSE: Pose = {
  ...ADDRESS_POSE,
  pelvisY: 0.92,
  spineBend: 44,
  spineTilt: 1,
  armAngle: -16,
  armDepth: 12,
  armReach: 0.54,
  leadFootX: 0.17,
  trailFootX: -0.18,
};

/** The shoulders, arms and putter move as one pendulum. */
function rotatePendulum(pose: Pose, angleDeg: number): Pose {
  return offsetPose(pose, {
    chestTurn: angleDeg,
    armAngle: angleDeg,
    shaftAngle: angleDeg,
  });
}

export function createPutt(): Stroke {
  const impact = aimAtBall(PUTTING_POSE, 'putter', 0);
  const finish = rotatePendulum(impact, 12);
  return {
    keyframes: [
      {timeS: -0.9, pose: aimAtBall(PUTTING_POSE, 'putter', 0.015)},
      {timeS: -0.3, pose: rotatePendulum(impact, -10)},
      {timeS: 0, pose: impact},
      {timeS: 0.4, pose: finish},
      {timeS: 0.8, pose: finish},
      {timeS: 1.5, pose: offsetPose(finish, {headTurn: 50})},
    ],
    eventTimesS: {address: -0.9, top: -0.3, impact: 0, finish: 0.4},
  };
}
