import {createShape} from '../../../dev/fakes/drawing/shapes';
import {findHandleIndex, findShapeAt} from './hitTesting';

const projection = {x: 0, y: 0, width: 400, height: 800, isMirrored: false};
const line = createShape('line', [
  [0.25, 0.25],
  [0.75, 0.25],
]);
const circle = createShape('circle', [
  [0.5, 0.5],
  [0.75, 0.5],
]);
const rect = createShape('rect', [
  [0.25, 0.25],
  [0.75, 0.75],
]);
const protractor = createShape('protractor', [
  [0.5, 0.5],
  [1, 0.5],
  [0.5, 0],
]);
const dial = createShape('dial', [
  [0.5, 0.5],
  [0.75, 0.5],
]);

it.each([
  ['near a line', line, {x: 200, y: 220}],
  ['on the top of a circle', circle, {x: 200, y: 300}],
  ['on the right edge of a rectangle', rect, {x: 300, y: 400}],
  ['on the second ray of a protractor', protractor, {x: 200, y: 100}],
  ['on the needle of a dial', dial, {x: 240, y: 400}],
])('finds a touch %s', (_description, shape, touch) => {
  expect(findShapeAt([shape], touch, projection)).toBe(shape);
});

it.each([
  ['past the end of a line', line, {x: 330, y: 200}],
  ['inside a circle', circle, {x: 240, y: 400}],
  ['on the diagonal of a rectangle', rect, {x: 200, y: 400}],
])('ignores a touch %s', (_description, shape, touch) => {
  expect(findShapeAt([shape], touch, projection)).toBeUndefined();
});

it('picks the newer of two shapes at the same distance', () => {
  expect(findShapeAt([line, rect], {x: 200, y: 200}, projection)).toBe(rect);
});

it('finds nothing among no shapes', () => {
  expect(findShapeAt([], {x: 0, y: 0}, projection)).toBeUndefined();
});

it('finds the handle under a touch on a mirrored picture', () => {
  const mirrored = {...projection, isMirrored: true};

  expect(findHandleIndex(line, {x: 105, y: 200}, mirrored)).toBe(1);
});
