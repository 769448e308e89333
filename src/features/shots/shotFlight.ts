import {
  simulateFlight,
  type Flight,
  type FlightPoint,
} from 'features/ball-flight/simulateFlight';
import {getAir, type AirParams} from './air';
import type {
  MonitorParams,
  Shot,
  ShotDistances,
  ShotMeasurements,
} from './types';

const NO_DISTANCES: ShotDistances = {
  carryM: null,
  totalM: null,
  apexM: null,
  lateralOffsetM: null,
};

export function isPutter(club: string): boolean {
  return club === 'putter';
}

function simulateShot(
  measurements: ShotMeasurements,
  airParams: AirParams,
): Flight | null {
  const {ballSpeedMps, launchAngleDeg, spinRpm} = measurements;
  if (ballSpeedMps === null || launchAngleDeg === null || spinRpm === null) {
    return null;
  }
  const launch = {
    ballSpeedMps,
    launchAngleDeg,
    spinRpm,
    launchDirectionDeg: measurements.launchDirectionDeg ?? 0,
    spinAxisDeg: measurements.spinAxisDeg ?? 0,
  };
  return simulateFlight(launch, getAir(airParams).densityKgPerM3);
}

function roundToCentimetre(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

function calculateDistances(
  measurements: ShotMeasurements,
  club: string,
  airParams: AirParams,
): ShotDistances {
  const flight = isPutter(club) ? null : simulateShot(measurements, airParams);
  if (!flight) {
    return NO_DISTANCES;
  }
  const hasDirection =
    measurements.launchDirectionDeg !== null &&
    measurements.spinAxisDeg !== null;
  return {
    carryM: roundToCentimetre(flight.carryM),
    totalM: roundToCentimetre(flight.carryM + flight.rollM),
    apexM: roundToCentimetre(flight.apexM),
    lateralOffsetM: hasDirection
      ? roundToCentimetre(flight.lateralOffsetM)
      : null,
  };
}

/** A shot stores its altitude and not its mode, which moves the carry by about 1%. */
function getStoredAirParams(shot: Shot): AirParams {
  return {altitudeM: shot.altitudeM ?? 0, mode: 'outdoor'};
}

export function createShot(
  identity: Pick<Shot, 'id' | 'recordedAt'>,
  measurements: ShotMeasurements,
  params: MonitorParams,
): Shot {
  const {club, altitudeM} = params;
  return {
    ...identity,
    club,
    altitudeM,
    ...measurements,
    ...calculateDistances(measurements, club, params),
  };
}

/** A putt has no flight, so only a change to or from the putter affects the distances. */
export function changeClub(shot: Shot, club: string): Shot {
  if (isPutter(club) === isPutter(shot.club)) {
    return {...shot, club};
  }
  return {
    ...shot,
    club,
    ...calculateDistances(shot, club, getStoredAirParams(shot)),
  };
}

/** The side view of a shot, scaled to end at its stored carry. Empty if it has no flight. */
export function getFlightPath(shot: Shot): FlightPoint[] {
  const flight = simulateShot(shot, getStoredAirParams(shot));
  if (!shot.carryM || !flight?.carryM) {
    return [];
  }
  const scale = shot.carryM / flight.carryM;
  return flight.path.map(({distanceM, heightM}) => ({
    distanceM: distanceM * scale,
    heightM,
  }));
}

export function calculateSmashFactor({
  ballSpeedMps,
  clubSpeedMps,
}: ShotMeasurements): number | null {
  return ballSpeedMps && clubSpeedMps ? ballSpeedMps / clubSpeedMps : null;
}
