import {calculateAirDensity} from 'features/ball-flight/airDensity';
import type {MonitorMode, MonitorParams} from './types';

export const AIR_TEMPERATURES_C: Record<MonitorMode, number> = {
  indoor: 20,
  outdoor: 25,
};

export type AirParams = Pick<MonitorParams, 'altitudeM' | 'mode'>;

export type Air = {
  altitudeM: number;
  temperatureC: number;
  densityKgPerM3: number;
};

export function getAir({altitudeM, mode}: AirParams): Air {
  const temperatureC = AIR_TEMPERATURES_C[mode];
  return {
    altitudeM,
    temperatureC,
    densityKgPerM3: calculateAirDensity(altitudeM, temperatureC),
  };
}
