import {MathUtils, Vector3} from 'three';

import {BALL_RADIUS_M, type ClubName, CLUBS} from './clubs';
import {TEE_TIMES_S} from './teeVisit';

export type Launch = {
  speedMps: number;
  elevationDeg: number;
  /** Positive starts to the right of the target. */
  azimuthDeg: number;
  /** Positive curves to the right. */
  spinAxisDeg: number;
};

const GRAVITY = new Vector3(0, -9.81, 0);
/** Acceleration per squared speed, in 1/m. */
const DRAG_FACTOR = 0.0048;
const LIFT_FACTOR = 0.0036;
const TIME_STEP_S = 1 / 960;

const PUTT_DISTANCE_M = 1.7;
const PUTT_DURATION_S = 1.9;

export const HOLE_POSITION = new Vector3(...CLUBS.putter.ballPosition)
  .setY(0)
  .add(new Vector3(PUTT_DISTANCE_M, 0, 0));

/** Fraction of a roll's distance under constant deceleration. */
function calculateRollProgress(timeS: number, durationS: number): number {
  return 1 - (1 - MathUtils.clamp(timeS / durationS, 0, 1)) ** 2;
}

export function calculateFlightPosition(
  clubName: ClubName,
  launch: Launch,
  timeS: number,
): Vector3 {
  const {degToRad} = MathUtils;
  const position = new Vector3(...CLUBS[clubName].ballPosition);
  const velocity = new Vector3().setFromSphericalCoords(
    launch.speedMps,
    degToRad(90 - launch.elevationDeg),
    degToRad(90 - launch.azimuthDeg),
  );
  const spinAxisRad = degToRad(launch.spinAxisDeg);
  const spinAxis = new Vector3(
    0,
    -Math.sin(spinAxisRad),
    Math.cos(spinAxisRad),
  );
  const stepCount = Math.round(timeS / TIME_STEP_S);
  for (let step = 0; step < stepCount && position.y > 0; step++) {
    const speed = velocity.length();
    const acceleration = GRAVITY.clone()
      .addScaledVector(velocity, -DRAG_FACTOR * speed)
      .addScaledVector(spinAxis.clone().cross(velocity), LIFT_FACTOR * speed);
    velocity.addScaledVector(acceleration, TIME_STEP_S);
    position.addScaledVector(velocity, TIME_STEP_S);
  }
  return position;
}

/** The ball rolls to the hole; returns null once it has dropped in. */
export function calculatePuttPosition(timeS: number): Vector3 | null {
  const position = new Vector3(...CLUBS.putter.ballPosition);
  position.x += PUTT_DISTANCE_M * calculateRollProgress(timeS, PUTT_DURATION_S);
  const dropProgress = MathUtils.smoothstep(
    timeS / PUTT_DURATION_S,
    0.86,
    0.96,
  );
  position.y -= dropProgress * 3 * BALL_RADIUS_M;
  return position.y > 0 ? position : null;
}

/** The ball rolls from `releaseOffset` to the tee; `timeS` counts from impact. */
export function calculateRollInPosition(
  clubName: ClubName,
  releaseOffset: Vector3,
  timeS: number,
): Vector3 {
  const {ballReleased, ballAtRest} = TEE_TIMES_S;
  const progress = calculateRollProgress(
    timeS - ballReleased,
    ballAtRest - ballReleased,
  );
  return new Vector3(...CLUBS[clubName].ballPosition).addScaledVector(
    releaseOffset,
    1 - progress,
  );
}
