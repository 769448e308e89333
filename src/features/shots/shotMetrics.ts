import {calculateSmashFactor} from './shotFlight';
import type {Shot} from './types';
import {convertFromSi, type Unit, type UnitSet} from './units';

type Definition = {
  readValue(shot: Shot): number | null;
  /** Absent if the value is the same in each unit system. */
  quantity?: keyof UnitSet;
  decimalCount: number;
};

const DEFINITIONS = {
  carry: {
    readValue: shot => shot.carryM,
    quantity: 'distance',
    decimalCount: 0,
  },
  total: {
    readValue: shot => shot.totalM,
    quantity: 'distance',
    decimalCount: 0,
  },
  apex: {readValue: shot => shot.apexM, quantity: 'distance', decimalCount: 0},
  offline: {
    readValue: shot => shot.lateralOffsetM,
    quantity: 'distance',
    decimalCount: 0,
  },
  ballSpeed: {
    readValue: shot => shot.ballSpeedMps,
    quantity: 'speed',
    decimalCount: 0,
  },
  clubSpeed: {
    readValue: shot => shot.clubSpeedMps,
    quantity: 'speed',
    decimalCount: 0,
  },
  smash: {readValue: calculateSmashFactor, decimalCount: 2},
  launch: {readValue: shot => shot.launchAngleDeg, decimalCount: 1},
  direction: {readValue: shot => shot.launchDirectionDeg, decimalCount: 1},
  spin: {readValue: shot => shot.spinRpm, decimalCount: 0},
  spinAxis: {readValue: shot => shot.spinAxisDeg, decimalCount: 1},
} satisfies Record<string, Definition>;

export type Metric = keyof typeof DEFINITIONS;

export const METRICS: Record<Metric, Definition> = DEFINITIONS;

export function getMetricUnit(
  metric: Metric,
  units: UnitSet,
): Unit | undefined {
  const {quantity} = METRICS[metric];
  return quantity && units[quantity];
}

export function convertMetric(
  metric: Metric,
  siValue: number,
  units: UnitSet,
): number {
  const unit = getMetricUnit(metric, units);
  return unit ? convertFromSi(siValue, unit) : siValue;
}
