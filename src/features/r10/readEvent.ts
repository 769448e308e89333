import type {
  MonitorActivity,
  MonitorFault,
  ShotMeasurements,
} from 'features/shots/types';
import type {R10Event, R10Shot} from './messages';
import {DeviceState, FaultCause, ShotKind} from './schema';

const FAULTS_BY_CAUSE: Record<number, MonitorFault | undefined> = {
  [FaultCause.overheated]: 'overheated',
  [FaultCause.radarSaturated]: 'radarSaturated',
  [FaultCause.tilted]: 'tilted',
};

export type DeviceCondition = {
  activity: MonitorActivity;
  fault: MonitorFault | null;
};

/** Rounds away float32 noise. A value that is absent, NaN or out of range becomes null. */
function readValue(
  value: number | undefined,
  min: number,
  max: number,
): number | null {
  const isInRange = value !== undefined && value >= min && value <= max;
  return isInRange ? Math.round(value * 100) / 100 : null;
}

/** Returns null for a practice swing, and for a shot without any measurement. */
export function readMeasurements({
  kind,
  ball,
  club,
}: R10Shot): ShotMeasurements | null {
  const leftwardAxisDeg = readValue(ball?.spinAxisDeg, -180, 180);
  const measurements = {
    ballSpeedMps: readValue(ball?.speedMps, 0.1, 120),
    launchAngleDeg: readValue(ball?.launchAngleDeg, -45, 89),
    launchDirectionDeg: readValue(ball?.directionDeg, -90, 90),
    spinRpm: readValue(ball?.spinRpm, 0, 20_000),
    spinAxisDeg: leftwardAxisDeg && -leftwardAxisDeg,
    clubSpeedMps: readValue(club?.speedMps, 0.1, 90),
  };
  const isEmpty = Object.values(measurements).every(value => value === null);
  return kind === ShotKind.practiceSwing || isEmpty ? null : measurements;
}

function readActivity(state: number): MonitorActivity {
  switch (state) {
    case DeviceState.standby:
      return 'asleep';
    case DeviceState.ready:
      return 'ready';
    default:
      return 'busy';
  }
}

/** Applies `event` to `previous`. A fault lasts until the device reports that it is ready. */
export function updateCondition(
  previous: DeviceCondition,
  event: R10Event,
): DeviceCondition {
  const state = event.state && (event.state.status ?? DeviceState.standby);
  const activity =
    state === undefined ? previous.activity : readActivity(state);
  if (event.fault) {
    return {
      activity,
      fault: FAULTS_BY_CAUSE[event.fault.cause ?? 0] ?? 'unknown',
    };
  }
  if (state === DeviceState.error) {
    return {activity, fault: previous.fault ?? 'unknown'};
  }
  return {activity, fault: state === DeviceState.ready ? null : previous.fault};
}
