import {DEFAULT_MONITOR_PARAMS} from './monitorParams';
import {changeClub, createShot, getFlightPath} from './shotFlight';
import type {MonitorParams, Shot, ShotMeasurements} from './types';

const DRIVE = {
  ballSpeedMps: 76.44,
  launchAngleDeg: 10.4,
  spinRpm: 2545,
  launchDirectionDeg: 0,
  spinAxisDeg: 0,
  clubSpeedMps: null,
};

function createDrive(
  measurements: Partial<ShotMeasurements> = {},
  params: Partial<MonitorParams> = {},
): Shot {
  return createShot(
    {id: 'shot', recordedAt: '2026-05-01T10:00:00.000Z'},
    {...DRIVE, ...measurements},
    {...DEFAULT_MONITOR_PARAMS, ...params},
  );
}

it('calculates the distances at the altitude', () => {
  expect(createDrive({}, {altitudeM: 1609})).toMatchObject({
    carryM: 280.5,
    apexM: 25.94,
    totalM: expect.closeTo(308.9, 1),
  });
});

it('flies less far in the cooler air indoors', () => {
  expect(createDrive({}, {mode: 'indoor'}).carryM).toBeLessThan(265.5);
});

it.each(['ballSpeedMps', 'launchAngleDeg', 'spinRpm'])(
  'has no distances without %s',
  name => {
    expect(createDrive({[name]: null})).toMatchObject({
      carryM: null,
      totalM: null,
      apexM: null,
      lateralOffsetM: null,
    });
  },
);

it('has a carry and no lateral offset without a direction', () => {
  expect(createDrive({launchDirectionDeg: null})).toMatchObject({
    carryM: 265.99,
    lateralOffsetM: null,
  });
});

it('gives a putt no flight', () => {
  expect(createDrive({}, {club: 'putter'}).carryM).toBeNull();
});

it('calculates the flight when a putt gets another club', () => {
  const putt = createDrive({}, {club: 'putter', altitudeM: 1609});

  expect(changeClub(putt, 'driver').carryM).toBe(280.5);
});

it('keeps the distances when the club changes otherwise', () => {
  const shot = createDrive({}, {mode: 'indoor'});

  expect(changeClub(shot, 'driver')).toEqual({...shot, club: 'driver'});
});

it('ends the path at the stored carry', () => {
  const path = getFlightPath({...createDrive(), carryM: 260});

  expect(path.at(-1)).toEqual({distanceM: expect.closeTo(260), heightM: 0});
});
