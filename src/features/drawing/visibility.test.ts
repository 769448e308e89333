import {
  createDrawing,
  createShapeGrid,
} from '../../../dev/fakes/drawing/shapes';
import {getPoseFrameIndexes, getVisibleShapes} from './visibility';

const oneOfEachType = createShapeGrid(1);

function getVisibleTypes(frameIndex: number) {
  return getVisibleShapes([createDrawing(10, oneOfEachType)], frameIndex).map(
    shape => shape.type,
  );
}

it('shows every shape on its own frame', () => {
  expect(getVisibleTypes(10)).toEqual([
    'line',
    'circle',
    'rect',
    'protractor',
    'dial',
  ]);
});

it.each([9, 11])('shows only the references on frame %i', frameIndex => {
  expect(getVisibleTypes(frameIndex)).toEqual(['line', 'circle', 'rect']);
});

it('lists only the frames that have a protractor or a dial', () => {
  const drawings = [
    createDrawing(3, oneOfEachType.slice(0, 3)),
    createDrawing(8, oneOfEachType),
  ];

  expect([...getPoseFrameIndexes(drawings)]).toEqual([8]);
});
