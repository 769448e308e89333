import {
  addScaled,
  calculateDerivative,
  type BallState,
  type Vector,
} from './aerodynamics';

/** A smaller step changes the carry by less than 0.01 m. */
const STEP_S = 0.02;
/** The path keeps one point for each 0.1 s. */
const STEPS_PER_PATH_POINT = 5;
const MAX_STEP_COUNT = 30 / STEP_S;
const RADIANS_PER_DEGREE = Math.PI / 180;
const RADIANS_PER_SECOND_PER_RPM = Math.PI / 30;

export type Launch = {
  /** Greater than 0. */
  ballSpeedMps: number;
  launchAngleDeg: number;
  spinRpm: number;
  /** Positive starts right of the target line. */
  launchDirectionDeg: number;
  /** Positive curves right. */
  spinAxisDeg: number;
};

export type FlightPoint = {distanceM: number; heightM: number};

export type Flight = {
  carryM: number;
  rollM: number;
  apexM: number;
  /** At landing. Positive is right of the target line. */
  lateralOffsetM: number;
  durationS: number;
  /** The side view, from the tee to the landing point. */
  path: FlightPoint[];
};

/** In a frame whose x axis is the launch direction. */
function getInitialConditions(launch: Launch): {
  state: BallState;
  spinAxis: Vector;
} {
  const angle = launch.launchAngleDeg * RADIANS_PER_DEGREE;
  const tilt = launch.spinAxisDeg * RADIANS_PER_DEGREE;
  return {
    state: {
      x: 0,
      y: 0,
      z: 0,
      vx: launch.ballSpeedMps * Math.cos(angle),
      vy: 0,
      vz: launch.ballSpeedMps * Math.sin(angle),
      spin: launch.spinRpm * RADIANS_PER_SECOND_PER_RPM,
    },
    spinAxis: {
      x: Math.sin(tilt) * Math.sin(angle),
      y: -Math.cos(tilt),
      z: -Math.sin(tilt) * Math.cos(angle),
    },
  };
}

/** One step of the classical Runge-Kutta method. */
function advanceState(
  state: BallState,
  spinAxis: Vector,
  airDensity: number,
): BallState {
  const k1 = calculateDerivative(state, spinAxis, airDensity);
  const k2 = calculateDerivative(
    addScaled(state, k1, STEP_S / 2),
    spinAxis,
    airDensity,
  );
  const k3 = calculateDerivative(
    addScaled(state, k2, STEP_S / 2),
    spinAxis,
    airDensity,
  );
  const k4 = calculateDerivative(
    addScaled(state, k3, STEP_S),
    spinAxis,
    airDensity,
  );
  const weightedSum = addScaled(addScaled(addScaled(k1, k2, 2), k3, 2), k4, 1);
  return addScaled(state, weightedSum, STEP_S / 6);
}

/** An empirical fit that ignores the turf and never rolls backwards. */
function estimateRollM({vx, vy, vz, spin}: BallState): number {
  const speed = Math.hypot(vx, vy, vz);
  const landingAngleCosine = Math.hypot(vx, vy) / speed;
  const spinRpm = spin / RADIANS_PER_SECOND_PER_RPM;
  return (
    1.62 * speed * landingAngleCosine ** 3.73 * Math.exp(-spinRpm / 16_600)
  );
}

function toFlightPoint({x, y, z}: BallState): FlightPoint {
  return {distanceM: Math.hypot(x, y), heightM: z};
}

/** The flight over level ground in still air. `airDensity` is in kg/m³. */
export function simulateFlight(launch: Launch, airDensity: number): Flight {
  const {state: initialState, spinAxis} = getInitialConditions(launch);
  let state = initialState;
  let nextState = advanceState(state, spinAxis, airDensity);
  const path = [toFlightPoint(state)];
  while (nextState.z >= 0 && path.length < MAX_STEP_COUNT) {
    state = nextState;
    nextState = advanceState(state, spinAxis, airDensity);
    path.push(toFlightPoint(state));
  }

  const lastStepFraction = state.z / (state.z - nextState.z);
  const landing = addScaled(
    state,
    addScaled(nextState, state, -1),
    lastStepFraction,
  );
  const carryM = toFlightPoint(landing).distanceM;
  const direction = launch.launchDirectionDeg * RADIANS_PER_DEGREE;
  return {
    carryM,
    rollM: estimateRollM(landing),
    apexM: Math.max(...path.map(point => point.heightM)),
    lateralOffsetM:
      landing.x * Math.sin(direction) - landing.y * Math.cos(direction),
    durationS: (path.length - 1 + lastStepFraction) * STEP_S,
    path: [
      ...path.filter((_, index) => index % STEPS_PER_PATH_POINT === 0),
      {distanceM: carryM, heightM: 0},
    ],
  };
}
