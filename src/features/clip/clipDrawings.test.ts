import {createDrawing, createShape} from '../../../dev/fakes/drawing/shapes';
import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {clipDrawings} from './clipDrawings';

const table = createConstantRateTable(100, 25);
const range = {startFrameIndex: 10, endFrameIndex: 20};
const line = createShape('line', []);
const dial = createShape('dial', []);

it("moves a drawing onto the clip's timeline", () => {
  expect(clipDrawings([createDrawing(20, [dial])], table, range)).toEqual([
    {frameIndex: 10, timestampMs: 400, shapes: [dial]},
  ]);
});

it('leaves out a measurement from outside the range', () => {
  expect(clipDrawings([createDrawing(21, [dial])], table, range)).toEqual([]);
});

it('keeps a reference line from outside the range, because it shows on every frame', () => {
  const drawings = [createDrawing(2, [line]), createDrawing(10, [dial])];

  expect(clipDrawings(drawings, table, range)).toEqual([
    {frameIndex: 0, timestampMs: 0, shapes: [dial, line]},
  ]);
});
