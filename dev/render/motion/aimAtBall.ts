import {MathUtils, Vector3} from 'three';

import {BALL_RADIUS_M, type ClubName, CLUBS} from './clubs';
import type {Pose} from './pose';
import {getShoulder, solveSkeleton, solveTorso} from './skeleton';

const {radToDeg} = MathUtils;

/** Adjusts the arm and shaft so that the face is `gapM` behind the ball. */
export function aimAtBall(pose: Pose, clubName: ClubName, gapM: number): Pose {
  const {lengthM, faceOffsetM, ballPosition} = CLUBS[clubName];
  const clubHead = new Vector3(...ballPosition);
  clubHead.x -= BALL_RADIUS_M + faceOffsetM + gapM;
  const initialHands = solveSkeleton(pose, 0).club.position;
  const shaft = clubHead.clone().sub(initialHands).setLength(lengthM);
  const arm = clubHead.sub(shaft).sub(getShoulder(solveTorso(pose).chest, 1));
  return {
    ...pose,
    armAngle: radToDeg(Math.atan2(arm.x, -arm.y)),
    armDepth: radToDeg(Math.asin(arm.z / arm.length())),
    armReach: arm.length(),
    shaftAngle: radToDeg(Math.asin(shaft.x / lengthM)),
    planeTilt: radToDeg(Math.atan2(shaft.z, -shaft.y)),
    planeTurn: 0,
  };
}
