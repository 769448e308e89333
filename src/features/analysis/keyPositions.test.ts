import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {createKeyPositions} from '../../../dev/testing/sampleTraces';
import {correctKeyPosition, toFrameIndexes} from './keyPositions';

const table = createConstantRateTable(250, 25);
const detected = createKeyPositions({
  address: 10,
  top: 30,
  impact: 37,
  finish: 55,
});

it('moves only the corrected position', () => {
  const corrected = correctKeyPosition(detected, 'top', 32, table);

  expect(toFrameIndexes(corrected)).toEqual({
    address: 10,
    top: 32,
    impact: 37,
    finish: 55,
  });
});

it('moves all positions when the correction is in another swing', () => {
  const corrected = correctKeyPosition(detected, 'impact', 137, table);

  expect(toFrameIndexes(corrected)).toEqual({
    address: 110,
    top: 130,
    impact: 137,
    finish: 155,
  });
});

it('gives typical timing to the others when no swing was found', () => {
  const corrected = correctKeyPosition(null, 'impact', 100, table);

  expect(toFrameIndexes(corrected)).toEqual({
    address: 72,
    top: 93,
    impact: 100,
    finish: 116,
  });
});
