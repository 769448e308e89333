import {createDrawing, createShape} from '../../../dev/fakes/drawing/shapes';
import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {alignDrawings, applyFrameDrawing} from './frameDrawings';

const line = createShape('line', []);
const circle = createShape('circle', []);
const drawings = [createDrawing(5, [line]), createDrawing(25, [circle])];

it('replaces a frame and keeps the frames in order', () => {
  expect(applyFrameDrawing(drawings, createDrawing(5, [circle]))).toEqual([
    createDrawing(5, [circle]),
    createDrawing(25, [circle]),
  ]);
});

it('removes a frame that has no shapes left', () => {
  expect(applyFrameDrawing(drawings, createDrawing(5, []))).toEqual([
    createDrawing(25, [circle]),
  ]);
});

it('maps frames by timestamp onto a rendition with another rate', () => {
  const aligned = alignDrawings(drawings, createConstantRateTable(200, 100));

  expect(aligned.map(drawing => drawing.frameIndex)).toEqual([20, 100]);
});
