import {createShot} from '../../../dev/testing/sampleRecords';
import {calculateClubStatistics, calculateMean} from './statistics';

const createShots = (club: string, carriesM: (number | null)[]) =>
  carriesM.map(carryM => createShot({club, carryM}));

it('leaves a missing value out of a mean', () => {
  expect(calculateMean(createShots('driver', [100, null, 110]), 'carry')).toBe(
    105,
  );
});

it('has no mean if each value is missing', () => {
  expect(calculateMean(createShots('driver', [null]), 'carry')).toBeNull();
});

it('takes the quartiles of the known carries, which a mishit barely moves', () => {
  const statistics = calculateClubStatistics(
    createShots('7-iron', [144, 20, null, 140, 150, 136]),
  );

  expect(statistics).toEqual([
    {
      club: '7-iron',
      shotCount: 6,
      carry: {lowerQuartileM: 136, medianM: 140, upperQuartileM: 144},
    },
  ]);
});

it('interpolates between two carries', () => {
  const [{carry}] = calculateClubStatistics(createShots('7-iron', [100, 140]));

  expect(carry).toEqual({
    lowerQuartileM: 110,
    medianM: 120,
    upperQuartileM: 130,
  });
});

it('lists the longest club first, and an unknown club last', () => {
  const shots = ['chipper', 'sand-wedge', 'driver'].map(club =>
    createShot({club}),
  );

  expect(calculateClubStatistics(shots).map(({club}) => club)).toEqual([
    'driver',
    'sand-wedge',
    'chipper',
  ]);
});
