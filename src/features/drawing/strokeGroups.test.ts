import fc from 'fast-check';
import {fitPicture} from 'features/viewport/projection';
import {createShape, createShapeGrid} from '../../../dev/fakes/drawing/shapes';
import {buildStrokeGroups} from './strokeGroups';

const projection = {x: 0, y: 0, width: 400, height: 800, isMirrored: false};

it('draws a circle whose diameter scales with the picture at every stage size', () => {
  // The rim point is 192 px below the center of a 1080 x 1920 picture.
  const circle = createShape('circle', [
    [0.5, 0.5],
    [0.5, 0.6],
  ]);
  const sides = fc.integer({min: 100, max: 3000});

  fc.assert(
    fc.property(sides, sides, (width, height) => {
      const fitted = fitPicture(
        {width: 1080, height: 1920},
        {width, height},
        false,
      );
      const [group] = buildStrokeGroups([circle], fitted, 1);
      const [, left, right] =
        /^M(\S+) \S+A1 1 0 0 0 (\S+) /.exec(group?.outline ?? '') ?? [];

      expect(Number(right) - Number(left)).toBeCloseTo(fitted.height * 0.2, 1);
    }),
    {seed: 6},
  );
});

it('draws a rectangle through its four corners', () => {
  const rect = createShape('rect', [
    [0.25, 0.25],
    [0.75, 0.5],
  ]);

  expect(buildStrokeGroups([rect], projection, 1)[0]?.outline).toBe(
    'M100 200L300 200L300 400L100 400Z',
  );
});

it('draws the arc of a protractor inside its angle', () => {
  const protractor = createShape('protractor', [
    [0.5, 0.5],
    [1, 0.5],
    [0.5, 0],
  ]);

  expect(buildStrokeGroups([protractor], projection, 1)[0]?.detail).toBe(
    'M226 400A26 26 0 0 0 200 374',
  );
});

it('joins 200 shapes of two colours into two groups', () => {
  const shapes = createShapeGrid(40).map((shape, index) => ({
    ...shape,
    color: index % 2 === 0 ? '#FFFFFF' : '#FF3B3F',
  }));

  expect(buildStrokeGroups(shapes, projection, 1)).toHaveLength(2);
});
