const BALL_MASS_KG = 0.04593;
const BALL_RADIUS_M = 0.021335;
const BALL_AREA_M2 = Math.PI * BALL_RADIUS_M ** 2;
const GRAVITY_MPS2 = 9.80665;
/** The fitted polynomials turn negative above this spin ratio. */
const MAX_SPIN_RATIO = 0.75;

/** x is downrange, y is left and z is up. */
export type Vector = {x: number; y: number; z: number};

/** Position in m, velocity in m/s and spin in rad/s, or the time derivative of each. */
export type BallState = Vector & {
  vx: number;
  vy: number;
  vz: number;
  spin: number;
};

/** The time derivative of `state`, with the coefficients of Ferguson, McNally and McPhee (2022). */
export function calculateDerivative(
  state: BallState,
  spinAxis: Vector,
  airDensity: number,
): BallState {
  const {vx, vy, vz, spin} = state;
  const speed = Math.hypot(vx, vy, vz);
  const spinRatio = Math.min((BALL_RADIUS_M * spin) / speed, MAX_SPIN_RATIO);
  const dragCoefficient = 0.1304 + (0.9287 - 0.8259 * spinRatio) * spinRatio;
  const liftCoefficient = 0.0504 + (1.2031 - 1.149 * spinRatio) * spinRatio;

  // Lift acts along spinAxis × velocity.
  const liftX = spinAxis.y * vz - spinAxis.z * vy;
  const liftY = spinAxis.z * vx - spinAxis.x * vz;
  const liftZ = spinAxis.x * vy - spinAxis.y * vx;

  const sweptMassRate = (airDensity * BALL_AREA_M2 * speed) / BALL_MASS_KG;
  const dragScale = 0.5 * sweptMassRate * dragCoefficient;
  const liftScale =
    (0.5 * sweptMassRate * speed * liftCoefficient) /
    Math.hypot(liftX, liftY, liftZ);
  return {
    x: vx,
    y: vy,
    z: vz,
    vx: liftScale * liftX - dragScale * vx,
    vy: liftScale * liftY - dragScale * vy,
    vz: liftScale * liftZ - dragScale * vz - GRAVITY_MPS2,
    spin: -0.025 * sweptMassRate * spin,
  };
}

/** Returns `state + scale × change`. */
export function addScaled(
  state: BallState,
  change: BallState,
  scale: number,
): BallState {
  return {
    x: state.x + scale * change.x,
    y: state.y + scale * change.y,
    z: state.z + scale * change.z,
    vx: state.vx + scale * change.vx,
    vy: state.vy + scale * change.vy,
    vz: state.vz + scale * change.vz,
    spin: state.spin + scale * change.spin,
  };
}
