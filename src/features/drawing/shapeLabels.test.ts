import {getAngleLabel, getHourLabels} from './shapeLabels';

const bounds = {width: 400, height: 800};

function createOpeningRight(x: number) {
  return [
    {x, y: 400},
    {x: x + 100, y: 300},
    {x: x + 100, y: 500},
  ];
}

it('places the reading behind the vertex', () => {
  expect(
    getAngleLabel('protractor', createOpeningRight(200), 1, bounds),
  ).toEqual({
    text: '90.0°',
    center: {x: 157, y: expect.closeTo(400)},
  });
});

it('keeps the reading inside the bounds', () => {
  const label = getAngleLabel('protractor', createOpeningRight(5), 1, bounds);

  expect(label?.center.x).toBe(31);
});

it('omits the reading of a vertex that is zoomed out of view', () => {
  expect(
    getAngleLabel('protractor', createOpeningRight(-50), 1, bounds),
  ).toBeNull();
});

it.each([
  [30, 0],
  [60, 4],
  [120, 12],
])('gives a dial of radius %i %i numerals', (radius, expectedCount) => {
  const points = [
    {x: 0, y: 0},
    {x: radius, y: 0},
  ];

  expect(getHourLabels(points, 1)).toHaveLength(expectedCount);
});
