import fc from 'fast-check';
import {calculateAirDensity} from './airDensity';
import {simulateFlight, type Launch} from './simulateFlight';

const SEA_LEVEL_DENSITY = calculateAirDensity(0, 25);
const IRON: Launch = {
  ballSpeedMps: 54.99,
  launchAngleDeg: 16.1,
  spinRpm: 7124,
  launchDirectionDeg: 0,
  spinAxisDeg: 0,
};

// prettier-ignore
it.each([
  // Speed, angle, spin and altitude; then carry, apex, duration and roll.
  [76.44, 10.4, 2545, 0, 265.99, 29.37, 6.77, 20.0],
  [76.44, 10.4, 2545, 1609, 280.5, 25.94, 6.37, 28.4],
  [54.99, 16.1, 7124, 0, 156.34, 29.42, 6.15, 7.1],
  [39.34, 25.2, 8465, 0, 102.49, 20.55, 4.76, 6.8],
])(
  'reproduces the regression values for %d m/s, %d°, %d rpm at %d m',
  (ballSpeedMps, launchAngleDeg, spinRpm, altitudeM, carryM, apexM, durationS, rollM) => {
    const launch = {...IRON, ballSpeedMps, launchAngleDeg, spinRpm};

    const flight = simulateFlight(launch, calculateAirDensity(altitudeM, 25));

    expect(flight).toMatchObject({
      carryM: expect.closeTo(carryM, 2),
      apexM: expect.closeTo(apexM, 2),
      durationS: expect.closeTo(durationS, 2),
      rollM: expect.closeTo(rollM, 1),
    });
  },
);

it('curves right for a positive spin axis', () => {
  const flight = simulateFlight({...IRON, spinAxisDeg: 10}, SEA_LEVEL_DENSITY);

  expect(flight.lateralOffsetM).toBeGreaterThan(10);
});

it('lands a straight shot on its launch direction', () => {
  const flight = simulateFlight(
    {...IRON, launchDirectionDeg: -30},
    SEA_LEVEL_DENSITY,
  );

  expect(flight.lateralOffsetM).toBeCloseTo(-78.17, 1);
});

it('gives a topped shot no carry', () => {
  const flight = simulateFlight(
    {...IRON, launchAngleDeg: -5},
    SEA_LEVEL_DENSITY,
  );

  expect(flight).toMatchObject({carryM: 0, apexM: 0});
});

it('lands at a finite distance for each launch that the decoder accepts', () => {
  const between = (min: number, max: number) =>
    fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);
  const launches = fc.record({
    ballSpeedMps: between(0.1, 120),
    launchAngleDeg: between(-45, 89),
    spinRpm: between(0, 20_000),
    launchDirectionDeg: between(-90, 90),
    spinAxisDeg: between(-180, 180),
  });

  fc.assert(
    fc.property(launches, between(-500, 9000), (launch, altitudeM) => {
      const flight = simulateFlight(launch, calculateAirDensity(altitudeM, 20));

      expect(flight.carryM + flight.rollM).toBeLessThan(1500);
      expect(flight.durationS).toBeLessThan(30);
    }),
    {seed: 1, numRuns: 500},
  );
});
