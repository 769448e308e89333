import {createTrace} from '../../../dev/testing/sampleTraces';
import {findNearestPoint, moveTracePoint} from './traceEdits';

const SIZE = {width: 100, height: 100};

it('makes a dragged point a marker', () => {
  const {markers} = moveTracePoint(createTrace('###'), 1, {x: 0.3, y: 0.4});

  expect(markers).toEqual([{frameIndex: 1, timestampMs: 40, x: 0.3, y: 0.4}]);
});

it('bends the line less with distance from a dragged point', () => {
  const {points} = moveTracePoint(createTrace('########'), 0, {x: 0, y: 0.7});

  expect([0, 3, 7].map(index => points[index].y.toFixed(2))).toEqual([
    '0.70',
    '0.60',
    '0.50',
  ]);
});

it('does not bend the line beyond a break', () => {
  expect(
    moveTracePoint(createTrace('#.#'), 0, {x: 0, y: 0.7}).points[2].y,
  ).toBe(0.5);
});

it('finds the point nearest to a touch', () => {
  expect(
    findNearestPoint(createTrace('#####').points, {x: 0.061, y: 0.55}, SIZE, 10)
      ?.frameIndex,
  ).toBe(3);
});

it('finds no point for a touch far from the line', () => {
  expect(
    findNearestPoint(createTrace('#####').points, {x: 0.06, y: 0.7}, SIZE, 10),
  ).toBeUndefined();
});
