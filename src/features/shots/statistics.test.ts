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

it('describes the known carries, and leaves one mishit in eleven outside the spread', () => {
  const statistics = calculateClubStatistics(
    createShots('7-iron', [
      144,
      20,
      null,
      140,
      150,
      136,
      138,
      142,
      132,
      146,
      134,
      148,
    ]),
  );

  expect(statistics).toEqual([
    {
      club: '7-iron',
      shotCount: 12,
      carry: {lowM: 132, medianM: 140, highM: 148},
    },
  ]);
});

it('interpolates between two carries', () => {
  const [{carry}] = calculateClubStatistics(createShots('7-iron', [100, 140]));

  expect(carry).toEqual({
    lowM: 104,
    medianM: 120,
    highM: 136,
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
