import type {Pose} from './pose';
import type {Stroke} from './swing';

/** In seconds from impact. */
export const TEE_TIMES_S = {
  start: -7,
  ballReleased: -6.2,
  ballAtRest: -4.7,
  golferAddresses: -3,
  end: 3.5,
};

/** Extends `stroke` to start and end upright, with the club clear of the tee. */
export function addStandingPose(stroke: Stroke): Stroke {
  const address = stroke.keyframes[0];
  const finish = stroke.keyframes[stroke.keyframes.length - 1];
  const standing: Pose = {
    ...address.pose,
    pelvisY: 0.935,
    pelvisZ: -0.05,
    spineBend: 10,
    spineTilt: 0,
    armAngle: -20,
    armDepth: 20,
    armReach: 0.58,
    shaftAngle: -24,
    planeTilt: 10,
  };
  const clubLowered: Pose = {
    ...standing,
    pelvisX: 0.12,
    pelvisTurn: 50,
    chestTurn: 65,
    headTurn: 75,
    armAngle: 40,
    armDepth: 35,
    armReach: 0.38,
    shaftAngle: 150,
    trailHeelLift: 30,
  };
  return {
    ...stroke,
    keyframes: [
      {timeS: TEE_TIMES_S.golferAddresses, pose: standing},
      {...address, timeS: TEE_TIMES_S.golferAddresses + 1},
      ...stroke.keyframes,
      {...finish, timeS: finish.timeS + 0.8},
      {timeS: finish.timeS + 1.5, pose: clubLowered},
      {timeS: TEE_TIMES_S.end - 0.5, pose: standing},
    ],
  };
}
