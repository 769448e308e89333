import {createShot} from '../../../dev/testing/sampleRecords';
import {calculateBounds, listLandings} from './dispersion';

it('does not plot a shot without a direction on the target line', () => {
  expect(listLandings([createShot({lateralOffsetM: null})])).toEqual([]);
});

it('contains the widest shot on both sides', () => {
  const landings = listLandings([
    createShot({lateralOffsetM: -30, carryM: 3}),
    createShot({lateralOffsetM: 2, carryM: 150}),
  ]);

  expect(calculateBounds(landings)).toEqual({
    halfWidthM: 38,
    minCarryM: 0,
    maxCarryM: 158,
  });
});
