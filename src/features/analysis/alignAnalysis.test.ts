import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {
  createKeyPositions,
  createTrace,
} from '../../../dev/testing/sampleTraces';
import {alignAnalysis} from './alignAnalysis';
import {EMPTY_ANALYSIS} from './videoAnalysis';

const doubleRateTable = createConstantRateTable(200, 50);

it('maps key positions by timestamp onto a rendition with another frame rate', () => {
  const keyPositions = createKeyPositions({
    address: 10,
    top: 30,
    impact: 37,
    finish: 55,
  });

  const aligned = alignAnalysis(
    {...EMPTY_ANALYSIS, keyPositions},
    doubleRateTable,
  );

  expect(aligned.keyPositions?.impact.frameIndex).toBe(74);
});

it('maps trace points in the same way', () => {
  const traces = {clubHead: createTrace('###'), hands: null};

  const aligned = alignAnalysis({...EMPTY_ANALYSIS, traces}, doubleRateTable);

  expect(
    aligned.traces.clubHead?.points.map(point => point.frameIndex),
  ).toEqual([0, 2, 4]);
});
