import fc from 'fast-check';

import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {
  findFrameIndexAt,
  findNearestFrameIndex,
  findPrecedingKeyframeIndex,
  type FrameTable,
  getFrameMidpointMs,
  getRangeDurationMs,
  getTimestampMs,
} from './frameTable';

const table: FrameTable = {
  timestampsMs: [0, 10, 40, 50],
  durationMs: 70,
  keyframeIndexes: [1, 3],
};

it('maps each frame of any variable-rate table to a time and back', () => {
  const intervals = fc.array(fc.double({min: 2, max: 500, noNaN: true}), {
    minLength: 1,
  });
  fc.assert(
    fc.property(intervals, intervalsMs => {
      let durationMs = 0;
      const timestampsMs = intervalsMs.map(intervalMs => {
        durationMs += intervalMs;
        return durationMs - intervalMs;
      });
      const variableTable = {timestampsMs, durationMs, keyframeIndexes: [0]};
      timestampsMs.forEach((_, index) => {
        expect(
          findFrameIndexAt(variableTable, getTimestampMs(variableTable, index)),
        ).toBe(index);
        expect(
          findFrameIndexAt(
            variableTable,
            getFrameMidpointMs(variableTable, index),
          ),
        ).toBe(index);
      });
    }),
    {seed: 1},
  );
});

it('finds a 240 fps frame from its timestamp rounded to a millisecond', () => {
  expect(findFrameIndexAt(createConstantRateTable(240, 240), 8)).toBe(2);
});

it('clamps times outside the video', () => {
  expect([findFrameIndexAt(table, -5), findFrameIndexAt(table, 900)]).toEqual([
    0, 3,
  ]);
});

it('prefers the next frame when its start is nearer', () => {
  expect([
    findNearestFrameIndex(table, 24),
    findNearestFrameIndex(table, 26),
  ]).toEqual([1, 2]);
});

it("includes the last frame's own duration in a range", () => {
  expect(
    getRangeDurationMs(table, {startFrameIndex: 2, endFrameIndex: 3}),
  ).toBe(30);
});

it('finds no keyframe before one that an edit list hides', () => {
  expect(
    [0, 2, 3].map(index => findPrecedingKeyframeIndex(table, index)),
  ).toEqual([undefined, 1, 3]);
});
