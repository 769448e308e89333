import {createTrace} from '../../../dev/testing/sampleTraces';
import {createAnalysisScene, getSceneKey} from './analysisScene';
import {EMPTY_ANALYSIS} from './videoAnalysis';

const SIZE = {width: 100, height: 100};
const NO_LAYERS = {trace: false, ballFlight: false, powerPoint: false};
const analysis = {
  ...EMPTY_ANALYSIS,
  traces: {clubHead: createTrace('..#####'), hands: null},
  ball: {
    x: 0.5,
    y: 0.9,
    radius: 0.01,
    departure: {frameIndex: 5, timestampMs: 200},
    flightPoints: [],
    landingPoint: null,
  },
};

function countDistinctKeys(
  layers: Partial<typeof NO_LAYERS>,
  frameIndexes: number[],
): number {
  const scene = createAnalysisScene(analysis, {...NO_LAYERS, ...layers}, SIZE);
  return new Set(frameIndexes.map(frameIndex => getSceneKey(scene, frameIndex)))
    .size;
}

it('is empty with every layer off', () => {
  expect(
    getSceneKey(createAnalysisScene(analysis, NO_LAYERS, SIZE), 6),
  ).toBeUndefined();
});

it('changes on each frame while the trace grows', () => {
  expect(countDistinctKeys({trace: true}, [3, 4, 5, 6])).toBe(4);
});

it('stops changing after the trace ends', () => {
  expect(countDistinctKeys({trace: true}, [6, 7, 100])).toBe(1);
});

it('shows the power point from the frame where the ball leaves', () => {
  const scene = createAnalysisScene(
    analysis,
    {...NO_LAYERS, powerPoint: true},
    SIZE,
  );

  expect([getSceneKey(scene, 4), getSceneKey(scene, 5)]).toEqual([
    undefined,
    'ball',
  ]);
});
